import { type FileHandle, open, readFile, rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import type { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { createGzip } from 'node:zlib'
import mongoose, { type mongo } from 'mongoose'
import { type Header, type Pack, pack } from 'tar-stream'
import { dataPath, settings, SetupError } from '@/config/env.config'
import Event from '@/models/Event'
import { diskSpace, filesUnder, ifMissing, MEGABYTE } from '../disk'
import { metaOf } from '../meta'

/** The ending of a backup that is still being written. */
export const UNFINISHED = '.unfinished'

/** Small batches, since a running server answers no request while it converts one. */
const ROWS_A_BATCH = 500
const PIECE_LENGTH = 256 * 1024
const CHECK_ROOM_EVERY = 4 * MEGABYTE

/** The backup stopped before it could fill its disk. */
export class NoRoomError extends SetupError {}

interface BackupOptions {
  database: mongo.Db
  file: string
  /** The bytes that must stay free on the file's disk. On a small disk, a fifth of it is enough. */
  leaveFree?: number
  signal?: AbortSignal
}

/** A step of a pipeline, which passes everything on for as long as the disk has room. */
const whileThereIsRoom = ({ file, leaveFree = 300 * MEGABYTE }: BackupOptions) =>
  async function* (chunks: AsyncIterable<Buffer | string>): AsyncGenerator<Buffer | string> {
    const folder = path.dirname(file)
    let sinceCheck = Infinity
    for await (const chunk of chunks) {
      sinceCheck += chunk.length
      if (sinceCheck >= CHECK_ROOM_EVERY) {
        sinceCheck = 0
        const { free, total } = await diskSpace(folder)
        if (free - CHECK_ROOM_EVERY < Math.min(leaveFree, total / 5)) {
          throw new NoRoomError(`There is too little room in ${folder} for a backup. Free some, or use another disk.`)
        }
      }
      yield chunk
    }
  }

/** A file without a name, which the system removes once it is closed, however this process ends. */
const openNamelessFile = async (beside: string): Promise<FileHandle> => {
  const name = `${beside}.rows${UNFINISHED}`
  const handle = await open(name, 'w+', 0o600)
  await rm(name)
  return handle
}

/** Rows as text, a row a line, in pieces that are large enough to write quickly. */
const linesOf = async function* (rows: AsyncIterable<mongo.Document>): AsyncGenerator<string> {
  let piece = ''
  for await (const row of rows) {
    piece += `${mongoose.mongo.BSON.EJSON.stringify(row)}\n`
    if (piece.length >= PIECE_LENGTH) {
      yield piece
      piece = ''
    }
  }
  yield piece
}

/** Writes every collection as of one instant, each to a file that it adds to `dumps`. */
const dumpDatabase = async (options: BackupOptions, dumps: Map<string, FileHandle>): Promise<void> => {
  const { database, file, signal } = options
  const collections = await database.collections()
  // A database that has just started has no snapshot to offer. This read waits for one that holds every write so far.
  await metaOf(database).findOne({ _id: 'format' }, { readConcern: 'linearizable' })
  await database.client.withSession({ snapshot: true }, async (session) => {
    for (const collection of collections.filter(({ collectionName }) => collectionName !== Event.collection.name)) {
      const dump = await openNamelessFile(file)
      dumps.set(collection.collectionName, dump)
      // A lock belongs to a running process, and would only hold up the first start after a restore.
      const filter = collection.collectionName === 'meta' ? { holder: { $exists: false } } : {}
      const lines = linesOf(collection.find(filter, { session, batchSize: ROWS_A_BATCH }))
      await writeFile(dump, whileThereIsRoom(options)(lines), { signal })
    }
  })
}

const addEntry = (archive: Pack, header: Pick<Header, 'name' | 'type'>, content: Buffer | string = ''): Promise<void> =>
  new Promise((resolve, reject) => {
    const mode = header.type === 'directory' ? 0o700 : 0o600
    // An entry is a stream of its own, whose fault would end the process if nothing listened for it.
    archive.entry({ ...header, mode }, content, (error) => (error ? reject(error) : resolve())).on('error', reject)
  })

/**
 * Media is read after the database, and a file is stored before any row shows it, so none that is needed is missing.
 */
const fillArchive = async (archive: Pack, dumps: Map<string, FileHandle>): Promise<void> => {
  await addEntry(archive, { name: 'secret', type: 'file' }, settings.APP_SECRET)
  await addEntry(archive, { name: 'database', type: 'directory' })
  for (const [collection, dump] of dumps) {
    const { size } = await dump.stat()
    const entry = archive.entry({ name: `database/${collection}.jsonl`, size, mode: 0o600 })
    await pipeline(dump.createReadStream({ start: 0 }), entry as unknown as NodeJS.WritableStream)
  }
  await addEntry(archive, { name: 'media', type: 'directory' })
  for await (const file of filesUnder(dataPath('media'))) {
    // A running server may delete a photo after it was listed.
    const content = await readFile(file).catch(ifMissing(null))
    if (content) {
      await addEntry(archive, { name: path.relative(settings.DATA_DIR, file), type: 'file' }, content)
    }
  }
  archive.finalize()
}

/** Writes the database, the media and the secret to one private file. If it fails or is stopped, it leaves nothing. */
export const writeBackup = async (options: BackupOptions): Promise<void> => {
  const { file, signal } = options
  const unfinished = file + UNFINISHED
  const dumps = new Map<string, FileHandle>()
  try {
    await dumpDatabase(options, dumps)
    const output = await open(unfinished, 'w', 0o600)
    const archive = pack()
    fillArchive(archive, dumps).catch((error: Error) => archive.destroy(error))
    await pipeline(
      archive as unknown as Readable,
      createGzip({ level: 1 }),
      whileThereIsRoom(options),
      output.createWriteStream({ flush: true }),
      { signal },
    )
    await rename(unfinished, file)
  } finally {
    await Promise.all([...dumps.values()].map((dump) => dump.close()))
    await rm(unfinished, { force: true })
  }
}
