import { readdir, rm } from 'node:fs/promises'
import path from 'node:path'
import { BACKUP_DAYS, DAY, HOUR } from '@forecourt/rules'
import type { mongo } from 'mongoose'
import { dataPath, settings, SetupError } from '@/config/env.config'
import { logger } from '@/utils/logger'
import { ifMissing, makePrivateFolder, MEGABYTE, removeIfOlder } from '../disk'
import { metaOf } from '../meta'
import { withNodeLock } from '../nodeLock'
import { NoRoomError, UNFINISHED, writeBackup } from './writeBackup'

/** By the server's own clock. */
const NIGHTLY_HOUR = 3
/** Room for the day's photos and for the database to grow. */
const NIGHTLY_LEAVES_FREE = 2048 * MEGABYTE
/** Backups are looked at once an hour, so they are deleted a little early to stay within the days promised. */
const KEPT_MS = BACKUP_DAYS * DAY - 2 * HOUR
/** Only files with these names are ever deleted, since the operator may keep others in the same folder. */
const AUTOMATIC_NAME = /^forecourt-(nightly|format-\d+)-[\dT-]+\.tgz/

const backupFolder = (): string => settings.BACKUP_DIR || dataPath('backups')

/** A name for a backup that is taken now. Names with the same start sort by age. */
export const backupName = (start: string): string =>
  `${start}-${new Date().toISOString().slice(0, 19).replaceAll(':', '')}.tgz`

/** The automatic backups, the oldest of each kind first. */
const automaticBackups = async (): Promise<string[]> => {
  const names = await readdir(backupFolder()).catch(ifMissing([]))
  return names.filter((name) => AUTOMATIC_NAME.test(name)).sort()
}

const removeBackup = (name: string): Promise<void> => rm(path.join(backupFolder(), name), { force: true })

/**
 * Readies the folder, and gives the path for a new backup.
 * The caller holds a lock, so what is unfinished is left from a kill.
 */
const newBackupPath = async (start: string): Promise<string> => {
  await makePrivateFolder(backupFolder())
  const leftovers = (await automaticBackups()).filter((name) => name.startsWith(start) && name.endsWith(UNFINISHED))
  await Promise.all(leftovers.map(removeBackup))
  return path.join(backupFolder(), backupName(start))
}

/** Deletes the automatic backups that have had their days, so that an erased customer leaves them too. */
export const removeExpiredBackups = async (): Promise<void> => {
  for (const name of await automaticBackups()) {
    await removeIfOlder(path.join(backupFolder(), name), KEPT_MS)
  }
}

/** Backs up data that is about to be migrated, in a file that the release which wrote the data can restore. */
export const backUpFormat = async (database: mongo.Db, version: number): Promise<void> => {
  try {
    const file = await newBackupPath(`forecourt-format-${version}`)
    logger.info(`Backing the data up to ${file} before migrating it`)
    await writeBackup({ database, file })
  } catch (error) {
    throw new SetupError(
      `The data was not migrated, because it could not be backed up into BACKUP_DIR first. ${(error as Error).message}`,
    )
  }
}

const latestNight = (): Date => {
  const night = new Date()
  night.setHours(NIGHTLY_HOUR, 0, 0, 0)
  if (night > new Date()) {
    night.setDate(night.getDate() - 1)
  }
  return night
}

/** A new installation has nothing to lose yet, so its first backup is on its first night. */
const isNightlyDue = async (database: mongo.Db): Promise<boolean> => {
  const last = await metaOf(database).findOneAndUpdate(
    { _id: 'nightly backup' },
    { $setOnInsert: { taken_at: new Date() } },
    { upsert: true },
  )
  return last?.taken_at !== undefined && last.taken_at < latestNight()
}

/** On a disk without room, older nightly backups make way for the new one. The latest always stays. */
const writeNightly = async (database: mongo.Db, signal: AbortSignal): Promise<string> => {
  const file = await newBackupPath('forecourt-nightly')
  try {
    await writeBackup({ database, file, leaveFree: NIGHTLY_LEAVES_FREE, signal })
    return file
  } catch (error) {
    const [oldest, ...newer] = (await automaticBackups()).filter((name) => name.startsWith('forecourt-nightly'))
    if (!(error instanceof NoRoomError) || !oldest || newer.length === 0) {
      throw error
    }
    logger.warn(`Deleting ${oldest} early, to make room for tonight's backup`)
    await removeBackup(oldest)
    return writeNightly(database, signal)
  }
}

/** Takes the last night's backup if no node has, so a server that was off at night catches up when it starts. */
export const takeNightlyBackup = async (database: mongo.Db, signal: AbortSignal): Promise<void> => {
  if (settings.NIGHTLY_BACKUP === 'off' || !(await isNightlyDue(database))) {
    return
  }
  await withNodeLock({ database, name: 'the nightly backup', signal }, async () => {
    // Another node may have taken it while this one waited for the lock.
    if (await isNightlyDue(database)) {
      const taken_at = new Date()
      const file = await writeNightly(database, signal)
      await metaOf(database).updateOne({ _id: 'nightly backup' }, { $set: { taken_at } })
      logger.info(`Backed up to ${file}`)
    }
  })
}
