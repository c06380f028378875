import { inLanguage } from '@forecourt/contract'
import { zodResolver } from '@hookform/resolvers/zod'
import { type FieldPath, type FieldValues, get, useForm, type UseFormProps, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { ApiError } from '@/services/ApiError'
import { currentLanguage } from '@/stores/session'
import { reportCrash } from '@/utils/crashReports'
import { toastError } from '@/utils/toast'

export type ZodForm<Values extends FieldValues, Parsed = Values> = UseFormReturn<Values, unknown, Parsed> & {
  /** Makes a button's `onPress`. When `save` fails, the server's faults go beside their fields, or else to `errors.root`. */
  submit: (save: (values: Parsed) => unknown) => () => Promise<void>
}

/** A form checked by one of the contract's schemas, in the user's language. */
export const useZodForm = <Values extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Values>,
  options?: NoInfer<Omit<UseFormProps<Values, unknown, Parsed>, 'resolver'>>,
): ZodForm<Values, Parsed> => {
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema, inLanguage(currentLanguage())),
    ...options,
  })

  const showFailure = (error: unknown): void => {
    if (!(error instanceof ApiError)) {
      reportCrash(error)
      toastError(error)
      return
    }
    const faults = Object.entries(error.fields ?? {}).filter(([name]) => get(form.getValues(), name) !== undefined)
    faults.forEach(([name, message], place) =>
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: place === 0 }),
    )
    if (faults.length === 0) {
      form.setError('root', { message: error.message })
    }
  }

  const submit: ZodForm<Values, Parsed>['submit'] = (save) => () =>
    form.handleSubmit(async (values) => {
      try {
        await save(values)
      } catch (error) {
        showFailure(error)
      }
    })()

  return Object.assign(form, { submit })
}
