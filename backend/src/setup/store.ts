import { existsSync } from 'node:fs'
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import os from 'node:os'
import mongoose from 'mongoose'
import { dataPath, settings, SetupError } from '@/config/env.config'
import { whileDatabaseIsUp } from '@/utils/outage'
import { newToken, signature } from '@/utils/secrets'
import { watchDatabase } from './databaseWatch'
import { migrate } from './migrations'
import { startOwnDatabase } from './ownDatabase'
import { connectAreas } from './reactions'
import { finishRestore } from './restored'

mongoose.set({ transactionAsyncLocalStorage: true, autoIndex: false, autoCreate: false })

/** The folder of DATA_DIR that holds a backup while it is being restored. */
export const UNPACKED = 'restoring'

/** The secret kept in DATA_DIR. It is linked into place whole, so nodes that start together agree on one. */
const keptSecret = async (): Promise<string> => {
  const file = dataPath('secret')
  const candidate = `${file}.${newToken()}`
  await writeFile(candidate, newToken(), { mode: 0o600, flush: true })
  await link(candidate, file).catch(() => undefined)
  await rm(candidate)
  return (await readFile(file, 'utf8')).trim()
}

/** The database that Mongoose is connected to, through the driver itself. */
export const rawDatabase = (): mongoose.mongo.Db => mongoose.connection.getClient().db(mongoose.connection.name)

const connect = async (uri: string): Promise<void> => {
  await mongoose
    .connect(uri, {
      // Tells this installation's transactions from any other's on the same server.
      appName: `forecourt-${signature('installation').slice(0, 8)}`,
      // Long enough for a replica set to elect a new primary. An answer has no time limit, since building an index can take minutes.
      serverSelectionTimeoutMS: 15_000,
      bufferCommands: false,
      // All that is stored was written from JavaScript strings.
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

/** Brings the stored data and its indexes to what this release expects. */
export const prepareData = async (): Promise<void> => {
  if (existsSync(dataPath(UNPACKED))) {
    throw new SetupError(
      'A restore into this DATA_DIR did not finish. Empty it, and its database if that is elsewhere, then restore again.',
    )
  }
  await migrate(rawDatabase())
  await Promise.all(
    Object.values(mongoose.models).map(async (model) => {
      await model.createCollection()
      await model.syncIndexes()
    }),
  )
  await finishRestore(rawDatabase())
  connectAreas()
}

/** Opens all that is stored, starting the server's own database unless it is given one, then runs `first`. Returns how to close it. */
export const openStore = async (
  first: () => Promise<unknown>,
  uri = settings.MONGODB_URI,
): Promise<() => Promise<void>> => {
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new SetupError(`DATA_DIR cannot be created: ${error.message}`)
  })
  settings.APP_SECRET ||= await keptSecret()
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
