import { existsSync } from 'node:fs'
import { cp, mkdtemp, rm } from 'node:fs/promises'
import path from 'node:path'
import { dataPath, settings, SetupError } from '@/config/env.config'
import { secretDiffers } from '@/setup/appSecret'
import { UNFINISHED, writeBackup } from '@/setup/backups/writeBackup'
import { runningDatabase } from '@/setup/databaseSocket'
import { hasRoomForDatabase, startOwnDatabase } from '@/setup/ownDatabase'
import { rawDatabase } from '@/setup/store'
import { STOP_SIGNALS } from './lifetime'
import { withStore } from './withStore'

/** A signal ends the backup as a fault does, so that it clears up before the process exits. */
const abortOnSignal = (): AbortSignal => {
  const controller = new AbortController()
  STOP_SIGNALS.forEach((name) => process.on(name, () => controller.abort()))
  return controller.signal
}

/** MongoDB cannot start without writing to its folder, even to be read. */
const isStoppedOnFullDisk = async (folder: string): Promise<boolean> =>
  !settings.MONGODB_URI && existsSync(folder) && !(await runningDatabase(folder)) && !(await hasRoomForDatabase(folder))

/** Runs `work` on a copy of the stopped database, which is made beside `file` and removed afterwards. */
const withCopiedStore = async (file: string, work: () => Promise<void>): Promise<void> => {
  const copy = await mkdtemp(`${file}${UNFINISHED}-`)
  try {
    await cp(dataPath('database'), copy, { recursive: true })
    const database = await startOwnDatabase(copy)
    await withStore(work, database.uri).finally(database.stop)
  } finally {
    await rm(copy, { recursive: true, force: true })
  }
}

/** `forecourt backup`. */
export const backUp = async (file: string): Promise<void> => {
  if (existsSync(file) || !existsSync(path.dirname(file))) {
    throw new SetupError(`${file} must be a new file in a folder that exists.`)
  }
  const signal = abortOnSignal()
  const write = async (): Promise<void> => {
    if (await secretDiffers(rawDatabase())) {
      throw new SetupError(
        "Nothing was backed up: APP_SECRET is not the server's. Give this command the same settings.",
      )
    }
    await writeBackup({ database: rawDatabase(), file, signal }).catch((error: unknown) => {
      throw signal.aborted ? new SetupError('The backup was stopped, and nothing of it was kept.') : error
    })
  }

  if (await isStoppedOnFullDisk(dataPath('database'))) {
    await withCopiedStore(path.resolve(file), write)
  } else {
    await withStore(write)
  }
  console.log(`Backed up to ${file}. It holds the server's secret and its customers' details: keep it private.`)
}
