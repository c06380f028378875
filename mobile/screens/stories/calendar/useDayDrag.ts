import type { Story } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import * as Haptics from 'expo-haptics'
import { type RefCallback, type RefObject, useRef, useState } from 'react'
import { Animated, type LayoutRectangle, type View } from 'react-native'
import { IS_WEB } from '@/config/env.config'
import { useScrollLock } from '@/hooks/useScrollLock'

/** A browser sends a click when a drag ends. */
const CLICK_ECHO = 300

/** A place in the window. */
interface Finger {
  absoluteX: number
  absoluteY: number
}

export interface DayDrag {
  lifted: Story | undefined
  /** The date under the finger. */
  over: string | undefined
  /** The finger within `frame`. It moves the carried card with no render. */
  position: Animated.ValueXY
  frame: RefObject<View | null>
  /** Makes a view the place to drop a Story on a date. */
  target: (date: string) => RefCallback<View>
  lift: (story: Story, finger: Finger) => void
  carry: (finger: Finger) => void
  /** With no finger, the drag was broken off. */
  drop: (finger?: Finger) => void
  /** Opens a Story, unless the tap was the end of a drag. */
  open: (story: Story) => void
}

const contains = ({ x, y, width, height }: LayoutRectangle, { absoluteX, absoluteY }: Finger): boolean =>
  absoluteX >= x && absoluteX <= x + width && absoluteY >= y && absoluteY <= y + height

/** Carrying a Story to another day of the week in view. */
export const useDayDrag = (onDrop: (story: Story, date: string) => void): DayDrag => {
  const navigation = useNavigation()
  const [lifted, setLifted] = useState<Story>()
  const [over, setOver] = useState<string>()
  const [position] = useState(() => new Animated.ValueXY())
  const frame = useRef<View>(null)
  const targets = useRef(new Map<string, View>())
  const places = useRef(new Map<string, LayoutRectangle>())
  const corner = useRef({ x: 0, y: 0 })
  const held = useRef<Story>(null)
  const droppedAt = useRef(0)
  useScrollLock(() => held.current !== null)

  const dateAt = (finger: Finger): string | undefined =>
    [...places.current].find(([, place]) => contains(place, finger))?.[0]
  const carry = (finger: Finger): void => {
    position.setValue({ x: finger.absoluteX - corner.current.x, y: finger.absoluteY - corner.current.y })
    setOver(dateAt(finger))
  }

  return {
    lifted,
    over,
    position,
    frame,
    carry,
    target: (date) => (view) => {
      if (view) {
        targets.current.set(date, view)
      } else {
        targets.current.delete(date)
      }
    },
    lift: (story, finger) => {
      held.current = story
      places.current.clear()
      for (const [date, view] of targets.current) {
        view.measureInWindow((x, y, width, height) => places.current.set(date, { x, y, width, height }))
      }
      frame.current?.measureInWindow((x, y) => {
        corner.current = { x, y }
        carry(finger)
      })
      setLifted(story)
      if (!IS_WEB) {
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)
      }
    },
    drop: (finger) => {
      const story = held.current
      const date = finger && dateAt(finger)
      held.current = null
      droppedAt.current = Date.now()
      setLifted(undefined)
      if (story && date) {
        onDrop(story, date)
      }
    },
    open: ({ id }) => {
      if (!held.current && Date.now() - droppedAt.current > CLICK_ECHO) {
        navigation.navigate('Story', { id })
      }
    },
  }
}
