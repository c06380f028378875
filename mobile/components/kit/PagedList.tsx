import { memo, type ReactElement, type ReactNode, use } from 'react'
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native'
import { colors, space } from '@/config/theme'
import type { Pages } from '@/hooks/useApi'
import { useColumns } from '@/hooks/useColumns'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'
import { useScrollPaging } from '@/hooks/useScrollPaging'
import EmptyState, { type EmptyStateProps } from './EmptyState'
import QueryView from './QueryView'
import { BottomRoom } from './room'
import Spinner from './Spinner'
import Stack from './Stack'

const HALF_GAP = space.xs
/** About a phone's height of cards; the rest follow the first frame. */
const FIRST_ROWS = 6

interface Props<Item> {
  query: Omit<Pages<unknown>, 'items'> & { items: Item[] }
  /** While it stays the same function, only the rows that changed are drawn again. */
  renderItem: (item: Item, index: number) => ReactElement | null
  /** Null when something in the header takes its place. */
  empty: EmptyStateProps | null
  /** Scrolls with the rows: a search field, chips, pending drafts. */
  header?: ReactNode
  footer?: ReactNode
  /** Given, a wide window shows as many columns of at least this width as fit. */
  columnWidth?: number
  testID?: string
}

interface CellProps<Item> extends Pick<Props<Item>, 'renderItem'> {
  item: Item
  index: number
  columns: number
}

const PlainCell = <Item extends object>({ item, index, columns, renderItem }: CellProps<Item>): ReactElement => (
  <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderItem(item, index)}</View>
)

/** A FlatList would draw all of its rows again whenever it mounts more of them, or a read starts or ends. */
const Cell = memo(PlainCell) as typeof PlainCell

/** A list that loads as it scrolls and mounts only what shows. It fills a Screen or Sheet with `scroll={false}`. */
const PagedList = <Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  footer,
  columnWidth = Infinity,
  testID,
}: Props<Item>): ReactElement => {
  const { columns, onLayout } = useColumns(columnWidth)
  const pull = usePullToRefresh(query.refetch)
  const paging = useScrollPaging(query)

  return (
    <FlatList
      key={columns}
      testID={testID}
      data={query.items}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <Cell item={item} index={index} columns={columns} renderItem={renderItem} />}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListFooterComponent={
        <Stack style={styles.cell}>
          <QueryView query={query}>
            {() =>
              query.hasNextPage
                ? query.isFetching && <Spinner />
                : query.items.length === 0 && empty && <EmptyState {...empty} />
            }
          </QueryView>
          {footer}
        </Stack>
      }
      onLayout={onLayout}
      {...paging}
      onEndReachedThreshold={1.5}
      initialNumToRender={FIRST_ROWS}
      windowSize={7}
      refreshControl={<RefreshControl {...pull} colors={[colors.brand]} tintColor={colors.brand} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: space.md - HALF_GAP, paddingBottom: space.md + use(BottomRoom) }}
    />
  )
}

const styles = StyleSheet.create({
  cell: { padding: HALF_GAP },
  header: { padding: HALF_GAP, paddingBottom: space.sm },
})

export default PagedList
