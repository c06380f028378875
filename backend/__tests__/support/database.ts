// Run by startDatabase.ts in a process of its own; serves one database to every test file until its input closes.
import { once } from 'node:events'
import { startOwnDatabase } from '@/setup/ownDatabase'
import { createScratch } from '@/standin/scratch'

const scratch = await createScratch()
const database = await startOwnDatabase(scratch.folder)
console.log(JSON.stringify({ uri: database.uri, folder: scratch.folder }))
await once(process.stdin.resume(), 'end')
await database.stop()
await scratch.discard()
