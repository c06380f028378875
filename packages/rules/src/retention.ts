/** The most days that the server keeps a backup that it took by itself, and so what was erased since. */
export const BACKUP_DAYS = 7
