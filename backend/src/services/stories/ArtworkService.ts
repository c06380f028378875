import { type BodyOf, DEFAULT_STORY_DESIGN, type storyApi, type StoryPreview } from '@forecourt/contract'
import { isSocial } from '@forecourt/rules'
import { type ArtworkSize, fingerprint, renderPreview, undrawable } from '@/artwork'
import { carriesLinks } from '@/channels'
import type { Connection } from '@/models/Channel'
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

type PreviewRequest = BodyOf<typeof storyApi.preview>

const jpeg = (content: Buffer, immutable: boolean): Payload =>
  new Payload('image/jpeg', content, {
    'Cache-Control': immutable ? 'private, max-age=31536000, immutable' : 'no-store',
  })

/** With no channel named, a preview has a QR code if any social channel could carry one. */
const connectionFor = async (businessId: string, channelId: string | undefined): Promise<Connection | null> => {
  const channels = await ChannelService.allOf(businessId)
  const channel = channels.find(({ _id, kind, connection }) =>
    channelId ? _id === channelId : isSocial(kind) && carriesLinks(connection),
  )
  return channel?.connection ?? null
}

const timeFor = async (businessId: string, { scheduled_at, story_id }: PreviewRequest): Promise<Date | undefined> => {
  if (scheduled_at) {
    return new Date(scheduled_at)
  }
  const saved = story_id ? await Story.findOne({ _id: story_id, business_id: businessId }, 'scheduled_at').lean() : null
  return saved?.scheduled_at
}

const undrawableIn = ({ design, car, business }: Recipe): StoryPreview['undrawable'] => ({
  headline: undrawable(design.headline),
  call_to_action: undrawable(design.call_to_action),
  badge: undrawable(design.badge ?? ''),
  vehicle: car ? undrawable(`${car.make} ${car.model} ${car.version}`) : '',
  business: undrawable(`${business.name} ${business.city}`),
})

/** The artwork as SVG. A text that cannot be drawn in full is named rather than refused, since it may be half typed. */
export const preview = async ({ business }: Caller, request: PreviewRequest): Promise<StoryPreview> => {
  const [car, connection, scheduled_at] = await Promise.all([
    request.vehicle_id ? VehicleService.find(business._id, request.vehicle_id) : null,
    connectionFor(business._id, request.channel_id),
    timeFor(business._id, request),
  ])
  const design = { ...DEFAULT_STORY_DESIGN, ...request.design }
  if (design.template === 'own_picture') {
    await requireOwnPicture(business._id, design)
  } else if (!car) {
    throw invalid('vehicle_id', 'artwork.needs_car')
  }
  const { recipe, link } = contentOf(business, car, connection, { _id: request.story_id, design, scheduled_at })
  if (!recipe) {
    throw invalid('vehicle_id', 'stories.needs_photo')
  }
  const drawing = await renderPreview(await inputOf(recipe))
  return { ...drawing, link, undrawable: undrawableIn(recipe) }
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

/**
 * The picture behind a key from `keep` or `liveKey`.
 * If the picture has changed since a live key was made, that key gives the new picture, uncached.
 */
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
