import { execFile } from 'node:child_process'
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import os from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import sharp from 'sharp'
import * as tar from 'tar'
import { findMongod } from '@/setup/mongodProgram'
import { signUpAt } from '../support/client'
import { nodeSettings, useProcesses } from '../support/installation'
import { DIST, spawnServer } from '../support/process'
import { dealerOf, download } from '../support/stories'

const { later, startNode } = useProcesses()

/** On disk, since a folder in memory may not run programs. */
const emptyFolder = () => {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'forecourt-install-'))
  later(() => rmSync(folder, { recursive: true }))
  return folder
}

it('runs from its package in an empty folder, with the app, the storefront and Story artwork', async () => {
  const [packed, prefix, home] = [emptyFolder(), emptyFolder(), emptyFolder()]
  const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd, maxBuffer: 1e8 })
  await npm(path.dirname(DIST), 'pack', '--pack-destination', packed)
  await npm(packed, 'install', '--global', '--prefix', prefix, '--prefer-offline', `./${readdirSync(packed)[0]}`)

  const { DATA_DIR, MONGODB_URI, ...settings } = await nodeSettings()
  const server = await startNode(settings, ['start'], { program: path.join(prefix, 'bin/forecourt'), cwd: home })
  const { owner, car, trySchedule } = await dealerOf(await signUpAt(server.url))
  expect(readdirSync(home)).toEqual(['data'])

  for (const [page, content] of Object.entries({
    '/app/sign-in': 'id="root"',
    [`/s/${owner.business.slug}`]: 'Corolla',
  })) {
    const { text } = await owner.get(page).expect(200)
    const scripts = [...text.matchAll(/<script[^>]* src="([^"]+)"/g)]
    expect([text.includes(content), scripts.length > 0]).toEqual([true, true])
    await Promise.all(
      scripts.map(([, script]) =>
        owner
          .get(script!)
          .expect(200)
          .expect('Content-Type', /javascript/),
      ),
    )
  }
  await owner.post('/stories/preview', { vehicle_id: car.id }).expect(200)
  const [story] = (await trySchedule({ scheduled_at: new Date(Date.now() + 3_600_000) }).expect(201)).body.items
  expect(await sharp(await download(story.artwork_url)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1080,
    height: 1920,
  })
  // An import loads code of its own at first use.
  await owner
    .post('/leads/import')
    .attach('file', Buffer.from('Name,Phone\nAna Example,2025550143'), 'leads.csv')
    .expect(200)
  expect(await server.stop()).toBe(0)
}, 480_000)

it('downloads MongoDB once where there is neither mongod nor micromamba, and gets over a damaged download', async () => {
  const [source, bin, cache] = [emptyFolder(), emptyFolder(), emptyFolder()]
  symlinkSync('/bin/sh', path.join(bin, 'sh'))
  // Laid out as the official archive is, around a script that runs the tests' own MongoDB.
  // The library takes a small program for a damaged one.
  mkdirSync(path.join(source, 'mongodb/bin'), { recursive: true })
  writeFileSync(
    path.join(source, 'mongodb/bin/mongod'),
    `#!/bin/sh\nexec '${await findMongod()}' "$@"\n`.padEnd(2 * 1024 * 1024, '\n'),
  )
  await tar.create({ cwd: source, file: path.join(source, 'archive'), gzip: true }, ['mongodb'])
  const archive = readFileSync(path.join(source, 'archive'))

  const asked: string[] = []
  let damaged = true
  const mirror = createServer(({ url = '' }, response) => {
    asked.push(url)
    response.end(
      url.endsWith('.md5') ? createHash('md5').update(archive).digest('hex') : archive.subarray(damaged ? 1 : 0),
    )
  }).listen(0, '127.0.0.1')
  later(() => mirror.close().closeAllConnections())
  await once(mirror, 'listening')

  const address = `http://127.0.0.1:${(mirror.address() as AddressInfo).port}`
  const settings = await nodeSettings({
    MONGODB_URI: '',
    PATH: bin,
    HOME: cache,
    XDG_CACHE_HOME: cache,
    MONGOMS_DOWNLOAD_MIRROR: address,
    MONGOMS_USE_HTTP: '1',
  })
  await expect(spawnServer(settings)).rejects.toThrow(
    'MongoDB 8.0 could not be installed. Put its mongod on PATH, or set MONGODB_URI.',
  )
  damaged = false
  for (let start = 1; start <= 2; start++) {
    const server = await startNode(settings)
    await signUpAt(server.url)
    await server.stop()
  }
  expect(asked.filter((url) => !url.endsWith('.md5'))).toEqual(
    Array(2).fill(expect.stringMatching(/\/mongodb-.*-8\.0\.\d+\.tgz$/)),
  )
})
