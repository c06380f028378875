import type { LeadSort } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Row, Text, Touchable } from '@/components/kit'
import { colors, sizes, space } from '@/config/theme'
import { t } from '@/lang/i18n'
import Tick from '../bulk/Tick'
import type { Selection } from '../bulk/useSelection'
import { columns, type Sorting } from './columns'

interface Props {
  sorting: Sorting
  onSort: (sorting: Sorting) => void
  selection: Selection
}

/** The table's headings. A click on one sorts by it, and a second click turns the order round. */
const TableHead = ({ sorting, onSort, selection }: Props): ReactElement => {
  const hasSelected = Boolean(selection.ids?.size)

  const sortable = (sort: LeadSort): ReactElement => {
    const name = t(`teamwork.${sort}`)
    const isCurrent = sorting.sort === sort
    const descending = isCurrent && !sorting.descending ? 'true' : undefined
    const arrow = sorting.descending ? 'arrow-down' : 'arrow-up'
    return (
      <Touchable
        label={t('teamwork.sortBy', { name })}
        onPress={() => onSort({ sort, descending })}
        style={[columns[sort], styles.sortable]}
      >
        <Text variant="label" color={isCurrent ? 'accentText' : 'text'}>
          {name}
        </Text>
        <Icon name={isCurrent ? arrow : 'unfold-more-horizontal'} size={16} />
      </Touchable>
    )
  }

  return (
    <Row gap="none" style={styles.head}>
      <Touchable
        role="checkbox"
        aria-checked={hasSelected}
        label={t('teamwork.selectAll')}
        onPress={hasSelected ? selection.end : selection.selectAll}
        style={columns.control}
      >
        <Tick checked={hasSelected} />
      </Touchable>
      <View style={columns.cells}>
        {sortable('name')}
        <Text variant="label" style={columns.stage}>
          {t('leads.stage')}
        </Text>
        <Text variant="label" style={columns.car}>
          {t('teamwork.car')}
        </Text>
        {sortable('value')}
        {sortable('due')}
        {sortable('quiet')}
        <Text variant="label" style={columns.seller}>
          {t('leads.seller')}
        </Text>
      </View>
      <View style={columns.control} />
    </Row>
  )
}

const styles = StyleSheet.create({
  head: {
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  sortable: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.xs },
})

export default TableHead
