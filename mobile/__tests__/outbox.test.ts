import { authApi, type BodyInput, vehicleApi } from '@forecourt/contract'
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as EntryService from '@/services/EntryService'
import { call } from '@/services/api'
import * as OutboxService from '@/services/OutboxService'
import * as SessionService from '@/services/SessionService'
import { useOutboxStore } from '@/stores/outbox'
import { useQuestion } from '@/stores/question'
import { useSession } from '@/stores/session'
import { CAR, delay, fail, mend, signUp } from './support/network'

const release = jest.fn()
const cars = OutboxService.define<BodyInput<typeof vehicleApi.create>>('car', {
  describe: ({ model }) => model,
  send: (body, { id }) => call(vehicleApi.create, { body }, { key: id }),
  release,
  refreshes: [vehicleApi],
})

const queue = async (...models: string[]) => {
  const ids = models.map((model) => cars.add({ ...CAR, model }))
  await OutboxService.flush()
  return ids
}
const inStock = async () => (await call(vehicleApi.list)).items.map(({ model }) => model).reverse()
const waiting = () => OutboxService.unsent().map(OutboxService.describe)

const restart = async () => {
  const stored = await AsyncStorage.getItem('forecourt.outbox')
  useOutboxStore.setState({ entries: [] })
  await AsyncStorage.setItem('forecourt.outbox', stored!)
  await useOutboxStore.persist.rehydrate()
}

let credentials: Awaited<ReturnType<typeof signUp>>
beforeEach(async () => {
  credentials = await signUp()
  release.mockClear()
})

test('writes made offline outlive a restart, and arrive once and in order even when an answer is lost', async () => {
  fail('/', 'offline')
  await queue('First', 'Second', 'Third')
  await restart()
  mend()
  fail('/vehicles', 'lost answer', 1)
  await OutboxService.flush()
  expect(waiting()).toEqual(['First', 'Second', 'Third'])
  await OutboxService.flush()
  expect(await inStock()).toEqual(['First', 'Second', 'Third'])
  expect(waiting()).toEqual([])
  expect(release).toHaveBeenCalledTimes(3)
})

test('a refused write keeps its reason, holds up no other, and goes once mended', async () => {
  const [id] = await queue('', 'Good')
  expect(OutboxService.unsent()).toMatchObject([{ id, refusal: { code: 'invalid', fields: { model: 'Required' } } }])
  cars.replace(id!, { ...CAR, model: 'Mended' })
  await OutboxService.flush()
  expect(await inStock()).toEqual(['Good', 'Mended'])
})

test('a form hears a quick answer or refusal, and otherwise leaves its write queued', async () => {
  expect(await cars.submit({ ...CAR, model: 'Quick' })).toMatchObject({ sent: true, answer: { model: 'Quick' } })
  await expect(cars.submit({ ...CAR, model: '' })).rejects.toMatchObject({ fields: { model: 'Required' } })
  await OutboxService.flush()
  fail('/vehicles', 503)
  expect(await cars.submit({ ...CAR, model: 'Later' })).toMatchObject({ sent: false })
  expect(waiting()).toEqual(['Later'])
})

test('discarding a write that is on its way says when it was too late', async () => {
  const slow = delay('/vehicles')
  const id = cars.add(CAR)
  await slow.arrived
  const withdrawn = OutboxService.withdraw(id)
  slow.release()
  expect(await withdrawn).toBe(false)
  await OutboxService.flush()
  expect(await inStock()).toEqual(['Civic'])
})

test('the queue outlives an expired sign-in, and never goes out as someone else', async () => {
  fail('/', 401)
  await queue('Mine')
  expect(useSession.getState().signedIn).toBe(false)
  mend()

  await signUp()
  await OutboxService.flush()
  expect([waiting(), await inStock()]).toEqual([[], []])

  await EntryService.enter(authApi.signIn, credentials)
  await OutboxService.flush()
  expect(await inStock()).toEqual(['Mine'])
})

test('a write of several steps resumes from its saved progress, and stops when its member changes', async () => {
  const done: number[] = []
  let between = async (): Promise<unknown> => signUp()
  const steps = OutboxService.define<number>('steps', {
    describe: String,
    send: async (from, { save }) => {
      for (let step = from; step < 3; step++) {
        done.push(step)
        await between()
        save(step + 1)
      }
    },
    refreshes: [],
  })
  steps.add(0)
  await OutboxService.flush()
  expect(done).toEqual([0])

  between = async () => {}
  await EntryService.enter(authApi.signIn, credentials)
  await OutboxService.flush()
  expect(done).toEqual([0, 1, 2])
})

test.each([false, true])('signing out with unsent work asks first (answer: %s)', async (yes) => {
  fail('/', 'offline')
  await queue('Unsent')
  const signingOut = SessionService.signOut()
  useQuestion.getState().open!.answer(yes)
  await signingOut
  expect(useSession.getState().signedIn).toBe(!yes)
  expect(release).toHaveBeenCalledTimes(Number(yes))
})
