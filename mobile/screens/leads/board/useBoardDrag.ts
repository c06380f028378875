import type { Stage } from '@forecourt/rules'
import { useEffect, useMemo } from 'react'
import type Animated from 'react-native-reanimated'
import {
  type AnimatedRef,
  type DerivedValue,
  type FrameInfo,
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated'
import { useScrollLock } from '@/hooks/useScrollLock'
import { useBoard } from '@/stores/board'
import { type BoardSize, type Point, pushAt, stageAt } from './geometry'

/** How long a card rests at an edge before the columns move on by one, and then before each next one. */
const FIRST_PUSH = 350
const NEXT_PUSH = 850

/**
 * The values that change on every frame of a drag. They live on the UI thread, so dragging causes no React render.
 */
export interface BoardDrag {
  size: BoardSize
  frame: AnimatedRef<Animated.View>
  scroller: AnimatedRef<Animated.ScrollView>
  scrolled: SharedValue<number>
  /** Where the finger is, and where on the card it took hold. */
  finger: SharedValue<Point>
  grip: SharedValue<Point>
  held: SharedValue<boolean>
  /** This drag has scrolled the columns. */
  pushed: SharedValue<boolean>
  target: DerivedValue<Stage | null>
}

/** Follows a held card over the board, and scrolls the columns while it rests at an edge. */
export const useBoardDrag = (size: BoardSize): BoardDrag => {
  const frame = useAnimatedRef<Animated.View>()
  const scroller = useAnimatedRef<Animated.ScrollView>()
  const scrolled = useSharedValue(0)
  const finger = useSharedValue({ x: 0, y: 0 })
  const grip = useSharedValue({ x: 0, y: 0 })
  const held = useSharedValue(false)
  const pushed = useSharedValue(false)
  const untilPush = useSharedValue(FIRST_PUSH)
  const target = useDerivedValue(() => (held.value ? stageAt(finger.value, scrolled.value, size, pushed.value) : null))

  const onFrame = useMemo(
    () =>
      ({ timeSincePreviousFrame }: FrameInfo) => {
        'worklet'
        const push = held.value ? pushAt(finger.value, size) : 0
        untilPush.value = push === 0 ? FIRST_PUSH : untilPush.value - (timeSincePreviousFrame ?? 0)
        if (untilPush.value <= 0) {
          untilPush.value = NEXT_PUSH
          pushed.value = true
          // The board cannot scroll the last column to the left edge, so a part-scrolled column is rounded up.
          const place = Math.ceil(scrolled.value / size.columnWidth - 0.05)
          scrollTo(scroller, Math.max(0, place + push) * size.columnWidth, 0, true)
        }
      },
    [finger, held, pushed, scrolled, scroller, size, untilPush],
  )
  const edges = useFrameCallback(onFrame, false)
  useEffect(() => useBoard.subscribe(({ lifted }) => edges.setActive(lifted !== null)), [edges])
  useScrollLock(() => held.value)

  return useMemo(
    () => ({ size, frame, scroller, scrolled, finger, grip, held, pushed, target }),
    [size, frame, scroller, scrolled, finger, grip, held, pushed, target],
  )
}
