import { once } from 'node:events'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { brotliCompressSync, constants, gzipSync } from 'node:zlib'
import { API } from '@forecourt/contract'
import sharp from 'sharp'
import { eventually, signUpAt, type TestMember } from '../support/client'
import { nodeSettings, useProcesses } from '../support/installation'
import { importFile, manyCustomers } from '../support/leadFiles'
import type { spawnServer } from '../support/process'
import { jsonSchemaOf } from '../support/samples'
import { scratchFolder } from '../support/settings'

const MB = 1024 * 1024
/** The server dies if its heap outgrows this. */
const HEAP_MB = 160

const MULTIPART = { 'Content-Type': 'multipart/form-data; boundary=edge' }
const FILE_START = '--edge\r\nContent-Disposition: form-data; name="file"; filename="big.jpg"\r\n\r\n'

let server: Awaited<ReturnType<typeof spawnServer>>
let owner: TestMember
let uploads: string
let mostResidentMb: number

beforeEach(async () => {
  mostResidentMb = 450
  uploads = scratchFolder()
  server = await startNode(await nodeSettings({ TMPDIR: uploads, MALLOC_ARENA_MAX: '2' }), [
    `--max-old-space-size=${HEAP_MB}`,
    'index.js',
    'start',
  ])
  owner = await signUpAt(server.url)
})

afterEach(async () => {
  await owner.get('/health').expect(200)
  await eventually(() => expect(readdirSync(uploads)).toEqual([]))
  expect(server.output()).not.toMatch(/ error /)
  // Buffers and pictures lie outside the heap. Only Linux tells a process's peak.
  const status = `/proc/${server.pid}/status`
  expect(existsSync(status) ? Number(/VmHWM:\s+(\d+)/.exec(readFileSync(status, 'utf8'))![1]) / 1024 : 0).toBeLessThan(
    mostResidentMb,
  )
})

// After the checks above, since these hooks run in the order written and this one stops the server.
const { startNode } = useProcesses()

/** Begins a POST that is never finished. */
const begin = (path: string, headers: object, ...chunks: (string | Buffer)[]) => {
  const call = request(server.url + path, {
    method: 'POST',
    agent: false,
    headers: { Authorization: `Bearer ${owner.session.access_token}`, Connection: 'keep-alive', ...headers },
  })
  call.on('error', () => undefined).flushHeaders()
  chunks.forEach((chunk) => call.write(chunk))
  return call
}

/** The answer to an unfinished POST, which shows that the server did not wait for the rest. */
const answerTo = async (...parts: Parameters<typeof begin>) => {
  const call = begin(...parts)
  const [response] = await once(call, 'response', { signal: AbortSignal.timeout(30_000) })
  const { error } = (await json(response)) as any
  call.destroy()
  return `${response.statusCode} ${error.message}`
}

it('refuses a megabyte of items in each list of each route, ten at a time', async () => {
  const lists = (schema: any): object[] =>
    Object.entries<any>(schema.properties ?? {}).flatMap(([field, inner]) =>
      inner.type === 'array' ? [{ [field]: Array(340_000).fill({}) }] : lists(inner).map((body) => ({ [field]: body })),
    )
  let tried = 0
  for (const { method, path, body } of Object.values(API).flatMap((routes) => Object.values(routes))) {
    for (const list of body ? lists(jsonSchemaOf(body)).map((one) => JSON.stringify(one)) : []) {
      const send = () =>
        owner[method](path.replace('{slug}', owner.business.slug).replace('{id}', owner.member.id))
          .type('json')
          .send(list)
          .expect(422, /too many items/)
      await Promise.all(Array.from({ length: tried++ === 0 ? 10 : 1 }, send))
    }
  }
  expect(tried).toBeGreaterThan(10)
})

it('refuses a body that is announced as too large before it comes, and an unannounced one once it passes the limit', async () => {
  const uploadLimits = { '/media': 25, '/leads/import': 25, [`/media?storefront=${owner.business.slug}`]: 10 }
  for (const [path, limit] of Object.entries(uploadLimits)) {
    const refusal = `413 The file is over ${limit} MB.`
    expect(await answerTo(path, { ...MULTIPART, 'Content-Length': 1000 * MB })).toBe(refusal)
    const chunked = Array.from({ length: 8 }, () =>
      answerTo(path, MULTIPART, FILE_START, Buffer.alloc((limit + 1) * MB)),
    )
    expect(await Promise.all(chunked)).toEqual(Array(8).fill(refusal))
  }
  for (const path of ['/vehicles', '/auth/login']) {
    expect(await answerTo(path, { 'Content-Length': 1000 * MB })).toBe('413 The request is over 1 MB.')
    expect(await answerTo(path, {}, Buffer.alloc(2 * MB, ' '))).toBe('413 The request is over 1 MB.')
  }
})

it('holds a compressed body to the limit of what it unpacks to', async () => {
  const spaces = Buffer.alloc(500 * MB, ' ')
  const packed = {
    gzip: gzipSync(spaces),
    br: brotliCompressSync(spaces, { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } }),
  }
  for (const [encoding, body] of Object.entries(packed)) {
    expect(body.length).toBeLessThan(MB)
    expect(await answerTo('/auth/login', { 'Content-Encoding': encoding, 'Content-Length': body.length }, body)).toBe(
      '413 The request is over 1 MB.',
    )
  }
})

it('keeps no file of an upload that is cut off', async () => {
  const calls = ['/media', '/leads/import', `/media?storefront=${owner.business.slug}`].map((path) =>
    begin(path, MULTIPART, FILE_START, Buffer.alloc(MB)),
  )
  await eventually(() => expect(readdirSync(uploads)).toHaveLength(3))
  calls.forEach((call) => call.destroy())
})

it('refuses an import of too many rows, or of one endless row, and stores none of it', async () => {
  await importFile(owner, manyCustomers(50_001)).expect(413, /50,?000/)
  await importFile(owner, `Name,Phone\n${'a,1\n'.repeat(6 * MB)}`).expect(413)
  await importFile(owner, `Name,Phone\n"${'x'.repeat(24 * MB)}`).expect(422)
  await importFile(owner, `Name,Phone\n${','.repeat(24 * MB)}`).expect(422)
  expect((await owner.get('/leads').expect(200)).body.items).toEqual([])
})

it.each([
  ['plain', 450],
  ['progressive', 1100],
])('takes three %s photos of the most pixels at once, within %i MB', async (kind, megabytes) => {
  mostResidentMb = megabytes
  const create = { width: 10_000, height: 10_000, channels: 3, background: 'red' } as const
  const photo = await sharp({ create })
    .jpeg({ progressive: kind === 'progressive', chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer()
  await Promise.all([1, 2, 3].map(() => owner.addPhoto(photo)))
})

it('closes a socket that sends too large a message', async () => {
  const { socket } = await owner.listen()
  socket.on('error', () => undefined).send(Buffer.alloc(50 * MB, ' '))
  await eventually(() => expect(socket.readyState).toBe(socket.CLOSED))
})
