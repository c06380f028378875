import { OPEN_STAGES, progressOf, type Stage, STAGE_NAMES } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Row, Text, Touchable } from '@/components/kit'
import { colors, radius, sizes, space } from '@/config/theme'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'

/** How far an open lead has got; one tap moves it. */
const StageBar = ({ stage: current, onMove }: { stage: Stage; onMove: (stage: Stage) => void }): ReactElement => {
  const language = useLanguage()
  return (
    <Row role="radiogroup" aria-label={t('leads.stage')} gap="xs">
      {OPEN_STAGES.map((stage) => (
        <Touchable
          key={stage}
          role="radio"
          aria-checked={stage === current}
          onPress={() => onMove(stage)}
          style={styles.step}
        >
          <View style={[styles.bar, progressOf(stage) <= progressOf(current) && styles.reached]} />
          <Text
            variant={stage === current ? 'label' : 'caption'}
            color={stage === current ? 'accentText' : 'muted'}
            center
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.name}
          >
            {STAGE_NAMES[stage][language]}
          </Text>
        </Touchable>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  step: { flex: 1, minHeight: sizes.touch, justifyContent: 'center', gap: space.xs },
  bar: { height: 10, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.brand },
  name: { fontSize: 12 },
})

export default StageBar
