import { inLanguage } from '@forecourt/contract'
import { zodResolver } from '@hookform/resolvers/zod'
import { replaceEqualDeep } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  useForm,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form'
import type { z } from 'zod'
import { ApiError } from '@/services/ApiError'
import { whileSaving } from '@/stores/saves'
import { currentLanguage } from '@/stores/session'
import { reportCrash } from '@/utils/crashReports'
import { toastError } from '@/utils/toast'
import { useScreenKey } from './useSaving'

export type ZodForm<Values extends FieldValues, Parsed = Values> = UseFormReturn<Values, unknown, Parsed> & {
  /**
   * Makes a button's `onPress`. `edited` has only the fields that the user changed: send that when changing a record,
   * so that a colleague's changes to its other fields stay. When `save` fails, the server's faults go beside their
   * fields, or else to `errors.root`.
   */
  submit: (save: (values: Parsed, edited: Partial<Parsed>) => unknown) => () => Promise<void>
}

const isSame = (one: unknown, other: unknown): boolean => Object.is(replaceEqualDeep(one, other), one)

/**
 * A form checked by one of the contract's schemas, in the user's language. With `values` it follows a saved record,
 * except while it holds unsaved typing; call `reset` with the server's answer after a save.
 */
export const useZodForm = <Values extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Values>,
  { values: saved, ...options }: NoInfer<Omit<UseFormProps<Values, unknown, Parsed>, 'resolver'>> = {},
): ZodForm<Values, Parsed> => {
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema, inLanguage(currentLanguage())),
    defaultValues: saved as DefaultValues<Values> | undefined,
    ...options,
  })

  // Reading `isDirty` redraws the form when it changes, so only a form that follows a record does.
  const followsSaved = saved !== undefined && !form.formState.isDirty
  const showSaved = useEffectEvent(() => {
    if (followsSaved) {
      form.reset(saved)
    }
  })
  const savedAsText = JSON.stringify(saved)
  useEffect(() => showSaved(), [savedAsText])

  const screenKey = useScreenKey()

  const editedOf = (values: Parsed): Partial<Parsed> => {
    const typed = form.getValues()
    const isEdited = (name: string): boolean => !isSame(typed[name], get(form.formState.defaultValues, name))
    return Object.fromEntries(Object.entries(values).filter(([name]) => isEdited(name))) as Partial<Parsed>
  }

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
        await whileSaving(screenKey, () => save(values, editedOf(values)))
      } catch (error) {
        showFailure(error)
      }
    })()

  return Object.assign(form, { submit })
}
