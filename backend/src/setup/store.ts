import { existsSync } from 'node:fs'
import os from 'node:os'
import mongoose from 'mongoose'
import { dataPath, settings, SetupError } from '@/config/env.config'
import { whileDatabaseIsUp } from '@/utils/outage'
import { digest } from '@/utils/secrets'
import { loadSecret } from './appSecret'
import { watchDatabase } from './databaseWatch'
import { makePrivateFolder } from './disk'
import { migrate, storedFormat } from './migrations'
import { withNodeLock } from './nodeLock'
import { startOwnDatabase } from './ownDatabase'
import { connectAreas } from './reactions'
import { finishRestore } from './restored'

mongoose.set({ transactionAsyncLocalStorage: true, autoIndex: false, autoCreate: false })

/** The folder of DATA_DIR that holds a backup while it is being restored. */
export const UNPACKED = 'restoring'

/** The database that Mongoose is connected to, through the driver itself. */
export const rawDatabase = (): mongoose.mongo.Db => mongoose.connection.getClient().db(mongoose.connection.name)

const connect = async (uri: string): Promise<void> => {
  const databaseName = /^[^/]+\/\/[^/]+\/([^?]*)/.exec(uri)?.[1] ?? ''
  await mongoose
    .connect(uri, {
      // Tells this installation's transactions from any other's on the same server.
      appName: `forecourt-${digest(databaseName).slice(0, 8)}`,
      // Long enough for a replica set to elect a new primary.
      // An answer has no time limit, since building an index can take minutes.
      serverSelectionTimeoutMS: 15_000,
      bufferCommands: false,
      // Checking costs time on every read, and all stored text came from JavaScript strings, so it is valid.
      enableUtf8Validation: false,
      runtimeAdapters: { os },
    })
    .catch((error: Error) => {
      throw new SetupError(`The database cannot be reached: ${error.message}`)
    })
  const hello = await rawDatabase().command({ hello: 1 })
  if (!hello.setName && hello.msg !== 'isdbgrid') {
    throw new SetupError(
      'MONGODB_URI must name a replica set, which may have one member: Forecourt needs transactions and change streams.',
    )
  }
}

const syncIndexes = (): Promise<unknown> =>
  Promise.all(
    Object.values(mongoose.models).map(async (model) => {
      await model.createCollection()
      await model.syncIndexes()
    }),
  )

/** Brings the stored data and its indexes to what this release expects. */
export const prepareData = async (): Promise<void> => {
  if (existsSync(dataPath(UNPACKED))) {
    throw new SetupError(
      'A restore into this DATA_DIR did not finish. Empty it, and its database if that is elsewhere, then restore again.',
    )
  }
  const database = rawDatabase()
  // Refuses a newer release's data before anything is written.
  await storedFormat(database)
  await loadSecret(database)
  for (const folder of [dataPath('mail'), dataPath('media')].filter(existsSync)) {
    await makePrivateFolder(folder)
  }
  await withNodeLock({ database, name: 'preparing the data' }, async () => {
    await migrate(database)
    await syncIndexes()
    await finishRestore(database)
  })
  connectAreas()
}

/**
 * Opens all that is stored, starting the server's own database unless it is given one, then runs `first`.
 * Returns how to close it.
 */
export const openStore = async (
  first: () => Promise<unknown>,
  uri = settings.MONGODB_URI,
): Promise<() => Promise<void>> => {
  await makePrivateFolder(settings.DATA_DIR)
  const database = uri ? { uri, stop: async () => undefined } : await startOwnDatabase(dataPath('database'))
  let stopWatching: (() => void) | undefined
  const close = async (): Promise<void> => {
    await whileDatabaseIsUp(mongoose.disconnect())
    stopWatching?.()
    await database.stop()
  }
  await connect(database.uri)
    .then(() => {
      stopWatching = watchDatabase(mongoose.connection.getClient())
      return first()
    })
    .catch(async (error: unknown) => {
      await close()
      throw error
    })
  return close
}
