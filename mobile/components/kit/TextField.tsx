import { type ReactElement, useState } from 'react'
import { StyleSheet, type TextInputProps, View } from 'react-native'
import { space } from '@/config/theme'
import { t } from '@/lang/i18n'
import Field, { asField, type FieldProps, type Held } from './Field'
import IconButton from './IconButton'
import InputBox, { type InputBoxProps } from './InputBox'

const exact = { autoCapitalize: 'none', autoCorrect: false } as const

/** The keypad, capitals and autofill that each kind of text needs. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...exact, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...exact, inputMode: 'url' },
  code: { ...exact, autoCapitalize: 'characters' },
  password: { ...exact, autoComplete: 'current-password' },
  newPassword: { ...exact, autoComplete: 'new-password' },
  secret: { ...exact, autoComplete: 'off' },
} satisfies Record<string, TextInputProps>

type Passed =
  | 'placeholder'
  | 'multiline'
  | 'maxLength'
  | 'autoFocus'
  | 'autoComplete'
  | 'onSubmitEditing'
  | 'inputMode'
  | 'keyboardType'
  | 'prefix'
  | 'suffix'

export interface TextFieldProps extends FieldProps, Pick<InputBoxProps, Passed> {
  kind?: keyof typeof KINDS
}

const TextInput = ({
  label,
  hint,
  optional,
  flex,
  kind = 'text',
  value,
  onChange,
  error,
  inputRef,
  ...input
}: TextFieldProps & Held<string>): ReactElement => {
  const [revealed, setRevealed] = useState(false)
  const hidden = kind === 'password' || kind === 'newPassword' || kind === 'secret'
  const eye = hidden && (
    <View style={styles.eye}>
      <IconButton
        variant="plain"
        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
        label={t(revealed ? 'common.hideTyped' : 'common.showTyped')}
        onPress={() => setRevealed(!revealed)}
      />
    </View>
  )
  return (
    <Field label={label} hint={hint} optional={optional} flex={flex} error={error}>
      <InputBox
        suffix={eye}
        {...KINDS[kind]}
        {...input}
        ref={inputRef}
        label={label}
        value={value ?? ''}
        invalid={Boolean(error)}
        secureTextEntry={hidden && !revealed}
        style={input.multiline && styles.lines}
        onChangeText={onChange}
      />
    </Field>
  )
}

/** A labelled text. */
const TextField = asField<TextFieldProps, string>(TextInput)

const styles = StyleSheet.create({
  eye: { marginRight: -space.sm },
  lines: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
})

export default TextField
