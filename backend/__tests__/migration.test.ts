import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import * as tar from 'tar'
import { loadSettings } from '@/config/env.config'
import { migrate } from '@/setup/migrations'
import { clientOf, eventually, memberOf, PASSWORD } from './support/client'
import { useProcesses } from './support/installation'
import { namesIn, withDatabase } from './support/operator'
import { forecourt, spawnServer } from './support/process'
import { freshSettings, scratchFolder } from './support/settings'

jest.setTimeout(180_000)

const { startNode } = useProcesses()
const SAMPLE = path.join(__dirname, 'samples/format-1')

const restoreSample = async (overrides = {}) => {
  const settings = freshSettings({ CONNECTOR_ALLOW_HOSTS: '', ...overrides })
  await forecourt(settings, 'restore', `${SAMPLE}.tgz`)
  return settings
}

/** A backup's rows by collection, leaving out the empty ones. */
const rowsIn = (file: string) => {
  const folder = scratchFolder()
  tar.extract({ file, cwd: folder, sync: true })
  const rowsOf = (name: string) =>
    readFileSync(path.join(folder, 'database', name), 'utf8')
      .split('\n')
      .filter(Boolean)
  const collections = namesIn(folder, 'database').map((name) => [name, rowsOf(name).sort()] as const)
  return Object.fromEntries(collections.filter(([, rows]) => rows.length > 0))
}

it('backs old data up once and unchanged, and migrates it on one of two nodes that start together', async () => {
  const settings = await restoreSample()
  const nodes = await Promise.all([startNode(settings), startNode(settings)])
  expect(nodes.filter((node) => node.output().includes('Migrating the data to format 2'))).toHaveLength(1)
  const backups = namesIn(settings.DATA_DIR!, 'backups')
  expect(backups).toEqual([expect.stringMatching(/^forecourt-format-1-.*\.tgz$/)])
  expect(rowsIn(path.join(settings.DATA_DIR!, 'backups', backups[0]!))).toEqual({
    ...rowsIn(`${SAMPLE}.tgz`),
    'meta.jsonl': expect.arrayContaining(['{"_id":"format","version":1}']),
  })
})

it('leaves the data as it is when that backup cannot be written', async () => {
  const notAFolder = path.join(scratchFolder(), 'file')
  writeFileSync(notAFolder, '')
  const settings = await restoreSample({ BACKUP_DIR: notAFolder })
  await expect(spawnServer(settings)).rejects.toThrow('The data was not migrated, because it could not be backed up')
  const meta = await withDatabase(settings.MONGODB_URI!, (database) => database.collection('meta').find().toArray())
  expect(meta).toContainEqual({ _id: 'format', version: 1 })
})

it("takes no second backup after a migration was cut short, and is not refused by the old format's indexes", async () => {
  const settings = freshSettings({ APP_SECRET: 'a'.repeat(32) })
  loadSettings(settings)
  await withDatabase(settings.MONGODB_URI!, async (database) => {
    const cars = database.collection('cars')
    await migrate(database, [])
    await cars.createIndex({ plate: 1 }, { unique: true })
    await cars.insertMany([{ plate: 'A' }, { plate: 'B' }])
    const dropPlates = async () => void (await cars.updateMany({}, { $unset: { plate: '' } }))

    const cutShort = () => dropPlates().then(() => Promise.reject(new Error('Cut short')))
    await expect(migrate(database, [cutShort])).rejects.toThrow('Cut short')
    await migrate(database, [dropPlates])
  })
  const backups = namesIn(settings.DATA_DIR!, 'backups')
  expect(backups).toHaveLength(1)
  expect(rowsIn(path.join(settings.DATA_DIR!, 'backups', backups[0]!))['cars.jsonl']!.join()).toContain('"plate":"B"')
})

it("erases from the mail folder what format 1 wrote to the customer's business, and no other mail", async () => {
  const settings = await restoreSample()
  const { email } = JSON.parse(readFileSync(`${SAMPLE}.json`, 'utf8'))
  const folder = path.join(settings.DATA_DIR!, 'mail')
  mkdirSync(folder)
  writeFileSync(path.join(folder, 'ours.eml'), `From: a@example.test\r\nTo: ${email}\r\n\r\nA customer's name`)
  writeFileSync(path.join(folder, 'invite.eml'), 'To: invited@example.test\r\n\r\nA code')
  const { url } = await startNode(settings)
  const owner = memberOf(url, (await clientOf(url).post('/auth/login', { email, password: PASSWORD })).body)
  await owner.delete(`/leads/${(await owner.get('/leads')).body.items[0].id}`).expect(204)
  await eventually(() => expect(namesIn(folder)).not.toContain('ours.eml'))
  expect(namesIn(folder)).toContain('invite.eml')
})
