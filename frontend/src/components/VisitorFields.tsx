import type { ReactElement } from 'react'
import type { Control, Path } from 'react-hook-form'
import { useSite } from '@/context/site'
import forms from '@/lang/forms'
import Field from './Field'

/** The name and phone that every form asks for. */
const VisitorFields = <Typed extends { name: string; phone: string }, Valid>({
  control,
}: {
  control: Control<Typed, unknown, Valid>
}): ReactElement => {
  const { t } = useSite()
  return (
    <>
      <Field control={control} name={'name' as Path<Typed>} label={t(forms.name)} autoComplete="name" />
      <Field
        control={control}
        name={'phone' as Path<Typed>}
        label={t(forms.phone)}
        hint={t(forms.phoneHint)}
        type="tel"
        autoComplete="tel"
      />
    </>
  )
}

export default VisitorFields
