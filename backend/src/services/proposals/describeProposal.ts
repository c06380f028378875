import type { Wording } from '@/lang/i18n'
import type { ProposalRow } from '@/models/Proposal'

/** A proposal in a few words, with the option whose figures the row holds. */
export const describeOption = (row: ProposalRow): Wording => {
  const offer = { car: row.vehicle_title, price: { cents: row.price_cents } }
  if (row.kind === 'cash') {
    return { key: 'proposals.cash', values: offer }
  }
  const installment = { cents: row.installment_cents }
  return { key: 'proposals.financed', values: { ...offer, term: row.term_months, installment } }
}

/** A proposal in a few words. Until one of its options is accepted, it counts them. */
export const describeProposal = (row: ProposalRow): Wording => {
  if (row.options.length < 2 || row.state === 'accepted') {
    return describeOption(row)
  }
  const values = { car: row.vehicle_title, price: { cents: row.price_cents }, options: row.options.length }
  return { key: 'proposals.with_options', values }
}
