import type { ReactElement } from 'react'
import { type Control, type FieldValues, useFormState } from 'react-hook-form'
import Banner from './Banner'

/**
 * Why a form's save failed, when no one field is at fault.
 * `useWrite` shows that as a toast; this is for a form that calls the API itself.
 */
const FormError = <Values extends FieldValues, Parsed>({
  control,
}: {
  control: Control<Values, unknown, Parsed>
}): ReactElement | null => {
  const message = useFormState({ control }).errors.root?.message
  return message ? <Banner tone="danger" message={message} /> : null
}

export default FormError
