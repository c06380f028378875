import type { Lead } from '@forecourt/contract'
import type { Stage } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import * as Haptics from 'expo-haptics'
import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, type PanGesture, PointerType } from 'react-native-gesture-handler'
import { measure, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { IS_WEB } from '@/config/env.config'
import { useBoard } from '@/stores/board'
import LeadCard from '../LeadCard'
import { stageAt } from './geometry'
import type { BoardDrag } from './useBoardDrag'

const HOLD = 280
const MOUSE_SLACK = 6
/** A browser sends a click when a drag ends. */
const CLICK_ECHO = 300

interface Props {
  lead: Lead
  drag: BoardDrag
  onDrop: (lead: Lead, stage: Stage) => void
  onChoose: (lead: Lead) => void
}

/** A card that a finger lifts by holding it, and a mouse by just dragging. */
const DraggableCard = ({ lead, drag, onDrop, onChoose }: Props): ReactElement => {
  const navigation = useNavigation()
  const lifted = useBoard((board) => board.lifted?.id === lead.id)
  const corner = useSharedValue({ x: 0, y: 0 })
  const droppedAt = useRef(0)
  const { size, frame, scrolled, finger, grip, held, pushed } = drag

  const gesture = useMemo(() => {
    const lift = (): void => {
      useBoard.setState({ lifted: lead })
      if (!IS_WEB) {
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)
      }
    }
    const drop = (stage: Stage | null): void => {
      droppedAt.current = Date.now()
      useBoard.setState({ lifted: null })
      if (stage) {
        onDrop(lead, stage)
      }
    }
    const carry = (pan: PanGesture): PanGesture =>
      pan
        .onStart((event) => {
          'worklet'
          const board = measure(frame)
          corner.value = { x: board?.pageX ?? 0, y: board?.pageY ?? 0 }
          finger.value = { x: event.absoluteX - corner.value.x, y: event.absoluteY - corner.value.y }
          grip.value = { x: event.x, y: event.y }
          held.value = true
          pushed.value = false
          scheduleOnRN(lift)
        })
        .onUpdate((event) => {
          'worklet'
          finger.value = { x: event.absoluteX - corner.value.x, y: event.absoluteY - corner.value.y }
        })
        .onEnd((_event, released) => {
          'worklet'
          held.value = false
          scheduleOnRN(drop, released ? stageAt(finger.value, scrolled.value, size, pushed.value) : null)
        })

    const byHold = carry(Gesture.Pan().activateAfterLongPress(HOLD).withTestId(`hold-${lead.id}`))
    const byMouse = carry(Gesture.Pan().minDistance(MOUSE_SLACK)).onTouchesDown(({ pointerType }, state) => {
      'worklet'
      if (pointerType !== PointerType.MOUSE) {
        state.fail()
      }
    })
    return IS_WEB ? Gesture.Race(byHold, byMouse) : byHold
  }, [lead, onDrop, corner, size, frame, scrolled, finger, grip, held, pushed])

  // A colleague can move the lead away in mid-drag, and its gesture then never ends.
  useEffect(
    () => () => {
      if (useBoard.getState().lifted?.id === lead.id) {
        held.value = false
        useBoard.setState({ lifted: null })
      }
    },
    [held, lead.id],
  )

  const open = (): void => {
    if (!held.value && Date.now() - droppedAt.current > CLICK_ECHO) {
      navigation.navigate('Lead', { id: lead.id })
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={lifted && styles.left}>
        <LeadCard lead={lead} onPress={open} onChoose={onChoose} />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({ left: { opacity: 0.3 } })

export default memo(DraggableCard)
