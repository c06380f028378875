import { STAGE_NAMES } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { Icon, Row, Text } from '@/components/kit'
import { colors, radius, shadows, space, tones } from '@/config/theme'
import { useBoard } from '@/stores/board'
import { useLanguage } from '@/stores/session'
import LeadCard from '../LeadCard'
import { DOCK_HEIGHT, INSET } from './geometry'
import type { BoardDrag } from './useBoardDrag'

const ENDINGS = {
  won: { tone: 'success', icon: 'trophy-outline' },
  lost: { tone: 'danger', icon: 'close-circle-outline' },
} as const

const Ending = ({ stage, drag: { target } }: { stage: keyof typeof ENDINGS; drag: BoardDrag }): ReactElement => {
  const { tone, icon } = ENDINGS[stage]
  const { ground, text } = tones[tone]
  const aimedAt = useAnimatedStyle(() => ({
    borderWidth: target.value === stage ? 4 : 1,
    transform: [{ scale: target.value === stage ? 1.05 : 1 }],
  }))
  return (
    <Animated.View
      testID={`drop-${stage}`}
      style={[styles.ending, { backgroundColor: ground, borderColor: text }, aimedAt]}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="heading" style={{ color: text }}>
        {STAGE_NAMES[stage][useLanguage()]}
      </Text>
    </Animated.View>
  )
}

/** What lies over the board during a drag: the card under the finger, and Won and Lost along the bottom. */
const DragLayer = ({ drag }: { drag: BoardDrag }): ReactElement | null => {
  const lead = useBoard((board) => board.lifted)
  const { finger, grip, size } = drag
  const cardHeight = useSharedValue(0)
  const following = useAnimatedStyle(() => {
    // The card stops at the top of the Won and Lost bar, so that neither hides the other.
    const lowest = size.height - DOCK_HEIGHT - cardHeight.value
    return {
      transform: [
        { translateX: finger.value.x - grip.value.x },
        { translateY: Math.min(finger.value.y - grip.value.y, lowest) },
        { rotate: '2deg' },
      ],
    }
  })

  return (
    lead && (
      <View aria-hidden style={styles.layer}>
        <Row gap="md" align="stretch" style={styles.dock}>
          <Ending stage="won" drag={drag} />
          <Ending stage="lost" drag={drag} />
        </Row>
        <Animated.View
          testID="dragged-card"
          onLayout={({ nativeEvent }) => cardHeight.set(nativeEvent.layout.height)}
          style={[styles.card, { width: size.columnWidth - 2 * INSET }, following]}
        >
          <LeadCard lead={lead} />
        </Animated.View>
      </View>
    )
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'none' },
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radius.md,
    boxShadow: `0 0 0 1px ${colors.brand}, ${shadows.raised}`,
  },
  dock: {
    height: DOCK_HEIGHT,
    padding: space.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  ending: {
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
})

export default DragLayer
