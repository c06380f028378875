import { createReadStream, existsSync, readFileSync } from 'node:fs'
import { cp, mkdir, readdir, rm } from 'node:fs/promises'
import path from 'node:path'
import { createInterface } from 'node:readline'
import mongoose, { type mongo } from 'mongoose'
import * as tar from 'tar'
import { dataPath, settings, SetupError } from '@/config/env.config'
import { noteRestore } from '@/setup/restored'
import { openStore, rawDatabase, UNPACKED } from '@/setup/store'

const BATCH = 1000

const loadCollection = async (file: string): Promise<void> => {
  const collection = rawDatabase().collection(path.basename(file, '.jsonl'))
  const rows: mongo.Document[] = []
  for await (const line of createInterface({ input: createReadStream(file) })) {
    rows.push(mongoose.mongo.BSON.EJSON.parse(line))
    if (rows.length === BATCH) {
      await collection.insertMany(rows.splice(0))
    }
  }
  if (rows.length > 0) {
    await collection.insertMany(rows)
  }
}

/**
 * Answers the backup's secret. It is synchronous, so that nothing is still being written when a failure is cleared up.
 */
const extract = (file: string): string => {
  try {
    tar.extract({ file, cwd: dataPath(UNPACKED), sync: true, strict: true, preserveOwner: false })
    return readFileSync(dataPath(UNPACKED, 'secret'), 'utf8')
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOSPC') {
      throw new SetupError(`There is too little room in ${settings.DATA_DIR} to restore ${file}.`)
    }
    throw new SetupError(`${file} is not a whole Forecourt backup: ${(error as Error).message}`)
  }
}

const unpack = async (file: string): Promise<void> => {
  await mkdir(dataPath(UNPACKED), { recursive: true, mode: 0o700 })
  const secret = extract(file)
  if (settings.APP_SECRET && settings.APP_SECRET !== secret) {
    throw new SetupError(
      "APP_SECRET is not the one that this backup was made with. Leave it unset to use the backup's.",
    )
  }
  settings.APP_SECRET = secret
}

const load = async (): Promise<void> => {
  if ((await rawDatabase().collections()).length > 0) {
    throw new SetupError('The database at MONGODB_URI is not empty; nothing was restored.')
  }
  for (const name of await readdir(dataPath(UNPACKED, 'database'))) {
    await loadCollection(dataPath(UNPACKED, 'database', name))
  }
  await noteRestore(rawDatabase())
  for (const part of ['media', 'secret']) {
    await cp(dataPath(UNPACKED, part), dataPath(part), { recursive: true })
  }
}

/** `forecourt restore`. The next start migrates the data and builds its indexes. */
export const restore = async (file: string): Promise<void> => {
  if (existsSync(settings.DATA_DIR) && (await readdir(settings.DATA_DIR)).some((name) => name !== 'lost+found')) {
    throw new SetupError(`${settings.DATA_DIR} is not empty; nothing was restored. Set DATA_DIR to an empty folder.`)
  }
  // After any other fault the unpacked folder stays, and keeps a server from starting on half of the data.
  const tidy = (): Promise<void> => rm(dataPath(UNPACKED), { recursive: true })
  const close = await unpack(file)
    .then(() => openStore(load))
    .catch(async (error: unknown) => {
      if (error instanceof SetupError) {
        await tidy()
      }
      throw error
    })
  await close()
  await tidy()
  console.log(`Restored into ${settings.DATA_DIR}.`)
}
