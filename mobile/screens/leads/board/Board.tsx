import { type BoardColumn, type Lead, leadApi, type LeadFilter } from '@forecourt/contract'
import { BOARD_CLOSED_DAYS, type Stage } from '@forecourt/rules'
import { type ComponentProps, type ReactElement, useCallback, useDeferredValue, useState } from 'react'
import { type LayoutChangeEvent, StyleSheet } from 'react-native'
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated'
import { type EmptyState, QueryView } from '@/components/kit'
import { IS_WEB } from '@/config/env.config'
import { useRead } from '@/hooks/useApi'
import { useIsDesk } from '@/hooks/useIsDesk'
import { useOutbox } from '@/hooks/useOutbox'
import { leadOutbox } from '@/services/leadOutbox'
import { useBoard } from '@/stores/board'
import type { StageMoves } from '../stages/useStageMoves'
import Column from './Column'
import DragLayer from './DragLayer'
import EmptyBoard from './EmptyBoard'
import { type BoardSize, columnWidthFor, INSET } from './geometry'
import StageStrip from './StageStrip'
import { useBoardDrag } from './useBoardDrag'
import { totalsWithMoves } from './withMoves'

interface Props {
  filter: LeadFilter
  stages: StageMoves
  /** Opens the list of all the leads in Won or Lost, or in every stage. */
  onSeeAll: (stage?: Stage) => void
  empty: ComponentProps<typeof EmptyState>
}

const Columns = ({
  columns,
  filter,
  stages: { move, choose },
  onSeeAll,
}: Omit<Props, 'empty'> & { columns: BoardColumn[] }): ReactElement => {
  const desk = useIsDesk()
  const [size, setSize] = useState<BoardSize>({ width: 0, height: 0, columnWidth: 0 })
  const drag = useBoardDrag(size)
  const { scrolled } = drag
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrolled.value = contentOffset.x
  })
  const onLayout = ({
    nativeEvent: {
      layout: { width, height },
    },
  }: LayoutChangeEvent): void => {
    // A screen under another one measures 0 on the web, and a new size draws every card again.
    if (width > 0 && (width !== size.width || height !== size.height)) {
      setSize({ width, height, columnWidth: columnWidthFor(width) })
    }
  }
  const onDrop = useCallback((lead: Lead, stage: Stage) => move(lead, stage, { quiet: true }), [move])
  // The columns in view are drawn first, and the others without holding up a frame.
  const measured = size.width > 0
  const shown = useDeferredValue(measured)
    ? columns
    : columns.slice(0, measured ? Math.ceil(size.width / size.columnWidth) : 0)

  return (
    <>
      <StageStrip columns={columns} drag={drag} />
      <Animated.View ref={drag.frame} testID="board" collapsable={false} onLayout={onLayout} style={styles.frame}>
        <Animated.ScrollView
          ref={drag.scroller}
          horizontal
          onScroll={onScroll}
          scrollEventThrottle={16}
          // A browser snaps only by paging, which there means to each child.
          pagingEnabled={IS_WEB && !desk}
          snapToInterval={size.columnWidth || undefined}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={desk}
          keyboardShouldPersistTaps="handled"
          style={StyleSheet.absoluteFill}
          contentContainerStyle={styles.columns}
        >
          {shown.map((column) => (
            <Column
              key={column.stage}
              column={column}
              filter={filter}
              drag={drag}
              onDrop={onDrop}
              onChoose={choose}
              onSeeAll={onSeeAll}
            />
          ))}
        </Animated.ScrollView>
        <DragLayer drag={drag} />
      </Animated.View>
    </>
  )
}

/** The funnel, a column for each stage. */
const Board = ({ empty, filter: chosen, ...props }: Props): ReactElement => {
  // A search must find a customer however long ago they bought.
  const filter = { ...chosen, closed_days: chosen.q ? undefined : BOARD_CLOSED_DAYS }
  const board = useRead(leadApi.board, { query: filter }, { keepPrevious: true })
  const hasUnsent = useOutbox(leadOutbox).length > 0
  const moves = useBoard((state) => state.moves)
  return (
    <QueryView query={board}>
      {({ columns }) =>
        hasUnsent || columns.some(({ count }) => count > 0) ? (
          <Columns columns={totalsWithMoves(columns, board.dataUpdatedAt, moves)} filter={filter} {...props} />
        ) : (
          <EmptyBoard filter={chosen} empty={empty} onSeeList={() => props.onSeeAll()} />
        )
      }
    </QueryView>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  columns: { paddingHorizontal: INSET },
})

export default Board
