import type { StoryDesign } from '@forecourt/contract'
import { type DesignCar, type DesignFault, designFault, drawnTemplate, vehicleTitle } from '@forecourt/rules'
import { undrawable } from '@/artwork'
import type { VehicleRow } from '@/models/Vehicle'
import * as MediaService from '@/services/media/MediaService'
import { type AppError, conflict, invalid, notFound } from '@/utils/AppError'

/** A stored car as the rule of designs takes it. */
export const designCar = (car: VehicleRow | null): DesignCar | null =>
  car && { ...car, photo_count: car.photo_keys.length }

/** `fieldPrefix` leads each field's name, as "items.0." does in a batch. */
const refusal = (fault: DesignFault, car: VehicleRow | null, fieldPrefix: string): AppError => {
  switch (fault) {
    case 'car_is_sold':
      return conflict('already_sold', 'stories.car_is_sold', { car: car ? vehicleTitle(car) : '' })
    case 'needs_car':
      return invalid(`${fieldPrefix}vehicle_id`, 'artwork.needs_car')
    case 'needs_photo':
      return invalid(`${fieldPrefix}vehicle_id`, 'stories.needs_photo')
    case 'no_price_drop':
      return invalid(`${fieldPrefix}design.template`, 'stories.no_price_drop')
    default:
      return invalid(`${fieldPrefix}design.template`, `artwork.${fault}`)
  }
}

/**
 * Refuses a Story that cannot go out because its car is deleted, has no photo, or does not match the design: only a
 * sold car takes Sold, and it takes no other.
 */
export const requireShowable = (car: VehicleRow | null, design: StoryDesign, fieldPrefix = ''): void => {
  if (car?.deleted) {
    throw notFound()
  }
  const fault = designFault(drawnTemplate(design.template, designCar(car)), designCar(car))
  if (fault) {
    throw refusal(fault, car, fieldPrefix)
  }
}

const requireItsPhotos = (before: StoryDesign, design: StoryDesign, car: VehicleRow, fieldPrefix: string): void => {
  // A photo that was chosen earlier may have gone since; the picture then falls back to the car's first.
  const known = [...car.photo_keys, ...before.gallery_keys, before.photo_key, null]
  if (!known.includes(design.photo_key)) {
    throw invalid(`${fieldPrefix}design.photo_key`, 'stories.not_its_photo')
  }
  if (!design.gallery_keys.every((key) => known.includes(key))) {
    throw invalid(`${fieldPrefix}design.gallery_keys`, 'stories.not_its_photo')
  }
}

/** A text that is being changed must be one that can be drawn in full. */
const requireDrawable = (before: StoryDesign, design: StoryDesign, fieldPrefix: string): void => {
  for (const field of ['headline', 'call_to_action', 'badge'] as const) {
    const characters = design[field] === before[field] ? '' : undrawable(design[field] ?? '')
    if (characters) {
      throw invalid(`${fieldPrefix}design.${field}`, 'artwork.cannot_draw', { characters })
    }
  }
}

/** The upload that an Own picture shows, or a refusal. */
export const requireOwnPicture = async (
  businessId: string,
  { photo_key }: StoryDesign,
  fieldPrefix = '',
): Promise<string> => {
  if (!photo_key) {
    throw invalid(`${fieldPrefix}design.photo_key`, 'artwork.needs_picture')
  }
  if (!(await MediaService.isPublicUpload(businessId, photo_key))) {
    throw invalid(`${fieldPrefix}design.photo_key`, 'artwork.unknown_picture')
  }
  return photo_key
}

export interface Redesign {
  businessId: string
  car: VehicleRow | null
  /** For a new Story, the default design. */
  before: StoryDesign
  change: Partial<StoryDesign> | undefined
  /** Leads the name of a refused field, as "items.0." does in a batch. */
  fieldPrefix?: string
}

/**
 * A design with a change made, ready to be saved.
 * It refuses a template or photo that does not fit the car, and keeps an Own picture's upload.
 */
export const redesign = async ({
  businessId,
  car,
  before,
  change,
  fieldPrefix = '',
}: Redesign): Promise<StoryDesign> => {
  const design = { ...before, ...change }
  const fault = design.template === before.template ? null : designFault(design.template, designCar(car))
  if (fault) {
    throw refusal(fault, car, fieldPrefix)
  }
  requireDrawable(before, design, fieldPrefix)
  if (design.template === 'own_picture') {
    await MediaService.holdForStories(await requireOwnPicture(businessId, design, fieldPrefix))
  } else if (car) {
    requireItsPhotos(before, design, car, fieldPrefix)
  }
  return design
}
