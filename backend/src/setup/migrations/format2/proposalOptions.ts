import type { mongo } from 'mongoose'

const ONLY_OPTION = {
  term_months: '$term_months',
  installment_cents: '$installment_cents',
  last_installment_cents: '$last_installment_cents',
  interest_cents: '$interest_cents',
  total_cents: '$total_cents',
}

/** A proposal has one option and no fees, sets no task, and still reads "Sent". A business has no usual fees. */
export const addProposalOptions = async (database: mongo.Db): Promise<void> => {
  await database.collection('businesses').updateMany({ usual_fees: { $exists: false } }, { $set: { usual_fees: [] } })
  const added = {
    fees: [],
    trade_in_payoff_cents: 0,
    options: { $cond: [{ $eq: ['$kind', 'cash'] }, [], [ONLY_OPTION]] },
    preferred_term_months: null,
    shared_at: '$created_at',
    opened_at: null,
    run_at: null,
    lease: null,
    leased_until: null,
  }
  await database.collection('proposals').updateMany({ options: { $exists: false } }, [{ $set: added }])
}
