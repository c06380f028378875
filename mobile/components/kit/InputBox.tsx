import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'
import { colors, radius, sizes, space } from '@/config/theme'
import Text from './Text'

export interface InputBoxProps extends TextInputProps {
  /** What a screen reader says. */
  label: string
  invalid?: boolean
  disabled?: boolean
  small?: boolean
  /** A unit, an icon or a button at either end. */
  prefix?: ReactNode
  suffix?: ReactNode
  ref?: Ref<TextInput>
}

const end = (content: ReactNode): ReactNode =>
  typeof content === 'string' ? (
    <Text color="muted" style={styles.unit}>
      {content}
    </Text>
  ) : (
    content
  )

/** The bare box that text is typed in, with no label over it: for a search or a message. */
const InputBox = ({
  label,
  invalid,
  disabled,
  small,
  prefix,
  suffix,
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...input
}: InputBoxProps): ReactElement => {
  const [focused, setFocused] = useState(false)
  // In a phone's sheet the new value arrives one render late, which would throw the caret to the end.
  const [justTyped, setJustTyped] = useState<string>()
  useEffect(() => setJustTyped(undefined), [justTyped])
  return (
    <View
      style={[
        boxStyles.box,
        small && styles.small,
        focused && boxStyles.focused,
        invalid && boxStyles.invalid,
        disabled && boxStyles.disabled,
      ]}
    >
      {end(prefix)}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        readOnly={disabled}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...input}
        value={value === undefined ? undefined : (justTyped ?? value)}
        onChangeText={(text) => {
          setJustTyped(text)
          onChangeText?.(text)
        }}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={[styles.input, style]}
      />
      {end(suffix)}
    </View>
  )
}

/** Shared with the fields that open a picker, so that all look alike. */
export const boxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  disabled: { borderColor: colors.border, backgroundColor: colors.page },
})

const styles = StyleSheet.create({
  small: { minHeight: sizes.touch + 2, borderColor: colors.border },
  // Under 16, a phone's browser zooms in on a field. The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 10,
    paddingHorizontal: 0,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0 },
})

export default InputBox
