import { capabilitiesOf } from '@/channels'
import { FRESH_START } from '@/models/deliveryFields'
import Publication, { type PublicationRow } from '@/models/Publication'
import { emit } from '@/realtime/events'
import { isUnconfirmed } from '@/services/channels/attempts'
import { now } from '@/utils/clock'

/** The fields of an ad that is down, or was never up. */
export const REMOVED = {
  ...FRESH_START,
  state: 'removed',
  removing: true,
  awaiting_confirmation: false,
  update_failed: false,
  price_outdated: false,
  attempt: null,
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

/** Writes a change as a new revision, so that a job which is running now does not write over it. */
export const revise = (ad: PublicationRow, change: Partial<PublicationRow>): Promise<PublicationRow> =>
  saveAd(ad, { ...change, revision: ad.revision + 1 })

/** Has an ad's job run now, with all its tries ahead of it. */
export const enqueue = (ad: PublicationRow, change: Partial<PublicationRow> = {}): Promise<PublicationRow> =>
  revise(ad, {
    ...FRESH_START,
    state: ad.state === 'published' ? 'published' : 'queued',
    awaiting_confirmation: false,
    update_failed: false,
    run_at: now(),
    ...change,
  })

/**
 * Takes an ad down.
 * One that may be up, at a provider or by a member's hand, is called removed only once its job has seen to that.
 */
export const takeDown = (ad: PublicationRow): Promise<PublicationRow> => {
  const { callsProvider, byHand } = capabilitiesOf(ad.attempt?.through)
  const mayBeUp = callsProvider || byHand || isUnconfirmed(ad)
  return mayBeUp ? enqueue(ad, { removing: true }) : revise(ad, REMOVED)
}
