import { chmod, mkdir, readdir, rm, stat, statfs } from 'node:fs/promises'
import path from 'node:path'
import { SetupError } from '@/config/env.config'
import { logger } from '@/utils/logger'

export const MEGABYTE = 1024 * 1024

/** Marks a folder that all users share, such as /tmp. */
const STICKY_BIT = 0o1000

/** The free and total bytes of the disk that holds a folder. */
export const diskSpace = async (folder: string): Promise<{ free: number; total: number }> => {
  const { bavail, blocks, bsize } = await statfs(folder)
  return { free: bavail * bsize, total: blocks * bsize }
}

/** For a `catch`: answers `fallback` if a file or folder is not there, and passes on any other fault. */
export const ifMissing =
  <Fallback>(fallback: Fallback) =>
  (error: NodeJS.ErrnoException): Fallback => {
    if (error.code !== 'ENOENT') {
      throw error
    }
    return fallback
  }

/** Creates a folder, or takes one that exists, and closes it to every other user. */
export const makePrivateFolder = async (folder: string): Promise<void> => {
  await mkdir(folder, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new SetupError(`The folder ${folder} cannot be created: ${error.message}`)
  })
  const { mode } = await stat(folder)
  const othersCanEnter = (mode & 0o077) !== 0
  // Closing a shared folder would break the other programs that use it. What we put in it is closed by itself.
  if (othersCanEnter && !(mode & STICKY_BIT)) {
    await chmod(folder, 0o700).catch((error: Error) =>
      logger.warn(`Other users can open ${folder}, and it could not be closed to them: ${error.message}`),
    )
  }
}

/** The files in a folder and in the folders below it. */
export const filesUnder = async function* (folder: string): AsyncGenerator<string> {
  for (const entry of await readdir(folder, { withFileTypes: true }).catch(ifMissing([]))) {
    const file = path.join(folder, entry.name)
    const target = entry.isSymbolicLink() ? await stat(file).catch(ifMissing(null)) : entry
    if (target?.isDirectory()) {
      yield* filesUnder(file)
    } else if (target?.isFile()) {
      yield file
    }
  }
}

/** Deletes a file if it was last written more than `milliseconds` ago. */
export const removeIfOlder = async (file: string, milliseconds: number): Promise<void> => {
  const facts = await stat(file).catch(ifMissing(null))
  if (facts && Date.now() - facts.mtimeMs > milliseconds) {
    await rm(file, { force: true })
  }
}
