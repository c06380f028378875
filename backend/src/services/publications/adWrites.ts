import { FRESH_START } from '@/models/deliveryFields'
import Publication, { type PublicationRow } from '@/models/Publication'
import { emit } from '@/realtime/events'
import { now } from '@/utils/clock'

/** An ad that is down, or was never up. */
export const REMOVED = {
  ...FRESH_START,
  state: 'removed',
  removing: true,
  awaiting_confirmation: false,
  sent_through: null,
  run_at: null,
} as const

/** Tells the apps of an ad's state. */
export const announceAd = ({ _id, business_id, vehicle_id, channel_id, state }: PublicationRow): Promise<void> =>
  emit(business_id, 'publication.state', { id: _id, vehicle_id, channel_id, state })

/** Writes a change to an ad that was read in this transaction. */
export const saveAd = async (before: PublicationRow, change: Partial<PublicationRow>): Promise<PublicationRow> => {
  const ad = { ...before, ...change, updated_at: now() }
  await Publication.updateOne({ _id: ad._id }, { ...change, updated_at: ad.updated_at })
  await announceAd(ad)
  return ad
}

/** Writes a change that overtakes whatever the ad's job is doing. */
export const overtake = (ad: PublicationRow, change: Partial<PublicationRow>): Promise<PublicationRow> =>
  saveAd(ad, { ...change, revision: ad.revision + 1 })

/** Has an ad's job run now, with all its tries before it. */
export const enqueue = (ad: PublicationRow, change: Partial<PublicationRow> = {}): Promise<PublicationRow> =>
  overtake(ad, {
    ...FRESH_START,
    state: ad.state === 'published' ? 'published' : 'queued',
    awaiting_confirmation: false,
    run_at: now(),
    ...change,
  })

/** Takes an ad down. One that may be up somewhere, also one in flight, is called removed only once its job has seen to that. */
export const takeDown = (ad: PublicationRow): Promise<PublicationRow> => {
  const mode = ad.sent_through?.mode
  return mode === 'connector' || (mode === 'manual' && ad.state === 'published')
    ? enqueue(ad, { removing: true })
    : overtake(ad, REMOVED)
}
