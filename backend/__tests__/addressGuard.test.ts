import { lookup } from 'node:dns/promises'
import { guardedHost } from '@/channels/addressGuard'
import { loadSettings } from '@/config/env.config'
import { freshSettings } from './support/settings'

jest.mock('node:dns/promises')

beforeAll(() => loadSettings(freshSettings({ CONNECTOR_ALLOW_HOSTS: 'localhost:993' })))

it.each([
  ['127.0.0.1', 4],
  ['::1', 6],
  ['::ffff:127.0.0.1', 6],
])('refuses a public name that leads to %s', async (address, family) => {
  jest.mocked(lookup).mockResolvedValue({ address, family })
  expect(await guardedHost('imap.dealer.example', 993)).toBeNull()
})

it('allows a listed host only on its listed port', async () => {
  expect(await guardedHost('localhost', 993)).toBe('localhost')
  expect(await guardedHost('localhost', 994)).toBeNull()
})
