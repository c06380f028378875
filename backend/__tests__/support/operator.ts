import { existsSync, readdirSync, statSync, utimesSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { DAY } from '@forecourt/rules'
import mongoose, { type mongo } from 'mongoose'

/** The names in a folder that may not exist yet. */
export const namesIn = (...parts: string[]) =>
  existsSync(path.join(...parts)) ? readdirSync(path.join(...parts)).sort() : []

export const isPrivate = (...parts: string[]) => (statSync(path.join(...parts)).mode & 0o077) === 0

/** Makes a file look as if it was written some days ago. */
export const backdate = (file: string, days: number) => {
  const then = new Date(Date.now() - days * DAY)
  utimesSync(file, then, then)
}

/** Runs `work` on a database, past the server. */
export const withDatabase = async <Result>(uri: string, work: (database: mongo.Db) => Promise<Result>) => {
  const client = new mongoose.mongo.MongoClient(uri, { runtimeAdapters: { os } })
  try {
    return await work(client.db())
  } finally {
    await client.close()
  }
}

/** Makes the last nightly backup two days old. */
export const skipTwoNights = (uri: string) =>
  withDatabase(uri, (database) =>
    database
      .collection<any>('meta')
      .updateOne({ _id: 'nightly backup' }, { $set: { taken_at: new Date(Date.now() - 2 * DAY) } }, { upsert: true }),
  )
