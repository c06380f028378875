import { readFileSync } from 'node:fs'
import path from 'node:path'
import { withOption } from '@forecourt/rules'
import mongoose from 'mongoose'
import { loadSettings } from '@/config/env.config'
import Activity from '@/models/Activity'
import Proposal from '@/models/Proposal'
import Lead from '@/models/Lead'
import { refreshLeads } from '@/services/leads/customers/leadWrites'
import { splitLeads } from '@/setup/migrations/format2/crm'
import { addTeamwork } from '@/setup/migrations/format2/teamwork'
import { startServer } from '@/setup/server'
import { openStore, rawDatabase } from '@/setup/store'
import { freezeClock } from '@/utils/clock'
import { clientOf, memberOf, PASSWORD, type TestMember } from './support/client'
import { itemsAt } from './support/enquiries'
import { nodeSettings } from './support/installation'
import { leadOf, namesFor } from './support/leads'
import { forecourt } from './support/process'

const SAMPLE = path.join(__dirname, 'samples', 'format-1')
const { made_at, email } = JSON.parse(readFileSync(`${SAMPLE}.json`, 'utf8'))
const NOVEMBER = 'from=2026-11-01&to=2026-11-30'

let owner: TestMember
let stop: () => Promise<void>

/** Runs the step as far as a kill would let it: the new rows are written, and the leads are not. */
const runUntilKilled = async () => {
  const { bulkWrite } = mongoose.mongo.Collection.prototype
  const spy = jest.spyOn(mongoose.mongo.Collection.prototype, 'bulkWrite').mockImplementation(function (
    this: any,
    ...details
  ) {
    return this.collectionName === 'leads' ? Promise.reject(new Error('Killed')) : bulkWrite.apply(this, details)
  })
  await expect(splitLeads(rawDatabase())).rejects.toThrow('Killed')
  spy.mockRestore()
  expect(await rawDatabase().collection('opportunities').countDocuments()).toBeGreaterThan(0)
}

beforeAll(async () => {
  // The sample's connector is long gone, and its port may be another program's.
  const settings = await nodeSettings({ CONNECTOR_ALLOW_HOSTS: '' })
  await forecourt(settings, 'restore', `${SAMPLE}.tgz`)
  freezeClock(new Date(made_at))
  loadSettings(settings)
  const close = await openStore(runUntilKilled)
  await close()
  stop = (await startServer()).stop
  const url = settings.PUBLIC_URL!
  owner = memberOf(url, (await clientOf(url).post('/auth/login', { email, password: PASSWORD }).expect(200)).body)
}, 120_000)

afterAll(() => stop())

const named = async (q: string) => (await itemsAt(owner, `/leads?q=${q}`))[0]
const listOf = async (q: string, list: string) => itemsAt(owner, `/leads/${(await named(q)).id}/${list}`)
const reportOf = async (period: string) => (await owner.get(`/reports/funnel?${period}`).expect(200)).body

it('credits each old sale once, to the seller whom the timeline shows for its day', async () => {
  const { total, by_seller } = await reportOf(NOVEMBER)
  expect(total).toMatchObject({ sales: 7, sales_cents: 10_850_000 })
  expect(
    Object.fromEntries(
      by_seller.filter(({ sales }: any) => sales).map(({ name, sales_cents }: any) => [name, sales_cents]),
    ),
  ).toEqual({
    'Alex First': 1_500_000 + 1_900_000,
    'Blair Second': 2_100_000 + 750_000,
    'Chris Leaver': 2_000_000,
    'No seller': 1_700_000 + 900_000,
  })
})

it('gives a repeat buyer two won opportunities, and a buyer who wrote again their purchase', async () => {
  expect(await listOf('Rita', 'opportunities')).toMatchObject([
    { outcome: 'won', created_at: '2027-01-02T13:04:06.233Z' },
    { outcome: 'won', vehicles: [{ title: 'Toyota Yaris 2021' }] },
  ])
  expect(await listOf('Theo', 'opportunities')).toMatchObject([{ stage: 'new', outcome: null }, { outcome: 'won' }])
  expect(await listOf('Theo', 'purchases')).toMatchObject([{ price_cents: 2_100_000, seller_name: 'Blair Second' }])
})

