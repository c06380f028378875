import { once } from 'node:events'
import { createServer, get, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'
import { addressFault, agentsFor } from '@/channels/addressGuard'
import Channel from '@/models/Channel'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as ChannelService from '@/services/channels/ChannelService'
import { addSeller } from './support/client'
import { channelOf, connectChannel, useProviders } from './support/provider'
import { useServer } from './support/server'

const server = useServer({ CONNECTOR_ALLOW_HOSTS: '127.0.0.1, bridge.example.test:443' })
const newProvider = useProviders()

const withMock = async (answer: RequestListener, use: (port: number, connections: () => number) => Promise<void>) => {
  let connections = 0
  const mock = createServer(answer)
    .on('connection', () => connections++)
    .listen(0, '127.0.0.1')
  await once(mock, 'listening')
  await use((mock.address() as AddressInfo).port, () => connections).finally(() => mock.close().closeAllConnections())
}

it('gives a business five channels, which only its owner connects, each in its own modes', async () => {
  const [owner, rival] = [await server.signUp(), await server.signUp()]
  const { items } = (await owner.get('/channels').expect(200)).body
  expect(items.map(({ kind, state }: any) => `${kind} ${state}`)).toEqual(
    ['social_a', 'social_b', 'classified_a', 'classified_b', 'messaging'].map((kind) => `${kind} disconnected`),
  )

  const path = `/channels/${items[0].id}/connect`
  expect((await (await addSeller(owner)).post(path, { mode: 'manual' }).expect(403)).body.error.code).toBe('owner_only')
  await rival.post(path, { mode: 'manual' }).expect(404)
  expect((await owner.post(path, { mode: 'feed' }).expect(422)).body.error.fields).toHaveProperty('mode')
  expect((await owner.post(path, { mode: 'manual', label: 'Our page' }).expect(200)).body).toMatchObject({
    state: 'connected',
    mode: 'manual',
    label: 'Our page',
  })
})

it('connects only with a secret that the provider accepts, and keeps it sealed until the disconnect', async () => {
  const [owner, provider] = [await server.signUp(), await newProvider()]
  const { id } = await channelOf(owner, 'messaging')
  const { secret } = provider.view()
  for (const wrong of ['not it', 'two\nlines', undefined]) {
    expect(
      (await owner.post(`/channels/${id}/connect`, { mode: 'connector', url: provider.url, secret: wrong }).expect(422))
        .body.error.fields,
    ).toHaveProperty('secret')
  }
  provider.script({ account: `key ${secret}` })
  const channel = await provider.connect(owner, 'messaging')
  expect(channel).toMatchObject({
    state: 'connected',
    external_account: 'key …',
    url: provider.url,
    inbound_url: `${server.url}/channels/${id}/inbound`,
  })
  expect(JSON.stringify([channel, await Channel.findById(id).lean()])).not.toContain(secret)
  expect((await channelOf(await addSeller(owner), 'messaging')).url).toBeNull()

  const rename = (url: string) => owner.post(`/channels/${id}/connect`, { mode: 'connector', url, label: 'Chat' })
  await rename(`${provider.url}/elsewhere`).expect(422)
  expect((await rename(provider.url).expect(200)).body.label).toBe('Chat')

  expect((await ChannelService.authenticate(id, secret))._id).toBe(id)
  await expect(ChannelService.authenticate(id, 'not it')).rejects.toMatchObject({ status: 401 })
  await owner.post(`/channels/${id}/disconnect`).expect(200)
  await expect(ChannelService.authenticate(id, secret)).rejects.toMatchObject({ status: 401 })
})

it('checks hourly: a passing fault leaves the channel connected, and a denial puts it in error until a check passes', async () => {
  await server.setClock('2027-03-01T12:00:00Z')
  const [owner, provider] = [await server.signUp(), await newProvider()]
  const { id } = await provider.connect(owner, 'classified_a')
  provider.script({ failures: [{ status: 503 }] })
  await server.setClock('2027-03-01T12:59:00Z')
  expect(provider.callsFor('/status')).toHaveLength(1)
  await server.setClock('2027-03-01T13:00:00Z')
  expect(await channelOf(owner, 'classified_a')).toMatchObject({
    state: 'connected',
    last_error: 'The provider is having trouble (error 503).',
  })

  provider.script({ failures: [], revoked: true })
  await server.setClock('2027-03-01T14:00:00Z')
  expect(await channelOf(owner, 'classified_a')).toMatchObject({
    state: 'error',
    last_error: 'The provider no longer accepts the secret.',
  })
  expect((await owner.get('/notifications')).body.items).toMatchObject([{ kind: 'channel_error' }])

  provider.script({ revoked: false })
  expect((await owner.post(`/channels/${id}/check`).expect(200)).body).toMatchObject({
    state: 'connected',
    last_error: null,
  })
})

it('locks the channels outside the plan, and gives them back as they were', async () => {
  const owner = await server.signUp()
  const { id } = await connectChannel(owner, 'social_b', { mode: 'manual' })
  const states = async () => (await owner.get('/channels')).body.items.map(({ state }: any) => state)
  await BusinessService.update(owner.business.id, { plan: 'free' })
  expect(await states()).toEqual(['disconnected', 'unavailable', 'disconnected', 'unavailable', 'unavailable'])
  expect((await owner.post(`/channels/${id}/connect`, { mode: 'manual' }).expect(403)).body.error.code).toBe(
    'plan_locked',
  )
  await BusinessService.update(owner.business.id, { plan: 'pro' })
  expect(await states()).toEqual(['disconnected', 'connected', 'disconnected', 'disconnected', 'disconnected'])
})

describe('the address guard', () => {
  it('refuses a private address that the operator has not listed, without connecting', () =>
    withMock(
      (_request, response) => response.end('{}'),
      async (port, connections) => {
        const owner = await server.signUp()
        const { id } = await channelOf(owner)
        for (const url of [
          `http://localhost:${port}`,
          `https://localhost:${port}`,
          `http://user:pass@127.0.0.1:${port}`,
          `http://127.0.0.1:${port}/?a=1`,
          'no address',
          undefined,
        ]) {
          expect(
            (await owner.post(`/channels/${id}/connect`, { mode: 'connector', url, secret: 'secret' }).expect(422)).body
              .error.fields,
          ).toHaveProperty('url')
        }
        // A name that only its look-up shows to be private is left to the agent.
        const named = `http://localhost:${port}`
        expect((await once(get(named, { agent: agentsFor(named).httpAgent }), 'error'))[0].message).toMatch(
          /private IP address/,
        )
        expect(connections()).toBe(0)
      },
    ))

  it('knows a listed port that an address leaves unsaid', () => {
    expect(['https://bridge.example.test', 'http://bridge.example.test'].map(addressFault)).toEqual([
      null,
      'channels.not_public',
    ])
  })

  it("refuses a public provider while this server's own address is private", () => {
    expect(addressFault('https://connector.example.test/v1')).toBe('channels.server_is_private')
  })

  it.each<[string, RequestListener, string]>([
    [
      'follows no redirect',
      (request, response) =>
        request.url === '/moved' ? response.end('{}') : response.writeHead(302, { Location: '/moved' }).end(),
      'leads to another',
    ],
    [
      'reads at most 64 KB',
      (_request, response) => response.end(JSON.stringify({ account: 'x'.repeat(65 * 1024) })),
      'not a connector',
    ],
    [
      'does not take a web page for a connector',
      (_request, response) => response.end('<html></html>'),
      'not a connector',
    ],
  ])('%s', (_name, answer, message) =>
    withMock(answer, async (port) => {
      const owner = await server.signUp()
      const wish = { mode: 'connector', url: `http://127.0.0.1:${port}`, secret: 'secret' }
      expect(
        (await owner.post(`/channels/${(await channelOf(owner)).id}/connect`, wish).expect(422)).body.error.fields.url,
      ).toContain(message)
      expect((await channelOf(owner)).state).toBe('disconnected')
    }),
  )
})
