import type { PartnerTerms as TermsView } from '@forecourt/contract'
import PartnerTerms from '@/models/PartnerTerms'
import Partnership from '@/models/Partnership'
import { createCache, EVERY_BUSINESS } from '@/realtime/cache'
import { emit } from '@/realtime/events'
import type { Caller } from '@/services/core/scope'

const NONE: TermsView = { enabled: false, commission_pct: 0, notes: '' }

/** A business's terms; they are off until its owner sets some. */
export const termsOf = async (businessId: string): Promise<TermsView> =>
  (await PartnerTerms.findById(businessId, '-_id').lean()) ?? NONE

/** Sets the terms. Requests that still wait show the new percentage; accepted deals keep theirs. */
export const save = async ({ business: { _id } }: Caller, terms: TermsView): Promise<TermsView> => {
  await PartnerTerms.updateOne({ _id }, terms, { upsert: true })
  const waiting = { business_ids: _id, state: 'requested', owner_business_id: _id } as const
  await Partnership.updateMany(waiting, { commission_pct: terms.commission_pct })
  for (const businessId of [_id, ...(await Partnership.distinct('requester_business_id', waiting))]) {
    await emit(businessId, 'partnership.changed', { id: _id })
  }
  return terms
}

/** Changes some of the terms, and leaves the others. */
export const change = async (caller: Caller, edited: Partial<TermsView>): Promise<TermsView> =>
  save(caller, { ...(await termsOf(caller.business._id)), ...edited })

const sharing = createCache<Map<string, TermsView>>({ outdatedBy: ['partnership.changed'], capacity: 1 })

/** The terms that are on, by their business. */
export const onOffer = (): Promise<ReadonlyMap<string, TermsView>> =>
  sharing(
    EVERY_BUSINESS,
    '',
    async () => new Map((await PartnerTerms.find({ enabled: true }).lean()).map(({ _id, ...terms }) => [_id, terms])),
  )
