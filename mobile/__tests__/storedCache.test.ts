import AsyncStorage from '@react-native-async-storage/async-storage'
import { persistOptions } from '@/services/storedCache'

const { storage } = require('../../backend/__tests__/samples/device-format-1.json')

const restore = async (cache: string) => {
  await AsyncStorage.setItem('forecourt.cache', cache)
  return (await persistOptions.persister.restoreClient())!.clientState.queries
}
const pathsOf = (queries: { queryKey: readonly unknown[] }[]) => queries.map(({ queryKey }) => queryKey[1])

test('every answer that the first release stored still opens, apart from its notices', async () => {
  const cache = storage['forecourt.cache']
  const stored = pathsOf(JSON.parse(cache).clientState.queries)
  const queries = await restore(cache)
  expect(pathsOf(queries)).toEqual(stored.filter((path) => path !== '/notifications'))
  const lead = queries.find(({ queryKey }) => queryKey[1] === '/leads/{id}')!
  expect(lead.state.data).toMatchObject({ name: 'Ethan Sample', in_funnel: true, task_count: 1 })
})

test('a stored answer that cannot be made to fit is dropped, and the others stay', async () => {
  const cache = JSON.parse(storage['forecourt.cache'])
  cache.clientState.queries.find(({ queryKey }: any) => queryKey[1] === '/leads/{id}').state.data.stage = 'unheard of'
  const paths = pathsOf(await restore(JSON.stringify(cache)))
  expect(paths).not.toContain('/leads/{id}')
  expect(paths).toContain('/leads/board')
})
