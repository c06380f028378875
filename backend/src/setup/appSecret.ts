import { link, readFile, rm, writeFile } from 'node:fs/promises'
import type { mongo } from 'mongoose'
import { dataPath, settings, SetupError } from '@/config/env.config'
import { logger } from '@/utils/logger'
import { newToken, signature } from '@/utils/secrets'
import { ifMissing } from './disk'
import { metaOf } from './meta'

const readSecretFile = async (): Promise<string> =>
  (await readFile(dataPath('secret'), 'utf8').catch(ifMissing(''))).trim()

/** The file is linked into place whole, so nodes that start together agree on one secret. */
const makeSecretFile = async (): Promise<string> => {
  const draft = dataPath(`secret.${newToken()}`)
  try {
    await writeFile(draft, newToken(), { mode: 0o600, flush: true })
    await link(draft, dataPath('secret')).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') {
        throw error
      }
    })
  } finally {
    await rm(draft, { force: true })
  }
  return readSecretFile()
}

/** Puts the secret in force: APP_SECRET, or else the one in DATA_DIR. Only a database without data gets a new one. */
export const loadSecret = async (database: mongo.Db): Promise<void> => {
  const hasData = await metaOf(database).findOne({ _id: 'format' })
  settings.APP_SECRET ||= await readSecretFile()
  if (!settings.APP_SECRET && hasData) {
    throw new SetupError(
      `APP_SECRET is not set, and ${settings.DATA_DIR} holds no secret. Set it to the one that the server has been ` +
        'running with. If that is lost, start the server with a new one of at least 32 characters.',
    )
  }
  settings.APP_SECRET ||= await makeSecretFile()
}

const secretSignature = (): string => signature('installation')

/** Whether the server last started with another secret than the one in force. */
export const secretDiffers = async (database: mongo.Db): Promise<boolean> => {
  const stored = await metaOf(database).findOne({ _id: 'secret' })
  return stored !== null && stored.signature !== secretSignature()
}

/** Notes the secret that a server starts with, and says what is lost if it is a new one. */
export const recordSecret = async (database: mongo.Db): Promise<void> => {
  if (await secretDiffers(database)) {
    logger.warn(
      'APP_SECRET has changed since the last start. Connectors must be connected again, waiting mail cannot be sent, ' +
        "and visitors' chats start anew. If this is a mistake, stop the server and start it with the former secret.",
    )
  }
  await metaOf(database).updateOne({ _id: 'secret' }, { $set: { signature: secretSignature() } }, { upsert: true })
}
