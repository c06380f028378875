import { type BodyOf, DEFAULT_STORY_DESIGN, type ResponseOf, type storyApi } from '@forecourt/contract'
import { isSocial } from '@forecourt/rules'
import { type ArtworkSize, fingerprint, renderSvg } from '@/artwork'
import { carriesLinks } from '@/channels'
import type { Recipe } from '@/models/SentPicture'
import Story from '@/models/Story'
import Vehicle from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as ChannelService from '@/services/channels/ChannelService'
import type { Caller } from '@/services/core/scope'
import * as VehicleService from '@/services/stock/VehicleService'
import { found, invalid, notFound } from '@/utils/AppError'
import Payload from '@/utils/Payload'
import { sameSecret, signature } from '@/utils/secrets'
import { contentOf } from './content'
import { requireOwnPicture } from './design'
import { draw, inputOf, readKept } from './pictures'

type Preview = ResponseOf<typeof storyApi.preview>

const jpeg = (content: Buffer, forGood: boolean): Payload =>
  new Payload('image/jpeg', content, { 'Cache-Control': forGood ? 'private, max-age=31536000, immutable' : 'no-store' })

/** The artwork as SVG. With no channel named, it has a QR code if any social channel could carry one. */
export const preview = async (
  { business }: Caller,
  { vehicle_id, design, story_id, channel_id, scheduled_at }: BodyOf<typeof storyApi.preview>,
): Promise<Preview> => {
  const [car, channels] = await Promise.all([
    vehicle_id ? VehicleService.find(business._id, vehicle_id) : null,
    ChannelService.allOf(business._id),
  ])
  const channel = channels.find(({ _id, kind, connection }) =>
    channel_id ? _id === channel_id : isSocial(kind) && carriesLinks(connection),
  )
  const chosen = { ...DEFAULT_STORY_DESIGN, ...design }
  if (!car || chosen.template === 'own_picture') {
    await requireOwnPicture(business._id, chosen)
  }
  const saved = story_id
    ? await Story.findOne({ _id: story_id, business_id: business._id }, 'scheduled_at').lean()
    : null
  const { recipe, link } = contentOf(business, car, channel?.connection ?? null, {
    _id: story_id,
    design: chosen,
    scheduled_at: scheduled_at ? new Date(scheduled_at) : saved?.scheduled_at,
  })
  if (!recipe) {
    throw invalid('vehicle_id', 'stories.needs_photo')
  }
  return { svg: await renderSvg(await inputOf(recipe)), link }
}

/** The key of the picture that went out, or else what it would be made from now. */
const pictureOf = async (of: string | undefined, id: string | undefined): Promise<string | Recipe> => {
  const story = of === 'story' ? found(await Story.findById(id, '-history').lean()) : null
  if (story?.state === 'posted' && story.sent) {
    return story.sent.picture_key
  }
  const carId = story ? story.vehicle_id : id
  const car = carId ? found(await Vehicle.findById(carId).lean()) : null
  const businessId = found(story ?? car).business_id
  const channel = (await ChannelService.allOf(businessId)).find(({ _id }) => _id === story?.channel_id)
  return found(
    contentOf(
      await BusinessService.byId(businessId),
      car,
      channel?.connection ?? null,
      story ?? { design: DEFAULT_STORY_DESIGN },
    ).recipe,
  )
}

/** The picture behind a key from `keep` or `liveKey`. An older live key gives the present picture, uncached. */
export const serve = async (key: string, size: ArtworkSize): Promise<Payload> => {
  const [of, id, version, proof] = key.split('.')
  if (proof === undefined) {
    return jpeg(await readKept(key, size), true)
  }
  if (!sameSecret(proof, signature(`artwork ${of} ${id}`))) {
    throw notFound()
  }
  const picture = await pictureOf(of, id)
  return typeof picture === 'string'
    ? jpeg(await readKept(picture, size), false)
    : jpeg(await draw(picture, size), version === fingerprint(picture))
}
