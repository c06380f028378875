import '@/config/polyfills'
import { authApi, channelApi, storyApi } from '@forecourt/contract'
import { after, DAY } from '@forecourt/rules'
import { QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { File } from 'expo-file-system'
import * as Notifications from 'expo-notifications'
import { shareAsync } from 'expo-sharing'
import { useStoryReminders } from '@/hooks/useStoryReminders'
import * as EntryService from '@/services/EntryService'
import { call } from '@/services/api'
import * as ByHandService from '@/services/ByHandService'
import { queryClient, refresh } from '@/services/cache'
import { serverNow } from '@/stores/clock'
import { standin } from './support/network'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const patiently = { timeout: 30_000 }

const scheduleByHand = async (days: number) => {
  const { id } = (await call(channelApi.list)).items.find(({ kind }) => kind === 'social_b')!
  await call(channelApi.connect, { params: { id }, body: { mode: 'manual' } })
  const scheduled_at = after(serverNow(), days * DAY).toISOString()
  return (await call(storyApi.create, { body: { vehicle_id: standin.ids.vehicle!, channel_id: id, scheduled_at } }))
    .items[0]!
}

beforeAll(() => EntryService.enter(authApi.signIn, { email: standin.email, password: standin.password }))

test('a Story to post by hand has a reminder that names no car, until it is cancelled', async () => {
  const { id } = await scheduleByHand(20)
  const reminder = async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).find(({ identifier }) => identifier === `stories:${id}`)
  renderHook(useStoryReminders, {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  })
  await waitFor(
    async () =>
      expect((await reminder())?.content).toEqual({
        title: 'Time to post a Story',
        data: { target: { screen: 'story', id } },
      }),
    patiently,
  )

  await call(storyApi.cancel, { params: { id }, body: {} })
  await act(() => refresh(storyApi))
  await waitFor(async () => expect(await reminder()).toBeUndefined(), patiently)
})

test('Post now copies the link, and opens the share sheet with the JPEG', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => file as File)
  const story = await scheduleByHand(21)
  await ByHandService.shareStory({ ...story, link: 'https://cars.example.test/corolla' })

  expect(setStringAsync).toHaveBeenCalledWith('https://cars.example.test/corolla')
  expect(download.mock.calls[0]![0]).toBe(story.artwork_url)
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/Toyota-Corolla-2021\.jpg$/),
    expect.objectContaining({ mimeType: 'image/jpeg' }),
  )
})
