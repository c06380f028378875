import type { mongo } from 'mongoose'

const SENT_THROUGH_CHANNELS = ['stories', 'publications', 'messages']

/** Format 1 left an attempt's state to be worked out from `sent_through`, `external_id` and `unanswered`. */
const ATTEMPT_STATE = {
  $switch: {
    branches: [
      { case: { $eq: ['$sent_through.mode', 'manual'] }, then: 'by_hand' },
      { case: { $or: ['$external_id', { $eq: ['$sent_through.mode', 'feed'] }] }, then: 'live' },
      { case: '$unanswered', then: 'unanswered' },
    ],
    default: 'unconfirmed',
  },
}

const nameAttempts = (rows: mongo.Collection): Promise<unknown> =>
  rows.updateMany({ edition: { $exists: true } }, [
    {
      $set: {
        revision: '$edition',
        attempt: { $cond: ['$sent_through', { state: ATTEMPT_STATE, through: '$sent_through' }, null] },
      },
    },
    { $unset: ['edition', 'sent_through', 'unanswered'] },
  ])

const migrateStories = (stories: mongo.Collection): Promise<unknown> => {
  const postedMode = { $cond: ['$external_id', 'connector', 'manual'] }
  const lastEvent = { $last: '$history.wording.key' }
  return stories.updateMany({ posted_mode: { $exists: false } }, [
    {
      $set: {
        shared: null,
        posted_mode: { $cond: [{ $eq: ['$state', 'posted'] }, postedMode, null] },
        cancelled_by_sale: { $eq: [lastEvent, 'stories.car_was_sold'] },
      },
    },
  ])
}

/** Format 1 called a live ad failed when only its update had failed. */
const migrateAds = (ads: mongo.Collection): Promise<unknown> => {
  const isUp = { $and: [{ $eq: ['$attempt.state', 'live'] }, '$external_id', { $not: '$removing' }] }
  return ads.updateMany({ update_failed: { $exists: false } }, [
    {
      $set: {
        state: { $cond: [isUp, 'published', '$state'] },
        update_failed: { $and: [isUp, { $eq: ['$state', 'failed'] }] },
        price_outdated: false,
      },
    },
  ])
}

/** Brings what Stories, ads and messages store about their delivery to format 2. */
export const migrateDelivery = async (database: mongo.Db): Promise<void> => {
  for (const name of SENT_THROUGH_CHANNELS) {
    await nameAttempts(database.collection(name))
  }
  await migrateStories(database.collection('stories'))
  await migrateAds(database.collection('publications'))
}
