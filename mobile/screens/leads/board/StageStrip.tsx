import type { BoardColumn } from '@forecourt/contract'
import { STAGE_NAMES } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { Row, Text, Touchable } from '@/components/kit'
import { colors, radius, sizes, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'
import type { BoardDrag } from './useBoardDrag'

const Step = ({
  column: { stage, count },
  place,
  drag: { scrolled, scroller, size },
}: {
  column: BoardColumn
  place: number
  drag: BoardDrag
}): ReactElement => {
  const name = STAGE_NAMES[stage][useLanguage()]
  const start = place * size.columnWidth
  const inView = useAnimatedStyle(() => {
    const middle = start + size.columnWidth / 2 - scrolled.value
    return { opacity: middle > 0 && middle < size.width ? 1 : 0 }
  })
  return (
    <Touchable
      label={t('leads.stageCount', { stage: name, count })}
      onPress={() => scroller.current?.scrollTo({ x: start })}
      style={styles.step}
    >
      <Animated.View style={[styles.mark, inView]} />
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
        {name}
      </Text>
      <Text variant="strong" maxFontSizeMultiplier={1.3}>
        {useFormat().number(count)}
      </Text>
    </Touchable>
  )
}

/** The whole funnel in one line. It marks the columns in view, and a tap goes to another. */
const StageStrip = ({ columns, drag }: { columns: BoardColumn[]; drag: BoardDrag }): ReactElement => (
  <Row gap="none" style={styles.strip}>
    {columns.map((column, place) => (
      <Step key={column.stage} column={column} place={place} drag={drag} />
    ))}
  </Row>
)

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  // Reversed, so that a screen reader says the name before the count that is drawn above it.
  step: {
    flexDirection: 'column-reverse',
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  mark: { position: 'absolute', inset: 1, borderRadius: radius.sm, backgroundColor: colors.tint },
  name: { fontSize: 11, lineHeight: 14 },
})

export default StageStrip
