import type { mongo } from 'mongoose'
import {
  idOf,
  type LeadHistory,
  type OldCar,
  type OldChild,
  type OldEntry,
  type OldLead,
  type OldMember,
  type OldProposal,
  type OldRequest,
} from './format1'
import { type NewRow, saleRow, splitLead } from './splitLead'

const BATCH = 500
const CHILD_COLLECTIONS = ['activities', 'proposals', 'appointments', 'appraisals']
const DROPPED_FIELDS = [
  'progress',
  'lost_at',
  'proposal',
  'sales',
  'asked_at',
  'first_reply_minutes',
  'run_at',
  'lease',
  'leased_until',
]

const readChildren = async <Child extends OldChild>(
  database: mongo.Db,
  name: string,
  leads: OldLead[],
): Promise<(lead: OldLead) => Child[]> => {
  const byLead = new Map<string, Child[]>(leads.map(({ _id }) => [_id, []]))
  const rows = database.collection(name).find<Child>({ lead_id: { $in: [...byLead.keys()] } })
  for await (const row of rows.sort({ lead_id: 1, created_at: 1, _id: 1 })) {
    byLead.get(row.lead_id)?.push(row)
  }
  return ({ _id }) => byLead.get(_id) ?? []
}

const readHistories = async (database: mongo.Db, leads: OldLead[]): Promise<LeadHistory[]> => {
  const entriesOf = await readChildren<OldEntry>(database, 'activities', leads)
  const proposalsOf = await readChildren<OldProposal>(database, 'proposals', leads)
  const appointmentsOf = await readChildren<OldRequest>(database, 'appointments', leads)
  const appraisalsOf = await readChildren<OldRequest>(database, 'appraisals', leads)
  const businessIds = [...new Set(leads.map(({ business_id }) => business_id))]
  const members = await database
    .collection<OldMember>('members')
    .find({ business_id: { $in: businessIds } })
    .toArray()
  const carIds = leads.flatMap((lead) => [
    ...lead.vehicle_ids,
    ...[...lead.sales, ...proposalsOf(lead)].flatMap(({ vehicle_id }) => vehicle_id ?? []),
  ])
  const carRows = await database
    .collection<OldCar>('vehicles')
    .find({ _id: { $in: carIds } })
    .toArray()
  const cars = new Map(carRows.map((car) => [car._id, car]))
  return leads.map((lead) => ({
    lead,
    entries: entriesOf(lead),
    proposals: proposalsOf(lead),
    appointments: appointmentsOf(lead),
    appraisals: appraisalsOf(lead),
    team: members.filter(({ business_id }) => business_id === lead.business_id),
    cars,
  }))
}

const store = async (collection: mongo.Collection<NewRow>, rows: NewRow[], more: object = {}): Promise<void> => {
  const writes = rows.map(({ _id, ...fields }) => ({
    updateOne: { filter: { _id }, update: { $set: fields, ...more }, upsert: true },
  }))
  if (writes.length > 0) {
    await collection.bulkWrite(writes)
  }
}

/** The leads are written last, so a batch that was cut short is done again from its old rows. */
const splitBatch = async (database: mongo.Db, leads: OldLead[]): Promise<void> => {
  const splits = (await readHistories(database, leads)).map(splitLead)
  for (const name of ['opportunities', 'sales', 'tasks', 'proposals'] as const) {
    const rows = splits.flatMap((split) => split[name])
    await store(database.collection(name), rows)
  }
  const summaries = splits.flatMap((split) => split.leads)
  const $unset = Object.fromEntries(DROPPED_FIELDS.map((field) => [field, '']))
  await store(database.collection('leads'), summaries, { $unset })
}

/** Books the cars that were sold to no lead, or to one that was erased. */
const bookOtherSales = async (database: mongo.Db): Promise<void> => {
  for await (const car of database.collection<OldCar>('vehicles').find({ status: 'sold' })) {
    const sale = { at: car.sold_at ?? car.created_at, price_cents: car.sale_price_cents ?? car.price_cents }
    const { _id, ...fields } = saleRow(car._id, car.business_id, sale, car)
    await database.collection<NewRow>('sales').updateOne({ _id }, { $setOnInsert: fields }, { upsert: true })
  }
}

const creditPartners = async (database: mongo.Db): Promise<void> => {
  const deals = database.collection<{ _id: string; vehicle_id: string }>('partnerships')
  for await (const { _id, vehicle_id } of deals.find({ state: 'closed_won' })) {
    const credit = { source: 'partner', partnership_id: _id }
    await database.collection<NewRow>('sales').updateOne({ _id: idOf(vehicle_id, 'sale') }, { $set: credit })
  }
}

/**
 * Gives each lead its opportunities, sales and tasks as rows of their own. The start that follows rebuilds the indexes.
 */
export const splitLeads = async (database: mongo.Db): Promise<void> => {
  const leads = database.collection<OldLead>('leads')
  // Every lead's search terms change, and a restored backup has no index by which to find a lead's rows.
  await leads.dropIndexes()
  for (const name of CHILD_COLLECTIONS) {
    await database.collection(name).createIndex({ lead_id: 1, created_at: 1, _id: 1 })
  }
  const batchAfter = (id: string): Promise<OldLead[]> =>
    leads
      .find({ _id: { $gt: id }, sales: { $exists: true } })
      .sort({ _id: 1 })
      .limit(BATCH)
      .toArray()
  for (let batch = await batchAfter(''); batch.length > 0; batch = await batchAfter(batch.at(-1)?._id ?? '')) {
    await splitBatch(database, batch)
  }
  await bookOtherSales(database)
  await creditPartners(database)
}
