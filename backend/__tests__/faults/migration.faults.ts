import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { setTimeout as sleep } from 'node:timers/promises'
import type { mongo } from 'mongoose'
import { useProcesses } from '../support/installation'
import { namesIn, withDatabase } from '../support/operator'
import { DIST, forecourt } from '../support/process'
import { freshSettings } from '../support/settings'

const { startNode } = useProcesses()
const SAMPLE = path.join(__dirname, '../samples/format-1')

const restoreSample = async () => {
  const settings = freshSettings({ CONNECTOR_ALLOW_HOSTS: '' })
  await forecourt(settings, 'restore', `${SAMPLE}.tgz`)
  return settings
}

/** How many rows of each collection have each field. Ids and times that a migration makes differ between runs. */
const shapeOf = async (database: mongo.Db) => {
  const counts: Record<string, number> = {}
  for (const collection of await database.collections()) {
    for (const field of (await collection.find().toArray()).flatMap(Object.keys)) {
      const name = `${collection.collectionName}.${field}`
      counts[name] = (counts[name] ?? 0) + 1
    }
  }
  return counts
}

/** A command migrates as a start does, and runs no job that would change the rows afterwards. */
const migrateArguments = ['password', JSON.parse(readFileSync(`${SAMPLE}.json`, 'utf8')).email]

const killAfter = async (settings: Record<string, string>, line: string, milliseconds: number) => {
  const child = spawn(process.execPath, [path.join(DIST, 'server/index.js'), ...migrateArguments], { env: settings })
  const exited = once(child, 'close')
  for await (const logged of createInterface(child.stdout)) {
    if (logged.includes(line)) {
      break
    }
  }
  await sleep(milliseconds)
  child.kill('SIGKILL')
  await exited
}

/** In place of waiting for the dead process's lock to run out. */
const expireLock = (database: mongo.Db) =>
  database.collection('meta').updateMany({ holder: { $exists: true } }, { $set: { held_until: new Date(0) } })

it('ends a migration that is killed again and again with the rows of an undisturbed one, and one backup', async () => {
  const undisturbed = await restoreSample()
  await forecourt(undisturbed, ...migrateArguments)

  const settings = await restoreSample()
  const uri = settings.MONGODB_URI!
  await killAfter(settings, 'Backing the data up', 20)
  for (const milliseconds of [0, 10, 25, 50, 100, 200]) {
    await withDatabase(uri, expireLock)
    await killAfter(settings, 'Migrating the data', milliseconds)
  }
  await forecourt(settings, ...migrateArguments)

  expect(await withDatabase(uri, shapeOf)).toEqual(await withDatabase(undisturbed.MONGODB_URI!, shapeOf))
  expect(namesIn(settings.DATA_DIR!, 'backups')).toEqual([expect.stringMatching(/^forecourt-format-1-.*\.tgz$/)])
  await startNode(settings)
})
