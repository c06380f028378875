import type { VehicleStatus } from './vehicles'

export const STORY_TEMPLATES = [
  'showroom',
  'full_photo',
  'gallery',
  'payment',
  'price_drop',
  'sold',
  'own_picture',
] as const
export type StoryTemplate = (typeof STORY_TEMPLATES)[number]

/** How many photos the Gallery design shows. */
export const GALLERY_PHOTOS = { fewest: 3, most: 4 }

/** What decides a car's designs. */
export interface DesignCar {
  status: VehicleStatus
  price_cents: number
  previous_price_cents: number | null
  photo_count: number
}

/** Whether a car has a real earlier price, above its present one. */
export const hasPriceDrop = (priceCents: number, previousPriceCents: number | null): boolean =>
  previousPriceCents !== null && previousPriceCents > priceCents

export type DesignFault = 'needs_car' | 'car_is_sold' | 'not_sold' | 'needs_photo' | 'too_few_photos' | 'no_price_drop'

/** Why a car, or a Story with no car, cannot have a design; null when it can. */
export const designFault = (template: StoryTemplate, car: DesignCar | null): DesignFault | null => {
  if (!car) {
    return template === 'own_picture' ? null : 'needs_car'
  }
  if (car.status === 'sold' && template !== 'sold') {
    return 'car_is_sold'
  }
  if (car.status !== 'sold' && template === 'sold') {
    return 'not_sold'
  }
  if (car.photo_count === 0 && template !== 'own_picture') {
    return 'needs_photo'
  }
  if (template === 'gallery' && car.photo_count < GALLERY_PHOTOS.fewest) {
    return 'too_few_photos'
  }
  if (template === 'price_drop' && !hasPriceDrop(car.price_cents, car.previous_price_cents)) {
    return 'no_price_drop'
  }
  return null
}

/** The designs to offer for a car: none while it has no photo. Own picture is offered only where there is no car. */
export const designsFor = (car: DesignCar | null): StoryTemplate[] =>
  car ? STORY_TEMPLATES.filter((name) => name !== 'own_picture' && !designFault(name, car)) : ['own_picture']

/** The design that is drawn: Showroom stands in once the price has gone back up, or a Gallery has lost its photos. */
export const drawnTemplate = (template: StoryTemplate, car: DesignCar | null): StoryTemplate => {
  const fault = designFault(template, car)
  return fault === 'no_price_drop' || fault === 'too_few_photos' ? 'showroom' : template
}

/** A design's main photo among a car's: the chosen one, or the first once that is gone. */
export const mainPhotoOf = (photoKeys: string[], chosen: string | null): string | undefined =>
  photoKeys.find((key) => key === chosen) ?? photoKeys[0]

/**
 * A Gallery's smaller photos: the chosen ones that the car still has, topped up with its others when too few are left.
 */
export const galleryPhotosOf = (photoKeys: string[], main: string | undefined, chosen: string[]): string[] => {
  const others = photoKeys.filter((key) => key !== main)
  const kept = [...new Set(chosen)].filter((key) => others.includes(key))
  const isEnough = kept.length >= GALLERY_PHOTOS.fewest - 1
  return isEnough ? kept : [...new Set([...kept, ...others])].slice(0, GALLERY_PHOTOS.most - 1)
}
