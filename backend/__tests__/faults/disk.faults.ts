import { execFileSync, spawnSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { mkdirSync, statfsSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { eventually, memberOf, signUpAt } from '../support/client'
import { useProcesses } from '../support/installation'
import { namesIn, skipTwoNights } from '../support/operator'
import { forecourt, spawnServer } from '../support/process'
import { freshSettings, scratchFolder } from '../support/settings'

const { later, startNode } = useProcesses()
const MEGABYTE = 1024 * 1024

const mountArguments = (folder: string, megabytes: number) => [
  '-t',
  'tmpfs',
  '-o',
  `size=${megabytes}m`,
  'tmpfs',
  folder,
]

/** These tests fill a small disk in memory, which only root on Linux can make. */
const canMount = () => {
  const folder = scratchFolder()
  return spawnSync('mount', mountArguments(folder, 1)).status === 0 && spawnSync('umount', [folder]).status === 0
}
const withSmallDisk = canMount() ? it : it.skip

const smallDisk = (megabytes: number) => {
  const folder = scratchFolder()
  execFileSync('mount', mountArguments(folder, megabytes))
  later(() => execFileSync('umount', ['--lazy', folder]))
  return folder
}

/** Shrinks a small disk to what it holds, which leaves it full. */
const leaveNoRoom = (disk: string) => {
  const { blocks, bfree, bsize } = statfsSync(disk)
  execFileSync('mount', ['-o', `remount,size=${(blocks - bfree) * bsize}`, disk])
}

withSmallDisk('says how much room a first start needs', async () => {
  const settings = freshSettings({ MONGODB_URI: '', DATA_DIR: path.join(smallDisk(100), 'data') })
  await expect(spawnServer(settings)).rejects.toThrow(/^The database cannot be made .* It needs 500 MB of free disk/)
})

withSmallDisk.each([
  ['its own database', { MONGODB_URI: '' }],
  ['a database elsewhere', {}],
])('backs a full data disk up to another, with %s', async (_, database) => {
  const disk = smallDisk(900)
  const settings = freshSettings({ ...database, DATA_DIR: path.join(disk, 'data') })
  const server = await startNode(settings)
  const owner = await signUpAt(server.url)
  await server.stop()
  leaveNoRoom(disk)

  const folder = scratchFolder()
  await forecourt(settings, 'backup', path.join(folder, 'backup.tgz'))
  expect(namesIn(folder)).toEqual(['backup.tgz'])
  const elsewhere = freshSettings()
  await forecourt(elsewhere, 'restore', path.join(folder, 'backup.tgz'))
  await memberOf((await startNode(elsewhere)).url, owner.session)
    .get('/me')
    .expect(200)
})

withSmallDisk('makes room for a nightly backup among older ones, and gives up before the disk is full', async () => {
  const disk = smallDisk(60)
  const settings = freshSettings({ NIGHTLY_BACKUP: '', BACKUP_DIR: disk })
  const addPhotos = (...names: string[]) => {
    mkdirSync(path.join(settings.DATA_DIR!, 'media'), { recursive: true })
    names.forEach((name) => writeFileSync(path.join(settings.DATA_DIR!, 'media', name), randomBytes(15 * MEGABYTE)))
  }
  const passANight = async (logged: RegExp) => {
    await skipTwoNights(settings.MONGODB_URI!)
    const server = await startNode(settings)
    await eventually(() => expect(server.output()).toMatch(logged), 60_000)
    await server.stop()
  }
  const [older, latest] = ['forecourt-nightly-2020-01-01T030000.tgz', 'forecourt-nightly-2020-01-02T030000.tgz']
  writeFileSync(path.join(disk, older), Buffer.alloc(30 * MEGABYTE))
  writeFileSync(path.join(disk, latest), Buffer.alloc(10 * MEGABYTE))

  addPhotos('one')
  await passANight(/Backed up to/)
  const [kept, tonight, ...others] = namesIn(disk)
  expect([kept, others]).toEqual([latest, []])

  addPhotos('two', 'three')
  await passANight(/error THE NIGHTLY BACKUP FAILED.*too little room/)
  expect(namesIn(disk)).toEqual([tonight])
})
