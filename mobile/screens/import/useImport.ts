import { IMPORT_LIMITS } from '@forecourt/contract'
import { megabytes } from '@forecourt/rules'
import { getDocumentAsync } from 'expo-document-picker'
import { nanoid } from 'nanoid'
import { useRef, useState } from 'react'
import { useLiveEvent } from '@/hooks/useLiveEvent'
import { t } from '@/lang/i18n'
import type { UploadFile } from '@/services/api'
import { ApiError } from '@/services/ApiError'
import { refresh } from '@/services/cache'
import { toastError } from '@/utils/toast'
import type { ImportKind, ImportResult } from './importKind'

/** One request. Trying it again repeats its id, which is its Idempotency-Key. */
interface Attempt<Role, Choice> {
  id: string
  name: string
  file: UploadFile
  dryRun: boolean
  /** As the member re-mapped them. */
  roles?: (Role | 'ignore')[]
  choice?: Choice
  /** What the columns held in the preview that the member accepted. */
  accepted?: (Role | 'ignore')[]
}

export interface Progress {
  /** The share of the file that has been sent. */
  sent: number
  rows?: { done: number; total: number }
}

interface State<Role, Shown, Choice> {
  attempt?: Attempt<Role, Choice>
  /** While a request is under way. */
  progress?: Progress
  failure?: ApiError
  /** The latest answer about this file. */
  result?: ImportResult<Role, Shown>
}

export interface Import<Role, Shown, Choice> extends State<Role, Shown, Choice> {
  /** Says which column must still be chosen, if any. */
  missing?: string
  choose: () => Promise<void>
  remap: (roles: (Role | 'ignore')[]) => void
  run: (choice: Choice) => void
  retry: () => void
}

const pickFile = async (): Promise<{ name: string; file: UploadFile } | undefined> => {
  // Any type: Android's file providers give CSV files half a dozen different ones.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false })
  const picked = assets?.[0]
  if (!picked) {
    return undefined
  }
  if ((picked.size ?? 0) > IMPORT_LIMITS.bytes) {
    toastError(t('spreadsheets.tooLarge', { limit: megabytes(IMPORT_LIMITS.bytes) }))
    return undefined
  }
  const { uri, name } = picked
  return { name, file: picked.file ?? { uri, name, type: 'text/csv' } }
}

/** The steps of an import: choose a file, preview it, re-map its columns, and import it. */
export const useImport = <Role, Shown, Choice>(kind: ImportKind<Role, Shown, Choice>): Import<Role, Shown, Choice> => {
  type Held = State<Role, Shown, Choice>
  const [state, setState] = useState<Held>({})
  const underWay = useRef<AbortController>(undefined)
  const { attempt } = state

  /** Takes in news of a request, unless another has replaced it or it has ended. */
  const update = (id: string, change: (held: Held) => Held): void =>
    setState((held) => (held.attempt?.id === id && held.progress ? { ...held, ...change(held) } : held))
  useLiveEvent('import.progress', ({ id, ...rows }) => update(id, () => ({ progress: { sent: 1, rows } })))

  const send = async (next: Attempt<Role, Choice>, result?: Held['result']): Promise<void> => {
    const { id, file, dryRun, roles, choice } = next
    underWay.current?.abort()
    underWay.current = new AbortController()
    if (roles && kind.missing(roles)) {
      setState({ attempt: next, result })
      return
    }
    setState({ attempt: next, result, progress: { sent: 0 } })
    const options = {
      query: { dry_run: String(dryRun), columns: roles?.join(','), progress_id: id },
      key: dryRun ? undefined : id,
      signal: underWay.current.signal,
      onProgress: (sent: number) => update(id, ({ progress }) => ({ progress: { ...progress, sent } })),
    }
    try {
      const answer = await kind.send(file, options, choice)
      update(id, () => ({ progress: undefined, result: answer }))
    } catch (error) {
      update(id, () => ({ progress: undefined, failure: ApiError.from(error) }))
    }
    if (!dryRun) {
      await refresh(...kind.refreshes)
    }
  }

  const choose = async (): Promise<void> => {
    const picked = await pickFile()
    if (picked) {
      void send({ ...picked, id: nanoid(), dryRun: true })
    }
  }
  const sendAgain = (change: Partial<Attempt<Role, Choice>>): void => {
    if (attempt) {
      void send({ ...attempt, ...change }, state.result)
    }
  }
  const previewedRoles = state.result?.preview?.columns.map(({ role }) => role)

  return {
    ...state,
    missing: attempt?.roles && kind.missing(attempt.roles),
    choose,
    remap: (roles) => sendAgain({ id: nanoid(), roles, dryRun: true }),
    run: (choice) => sendAgain({ id: nanoid(), dryRun: false, choice, accepted: previewedRoles }),
    retry: () => sendAgain({}),
  }
}
