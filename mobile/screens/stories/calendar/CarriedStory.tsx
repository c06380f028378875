import type { ReactElement } from 'react'
import { Animated, StyleSheet } from 'react-native'
import { Picture, Stack, Text } from '@/components/kit'
import { colors, radius, shadows, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import type { DayDrag } from './useDayDrag'

const WIDTH = 170

/** The Story that is being dragged, under the finger, with the day that it would land on. */
const CarriedStory = ({ drag: { lifted, over, position } }: { drag: DayDrag }): ReactElement | null => {
  const format = useFormat()
  if (!lifted) {
    return null
  }
  return (
    <Animated.View aria-hidden style={[styles.card, { transform: position.getTranslateTransform() }]}>
      <Picture uri={lifted.thumb_url} width={36} height={64} />
      <Stack flex gap="none">
        <Text variant="strong">{over ? format.day(over) : t('planning.moveTitle')}</Text>
        <Text variant="caption">{format.instant(lifted.scheduled_at, 'time')}</Text>
      </Stack>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    // Below the finger, so that it never covers the days.
    top: space.xxl,
    left: -WIDTH / 2,
    width: WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
})

export default CarriedStory
