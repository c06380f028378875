import type { FilePreview, ImportCounts } from '@forecourt/contract'
import type { Option } from '@/components/kit'
import type { UploadFile } from '@/services/api'
import type { Area } from '@/services/cache'

/** Once it has no `preview`, the import is finished. */
export type ImportResult<Role, Shown> = ImportCounts & { preview?: FilePreview<Role, Shown> }

export interface UploadOptions {
  query: { dry_run: string; columns?: string; progress_id: string }
  key?: string
  signal: AbortSignal
  onProgress: (share: number) => void
}

/**
 * What is particular to one kind of file, such as customers. `Shown` is what the preview has of a row, and `Choice`
 * what the member decides before importing.
 */
export interface ImportKind<Role, Shown, Choice> {
  send: (file: UploadFile, options: UploadOptions, choice?: Choice) => Promise<ImportResult<Role, Shown>>
  /** What an import makes stale. */
  refreshes: Area[]
  /** What a column can be taken for. */
  roles: () => Option<Role | 'ignore'>[]
  /** The roles that only one column can have. */
  singleRoles: Role[]
  /** Says which column must still be chosen, if any. */
  missing: (roles: (Role | 'ignore')[]) => string | undefined
}
