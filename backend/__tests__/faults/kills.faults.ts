import { existsSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { eventually, signUpAt } from '../support/client'
import { nodeSettings, useProcesses } from '../support/installation'
import { forecourt } from '../support/process'
import { scratchFolder } from '../support/settings'
import { startWriters } from '../support/writers'

const { later, startNode } = useProcesses()

/** A server on its own database, under writes. */
const setUp = async () => {
  const settings = await nodeSettings({ MONGODB_URI: '' })
  const server = await startNode(settings)
  const owner = await signUpAt(server.url)
  const writers = await startWriters(owner)
  later(writers.abandon)
  const inDatabase = (name: string) => path.join(settings.DATA_DIR!, 'database', name)
  const killDatabase = () => process.kill(Number.parseInt(readFileSync(inDatabase('mongod.lock'), 'utf8')), 'SIGKILL')
  return { settings, server, owner, writers, inDatabase, killDatabase }
}

it('loses and doubles no write through 20 kills of the server and its database, and starts again unaided', async () => {
  const { settings, server: first, writers, inDatabase, killDatabase } = await setUp()
  let server = first
  for (let kill = 1; kill <= 20; kill++) {
    await writers.progress(5 + (kill % 7))
    const socketFolder = path.dirname(readFileSync(inDatabase('forecourt.address'), 'utf8'))
    // Half of the time the server outlives its database by a moment, and is caught restarting it.
    killDatabase()
    if (kill % 2 === 0) {
      await eventually(() => expect(server.output()).toContain('starting it again'))
    }
    await server.kill()
    server = await startNode(settings)
    expect([path.dirname(socketFolder), existsSync(socketFolder)]).toEqual([os.tmpdir(), false])
  }
  await writers.progress(10)
  await writers.verify()
  expect(writers.counts.repeated).toBeGreaterThan(20)
})

it('restarts a database that is killed under writes, also when its first tries fail', async () => {
  const { server, owner, writers, inDatabase, killDatabase } = await setUp()
  for (let kill = 1; kill <= 10; kill++) {
    await writers.progress(5 + (kill % 7))
    killDatabase()
  }
  await writers.progress(10)

  // mongod refuses to start on a folder whose description it cannot read.
  renameSync(inDatabase('storage.bson'), inDatabase('kept.bson'))
  writeFileSync(inDatabase('storage.bson'), 'damaged')
  killDatabase()
  await eventually(() => expect(server.output()).toContain('The database did not start'), 60_000)
  renameSync(inDatabase('kept.bson'), inDatabase('storage.bson'))
  await writers.progress(10)
  await writers.verify()

  await eventually(async () => {
    const { socket, events } = await owner.listen()
    later(() => socket.terminate())
    const { id } = await owner.addCar()
    await eventually(
      () => expect(events).toContainEqual(expect.objectContaining({ data: expect.objectContaining({ id }) })),
      3000,
    )
  }, 30_000)
})

it('backs up what a kill left, before any start', async () => {
  const { settings, server, writers, killDatabase } = await setUp()
  await writers.progress(5)
  writers.abandon()
  process.kill(server.pid, 'SIGSTOP')
  killDatabase()
  await server.kill()
  const folder = scratchFolder()
  await forecourt(settings, 'backup', path.join(folder, 'backup.tgz'))
  expect(readdirSync(folder)).toEqual(['backup.tgz'])
})
