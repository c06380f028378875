import type { Business as BusinessView, BusinessChange, newBusinessSchema } from '@forecourt/contract'
import { distanceUnitOf, normalizePhone } from '@forecourt/rules'
import type { z } from 'zod'
import { settings } from '@/config/env.config'
import Business, { type BusinessRow } from '@/models/Business'
import { createCache, EVERY_BUSINESS } from '@/realtime/cache'
import { emit } from '@/realtime/events'
import { announce } from '@/services/core/reactions'
import type { Caller } from '@/services/core/scope'
import { mediaUrl } from '@/services/media/mediaFiles'
import * as MediaService from '@/services/media/MediaService'
import { conflict, found, invalid } from '@/utils/AppError'
import { linksArePublic, storefrontUrl } from '@/utils/links'
import { transact } from '@/utils/transaction'
import * as MemberService from './MemberService'

const cache = createCache<BusinessRow>({ outdatedBy: ['business.changed'], capacity: 2000 })

/** A business by its id. */
export const byId = (id: string): Promise<BusinessRow> =>
  cache(id, '', async () => found(await Business.findById(id).lean()))

/** Some businesses by their ids. They are read in turn, since this may be inside a transaction. */
export const byIds = async (ids: string[]): Promise<ReadonlyMap<string, BusinessRow>> => {
  const businesses = new Map<string, BusinessRow>()
  for (const id of new Set(ids)) {
    businesses.set(id, await byId(id))
  }
  return businesses
}

/** A business by its slug, or by one that it once had. */
export const bySlug = (slug: string): Promise<BusinessRow> =>
  cache(EVERY_BUSINESS, slug, async () =>
    found(await Business.findOne({ slugs: slug.toLowerCase(), deleted: false }).lean()),
  )

/** A business as its team sees it. */
export const present = ({ _id, slugs, deleted, created_at, ...business }: BusinessRow): BusinessView => ({
  id: _id,
  ...business,
  logo_url: business.logo_key && mediaUrl(business.logo_key, 'logo', 'medium'),
  storefront_url: storefrontUrl(business.slug),
  links_are_public: linksArePublic(),
  mail_is_sent: Boolean(settings.SMTP_URL),
  created_at: created_at.toISOString(),
})

const requireFreeSlug = async (slug: string, id: string, field: string): Promise<void> => {
  if (await Business.exists({ slugs: slug, _id: { $ne: id } })) {
    throw conflict('slug_taken', 'accounts.slug_taken', {}, { fields: { [field]: { key: 'accounts.slug_taken' } } })
  }
}

/** Creates a business, inside its owner's sign-up. */
export const create = async (id: string, input: z.output<typeof newBusinessSchema>): Promise<BusinessRow> => {
  await requireFreeSlug(input.slug, id, 'business.slug')
  const distance_unit = input.distance_unit ?? distanceUnitOf(input.country)
  const business = (
    await Business.create({ ...input, _id: id, slugs: [input.slug], plan: settings.DEFAULT_PLAN, distance_unit })
  ).toObject()
  await announce('businessCreated', business)
  return business
}

/** Writes a change that needs no checks, and lets the other areas follow it. */
export const update = (id: string, change: Partial<BusinessRow>): Promise<BusinessRow> =>
  transact(id, async () => {
    const before = await byId(id)
    const business = found(await Business.findByIdAndUpdate(id, change, { returnDocument: 'after' }).lean())
    await announce('businessChanged', before, business)
    await emit(id, 'business.changed', { id })
    return business
  })

/** The owner's change of branding and settings. */
export const change = async (caller: Caller, input: BusinessChange): Promise<BusinessView> => {
  const before = await byId(caller.business._id)
  const wanted = { ...before, ...input }
  const unit = (['currency', 'distance_unit'] as const).find((field) => wanted[field] !== before[field])
  if (unit && before.units_locked) {
    throw conflict(
      'units_locked',
      'accounts.units_locked',
      {},
      { fields: { [unit]: { key: 'accounts.units_locked' } } },
    )
  }
  if (input.phone && input.phone !== before.phone && !normalizePhone(input.phone, wanted.country)) {
    throw invalid('phone', 'leads.bad_phone')
  }
  if (wanted.lead_assignment === 'member' || input.lead_assignee_id) {
    await MemberService.requireInTeam(before._id, wanted.lead_assignee_id, 'lead_assignee_id')
  }
  if (input.logo_key !== undefined) {
    await MediaService.hold(before._id, before._id, 'logo', input.logo_key ? [input.logo_key] : [])
  }
  await requireFreeSlug(wanted.slug, before._id, 'slug')
  return present(
    await update(before._id, {
      ...input,
      slugs: [...new Set([...before.slugs, wanted.slug])],
      story_times: [...new Set(wanted.story_times)].sort(),
    }),
  )
}
