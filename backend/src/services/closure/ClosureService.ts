import { after, DAY, MINUTE } from '@forecourt/rules'
import Channel from '@/models/Channel'
import Closure, { type ClosureRow } from '@/models/Closure'
import Publication from '@/models/Publication'
import Story from '@/models/Story'
import { takeDown } from '@/services/publications/adWrites'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import { closeOpenDeals, deleteUnreadDeals } from './partnerDeals'
import { deleteBatch, deleteCars, deleteFiles, deleteRecords } from './records'

const ADS_A_BATCH = 50
/** How long a provider that fails to take an ad down is asked again. */
const ADS_WAIT = DAY
const ADS_CHECK = 10 * MINUTE
/** A portal drops a feed's ads when it reads the feed empty, and may keep them if it cannot read it. */
const FEED_KEPT = 7 * DAY

/** Does one batch of its work, and says whether it found any. */
type Step = (businessId: string) => Promise<boolean>

const takeDownBatch = (business_id: string, filter: object): Promise<boolean> =>
  transact(business_id, async () => {
    const ads = await Publication.find({ business_id, ...filter })
      .limit(ADS_A_BATCH)
      .lean()
    for (const ad of ads) {
      await takeDown(ad)
    }
    return ads.length > 0
  })

/** A channel goes once no ad needs it, so that nothing more comes in through it. */
const deleteIdleChannels: Step = async (business_id) => {
  const withAds = await Publication.distinct('channel_id', { business_id })
  return deleteBatch(Channel, { business_id, _id: { $nin: withAds }, 'connection.mode': { $ne: 'feed' } })
}

const WHILE_ADS_COME_DOWN: Step[] = [
  (business_id) => deleteBatch(Story, { business_id }),
  (business_id) => takeDownBatch(business_id, { removing: false }),
  deleteIdleChannels,
  closeOpenDeals,
  deleteRecords,
]

const ONCE_ADS_ARE_DOWN: Step[] = [
  (business_id) => deleteBatch(Publication, { business_id }),
  deleteUnreadDeals,
  deleteCars,
  deleteFiles,
]

/** Does the first batch that any of the steps has, and says whether there was one. */
const doNextBatch = async (steps: Step[], businessId: string): Promise<boolean> => {
  for (const step of steps) {
    if (await step(businessId)) {
      return true
    }
  }
  return false
}

/** Whether some ad may still be up. Removals that have failed are started again. */
const adsAreComingDown = async (business_id: string): Promise<boolean> => {
  await takeDownBatch(business_id, { state: 'failed' })
  return (await Publication.exists({ business_id, run_at: { $ne: null } })) !== null
}

/**
 * The job that removes what a deleted business had. It keeps no progress of its own: each run does one batch of
 * whatever is left, and the job stays due until nothing is.
 */
export const run = async ({ _id, business_id, created_at }: ClosureRow): Promise<void> => {
  const isPast = (wait: number): boolean => now() >= after(created_at, wait)

  if (await doNextBatch(WHILE_ADS_COME_DOWN, business_id)) {
    return
  }
  if (!isPast(ADS_WAIT) && (await adsAreComingDown(business_id))) {
    await Closure.updateOne({ _id }, { run_at: after(now(), ADS_CHECK) })
    return
  }
  if (await doNextBatch(ONCE_ADS_ARE_DOWN, business_id)) {
    return
  }
  if (!isPast(FEED_KEPT)) {
    await Closure.updateOne({ _id }, { run_at: after(created_at, FEED_KEPT) })
    return
  }
  await Channel.deleteMany({ business_id })
  await Closure.deleteOne({ _id })
}
