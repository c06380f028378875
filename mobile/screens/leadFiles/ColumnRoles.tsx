import { COLUMN_ROLES, type ColumnRole, type ImportPreview } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, Card, Icon, ListRow, OptionSheet, Section, Text, Touchable } from '@/components/kit'
import { sizes } from '@/config/theme'
import { t } from '@/lang/i18n'

/** In a file with more filled columns than this, those that are left out wait behind a button. */
const FEW_COLUMNS = 8

interface Props {
  columns: ImportPreview['columns']
  /** As re-mapped, ahead of the next preview. */
  roles?: ColumnRole[]
  disabled: boolean
  onChange: (roles: ColumnRole[]) => void
}

/** Each column of the file with examples of its cells, and what it is taken for. */
const ColumnRoles = ({ columns, roles = columns.map(({ role }) => role), disabled, onChange }: Props): ReactElement => {
  const [expanded, setExpanded] = useState(false)
  const [editing, setEditing] = useState<number>()
  const all = columns.map((column, place) => ({
    ...column,
    place,
    title: column.header || t('leadFiles.column', { number: place + 1 }),
  }))
  const filled = all.filter(({ examples }) => examples.length > 0)
  const shown = expanded ? all : filled.filter(({ role }) => filled.length <= FEW_COLUMNS || role !== 'ignore')
  const edited = all.find(({ place }) => place === editing)

  return (
    <Section title={t('leadFiles.columns')}>
      <Card flush>
        {shown.map(({ place, title, examples }) => {
          const role = roles[place] ?? 'ignore'
          const name = t(`leadFiles.${role}`)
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
            label={t('leadFiles.moreColumns', { count: all.length - shown.length })}
            onPress={() => setExpanded(true)}
          />
        )}
      </Card>
      <OptionSheet
        visible={Boolean(edited)}
        title={edited?.title ?? ''}
        options={COLUMN_ROLES.map((value) => ({
          value,
          label: t(`leadFiles.${value}`),
          detail: value === 'company' ? t('leadFiles.companyUse') : undefined,
        }))}
        value={edited && roles[edited.place]}
        onClose={() => setEditing(undefined)}
        // Only one column can be the whole name.
        onChange={(chosen) =>
          onChange(
            roles.map((role, place) =>
              place === editing ? chosen : chosen === 'name' && role === 'name' ? 'ignore' : role,
            ),
          )
        }
      />
    </Section>
  )
}

export default ColumnRoles
