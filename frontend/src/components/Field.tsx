import FormHelperText from '@mui/material/FormHelperText'
import OutlinedInput, { type OutlinedInputProps } from '@mui/material/OutlinedInput'
import Typography from '@mui/material/Typography'
import { type ReactElement, useId } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'

interface Props<Typed extends FieldValues, Valid> extends Pick<
  OutlinedInputProps,
  'type' | 'autoComplete' | 'multiline' | 'minRows'
> {
  control: Control<Typed, unknown, Valid>
  name: Path<Typed>
  label: string
  hint?: string
  numeric?: boolean
}

/** A labelled text field with its error beside it. */
const Field = <Typed extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
  numeric,
  ...input
}: Props<Typed, Valid>): ReactElement => {
  const id = useId()
  const {
    field: { ref, ...field },
    fieldState: { error, invalid },
    formState: { isSubmitting },
  } = useController({ control, name })
  const note = error?.message ?? hint
  return (
    <div>
      <Typography component="label" htmlFor={id} variant="subtitle2" sx={{ display: 'block', mb: 0.75 }}>
        {label}
      </Typography>
      <OutlinedInput
        {...input}
        {...field}
        id={id}
        inputRef={ref}
        fullWidth
        readOnly={isSubmitting}
        error={invalid}
        aria-describedby={note && `${id}note`}
        slotProps={{ input: { inputMode: numeric ? 'numeric' : undefined } }}
      />
      {note && (
        <FormHelperText id={`${id}note`} error={invalid} sx={{ fontSize: '0.8125rem' }}>
          {note}
        </FormHelperText>
      )}
    </div>
  )
}

export default Field
