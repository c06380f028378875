import type { NoticeTarget } from '@forecourt/contract'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { openTarget } from '@/navigation/navigate'
import * as LiveService from '@/services/LiveService'
import '@/services/outboxKinds'
import * as OutboxService from '@/services/OutboxService'
import * as RemovalService from '@/services/RemovalService'
import * as SessionService from '@/services/SessionService'
import { isPhotoQueued } from '@/services/vehicleOutbox'
import { tick } from '@/stores/clock'
import { sweepPhotos } from '@/utils/keptPhotos'
import { onReminderTap } from '@/utils/reminders'
import { useDueRefresh } from './useDueRefresh'
import { useFollowUpReminders } from './useFollowUpReminders'
import { useStoryReminders } from './useStoryReminders'

const PULSE = 5000

const pulse = (): void => {
  tick()
  if (onlineManager.isOnline()) {
    void RemovalService.catchUp()
    void OutboxService.flush()
  } else {
    // One small read finds out when the server is back.
    void SessionService.sync()
  }
}

const onConnected = (): void => {
  RemovalService.markMissed()
  pulse()
}

/** The tap that started the app arrives before the navigator has mounted, so it waits one tick. */
const openWhenReady = (target: NoticeTarget): unknown => setTimeout(() => openTarget(target))

/** All that runs for as long as someone is signed in: live events, the outbox, the clock and reminders. */
export const useBackgroundWork = (): void => {
  useDueRefresh()
  useFollowUpReminders()
  useStoryReminders()

  useEffect(() => {
    sweepPhotos(isPhotoQueued)
    const timer = setInterval(pulse, PULSE)
    const stops = [
      LiveService.connect(),
      onReminderTap(openWhenReady),
      focusManager.subscribe(pulse),
      onlineManager.subscribe((online) => online && onConnected()),
    ]
    onConnected()
    return () => {
      clearInterval(timer)
      stops.forEach((stop) => stop())
    }
  }, [])
}
