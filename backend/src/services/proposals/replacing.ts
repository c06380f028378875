import Proposal, { type ProposalRow } from '@/models/Proposal'
import { conflict, invalid } from '@/utils/AppError'

const ofLead = ({ business_id, lead_id }: ProposalRow): { business_id: string; lead_id: string } => ({
  business_id,
  lead_id,
})

/** A replaced proposal can no longer be won by, so it does not stay accepted. The timeline keeps that it was. */
const replace = async (ids: string[], by: ProposalRow): Promise<void> => {
  await Proposal.updateMany({ _id: { $in: ids } }, { replaced_by_id: by._id })
  await Proposal.updateMany({ _id: { $in: ids }, state: 'accepted' }, { state: 'sent' })
}

/** Puts a new proposal in the place of the one that it revises. */
export const replaceRevised = async (id: string, by: ProposalRow): Promise<void> => {
  const revised = await Proposal.findOne({ _id: id, ...ofLead(by) }).lean()
  if (!revised) {
    throw invalid('revises_id', 'proposals.not_this_leads')
  }
  if (revised.replaced_by_id) {
    throw conflict('replaced', 'proposals.replaced')
  }
  await replace([id], by)
}

/** Puts an accepted proposal in the place of the lead's others for that car. */
export const replaceRivals = async (accepted: ProposalRow): Promise<void> => {
  const { _id, vehicle_id } = accepted
  const rivalIds = await Proposal.distinct('_id', {
    ...ofLead(accepted),
    _id: { $ne: _id },
    vehicle_id,
    replaced_by_id: null,
  })
  await replace(rivalIds, accepted)
}

/** When an acceptance is taken back, the others for that car stand again. The one that it revised does not. */
export const restoreRivals = async (row: ProposalRow): Promise<void> => {
  const replaced = await Proposal.distinct('_id', { ...ofLead(row), replaced_by_id: row._id })
  const rivalIds = replaced.filter((id) => id !== row.revises_id)
  await Proposal.updateMany({ _id: { $in: rivalIds } }, { replaced_by_id: null })
}

/** Two leads are about to become one, so an accepted proposal takes the place of their earlier ones for that car. */
export const replaceRivalsAmong = async (business_id: string, leadIds: string[]): Promise<void> => {
  const standing = { business_id, lead_id: { $in: leadIds }, replaced_by_id: null }
  const accepted = await Proposal.find({ ...standing, state: 'accepted' })
    .sort({ _id: 1 })
    .lean()
  for (const row of accepted) {
    const earlierIds = await Proposal.distinct('_id', {
      ...standing,
      vehicle_id: row.vehicle_id,
      _id: { $lt: row._id },
    })
    await replace(earlierIds, row)
  }
}
