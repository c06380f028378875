import { DAY, HOUR } from '@forecourt/rules'
import { dataPath } from '@/config/env.config'
import { MAIL_FILE_DAYS } from '@/models/MailFile'
import { logger } from '@/utils/logger'
import { removeExpiredBackups, takeNightlyBackup } from './backups/automaticBackups'
import { filesUnder, removeIfOlder } from './disk'
import { rawDatabase } from './store'

const ARTWORK_DAYS = 90

const removeOldMail = async (): Promise<void> => {
  for await (const file of filesUnder(dataPath('mail'))) {
    if (file.endsWith('.eml')) {
      await removeIfOlder(file, MAIL_FILE_DAYS * DAY)
    }
  }
}

/** Thumbnails are small, and stay so that an old Story still shows what went out. */
const removeOldArtwork = async (signal: AbortSignal): Promise<void> => {
  for await (const file of filesUnder(dataPath('media', 'stories'))) {
    signal.throwIfAborted()
    if (!file.endsWith('-thumb.jpg')) {
      await removeIfOlder(file, ARTWORK_DAYS * DAY)
    }
  }
}

/** By the names that the log gives them. Deleting comes first, since it makes room for the backup. */
const CHORES: Record<string, (signal: AbortSignal) => Promise<void>> = {
  'Deleting expired backups': removeExpiredBackups,
  'Deleting old mail': removeOldMail,
  'Deleting old artwork': removeOldArtwork,
  'THE NIGHTLY BACKUP': (signal) => takeNightlyBackup(rawDatabase(), signal),
}

/** Does each chore once. One that fails does not stop the others. */
export const doChores = async (signal: AbortSignal): Promise<void> => {
  for (const [name, chore] of Object.entries(CHORES)) {
    await chore(signal).catch((error: Error) => {
      if (!signal.aborted) {
        logger.error(`${name} FAILED, and is tried again in an hour. ${error.message}`)
      }
    })
  }
}

/**
 * Does the chores now and once an hour, until the function that it returns is called.
 * They are not jobs, which run on one node only: each node has its own disk to look after.
 */
export const startHousekeeping = (): (() => Promise<void>) => {
  const stopping = new AbortController()
  let round = doChores(stopping.signal)
  const timer = setInterval(() => {
    round = round.then(() => doChores(stopping.signal))
  }, HOUR)
  return () => {
    clearInterval(timer)
    stopping.abort()
    return round
  }
}
