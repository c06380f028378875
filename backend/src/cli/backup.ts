import { createWriteStream, existsSync } from 'node:fs'
import { mkdir, mkdtemp, rename, rm, symlink, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { pipeline } from 'node:stream/promises'
import mongoose from 'mongoose'
import * as tar from 'tar'
import { dataPath, settings, SetupError } from '@/config/env.config'
import Event from '@/models/Event'
import { rawDatabase } from '@/setup/store'
import { withStore } from './withStore'

/** Writes every collection as of one instant, a document a line. */
const dumpDatabase = async (folder: string): Promise<void> => {
  await mkdir(folder)
  const collections = (await rawDatabase().collections()).filter(
    ({ collectionName }) => collectionName !== Event.collection.name,
  )
  // A database that has just started has no snapshot to offer. This read waits for one that holds every write so far.
  await rawDatabase().collection('meta').findOne({}, { readConcern: 'linearizable' })
  await mongoose.connection.getClient().withSession({ snapshot: true }, async (session) => {
    for (const collection of collections) {
      const lines = collection.find({}, { session }).map((row) => `${mongoose.mongo.BSON.EJSON.stringify(row)}\n`)
      await pipeline(lines.stream(), createWriteStream(path.join(folder, `${collection.collectionName}.jsonl`)))
    }
  })
}

/** `forecourt backup`. Media is read after the database, and a file is stored before any record shows it, so none is missing. */
export const backUp = (file: string): Promise<void> =>
  withStore(async () => {
    if (existsSync(file) || !existsSync(path.dirname(file))) {
      throw new SetupError(`${file} must be a new file in a folder that exists.`)
    }
    const staging = await mkdtemp(`${path.resolve(file)}.`)
    try {
      await dumpDatabase(path.join(staging, 'database'))
      await writeFile(path.join(staging, 'secret'), settings.APP_SECRET, { mode: 0o600 })
      await mkdir(dataPath('media'), { recursive: true })
      await symlink(dataPath('media'), path.join(staging, 'media'))
      const archive = path.join(staging, 'archive')
      await pipeline(
        tar.create({ cwd: staging, follow: true, gzip: { level: 1 } }, ['secret', 'database', 'media']),
        createWriteStream(archive, { mode: 0o600, flush: true }),
      )
      await rename(archive, file)
    } finally {
      await rm(staging, { recursive: true, force: true })
    }
    console.log(`Backed up to ${file}. It holds the server's secret and its customers' details: keep it private.`)
  })
