// Run by startDatabase.ts in a process of its own; serves one database to every test file until its input closes.
import { once } from 'node:events'
import mongoose from 'mongoose'
import { startOwnDatabase } from '@/setup/ownDatabase'
import { createScratch } from '@/standin/scratch'

const scratch = await createScratch()
const database = await startOwnDatabase(scratch.folder)

// MongoDB keeps a dropped collection's files open for as long as it keeps history, and each test file drops hundreds.
const client = new mongoose.mongo.MongoClient(database.uri)
await client.db('admin').command({ setParameter: 1, minSnapshotHistoryWindowInSeconds: 30 })
await client.close()

console.log(JSON.stringify({ uri: database.uri, folder: scratch.folder }))
await once(process.stdin.resume(), 'end')
await database.stop()
await scratch.discard()
