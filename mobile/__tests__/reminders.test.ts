import { HOUR } from '@forecourt/rules'
import * as Notifications from 'expo-notifications'
import { setServerTime } from '@/stores/clock'
import { clearReminders, type Reminder, replaceReminders } from '@/utils/reminders'

const NOW = Date.parse('2031-03-01T12:00:00Z')
const inHours = (hours: number): Reminder => ({
  id: `${hours}`,
  at: new Date(NOW + hours * HOUR),
  title: 'Follow-up due',
  target: { screen: 'agenda' },
})
const scheduled = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier)

beforeEach(() => {
  setServerTime(new Date(NOW).toISOString())
  return clearReminders()
})

test('permission is not asked while there is nothing to be reminded of', async () => {
  await replaceReminders('followUps', [inHours(-1)])
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()
})

test('permission is asked once, with the first reminder', async () => {
  await replaceReminders('followUps', [inHours(1)])
  await replaceReminders('stories', [inHours(1)])
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1)
  expect(await scheduled()).toHaveLength(2)
})

test("a group is replaced without touching the other, and rings by the server's clock", async () => {
  await replaceReminders('stories', [inHours(1)])
  await replaceReminders('followUps', [inHours(2), inHours(3)])
  await replaceReminders('followUps', [inHours(4)])
  expect(await scheduled()).toEqual(['stories:1', 'followUps:4'])
  const [{ trigger }]: any = await Notifications.getAllScheduledNotificationsAsync()
  expect(Math.round((trigger.date - Date.now()) / HOUR)).toBe(1)
})

test('only the soonest are set, within the 64 that iOS keeps', async () => {
  const many = Array.from({ length: 100 }, (_, place) => inHours(100 - place))
  await Promise.all([replaceReminders('stories', many), replaceReminders('followUps', many)])
  expect((await scheduled()).length).toBeLessThanOrEqual(64)
  expect(await scheduled()).toEqual(expect.arrayContaining(['stories:1', 'followUps:1']))
})

test('clearing wins over a change still under way', async () => {
  await Promise.all([replaceReminders('stories', [inHours(1)]), clearReminders()])
  expect(await scheduled()).toEqual([])
})

test('reminders are set although their channel cannot be made', async () => {
  jest.mocked(Notifications.setNotificationChannelAsync).mockRejectedValueOnce(new Error('Not in Expo Go'))
  await replaceReminders('stories', [inHours(1)])
  expect(await scheduled()).toEqual(['stories:1'])
})