it('gives its month back the loss of a customer who returned', async () => {
  expect((await reportOf(NOVEMBER)).lost_reasons).toEqual([{ reason: 'Price too high', count: 1 }])
  expect(await named('Lola')).toMatchObject({ stage: 'new', lost_reason: null })
})

it('moves no lead off the board, and finds leads by their old notes and e-mails', async () => {
  expect(await namesFor(owner, 'in_funnel=false')).toEqual([])
  expect(await namesFor(owner, 'source=import&stage=new')).toHaveLength(3)
  expect(await namesFor(owner, 'q=winter tyres')).toEqual(['Mia Placeholder'])
  expect(await namesFor(owner, 'q=ivy@demo.example')).toEqual(['Ivy Imported'])
})

it('leaves every lead as the product would write it, and changes nothing when run again', async () => {
  const stored = () =>
    Promise.all(
      ['leads', 'opportunities', 'sales', 'tasks'].map((name) =>
        rawDatabase()
          .collection(name)
          .find({}, { projection: { run_at: 0, lease: 0, leased_until: 0 } })
          .sort({ _id: 1 })
          .toArray(),
      ),
    )
  const before = await stored()
  await splitLeads(rawDatabase())
  // The step drops the indexes, which a start would then rebuild.
  await Lead.syncIndexes()
  for (const business_id of await Lead.distinct('business_id')) {
    await refreshLeads(business_id, await Lead.distinct('_id', { business_id }))
  }
  expect(await stored()).toEqual(before)
})

it('turns a follow-up into a task that still follows its cause', async () => {
  const [task] = await listOf('Tom', 'tasks')
  expect(task).toMatchObject({ cause: 'appointment', note: 'Confirm their booking' })
  await owner.patch(`/appointments/${task.record_id}`, { state: 'confirmed' }).expect(200)
  expect(await listOf('Tom', 'tasks')).toMatchObject([{ id: task.id, note: 'Follow up after the visit' }])
})

it('gives a released proposal its one option and no fees, and keeps it sent', async () => {
  const rows = await Proposal.find().lean()
  expect(rows.length).toBeGreaterThan(0)
  for (const row of rows) {
    expect(row).toMatchObject({ fees: [], trade_in_payoff_cents: 0, shared_at: row.created_at })
    expect(row.options).toHaveLength(row.kind === 'cash' ? 0 : 1)
    expect(withOption(row, row.term_months)).toEqual(row)
  }
})

it('can undo an old sale, and no longer win by a proposal that was revised', async () => {
  const ray = await named('Ray')
  await owner.post(`/vehicles/${ray.sold_vehicle_id}/status`, { status: 'available' }).expect(200)
  expect(await leadOf(owner, ray)).toMatchObject({ stage: 'new', purchase_count: 0 })
  expect((await listOf('Mona', 'win-choices'))[0].price_cents).toBe(2_050_000)
})

it('lists the leads that were waiting for an answer, with their words', async () => {
  const tasks = await rawDatabase()
    .collection('tasks')
    .find({ cause: 'enquiry', state: 'open', business_id: owner.business.id })
    .toArray()
  const waiting = await itemsAt(owner, '/inbox')
  expect(waiting.length).toBeGreaterThan(0)
  expect(waiting.map(({ lead_id }) => lead_id).sort()).toEqual(tasks.map(({ lead_id }) => lead_id).sort())
  for (const { lead_id, body } of waiting) {
    const timeline = await itemsAt(owner, `/leads/${lead_id}/activities`)
    expect(timeline).toContainEqual(
      expect.objectContaining({ body, author_member_id: null, origin: expect.not.stringMatching('Chatbot') }),
    )
  }
})

it("takes no line of the chatbot for a customer's last word", async () => {
  const { id: lead_id, business_id, last_word } = (await itemsAt(owner, '/leads')).find((lead) => lead.last_word)
  const line = { kind: 'message', body: 'What is your budget?', origin: { key: 'messages.from_bot' } }
  const created_at = new Date('2030-01-01')
  await Activity.create({ ...line, business_id, lead_id, created_at })
  await addTeamwork(rawDatabase())
  expect((await leadOf(owner, { id: lead_id })).last_word).toEqual(last_word)
})
