import '@/config/polyfills'
import { vehicleApi } from '@forecourt/contract'
import { focusManager, QueryObserver } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'
import { call } from '@/services/api'
import { keyOf, queryClient } from '@/services/cache'
import * as LiveService from '@/services/LiveService'
import { CAR, delay, requests, signUp } from './support/network'

const patiently = { timeout: 20_000 }
const stock = new QueryObserver(queryClient, {
  queryKey: keyOf(vehicleApi.list),
  queryFn: ({ signal }) => call(vehicleApi.list, {}, { signal }),
})
const cars = () => stock.getCurrentResult().data?.items.length
/** The member is read again whenever a socket opens or closes. */
const socketChanges = () => requests.filter((request) => request === 'get /me').length
let stops: (() => void)[]

beforeEach(async () => {
  await signUp()
  queryClient.clear()
  stops = [LiveService.connect()]
  await waitFor(() => expect(socketChanges()).toBe(1), patiently)
})
afterEach(() => stops.forEach((stop) => stop()))

test('an event during a slow refresh lets it finish, and is read after it', async () => {
  const heard = jest.fn()
  const shown: unknown[] = []
  stops.push(
    LiveService.subscribe(({ type }) => type === 'vehicle.changed' && heard()),
    stock.subscribe(() => shown.push(cars())),
  )
  await waitFor(() => expect(cars()).toBe(0), patiently)

  await call(vehicleApi.create, { body: CAR })
  const slow = delay('/vehicles')
  await slow.arrived
  await call(vehicleApi.create, { body: CAR })
  await waitFor(() => expect(heard).toHaveBeenCalledTimes(2), patiently)
  await new Promise((resolve) => setTimeout(resolve, 500))
  slow.release()
  await waitFor(() => expect(cars()).toBe(2), patiently)
  expect(shown).toContain(1)
})

test('coming back to the app opens a new socket', async () => {
  const sockets = jest.spyOn(WebSocket.prototype, 'close')
  focusManager.setFocused(false)
  focusManager.setFocused(true)
  expect(sockets).toHaveBeenCalledTimes(1)
  await waitFor(() => expect(LiveService.send({ type: 'hello' })).toBe(true), patiently)
})
