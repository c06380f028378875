import type { Model } from 'mongoose'
import type { Attempt, DeliveryRow } from '@/models/deliveryFields'
import Message from '@/models/Message'
import Publication from '@/models/Publication'
import Story from '@/models/Story'
import { now } from '@/utils/clock'

const FROM_BACKUP: Attempt = { state: 'from_backup', through: null }

const markWaiting = async <Row extends DeliveryRow>(model: Model<Row>, waiting: object): Promise<void> => {
  const rows = model as unknown as Model<DeliveryRow & { state: string }>
  await rows.updateMany({ ...waiting, attempt: null }, { attempt: FROM_BACKUP })
  // The backup knows how the last attempt was answered, but not whether another one followed.
  await rows.updateMany({ ...waiting, 'attempt.state': 'unconfirmed' }, { 'attempt.state': 'unanswered' })
  // Waiting rows ask when their turn comes. Failed ones have no job, so they get one that asks now.
  await rows.updateMany({ $and: [waiting, { state: 'failed' }] }, { tries: 0, run_at: now() })
}

/**
 * Whatever was waiting when a backup was made may have gone out since.
 * This marks it, so that the provider is asked before it is sent.
 */
export const markRestoredDeliveries = async (): Promise<void> => {
  await markWaiting(Story, { $or: [{ state: { $in: ['scheduled', 'failed'] } }, { cancelled_by_sale: true }] })
  await markWaiting(Publication, { state: { $in: ['queued', 'publishing', 'failed'] }, removing: false })
  await markWaiting(Message, { state: { $in: ['sending', 'failed'] } })
}
