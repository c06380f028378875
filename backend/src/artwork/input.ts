import type { StoryDesign } from '@forecourt/contract'
import type { DistanceUnit, Fuel, Language, Transmission } from '@forecourt/rules'

/** A stored picture, which never changes under its path. The preview loads `url`; the JPEG reads `path`. */
export interface ArtworkImage {
  path: string
  /** A small copy, which is quick to read for its colours. */
  smallPath: string
  url: string
  width: number
  height: number
}

export interface ArtworkCar {
  make: string
  model: string
  version: string
  year: number
  mileage: number
  fuel: Fuel
  transmission: Transmission
  priceCents: number
  previousPriceCents: number | null
  reserved: boolean
  newArrival: boolean
}

export interface ArtworkBusiness {
  name: string
  color: string
  city: string
  phone: string
  language: Language
  country: string
  currency: string
  distanceUnit: DistanceUnit
}

/** Everything that a Story's picture is made from. */
export interface ArtworkInput {
  design: Omit<StoryDesign, 'photo_key' | 'gallery_keys'>
  /** Null for an Own picture. */
  car: ArtworkCar | null
  business: ArtworkBusiness
  photo: ArtworkImage
  /** The Gallery's smaller photos. */
  gallery: ArtworkImage[]
  logo: ArtworkImage | null
  /** What the QR code opens; with null there is no code, whatever the design asks. */
  link: string | null
}

export type ArtworkSize = 'full' | 'thumb'
