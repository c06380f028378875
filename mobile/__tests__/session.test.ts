import { teamApi, vehicleApi } from '@forecourt/contract'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager } from '@tanstack/react-query'
import * as SecureStore from 'expo-secure-store'
import * as EntryService from '@/services/EntryService'
import { call } from '@/services/api'
import { forget, keyOf, queryClient } from '@/services/cache'
import { fulfil, newIntention } from '@/services/intention'
import { persistOptions } from '@/services/storedCache'
import * as SessionService from '@/services/SessionService'
import { useOutboxStore } from '@/stores/outbox'
import { useSession } from '@/stores/session'
import * as crashReports from '@/utils/crashReports'
import { readToken } from '@/utils/tokenVault'
import { CAR, delay, fail, mend, requests, signUp, standin } from './support/network'

const refreshes = () => requests.filter((request) => request === 'post /auth/refresh').length

beforeAll(() => {
  SessionService.guardCache()
})
beforeEach(signUp)

test('requests refused at the same moment share one refresh', async () => {
  fail('/me', 401, 3)
  const answers = await Promise.all([call(teamApi.me), call(teamApi.me), call(teamApi.me)])
  expect(answers.map(({ name }) => name)).toEqual(Array(3).fill('Olive Owner'))
  expect(refreshes()).toBe(1)
})

test('an answer to a request that began before the network went does not count as a connection', async () => {
  const slow = delay('/me')
  const reading = call(teamApi.me)
  await slow.arrived
  onlineManager.setOnline(false)
  slow.release()
  await reading
  expect(onlineManager.isOnline()).toBe(false)
  await call(teamApi.me)
  expect(onlineManager.isOnline()).toBe(true)
})

test('a time-out is called one, and not a missing connection', async () => {
  fail('/vehicles', 'time-out')
  await expect(call(vehicleApi.create, { body: CAR })).rejects.toMatchObject({
    message: expect.stringContaining('took too long'),
    isPassing: true,
  })
})

test('an intention takes effect once, though its values change after a lost answer', async () => {
  const intention = newIntention<typeof vehicleApi.create>()
  const attempt = (model: string) => fulfil(intention, vehicleApi.create, { body: { ...CAR, model } })
  fail('/vehicles', 'offline', 1)
  await expect(attempt('Never sent')).rejects.toMatchObject({ isOffline: true })
  fail('/vehicles', 'lost answer', 1)
  await expect(attempt('Arrived')).rejects.toMatchObject({ isOffline: true })
  expect(await attempt('Changed')).toMatchObject({ answer: { model: 'Arrived' }, byEarlierTry: true })
  expect((await call(vehicleApi.list)).items).toHaveLength(1)
})

test('a second 401 returns to Sign in, and empties the cache', async () => {
  queryClient.setQueryData(keyOf(teamApi.me), {})
  fail('/me', 401)
  await expect(call(teamApi.me)).rejects.toMatchObject({ status: 401 })
  expect(refreshes()).toBe(1)
  expect(useSession.getState()).toMatchObject({ signedIn: false, expired: true })
  expect(await readToken()).toBeNull()
  expect(queryClient.getQueryCache().getAll()).toEqual([])
})

test.each(['offline', 'lost answer', 503, 429] as const)(
  'a refresh that meets "%s" signs nobody out',
  async (fault) => {
    fail('/me', 401, 2)
    fail('/auth/refresh', fault, 1)
    await expect(call(teamApi.me)).rejects.toMatchObject({ isPassing: true })
    expect(await call(teamApi.me)).toMatchObject({ name: 'Olive Owner' })
  },
)

test('a read is retried, and a write is not', async () => {
  fail('/vehicles', 503, 2)
  expect(await call(vehicleApi.list)).toMatchObject({ items: [] })
  fail('/vehicles', 503, 1)
  await expect(call(vehicleApi.create, { body: CAR })).rejects.toMatchObject({ status: 503 })
})

