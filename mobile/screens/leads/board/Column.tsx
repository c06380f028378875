import { type BoardColumn, type Lead, leadApi, type LeadFilter } from '@forecourt/contract'
import { BOARD_CLOSED_DAYS, isOpenStage, type Stage, STAGE_NAMES, STAGES } from '@forecourt/rules'
import { type ReactElement, use, useState } from 'react'
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { BottomRoom, Button, QueryView, Row, Text } from '@/components/kit'
import { colors, radius, space } from '@/config/theme'
import { usePages } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useOutbox } from '@/hooks/useOutbox'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'
import { useScrollPaging } from '@/hooks/useScrollPaging'
import { t } from '@/lang/i18n'
import { refresh } from '@/services/cache'
import { leadOutbox } from '@/services/leadOutbox'
import { useBoard } from '@/stores/board'
import { useLanguage } from '@/stores/session'
import UnsentLeads from '../unsent/UnsentLeads'
import DraggableCard from './DraggableCard'
import { INSET, USUAL_COLUMN } from './geometry'
import type { BoardDrag } from './useBoardDrag'
import { cardsWithMoves } from './withMoves'

interface Props {
  column: BoardColumn
  filter: LeadFilter
  drag: BoardDrag
  onDrop: (lead: Lead, stage: Stage) => void
  onChoose: (lead: Lead) => void
  onSeeAll: (stage: Stage) => void
}

const { tint, clear } = colors

/** Heads Won and Lost, which hold only the recent leads, and leads to all of them. */
const RecentOnly = ({ stage, onSeeAll }: Pick<Props, 'onSeeAll'> & { stage: Stage }): ReactElement => (
  <Row justify="space-between" gap="none" style={styles.recent}>
    <Text variant="caption" flex>
      {t('leads.lastDays', { count: BOARD_CLOSED_DAYS })}
    </Text>
    <Button small variant="text" label={t('home.seeAll')} onPress={() => onSeeAll(stage)} />
  </Row>
)

/** One stage of the funnel: its true count and value, and its cards as far as it was scrolled. */
const Column = ({
  column: { stage, count, value_cents, items, next_cursor },
  filter,
  onSeeAll,
  ...card
}: Props): ReactElement => {
  const format = useFormat()
  const stageName = STAGE_NAMES[stage][useLanguage()]
  const moves = useBoard((board) => board.moves)
  const hasUnsent = useOutbox(leadOutbox).length > 0 && stage === 'new'
  const unsent = hasUnsent ? <UnsentLeads /> : null
  const pull = usePullToRefresh(() => refresh(leadApi))

  // Scrolling past the board's first cards reads the column again as its own list, from the top. Continuing from
  // the board's cursor would skip or repeat cards after a change.
  const [scrolledPastBoard, setScrolledPastBoard] = useState(false)
  const pages = usePages(leadApi.list, { query: { ...filter, stage } }, { enabled: scrolledPastBoard })
  const paged = scrolledPastBoard && pages.data !== undefined
  const hasMore = paged ? pages.hasNextPage : next_cursor !== null
  const paging = useScrollPaging(pages)

  const { target, size } = card.drag
  const aimedAt = useAnimatedStyle(() => ({ backgroundColor: target.value === stage ? tint : clear }))

  return (
    <Animated.View
      testID={`column-${stage}`}
      style={[styles.column, { width: size.columnWidth, height: size.height }, aimedAt]}
    >
      <View
        role="heading"
        aria-level={2}
        style={[styles.head, size.columnWidth >= USUAL_COLUMN ? styles.oneLine : styles.twoLines]}
      >
        <Text variant="overline" color="text" numberOfLines={1}>
          {`${stageName} · ${format.number(count)}`}
        </Text>
        {value_cents > 0 && (
          <Text variant="label" color="muted">
            {format.money(value_cents)}
          </Text>
        )}
      </View>
      <FlatList
        testID={`cards-${stage}`}
        data={cardsWithMoves(stage, paged ? pages.items : items, moves)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DraggableCard lead={item} {...card} />}
        ListHeaderComponent={
          isOpenStage(stage) || !filter.closed_days ? unsent : <RecentOnly stage={stage} onSeeAll={onSeeAll} />
        }
        ListEmptyComponent={
          isOpenStage(stage) && !hasUnsent ? (
            <Text variant="caption" center style={styles.empty}>
              {t('leads.emptyColumn')}
            </Text>
          ) : null
        }
        ListFooterComponent={scrolledPastBoard && hasMore ? <QueryView query={{ ...pages, data: undefined }} /> : null}
        {...paging}
        onEndReached={paged ? paging.onEndReached : () => setScrolledPastBoard(scrolledPastBoard || hasMore)}
        onEndReachedThreshold={0.5}
        // Columns that only peek in, or are out of sight, fill after the first frame.
        initialNumToRender={(STAGES.indexOf(stage) + 1) * size.columnWidth < size.width ? 6 : 1}
        windowSize={5}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...pull} colors={[colors.brand]} tintColor={colors.brand} />}
        contentContainerStyle={[styles.cards, { paddingBottom: space.md + use(BottomRoom) }]}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  column: { borderRadius: radius.md },
  head: { paddingHorizontal: INSET + space.xs, paddingTop: space.md, paddingBottom: space.sm },
  oneLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  // As tall without a value as with one, so that the first cards line up.
  twoLines: { minHeight: 56 },
  recent: { paddingLeft: space.xs },
  cards: { gap: space.sm, paddingHorizontal: INSET },
  empty: {
    padding: space.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.md,
  },
})

export default Column
