import type { ReactElement, ReactNode } from 'react'
import { type Control, Controller, type FieldPath, type FieldValues, type RefCallBack } from 'react-hook-form'
import { useSaving } from '@/hooks/useSaving'
import { t } from '@/lang/i18n'
import Stack from './Stack'
import Text from './Text'

export interface FieldProps {
  label: string
  hint?: string
  optional?: boolean
  disabled?: boolean
  /** Shares a Row equally with its neighbours. */
  flex?: boolean
  testID?: string
}

/** A field's value when no form holds it. `Next` is what a change can give. */
export interface Held<Value, Next = Value> {
  value: Value | null | undefined
  onChange: (value: Next) => void
  error?: string
  onBlur?: () => void
  inputRef?: RefCallBack
}

/** A field's place in a form. */
export interface InForm<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>
  name: FieldPath<Values>
}

/** Makes a field read-only while its screen saves. */
const LockedWhileSaving = <Props extends object>({
  Input,
  props,
}: {
  Input: (props: Props) => ReactElement
  props: Props
}): ReactElement => <Input {...props} {...(useSaving() && { disabled: true })} />

/** Draws `Input` with its value from a form, or from its own props. */
export const bind = <Props, Value, Next, Values extends FieldValues, Parsed>(
  Input: (props: Props & Held<Value, Next>) => ReactElement,
  props: Props & (Held<Value, Next> | InForm<Values, Parsed>),
): ReactElement => {
  if (!('control' in props)) {
    return <LockedWhileSaving Input={Input} props={props} />
  }
  const { control, name, ...own } = props
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange, onBlur, ref }, fieldState: { error } }) => (
        <LockedWhileSaving
          Input={Input}
          props={{ ...(own as Props), value, onChange, onBlur, inputRef: ref, error: error?.message }}
        />
      )}
    />
  )
}

/** Lets an input be used with `control` and `name`, as well as with `value` and `onChange`. */
export const asField =
  <Props, Value, Next = Value>(Input: (props: Props & Held<Value, Next>) => ReactElement) =>
  <Values extends FieldValues, Parsed>(props: Props & (Held<Value, Next> | InForm<Values, Parsed>)): ReactElement =>
    bind<Props, Value, Next, Values, Parsed>(Input, props)

/** A label over a control, and its fault or hint under it. */
const Field = ({
  label,
  hint,
  optional,
  flex,
  error,
  children,
}: FieldProps & { error?: string; children: ReactNode }): ReactElement => (
  <Stack gap="xs" flex={flex} style={flex && { alignSelf: 'flex-start' }}>
    <Text variant="label">
      {label}
      {optional && <Text variant="caption" style={{ fontWeight: '400' }}>{` (${t('common.optional')})`}</Text>}
    </Text>
    {children}
    {error ? (
      <Text variant="caption" color="error" role="alert">
        {error}
      </Text>
    ) : (
      Boolean(hint) && <Text variant="caption">{hint}</Text>
    )}
  </Stack>
)

export default Field
