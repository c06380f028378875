import ClockInput from './ClockInput'
import Field, { asField, type FieldProps } from './Field'

/** A time of day, held as "18:00". */
const TimeField = asField<FieldProps, string>(({ hint, optional, flex, error, onBlur, inputRef, ...input }) => (
  <Field label={input.label} hint={hint} optional={optional} flex={flex} error={error}>
    <ClockInput {...input} mode="time" invalid={Boolean(error)} />
  </Field>
))

export default TimeField
