import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, sizes, space } from '@/config/theme'
import { type Option, Row, Text, Touchable } from './kit'

interface Props<Value> {
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A screen's views, for its `tabs`. An option's `detail`, such as a count, goes under its label. */
const Tabs = <Value extends string>({ options, value, onChange }: Props<Value>): ReactElement => (
  <Row role="tablist" gap="none" align="stretch" style={styles.bar}>
    {options.map((option) => {
      const current = option.value === value
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={current}
          onPress={() => onChange(option.value)}
          style={[styles.tab, option.label.includes(' ') && styles.wraps, current && styles.current]}
        >
          <Text
            variant="strong"
            color={current ? 'accentText' : 'muted'}
            center
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {option.label}
          </Text>
          {option.detail !== undefined && (
            <Text variant="caption" center maxFontSizeMultiplier={1.2}>
              {option.detail}
            </Text>
          )}
        </Touchable>
      )
    })}
  </Row>
)

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touch,
    maxWidth: 200,
    minHeight: sizes.touch,
    justifyContent: 'center',
    padding: space.xs,
    borderBottomWidth: 3,
    borderBottomColor: colors.clear,
  },
  // Only a label of several words gives way, since a single word would break in the middle.
  wraps: { flexShrink: 1 },
  current: { borderBottomColor: colors.accent },
  label: { fontSize: 14, lineHeight: 18 },
})

export default Tabs
