import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { space } from '@/config/theme'
import Chip from './Chip'
import type { IconName } from './Icon'
import Row from './Row'

export interface Option<Value> {
  value: Value
  label: string
  /** A second line, where there is room for one. */
  detail?: string
  icon?: IconName
  disabled?: boolean
}

export interface ChoicesProps<Value> {
  /** Names the group to screen readers. */
  label: string
  options: readonly Option<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
  /** On as many lines as it takes, on one that scrolls to the screen's edges, or in equal parts of one. */
  layout?: 'wrap' | 'scroll' | 'fill'
  disabled?: boolean
}

/** With text larger than this, equal parts are too narrow for their words. */
const MOST_SCALE_TO_FILL = 1.3

/** One choice among a few, as chips. */
const Choices = <Value = unknown,>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
  disabled,
}: ChoicesProps<Value>): ReactElement => {
  const { fontScale } = useWindowDimensions()
  const fills = layout === 'fill' && fontScale <= MOST_SCALE_TO_FILL
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={layout !== 'scroll' && !fills} align="stretch">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          radio
          label={option.label}
          icon={option.icon}
          flex={fills}
          disabled={disabled || option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  )
  return layout === 'scroll' ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.inset}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  inset: { paddingHorizontal: space.md },
})

export default Choices
