import type { Story } from '@forecourt/contract'
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler'
import { IS_WEB } from '@/config/env.config'
import { useIsDesk } from '@/hooks/useIsDesk'
import type { DayDrag } from './useDayDrag'

const HOLD = 280
const MOUSE_SLACK = 6

interface Props {
  story: Story
  drag: DayDrag
  children: ReactNode
}

/** A card that is lifted by holding it, or at a desk by dragging it sideways, which no scroll does. */
const DraggableStory = ({ story, drag, children }: Props): ReactElement => {
  const atOnce = useIsDesk() && IS_WEB
  const lifted = drag.lifted?.id === story.id
  const carrying = (pan: PanGesture): PanGesture =>
    pan
      .runOnJS(true)
      .onStart((finger) => drag.lift(story, finger))
      .onUpdate(drag.carry)
      .onEnd((finger, released) => drag.drop(released ? finger : undefined))
  const byHold = carrying(Gesture.Pan().activateAfterLongPress(HOLD))
  const sideways = carrying(Gesture.Pan().activeOffsetX([-MOUSE_SLACK, MOUSE_SLACK]).enabled(atOnce))

  // A colleague can move the Story away in mid-drag, and its gesture then never ends.
  const letGo = useEffectEvent(() => lifted && drag.drop())
  useEffect(() => () => void letGo(), [])

  return (
    <GestureDetector gesture={Gesture.Race(byHold, sideways)} touchAction="pan-y">
      <View collapsable={false} style={lifted && styles.left}>
        {children}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({ left: { opacity: 0.3 } })

export default DraggableStory