test('a second tap after a lost answer does not double the write, but a later one adds another', async () => {
  fail('/vehicles', 'lost answer', 1)
  await expect(call(vehicleApi.create, { body: CAR })).rejects.toMatchObject({
    isOffline: true,
    message: expect.stringContaining('needs a connection'),
  })
  expect(onlineManager.isOnline()).toBe(false)
  await call(vehicleApi.create, { body: CAR })
  expect(onlineManager.isOnline()).toBe(true)
  expect((await call(vehicleApi.list)).items).toHaveLength(1)
  await call(vehicleApi.create, { body: CAR })
  expect((await call(vehicleApi.list)).items).toHaveLength(2)
})

test('a record that the server now refuses leaves the cache, and one that is only out of reach stays', async () => {
  const input = { params: { id: (await call(vehicleApi.create, { body: CAR })).id } }
  const queryKey = keyOf(vehicleApi.read, input)
  const read = () => queryClient.prefetchQuery({ queryKey, queryFn: () => call(vehicleApi.read, input), staleTime: 0 })
  await read()
  fail('/vehicles', 'offline')
  await read()
  expect(queryClient.getQueryData(queryKey)).toMatchObject(CAR)
  mend()
  fail('/vehicles', 403)
  await read()
  expect(queryClient.getQueryData(queryKey)).toBeUndefined()
})

test('a lead that is taken away leaves every cached answer that mentions it', async () => {
  queryClient.setQueryData(['board'], { columns: [{ items: [{ id: 'taken' }] }] })
  queryClient.setQueryData(['timeline', { id: 'taken' }], { items: [] })
  queryClient.setQueryData(['other'], { id: 'kept' })
  await forget('taken')
  expect(queryClient.getQueriesData({}).flatMap(([, data]) => data ?? [])).toEqual([{ id: 'kept' }])
})

test('the stored cache keeps the newest answers that fit, past one that never could', async () => {
  const queries = [0, 1, 2, 3, 4].map((age) => ({
    queryKey: [age],
    queryHash: `${age}`,
    state: { data: 'x'.repeat(age ? 500_000 : 2_000_000), dataUpdatedAt: -age },
  }))
  await persistOptions.persister.persistClient({
    timestamp: 0,
    buster: persistOptions.buster!,
    clientState: { mutations: [], queries: queries.reverse() as any },
  })
  expect(
    (await persistOptions.persister.restoreClient())!.clientState.queries.map(({ queryHash }) => queryHash),
  ).toEqual(['1', '2'])
})

test('a typed server address is taken only if a server answers there', async () => {
  useSession.setState({ typedServer: null })
  fail(standin.url, 'offline', 1)
  expect(await EntryService.chooseServer(standin.url)).toBe(false)
  expect(await EntryService.chooseServer(`${standin.url.replace('http://', '')}/app/`)).toBe(true)
  expect(useSession.getState().typedServer).toBe(standin.url)
})

test('an answer that comes after a sign-out reaches nobody, and the next member stays signed in', async () => {
  const answer = delay('/vehicles')
  const late = call(vehicleApi.create, { body: CAR }).catch((error) => error)
  await answer.arrived
  await SessionService.signOut()
  await signUp()
  answer.release()
  expect(await late).toMatchObject({ status: 401 })
  expect(useSession.getState().signedIn).toBe(true)
})

test('a sign-out while a refreshed token is being stored is not undone', async () => {
  jest.mocked(SecureStore.setItemAsync).mockImplementationOnce(() => SessionService.signOut())
  fail('/me', 401, 1)
  await expect(call(teamApi.me)).rejects.toMatchObject({ status: 401 })
  expect(useSession.getState().signedIn).toBe(false)
})

test('reading an unchanged member and business again redraws nothing', async () => {
  const before = useSession.getState()
  await SessionService.sync()
  expect(requests).toContain('get /business')
  expect(useSession.getState()).toBe(before)
})

test('a store that cannot be read back does not keep the app from starting', async () => {
  const reported = jest.spyOn(crashReports, 'reportCrash').mockImplementationOnce(() => {})
  await AsyncStorage.setItem('forecourt.outbox', '{"state":{"entr')
  await useOutboxStore.persist.rehydrate()
  expect(useOutboxStore.persist.hasHydrated()).toBe(true)
  expect(reported).toHaveBeenCalledTimes(1)
})
