import { vehicleTitle } from '@forecourt/rules'
import type { Failure } from '@/models/deliveryFields'
import Story, { type StoryRow } from '@/models/Story'
import type { VehicleRow } from '@/models/Vehicle'
import { alert } from '@/services/channels/alerts'
import * as ChannelService from '@/services/channels/ChannelService'
import { UNCONFIRMED } from '@/services/channels/attempts'
import type { Reactions } from '@/services/core/reactions'
import { now } from '@/utils/clock'
import * as RestoreService from './RestoreService'
import { cancelAll, cancelForSale, failAll, findAll, NO_PHOTO, OPEN } from './storyWrites'
import { followNewZone } from './zoneChange'

const SALE_UNDONE: Failure = { error: { key: 'stories.sale_undone' }, error_code: 'sale_undone' }

const ofCar = ({ _id, business_id }: VehicleRow): { business_id: string; vehicle_id: string } => ({
  business_id,
  vehicle_id: _id,
})

const openStories = (car: VehicleRow): Promise<StoryRow[]> => findAll({ ...ofCar(car), ...OPEN })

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
  if (stopped.length === 0) {
    return
  }
  for (const channel of await ChannelService.allOf(car.business_id)) {
    const stories = stopped.filter(({ channel_id }) => channel_id === channel._id)
    await (channel.state === 'connected'
      ? RestoreService.restoreAhead(channel, stories, () => ({ key: 'stories.has_photo_again' }))
      : failAll(stories, ChannelService.outageOf(channel)))
  }
}

/** Stories follow their car, their channel, the business's clock and whoever scheduled them. */
const storyReactions: Reactions = {
  vehicleSold: async (_caller, { vehicle }) => cancelForSale(await openStories(vehicle)),

  saleUndone: async (_caller, car) => {
    const announcingTheSale = await findAll({ ...ofCar(car), ...OPEN, 'design.template': 'sold' })
    await cancelAll(announcingTheSale, { key: 'artwork.sale_undone' })
    // These are marked failed, not scheduled again, so that none is posted until a member taps Restore.
    const cancelledBySale = await findAll({ ...ofCar(car), state: 'cancelled', cancelled_by_sale: true })
    await failAll(cancelledBySale, SALE_UNDONE)
  },

  vehicleDeleted: async (_caller, car) => cancelAll(await openStories(car), { key: 'stories.car_was_deleted' }),

  vehicleEdited: async (_caller, before, car) => {
    const hadPhoto = before.photo_keys.length > 0
    const hasPhoto = car.photo_keys.length > 0
    if (hadPhoto !== hasPhoto) {
      await (hasPhoto ? resumeWithPhoto(car) : stopForPhoto(car))
    }
  },

  channelChanged: async (_before, channel) => {
    const onChannel = { business_id: channel.business_id, channel_id: channel._id }
    if (channel.state !== 'connected') {
      await failAll(await findAll({ ...onChannel, state: 'scheduled' }), ChannelService.outageOf(channel))
      return
    }
    // The provider can now be asked about the attempts that the outage left unconfirmed.
    await Story.updateMany(
      { ...onChannel, state: { $in: ['failed', 'cancelled'] }, ...UNCONFIRMED },
      { tries: 0, run_at: now() },
    )
  },

  businessChanged: async (before, business) => {
    if (before.time_zone !== business.time_zone) {
      await followNewZone(business, before.time_zone)
    }
  },

  memberRemoved: (_caller, { _id, business_id }, successor) =>
    Story.updateMany(
      { business_id, state: { $ne: 'posted' }, created_by_member_id: _id },
      { created_by_member_id: successor._id },
    ),
}

export default storyReactions
