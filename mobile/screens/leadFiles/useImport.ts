import {
  activityApi,
  type ColumnRole,
  IMPORT_LIMITS,
  type ImportResult,
  type ImportStage,
  leadApi,
  leadFileApi,
  missingRole,
  reportApi,
} from '@forecourt/contract'
import { megabytes } from '@forecourt/rules'
import { getDocumentAsync } from 'expo-document-picker'
import { nanoid } from 'nanoid'
import { useRef, useState } from 'react'
import { useLiveEvent } from '@/hooks/useLiveEvent'
import { t } from '@/lang/i18n'
import { upload, type UploadFile } from '@/services/api'
import { ApiError } from '@/services/ApiError'
import { refresh } from '@/services/cache'
import { toastError } from '@/utils/toast'

/** One request. Trying it again repeats its id, which is its Idempotency-Key. */
interface Attempt {
  id: string
  name: string
  file: UploadFile
  dryRun: boolean
  /** As the member re-mapped them. */
  roles?: ColumnRole[]
  stage?: ImportStage
}

export interface Progress {
  /** The share of the file that has been sent. */
  sent: number
  rows?: { done: number; total: number }
}

export interface Import {
  attempt?: Attempt
  /** While a request is under way. */
  progress?: Progress
  failure?: ApiError
  /** The latest preview of this file; once it has no `preview`, the import is finished. */
  result?: ImportResult
  choose: () => Promise<void>
  remap: (roles: ColumnRole[]) => void
  run: (stage: ImportStage) => void
  retry: () => void
}

/** The steps of an import: choose a file, preview it, re-map its columns, and import it. */
export const useImport = (): Import => {
  const [state, setState] = useState<Pick<Import, 'attempt' | 'progress' | 'failure' | 'result'>>({})
  const underWay = useRef<AbortController>(undefined)
  const { attempt } = state

  /** An answer to an attempt that another has replaced is dropped. */
  const hear = (id: string, change: (held: typeof state) => typeof state): void =>
    setState((held) => (held.attempt?.id === id && held.progress ? { ...held, ...change(held) } : held))
  useLiveEvent('import.progress', ({ id, ...rows }) => hear(id, () => ({ progress: { sent: 1, rows } })))

  const send = (next: Attempt, result?: ImportResult): void => {
    const { id, file, dryRun, roles, stage } = next
    underWay.current?.abort()
    underWay.current = new AbortController()
    if (roles && missingRole(roles)) {
      setState({ attempt: next, result })
      return
    }
    setState({ attempt: next, result, progress: { sent: 0 } })
    upload(leadFileApi.import, file, {
      query: { dry_run: String(dryRun), columns: roles?.join(','), stage, progress_id: id },
      key: dryRun ? undefined : id,
      signal: underWay.current.signal,
      onProgress: (sent) => hear(id, ({ progress }) => ({ progress: { ...progress, sent } })),
    })
      .then(
        (answer) => hear(id, () => ({ progress: undefined, result: answer })),
        (error: unknown) => hear(id, () => ({ progress: undefined, failure: ApiError.from(error) })),
      )
      .finally(() => dryRun || refresh(leadApi, activityApi, reportApi))
  }

  const choose = async (): Promise<void> => {
    // Any type: Android's file providers give CSV files half a dozen different ones.
    const [picked] = (await getDocumentAsync({ type: '*/*', base64: false })).assets ?? []
    if (picked && (picked.size ?? 0) > IMPORT_LIMITS.bytes) {
      toastError(t('leadFiles.tooLarge', { limit: megabytes(IMPORT_LIMITS.bytes) }))
    } else if (picked) {
      const { uri, name, file = { uri, name, type: 'text/csv' } } = picked
      send({ id: nanoid(), name, file, dryRun: true })
    }
  }

  const again = (change: Partial<Attempt>): void => attempt && send({ ...attempt, ...change }, state.result)
  return {
    ...state,
    choose,
    remap: (roles) => again({ id: nanoid(), roles, dryRun: true }),
    run: (stage) => again({ id: nanoid(), dryRun: false, stage }),
    retry: () => again({}),
  }
}
