import type { FileColumn } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, Card, Icon, ListRow, OptionSheet, Section, Text, Touchable } from '@/components/kit'
import { sizes } from '@/config/theme'
import { t } from '@/lang/i18n'
import type { ImportKind } from './importKind'

/** In a file with more filled columns than this, those that are left out wait behind a button. */
const FEW_COLUMNS = 8

interface Props<Role> {
  kind: Pick<ImportKind<Role, unknown, unknown>, 'roles' | 'singleRoles'>
  columns: FileColumn<Role>[]
  /** As re-mapped, ahead of the next preview. */
  roles?: (Role | 'ignore')[]
  disabled: boolean
  onChange: (roles: (Role | 'ignore')[]) => void
}

/** Each column of the file with examples of its cells, and what it is taken for. */
const ColumnRoles = <Role extends string>({
  kind,
  columns,
  disabled,
  onChange,
  ...props
}: Props<Role>): ReactElement => {
  const roles = props.roles ?? columns.map(({ role }) => role)
  const options = kind.roles()
  const [expanded, setExpanded] = useState(false)
  const [editing, setEditing] = useState<number>()
  const all = columns.map((column, place) => ({
    ...column,
    place,
    title: column.header || t('spreadsheets.column', { number: place + 1 }),
  }))
  const filled = all.filter(({ examples }) => examples.length > 0)
  const shown = expanded ? all : filled.filter(({ role }) => filled.length <= FEW_COLUMNS || role !== 'ignore')
  const edited = all.find(({ place }) => place === editing)

  const giveRole = (chosen: Role | 'ignore'): void => {
    const isSingle = kind.singleRoles.some((role) => role === chosen)
    const others = roles.map((role) => (isSingle && role === chosen ? 'ignore' : role))
    onChange(others.map((role, place) => (place === editing ? chosen : role)))
  }

  return (
    <Section title={t('spreadsheets.columns')}>
      <Card flush>
        {shown.map(({ place, title, examples }) => {
          const role = roles[place] ?? 'ignore'
          const name = options.find(({ value }) => value === role)?.label
          const choice = (
            <Touchable
              label={`${title}: ${name}`}
              disabled={disabled}
              onPress={() => setEditing(place)}
              style={{ minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center' }}
            >
              <Text variant="strong" color={role === 'ignore' ? 'muted' : 'accentText'}>
                {name}
              </Text>
              <Icon name="chevron-down" />
            </Touchable>
          )
          return (
            <ListRow key={place} title={title} right={choice}>
              <Text variant="caption" numberOfLines={1}>
                {examples.join(' · ')}
              </Text>
            </ListRow>
          )
        })}
        {shown.length < all.length && (
          <Button
            small
            variant="text"
            label={t('spreadsheets.moreColumns', { count: all.length - shown.length })}
            onPress={() => setExpanded(true)}
          />
        )}
      </Card>
      <OptionSheet
        visible={Boolean(edited)}
        title={edited?.title ?? ''}
        options={options}
        value={edited && roles[edited.place]}
        onClose={() => setEditing(undefined)}
        onChange={giveRole}
      />
    </Section>
  )
}

export default ColumnRoles
