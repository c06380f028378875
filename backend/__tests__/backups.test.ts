import { spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { chmodSync, cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { clientOf, eventually, memberOf, PASSWORD, signUpAt } from './support/client'
import { useProcesses } from './support/installation'
import { backdate, isPrivate, namesIn, skipTwoNights } from './support/operator'
import { DIST, forecourt, spawnServer } from './support/process'
import { freshSettings, scratchFolder } from './support/settings'

jest.setTimeout(180_000)

const { startNode } = useProcesses()

/** Gives a stopped server enough media that a backup can be caught halfway. */
const withManyPhotos = async () => {
  const settings = freshSettings()
  await (await spawnServer(settings)).stop()
  const photos = path.join(settings.DATA_DIR!, 'media/public')
  mkdirSync(photos, { recursive: true })
  const content = randomBytes(512 * 1024)
  for (let n = 100; n < 200; n++) {
    writeFileSync(path.join(photos, `${n}.jpg`), content)
  }
  const target = scratchFolder()
  const backup = spawn(process.execPath, [path.join(DIST, 'server/index.js'), 'backup', path.join(target, 'b.tgz')], {
    env: settings,
  })
  const exitCode = once(backup, 'close').then(([code]) => code)
  await eventually(() => expect(namesIn(target)).toContain('b.tgz.unfinished'), 60_000)
  return { photos, target, backup, exitCode }
}

it('finishes a backup although photos are deleted meanwhile', async () => {
  const { photos, target, exitCode } = await withManyPhotos()
  rmSync(photos, { recursive: true })
  expect(await exitCode).toBe(0)
  await forecourt(freshSettings(), 'restore', path.join(target, 'b.tgz'))
})

it('leaves nothing of a backup that is interrupted', async () => {
  const { target, backup, exitCode } = await withManyPhotos()
  backup.kill('SIGINT')
  expect(await text(backup.stderr)).toBe('The backup was stopped, and nothing of it was kept.\n')
  expect(await exitCode).toBe(1)
  expect(namesIn(target)).toEqual([])
})

it("neither backs up nor starts without the data's secret, and explains a changed one", async () => {
  const settings = freshSettings()
  const [first, second] = [{ APP_SECRET: 'a'.repeat(32) }, { APP_SECRET: 'b'.repeat(32) }]
  const file = path.join(scratchFolder(), 'backup.tgz')
  let server = await startNode({ ...settings, ...first })
  const owner = await signUpAt(server.url)
  const invite = (member: typeof owner) =>
    member.post('/invites', { email: 'new@example.test', role: 'seller' }).set('Idempotency-Key', 'one')
  await invite(owner).expect(201)
  await server.stop()

  await expect(forecourt(settings, 'backup', file)).rejects.toThrow('APP_SECRET is not set')
  await expect(forecourt({ ...settings, ...second }, 'backup', file)).rejects.toThrow("APP_SECRET is not the server's")
  await expect(spawnServer(settings)).rejects.toThrow('APP_SECRET is not set')
  expect(namesIn(settings.DATA_DIR!)).not.toContain('secret')

  server = await startNode({ ...settings, ...second })
  await eventually(() => expect(server.output()).toContain('APP_SECRET has changed'))
  const session = await clientOf(server.url).post('/auth/login', { email: owner.member.email, password: PASSWORD })
  expect((await invite(memberOf(server.url, session.body)).expect(409)).body.error.code).toBe('secret_changed')
})

it('works on a copy of a running DATA_DIR, and leaves the running server alone', async () => {
  const settings = freshSettings({ MONGODB_URI: '' })
  let server = await startNode(settings)
  const owner = await signUpAt(server.url)
  await server.stop()
  const copy = scratchFolder()
  cpSync(settings.DATA_DIR!, copy, { recursive: true })
  server = await startNode(settings)
  // All that a copy taken now would have in addition.
  const address = 'database/forecourt.address'
  cpSync(path.join(settings.DATA_DIR!, address), path.join(copy, address))

  await forecourt({ ...settings, DATA_DIR: copy }, 'password', owner.member.email)
  await memberOf(server.url, owner.session).get('/me').expect(200)
  await forecourt(settings, 'password', owner.member.email)
  await memberOf(server.url, owner.session).get('/me').expect(401)
})

it('takes one private backup a night between two nodes, and keeps none of its own past seven days', async () => {
  const folder = scratchFolder()
  chmodSync(folder, 0o755)
  const settings = freshSettings({ NIGHTLY_BACKUP: '', BACKUP_DIR: folder })
  const first = await startNode(settings)
  const owner = await signUpAt(first.url)
  await first.stop()
  expect(namesIn(folder)).toEqual([])

  const ages = {
    'forecourt-2020-01-01T030000.tgz': 400,
    'forecourt-format-1-2020-01-01T030000.tgz': 7,
    'forecourt-nightly-2020-01-01T030000.tgz': 7,
    'forecourt-nightly-2020-01-02T030000.tgz': 6,
    'forecourt-nightly-2020-01-03T030000.tgz.unfinished': 1,
  }
  for (const [name, days] of Object.entries(ages)) {
    writeFileSync(path.join(folder, name), '')
    backdate(path.join(folder, name), days)
  }
  await skipTwoNights(settings.MONGODB_URI!)
  const nodes = await Promise.all([startNode(settings), startNode(settings)])
  const logged = () => nodes.flatMap((node) => node.output().match(/Backed up to/g) ?? [])
  await eventually(() => expect(logged()).toHaveLength(1), 60_000)
  await Promise.all(nodes.map((node) => node.stop()))

  const [operatorsOwn, recent, tonight, ...others] = namesIn(folder)
  expect([operatorsOwn, recent, others]).toEqual([
    'forecourt-2020-01-01T030000.tgz',
    'forecourt-nightly-2020-01-02T030000.tgz',
    [],
  ])
  expect([logged().length, isPrivate(folder), isPrivate(folder, tonight!)]).toEqual([1, true, true])
  const elsewhere = freshSettings()
  await forecourt(elsewhere, 'restore', path.join(folder, tonight!))
  await memberOf((await startNode(elsewhere)).url, owner.session)
    .get('/me')
    .expect(200)
})

it('logs a nightly backup that fails, and serves on', async () => {
  const notAFolder = path.join(scratchFolder(), 'file')
  writeFileSync(notAFolder, '')
  const settings = freshSettings({ NIGHTLY_BACKUP: '', BACKUP_DIR: notAFolder })
  await skipTwoNights(settings.MONGODB_URI!)
  const server = await startNode(settings)
  await eventually(() => expect(server.output()).toMatch(/error THE NIGHTLY BACKUP FAILED.*cannot be created/))
  await signUpAt(server.url)
})
