import { type NoticeTarget, noticeTargetSchema } from '@forecourt/contract'
import * as Notifications from 'expo-notifications'
import { t } from '@/lang/i18n'
import { serverNow } from '@/stores/clock'
import { reportCrash } from './crashReports'

export type ReminderGroup = 'followUps' | 'stories'

export interface Reminder {
  id: string
  at: Date | string
  /** It shows on the lock screen and cannot be recalled, so it names no customer or car. */
  title: string
  target: NoticeTarget
}

/** iOS keeps 64 for an app. */
const MOST_IN_GROUP = 30
const CHANNEL = 'reminders'

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

let lastChange = Promise.resolve()

/** Runs changes one after another, so that a slow one cannot put back what a later one cleared. */
const inTurn = (change: () => Promise<void>): Promise<void> => {
  lastChange = lastChange.then(change).catch(reportCrash)
  return lastChange
}

/** Expo Go on Android refuses to make a channel. A reminder whose channel is missing rings on Expo's own. */
const createChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('common.reminders'),
    importance: Notifications.AndroidImportance.HIGH,
  }).catch(reportCrash)

let asked = false

/**
 * Asks only when there is something to be reminded of, and once in a run.
 * Android 13 says "denied" before it was ever asked, so the status is no guide.
 */
const isAllowed = async (): Promise<boolean> => {
  await createChannel()
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (granted || !canAskAgain || asked) {
    return granted
  }
  asked = true
  return (await Notifications.requestPermissionsAsync()).granted
}

/** Sets the phone's reminders of one group to the soonest of these. */
export const replaceReminders = (group: ReminderGroup, reminders: Reminder[]): Promise<void> =>
  inTurn(async () => {
    const old = (await Notifications.getAllScheduledNotificationsAsync()).filter(({ identifier }) =>
      identifier.startsWith(`${group}:`),
    )
    await Promise.all(old.map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)))
    const coming = reminders
      .map((reminder) => ({ ...reminder, wait: new Date(reminder.at).getTime() - serverNow().getTime() }))
      .filter(({ wait }) => wait > 0)
      .sort((one, other) => one.wait - other.wait)
      .slice(0, MOST_IN_GROUP)
    const now = Date.now()
    if (coming.length > 0 && (await isAllowed())) {
      await Promise.all(
        coming.map(({ id, wait, title, target }) =>
          Notifications.scheduleNotificationAsync({
            identifier: `${group}:${id}`,
            content: { title, data: { target } },
            trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: now + wait, channelId: CHANNEL },
          }),
        ),
      )
    }
  })

/** Removes every reminder, set or shown. */
export const clearReminders = (): Promise<void> =>
  inTurn(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync()
    await Notifications.dismissAllNotificationsAsync()
  })

/** Calls `open` for each tap on a reminder, the one that started the app included, until the answer is called. */
export const onReminderTap = (open: (target: NoticeTarget) => void): (() => void) => {
  const handle = (response: Notifications.NotificationResponse | null): void => {
    const { data: target } = noticeTargetSchema.safeParse(response?.notification.request.content.data?.target)
    if (target) {
      Notifications.clearLastNotificationResponse()
      open(target)
    }
  }
  handle(Notifications.getLastNotificationResponse())
  const subscription = Notifications.addNotificationResponseReceivedListener(handle)
  return () => subscription.remove()
}
