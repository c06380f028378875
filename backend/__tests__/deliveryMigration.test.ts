import { migrateDelivery } from '@/setup/migrations/format2/delivery'
import { rawDatabase } from '@/setup/store'
import { useServer } from './support/server'

useServer()

const connector = { mode: 'connector', url: 'https://provider.example', secret: 'sealed' }
const FORMAT_1 = { edition: 2, sent_through: null, unanswered: false, external_id: null }

/** What a row of format 1 becomes. The step runs twice, as it does after a start that was cut short. */
const migrated = async (name: string, fields: object) => {
  const rows = rawDatabase().collection(name)
  const { insertedId } = await rows.insertOne({ ...FORMAT_1, ...fields })
  await migrateDelivery(rawDatabase())
  await migrateDelivery(rawDatabase())
  return rows.findOneAndDelete({ _id: insertedId }, { projection: { _id: 0 } })
}

it.each([
  [null, {}],
  ['unanswered', { sent_through: connector, unanswered: true }],
  ['unconfirmed', { sent_through: connector }],
  ['live', { sent_through: connector, unanswered: true, external_id: 'x' }],
  ['by_hand', { sent_through: { mode: 'manual' }, unanswered: true }],
])('names the attempt %s', async (state, fields: any) => {
  expect(await migrated('messages', fields)).toEqual({
    revision: 2,
    external_id: fields.external_id ?? null,
    attempt: state && { state, through: fields.sent_through },
  })
})

it.each([
  [{ state: 'posted', external_id: 'x' }, { posted_mode: 'connector' }],
  [{ state: 'posted' }, { posted_mode: 'manual', cancelled_by_sale: false }],
  [
    { state: 'cancelled', history: [{ wording: { key: 'stories.car_was_sold' } }] },
    { posted_mode: null, cancelled_by_sale: true },
  ],
])('works out how a Story ended: %j', async (fields, expected) => {
  expect(await migrated('stories', fields)).toMatchObject(expected)
})

it.each([
  [{ external_id: 'x' }, { state: 'published', update_failed: true }],
  [
    { external_id: 'x', removing: true },
    { state: 'failed', update_failed: false },
  ],
  [{}, { state: 'failed', update_failed: false }],
])('calls a failed ad published if only its update had failed: %j', async (fields, expected) => {
  const ad = { state: 'failed', removing: false, sent_through: connector, ...fields }
  expect(await migrated('publications', ad)).toMatchObject(expected)
})
