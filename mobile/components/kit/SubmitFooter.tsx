import type { ReactElement } from 'react'
import { type Control, type FieldValues, useFormState } from 'react-hook-form'
import Button from './Button'
import FormError from './FormError'

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>
  label: string
  onPress: () => unknown
}

/** The end of a form: why it was refused, if it was, and the button that sends it. */
const SubmitFooter = <Values extends FieldValues, Parsed>({
  control,
  label,
  onPress,
}: Props<Values, Parsed>): ReactElement => {
  const { isSubmitting } = useFormState({ control })
  return (
    <>
      <FormError control={control} />
      <Button label={label} loading={isSubmitting} onPress={onPress} />
    </>
  )
}

export default SubmitFooter
