import { FINANCING_LIMITS, GALLERY_PHOTOS, STORY_TEMPLATES, ZOOM_LIMITS } from '@forecourt/rules'
import { z } from 'zod'
import { id, instant, text } from './common'
import { storageKey } from './media'

/** The longest of each text that a member can put on a picture. */
export const DESIGN_TEXT_LIMITS = { headline: 40, call_to_action: 30, badge: 16 }

const share = z.number().min(0).max(1)

export const framingSchema = z.object({
  zoom: z.number().min(ZOOM_LIMITS.least).max(ZOOM_LIMITS.most),
  x: share,
  y: share,
})

/** The down payment is a share of the price, so that the terms still hold when the price changes. */
export const paymentTermsSchema = z.object({
  down_pct: z.number().min(0).max(90),
  term_months: z.int().min(FINANCING_LIMITS.shortestTerm).max(FINANCING_LIMITS.longestTerm),
  monthly_rate_pct: z.number().min(0).max(FINANCING_LIMITS.highestRate),
})
export type PaymentTerms = z.output<typeof paymentTermsSchema>

export const storyDesignSchema = z.object({
  template: z.enum(STORY_TEMPLATES),
  /** One of the car's photos; its first when null, or once that photo is gone. For Own picture, any upload. */
  photo_key: storageKey.nullable(),
  /** The Gallery's smaller photos. With fewer than two, the car's next photos are used. */
  gallery_keys: z.array(storageKey).max(GALLERY_PHOTOS.most - 1),
  /** With null, the design frames the photo itself. */
  framing: framingSchema.nullable(),
  headline: text(DESIGN_TEXT_LIMITS.headline),
  call_to_action: text(DESIGN_TEXT_LIMITS.call_to_action),
  /** With null it follows the car ("Just in", "Reserved"); an empty text turns it off. */
  badge: text(DESIGN_TEXT_LIMITS.badge).nullable(),
  /** Used by Monthly payment alone. */
  payment: paymentTermsSchema,
  show_price: z.boolean(),
  show_qr: z.boolean(),
  /** Used by Own picture alone: the logo, name and phone. */
  show_logo: z.boolean(),
})
export type StoryDesign = z.output<typeof storyDesignSchema>

/** The parts of a design that a request sets. */
export const designChange = storyDesignSchema.partial().optional()

export const previewRequestSchema = z.object({
  vehicle_id: id.nullish(),
  design: designChange,
  story_id: id.optional(),
  channel_id: id.optional(),
  /** When it is to go out, which decides "Just in". Left out, it is the saved Story's time, or else now. */
  scheduled_at: instant.optional(),
})

/** The id of the last group in a preview's SVG, which holds all that is drawn over its main photo. */
export const OVER_PHOTO_LAYER = 'over-photo'

const size = { width: z.number(), height: z.number() }

export const previewSchema = z.object({
  svg: z.string(),
  link: z.string().nullable(),
  /** The main photo, where its frame lies in the picture, and how it is framed there now. */
  photo: z.object({
    url: z.string(),
    ...size,
    frame: z.object({ x: z.number(), y: z.number(), ...size }),
    framing: framingSchema,
  }),
  /** The characters that the picture leaves out, by where they were typed; empty where there are none. */
  undrawable: z.object({
    headline: z.string(),
    call_to_action: z.string(),
    badge: z.string(),
    vehicle: z.string(),
    business: z.string(),
  }),
})
export type StoryPreview = z.output<typeof previewSchema>
