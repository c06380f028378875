import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { clientOf, eventually, memberOf, signUpAt } from './support/client'
import { spawnServer } from './support/process'
import { freshSettings } from './support/settings'

jest.setTimeout(180_000)

/** The ids of the database processes, and their watchers, on a folder. */
const databaseProcesses = (folder: string) =>
  execFileSync('ps', ['-A', '-ww', '-o', 'pid=,args='])
    .toString()
    .split('\n')
    .filter((line) => line.includes(`--dbpath ${folder}`))
    .map((line) => Number.parseInt(line))

it('keeps everything through a stop and a kill, and leaves no database behind', async () => {
  const settings = freshSettings({ MONGODB_URI: '' })
  settings.DATA_DIR = path.join(settings.DATA_DIR!, 'a folder with spaces', 'x'.repeat(120))
  let server = await spawnServer(settings)
  const { session } = await signUpAt(server.url)
  const owner = () => memberOf(server.url, session)
  try {
    await expect(spawnServer(settings)).rejects.toThrow('Is another Forecourt running on the same DATA_DIR?')
    expect(statSync(settings.DATA_DIR).mode & 0o077).toBe(0)

    await owner().addCarWithPhoto({ model: 'Before the stop' })
    expect(databaseProcesses(settings.DATA_DIR)).not.toEqual([])
    expect(await server.stop()).toBe(0)
    await eventually(() => expect(databaseProcesses(settings.DATA_DIR!)).toEqual([]))

    server = await spawnServer(settings)
    await owner().addCarWithPhoto({ model: 'Before the kill' })
    await server.kill()
    await eventually(() => expect(databaseProcesses(settings.DATA_DIR!)).toEqual([]), 30_000)

    server = await spawnServer(settings)
    const { items } = (await owner().get('/vehicles').expect(200)).body
    expect(items.map((car: any) => car.model)).toEqual(['Before the kill', 'Before the stop'])
    expect((await fetch(items[0].photos[0].url)).status).toBe(200)
  } finally {
    await server.stop()
  }
})

it('has no stand-in controls, writes mail to its folder, limits sign-ins, and logs no token', async () => {
  const settings = freshSettings({ RATE_LIMIT_FACTOR: '0.1' })
  const server = await spawnServer(settings)
  try {
    const visitor = clientOf(server.url)
    await visitor.get('/health').expect(200)
    await visitor.post('/standin/clock', { now: '2027-03-01T00:00:00Z' }).expect(404)
    const owner = await signUpAt(server.url)
    await visitor.post('/auth/forgot', { email: owner.member.email }).expect(204)
    const folder = path.join(settings.DATA_DIR!, 'mail')
    await eventually(() =>
      expect(readFileSync(path.join(folder, readdirSync(folder)[0]!), 'utf8')).toContain(`To: ${owner.member.email}`),
    )

    await visitor.post('/auth/login', { email: owner.member.email, password: 'a guess' }).expect(401)
    expect(
      (await visitor.post('/auth/login', { email: owner.member.email, password: 'a guess' }).expect(429)).body.error
        .code,
    ).toBe('rate_limited')
    await owner.listen()
    expect(server.output()).not.toContain(owner.session.access_token)
  } finally {
    await server.stop()
  }
})

it('names a bad setting', async () => {
  await expect(spawnServer(freshSettings({ PUBLIC_URL: 'example.test', DEFAULT_PLAN: 'gold' }))).rejects.toThrow(
    /^PUBLIC_URL: .*\nDEFAULT_PLAN: /,
  )
})

it('as the stand-in, signs anyone in, fails on demand, and touches none of the real data', async () => {
  const settings = freshSettings()
  const server = await spawnServer(settings, ['standin.js'])
  try {
    const visitor = clientOf(server.url)
    const signIn = async (password: string) =>
      (await visitor.post('/auth/login', { email: 'anyone@example.test', password }).expect(200)).body
    const owner = memberOf(server.url, await signIn('one'))
    expect((await signIn('another')).member).toEqual(owner.member)

    await visitor.post('/standin/faults', { status: 401, path: '/vehicles', times: 2 }).expect(200)
    await owner.get('/business').expect(200)
    for (const status of [401, 401, 200]) {
      await owner.get('/vehicles').expect(status)
    }
    await visitor.post('/standin/faults', { status: 'timeout' }).expect(200)
    await expect(owner.get('/vehicles').timeout(300)).rejects.toThrow('Timeout')
    expect(readdirSync(settings.DATA_DIR!)).toEqual([])
  } finally {
    await server.stop()
  }
})
