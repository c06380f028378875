import { inLanguage } from '@forecourt/contract'
import { zodResolver } from '@hookform/resolvers/zod'
import { type BaseSyntheticEvent, useEffect, useState } from 'react'
import { type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { useSite } from '@/context/site'
import type { ApiError } from '@/services/api'
import * as MemoryService from '@/services/MemoryService'
import { randomId } from '@/utils/randomId'

interface DraftForm<Typed extends FieldValues, Valid> extends UseFormReturn<Typed, unknown, Valid> {
  /** Why the last try failed, when no field shows it. */
  failure: string | undefined
  /** Forgets the stored text, once the server has it. */
  dropDraft: () => void
  /**
   * Makes the submit handler. It adds the id by which the server recognises a repeat. When `send` fails, the reason
   * shows beside the field that it names, or else in `failure`.
   */
  submit: (
    send: (values: Valid & { client_id: string }) => Promise<unknown>,
  ) => (event: BaseSyntheticEvent) => Promise<void>
}

/** A form whose text outlives a reload, and which starts from the name and phone that the visitor last sent. */
export const useDraftForm = <Typed extends FieldValues, Valid extends { name: string; phone: string }>(
  draft: string,
  schema: z.ZodType<Valid, Typed>,
  blank: Typed,
): DraftForm<Typed, Valid> => {
  const site = useSite()
  const [failure, setFailure] = useState<string>()
  const form = useForm<Typed, unknown, Valid>({
    resolver: zodResolver(schema, inLanguage(site.store.language)),
    defaultValues: {
      ...blank,
      ...MemoryService.recall<object>(site, 'visitor'),
      ...MemoryService.recall<object>(site, draft),
    } as DefaultValues<Typed>,
  })
  const { watch } = form
  useEffect(
    () => watch((values, { name }) => name && MemoryService.keep(site, draft, values)).unsubscribe,
    [watch, site, draft],
  )

  const dropDraft = (): void => {
    MemoryService.keep(site, `${draft} id`, null)
    MemoryService.keep(site, draft, null)
  }

  const submit: DraftForm<Typed, Valid>['submit'] = (send) =>
    form.handleSubmit(async (values) => {
      setFailure(undefined)
      // Kept beside the draft until an answer comes, since a reload may lie between two tries.
      const client_id = MemoryService.recall<string>(site, `${draft} id`) ?? randomId()
      MemoryService.keep(site, `${draft} id`, client_id)
      try {
        await send({ ...values, client_id })
        MemoryService.keep(site, 'visitor', { name: values.name, phone: values.phone })
        dropDraft()
      } catch (error) {
        const { fields = {}, message } = error as ApiError
        const shown = Object.entries(fields).filter(([field]) => field in blank)
        shown.forEach(([field, text], index) =>
          form.setError(field as Path<Typed>, { message: text }, { shouldFocus: index === 0 }),
        )
        setFailure(shown.length > 0 ? undefined : message)
      }
    })
  return { ...form, failure, dropDraft, submit }
}
