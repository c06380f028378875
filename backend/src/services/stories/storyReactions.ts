import { askedWallClock, instantAt, vehicleTitle } from '@forecourt/rules'
import type { Key } from '@/lang/i18n'
import Story from '@/models/Story'
import type { VehicleRow } from '@/models/Vehicle'
import { alert } from '@/services/channels/alerts'
import * as ChannelService from '@/services/channels/ChannelService'
import { UNCONFIRMED } from '@/services/channels/attempts'
import type { Reactions } from '@/services/core/reactions'
import { now } from '@/utils/clock'
import * as RestoreService from './RestoreService'
import { cancelAll, failAll, findAll, NO_PHOTO, OPEN, enqueue } from './storyWrites'

const ofCar = ({ _id, business_id }: VehicleRow): { business_id: string; vehicle_id: string } => ({
  business_id,
  vehicle_id: _id,
})

const cancelFor = async (car: VehicleRow, key: Key): Promise<void> =>
  cancelAll(await findAll({ ...ofCar(car), ...OPEN }), { key })

const stopForPhoto = async (car: VehicleRow): Promise<void> => {
  const stories = await findAll({ ...ofCar(car), state: 'scheduled', 'design.template': { $ne: 'own_picture' } })
  if (stories.length > 0) {
    await failAll(stories, NO_PHOTO)
    const wording = {
      key: 'stories.stopped_for_photo',
      values: { car: vehicleTitle(car), count: stories.length },
    } as const
    await alert(car.business_id, { kind: 'stories_stopped', wording, target: { screen: 'failed_stories' } })
  }
}

const resumeWithPhoto = async (car: VehicleRow): Promise<void> => {
  const stopped = await findAll({ ...ofCar(car), state: 'failed', dismissed: false, error_code: 'no_photo' })
  for (const channel of stopped.length > 0 ? await ChannelService.allOf(car.business_id) : []) {
    const stories = stopped.filter(({ channel_id }) => channel_id === channel._id)
    await (channel.state === 'connected'
      ? RestoreService.restoreAhead(channel, stories, () => ({ key: 'stories.has_photo_again' }))
      : failAll(stories, ChannelService.outageOf(channel)))
  }
}

/** Stories follow their car, their channel, the business's clock and whoever scheduled them. */
const storyReactions: Reactions = {
  vehicleSold: (_caller, { vehicle }) => cancelFor(vehicle, 'stories.car_was_sold'),

  saleUndone: async (_caller, car) =>
    cancelAll(await findAll({ ...ofCar(car), ...OPEN, 'design.template': 'sold' }), { key: 'artwork.sale_undone' }),

  vehicleDeleted: (_caller, vehicle) => cancelFor(vehicle, 'stories.car_was_deleted'),

  vehicleEdited: async (_caller, before, car) => {
    if ((before.photo_keys.length === 0) !== (car.photo_keys.length === 0)) {
      await (car.photo_keys.length === 0 ? stopForPhoto(car) : resumeWithPhoto(car))
    }
  },

  channelChanged: async (_before, channel) => {
    const onIt = { business_id: channel.business_id, channel_id: channel._id }
    await (channel.state === 'connected'
      ? // The provider may answer again about the attempts that the outage left in doubt.
        Story.updateMany(
          { ...onIt, state: { $in: ['failed', 'cancelled'] }, ...UNCONFIRMED },
          { tries: 0, run_at: now() },
        )
      : failAll(await findAll({ ...onIt, state: 'scheduled' }), ChannelService.outageOf(channel)))
  },

  businessChanged: async ({ time_zone: zoneBefore }, { _id, time_zone }) => {
    if (zoneBefore === time_zone) {
      return
    }
    const moves = (await findAll({ business_id: _id, ...OPEN, scheduled_at: { $gt: now() } })).map((story) => {
      const wall_clock = askedWallClock(story.scheduled_at, story.wall_clock, zoneBefore)
      return { story, at: instantAt(wall_clock, time_zone), wall_clock }
    })
    await enqueue(
      moves.filter(({ story }) => story.state === 'scheduled'),
      'moved',
      () => ({ key: 'stories.zone_changed' }),
    )
    const stopped = moves.filter(({ story }) => story.state === 'failed')
    if (stopped.length > 0) {
      await Story.bulkWrite(
        stopped.map(({ story, at, wall_clock }) => ({
          updateOne: { filter: { _id: story._id }, update: { scheduled_at: at, wall_clock } },
        })),
      )
    }
  },

  memberRemoved: (_caller, { _id, business_id }, successor) =>
    Story.updateMany(
      { business_id, state: { $in: ['scheduled', 'failed'] }, created_by_member_id: _id },
      { created_by_member_id: successor._id },
    ),
}

export default storyReactions
