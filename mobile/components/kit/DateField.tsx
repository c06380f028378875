import ClockInput from './ClockInput'
import Field, { asField, type FieldProps } from './Field'

/** A calendar date, held as "2027-03-01". */
const DateField = asField<FieldProps & { min?: string; max?: string }, string>(
  ({ hint, optional, flex, error, onBlur, inputRef, ...input }) => (
    <Field label={input.label} hint={hint} optional={optional} flex={flex} error={error}>
      <ClockInput {...input} mode="date" invalid={Boolean(error)} />
    </Field>
  ),
)

export default DateField
