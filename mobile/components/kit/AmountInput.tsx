import { separatorsOf } from '@forecourt/rules'
import { getLocales } from 'expo-localization'
import { type ReactElement, useState } from 'react'
import { Platform, type TextInputProps } from 'react-native'
import { t } from '@/lang/i18n'
import type { Held } from './Field'
import TextField, { type TextFieldProps } from './TextField'

export type AmountProps = Omit<TextFieldProps, 'kind' | 'multiline'>

interface Props extends AmountProps, Held<number, number | null> {
  locale: string
  parse: (typed: string) => number | null
  write: (value: number) => string
  example: number
  decimals: boolean
}

/** An iPhone's decimal pad has only the mark of the phone's region, which may not be the one that the field reads. */
const decimalKeypad = (locale: string): TextInputProps =>
  Platform.OS === 'ios' && getLocales()[0].decimalSeparator !== separatorsOf(locale).decimal
    ? { keyboardType: 'numbers-and-punctuation' }
    : { inputMode: 'decimal' }

/** A typed number, held as null when empty and as NaN when unclear, so that no form can save a guess. */
const AmountInput = ({
  locale,
  parse,
  write,
  example,
  decimals,
  value = null,
  onChange,
  onBlur,
  error,
  ...field
}: Props): ReactElement => {
  const read = (typed: string): number | null => (typed.trim() === '' ? null : (parse(typed) ?? NaN))
  const written = value === null || Number.isNaN(value) ? '' : write(value)
  const [draft, setDraft] = useState({ text: '', left: false })
  // The typed text stays while it still parses to `value`. When `value` is changed from outside, it is formatted anew.
  const text = Object.is(read(draft.text), value) ? draft.text : written
  const { inputMode, keyboardType } = decimals ? decimalKeypad(locale) : ({ inputMode: 'numeric' } as TextInputProps)

  return (
    <TextField
      inputMode={inputMode}
      keyboardType={keyboardType}
      {...field}
      value={text}
      error={Number.isNaN(value) && (draft.left || error) ? t('common.writeAs', { example: write(example) }) : error}
      onChange={(typed) => {
        setDraft({ text: typed, left: false })
        onChange(read(typed))
      }}
      onBlur={() => {
        setDraft({ text: written || text, left: true })
        onBlur?.()
      }}
    />
  )
}

export default AmountInput
