import { DEFAULT_STORY_DESIGN, paymentTermsSchema, type StoryDesign, type Vehicle } from '@forecourt/contract'
import { type DesignCar, designFault, designsFor, type StoryTemplate } from '@forecourt/rules'

const designCar = (vehicle: Vehicle | null): DesignCar | null =>
  vehicle && { ...vehicle, photo_count: vehicle.photos.length }

/** The designs to offer for a car, or for a Story with none. */
export const templatesFor = (vehicle: Vehicle | null): StoryTemplate[] => designsFor(designCar(vehicle))

const firstTemplate = (offered: StoryTemplate[]): StoryTemplate =>
  offered.includes('price_drop') ? 'price_drop' : (offered[0] ?? 'showroom')

/**
 * The design that a form shows: the one it started from, if any, with the member's edits.
 * The car can change under the form: it can be sold, its price can go back up, and a photo can go.
 */
export const designOf = (
  vehicle: Vehicle | null,
  start: StoryDesign | undefined,
  edits: Partial<StoryDesign>,
): StoryDesign => {
  const offered = templatesFor(vehicle)
  const wanted = { ...DEFAULT_STORY_DESIGN, template: firstTemplate(offered), ...start, ...edits }
  if (!vehicle || wanted.template === 'own_picture') {
    return { ...wanted, template: 'own_picture' }
  }
  const isItsPhoto = (key: string | null): boolean => vehicle.photos.some(({ storage_key }) => storage_key === key)
  const photoIsGone = wanted.photo_key !== null && !isItsPhoto(wanted.photo_key)
  return {
    ...wanted,
    ...(photoIsGone && { photo_key: null, framing: null }),
    template: offered.includes(wanted.template) ? wanted.template : firstTemplate(offered),
    gallery_keys: wanted.gallery_keys.filter(isItsPhoto),
  }
}

/** Whether a design has the picture that it needs. */
export const hasPicture = (vehicle: Vehicle | null, { template, photo_key }: StoryDesign): boolean =>
  template === 'own_picture' ? photo_key !== null : !designFault(template, designCar(vehicle))

const hasValidTerms = ({ payment }: StoryDesign): boolean => paymentTermsSchema.safeParse(payment).success

/** Whether a design can be previewed and saved. */
export const isDesignReady = (vehicle: Vehicle | null, design: StoryDesign): boolean =>
  hasPicture(vehicle, design) && hasValidTerms(design)

/** The edit that changes a design's template. Each has its own frame, and half-typed terms would go out of sight. */
export const withTemplate = (design: StoryDesign, template: StoryTemplate): Partial<StoryDesign> => ({
  template,
  framing: null,
  ...(!hasValidTerms(design) && { payment: DEFAULT_STORY_DESIGN.payment }),
})
