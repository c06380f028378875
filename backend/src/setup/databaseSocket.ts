import { mkdtemp, readFile, realpath, rm, rmdir, stat, writeFile } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import mongoose from 'mongoose'

const addressFile = (folder: string): string => path.join(folder, 'forecourt.address')
const lastSocket = (folder: string): Promise<string> => readFile(addressFile(folder), 'utf8').catch(() => '')

/**
 * The start of a folder's socket paths. It holds the folder's inode number, which a copy of the folder does not share.
 */
const socketPrefix = async (folder: string): Promise<string> =>
  path.join(os.tmpdir(), `forecourt-${(await stat(folder)).ino.toString(36)}-`)

/** The address of a database that listens on a socket. */
export const uriOf = (socket: string): string =>
  `mongodb://${encodeURIComponent(socket)}/forecourt?directConnection=true`

/**
 * A path for a new socket, which only this user can open.
 * It is outside DATA_DIR, since it may have only about 100 characters.
 */
export const newSocket = async (folder: string): Promise<string> =>
  path.join(await mkdtemp(await socketPrefix(folder)), 'db.sock')

/** Notes where a folder's database now listens, and removes the socket that a kill of the last one left. */
export const recordSocket = async (folder: string, socket: string): Promise<void> => {
  const last = await lastSocket(folder)
  if (last.startsWith(await socketPrefix(folder))) {
    await rm(last, { force: true })
    await rmdir(path.dirname(last)).catch(() => undefined)
  }
  await writeFile(addressFile(folder), socket)
}

/** The folder on which the database at a socket runs, or null if none answers there. */
const folderServedAt = async (socket: string): Promise<string | null> => {
  const client = new mongoose.mongo.MongoClient(uriOf(socket), {
    serverSelectionTimeoutMS: 3000,
    runtimeAdapters: { os },
  })
  try {
    await stat(socket)
    const { parsed } = await client.db('admin').command({ getCmdLineOpts: 1 })
    return await realpath(parsed.storage.dbPath)
  } catch {
    return null
  } finally {
    await client.close()
  }
}

/** The address of the database that is running on a folder, if one is. */
export const runningDatabase = async (folder: string): Promise<string | null> => {
  const socket = await lastSocket(folder)
  // A copy of a folder holds the address of the original's database, so the database is asked which folder it serves.
  const servesThisFolder = socket !== '' && (await folderServedAt(socket)) === (await realpath(folder))
  return servesThisFolder ? uriOf(socket) : null
}
