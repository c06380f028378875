import { randomUUID } from 'node:crypto'
import mongoose from 'mongoose'
import Appraisal from '@/models/Appraisal'
import Media from '@/models/Media'
import * as MediaService from '@/services/media/MediaService'
import { addSeller, eventually } from './support/client'
import { enquire, itemsAt } from './support/enquiries'
import {
  addLead,
  bodiesOf,
  leadOf,
  makeContact,
  moveLead,
  namesFor,
  planFollowUp,
  timelineOf,
  taskNotesOf,
  listOf,
  addTask,
  propose,
  monthReport,
  totalsOf,
} from './support/leads'
import { useServer } from './support/server'

const server = useServer()

describe('merging and erasing', () => {
  it('keeps every note with its author and date, the proposal, the conversation, and both follow-ups', async () => {
    const owner = await server.signUp()
    const seller = await addSeller(owner)
    await server.setClock('2027-03-08T15:00:00Z')
    const [kept, gone] = [
      await addLead(owner, { name: 'Kept' }),
      await addLead(seller, { name: 'Gone', email: 'gone@example.test' }),
    ]
    const notes = []
    for (const [member, lead, day] of [
      [owner, kept, 1],
      [owner, kept, 3],
      [owner, kept, 5],
      [seller, gone, 2],
      [seller, gone, 4],
    ] as const) {
      notes[5 - day] = (
        await member
          .post(`/leads/${lead.id}/activities`, { body: `Note ${day}`, written_at: `2027-03-0${day}T12:00:00Z` })
          .expect(201)
      ).body
    }
    const terms = {
      vehicle_id: (await owner.addCar()).id,
      price_cents: 2_000_000,
      down_cents: 0,
      term_months: 12,
      monthly_rate_pct: 1,
    }
    const proposal = (await seller.post(`/leads/${gone.id}/proposals`, terms).expect(201)).body
    await server
      .visitor()
      .post(`/public/${owner.business.slug}/contacts`, { name: 'Gone', phone: gone.phone, message: 'Any news?' })
      .expect(201)
    await moveLead(seller, gone, 'negotiating')
    await planFollowUp(owner, kept, '2027-03-12T15:00:00Z', 'Friday call')
    await planFollowUp(seller, gone, '2027-03-09T15:00:00Z', 'Tuesday call')
    const { socket, events } = await seller.listen()

    const { body } = await owner.post(`/leads/${kept.id}/merge`, { other_id: gone.id }).expect(200)
    expect(body).toMatchObject({
      name: 'Kept',
      other_phones: [gone.phone],
      email: gone.email,
      stage: 'negotiating',
      next_action_at: '2027-03-09T15:00:00.000Z',
      next_action_note: 'Tuesday call',
    })
    expect(await taskNotesOf(owner, kept)).toEqual(['Tuesday call', 'Friday call'])
    const timeline = await timelineOf(owner, kept)
    expect(timeline.filter(({ kind }) => kind === 'note')).toEqual(notes.map((note) => ({ ...note, lead_id: kept.id })))
    expect(bodiesOf(timeline)).toEqual(expect.arrayContaining([expect.stringMatching(/^Merged with Gone · \+1 312/)]))
    expect([await totalsOf(owner), await totalsOf(seller)]).toEqual([{ negotiating: [1, 2_000_000] }, {}])
    expect((await owner.get(`/leads/${kept.id}/proposals`).expect(200)).body.items).toEqual([
      { ...proposal, lead_id: kept.id },
    ])
    expect(
      bodiesOf((await owner.get(`/messages?thread_kind=lead&thread_id=${kept.id}`).expect(200)).body.items),
    ).toEqual(['Any news?'])
    await eventually(() => expect(events).toContainEqual({ type: 'lead.removed', data: { id: gone.id } }))
    socket.close()

    expect((await leadOf(owner, gone)).id).toBe(kept.id)
    expect(await namesFor(owner, { q: gone.phone })).toEqual(['Kept'])
    expect((await makeContact(owner, { phone: gone.phone })).id).toBe(kept.id)
    expect(
      (await owner.post(`/leads/${gone.id}/activities`, { body: 'Written offline' }).expect(201)).body.lead_id,
    ).toBe(kept.id)
    await owner.post(`/leads/${kept.id}/merge`, { other_id: kept.id }).expect(422)
  })

  it.each([0, 1])('leaves a buyer Won when merged with an empty duplicate (lead %i stays)', async (stays) => {
    const owner = await server.signUp()
    const leads = [await moveLead(owner, await addLead(owner), 'won', { sale_price_cents: 500 }), await addLead(owner)]
    await addTask(owner, leads[1], '2099-01-01T15:00:00Z', 'Call')
    const { body } = await owner.post(`/leads/${leads[stays].id}/merge`, { other_id: leads[1 - stays].id }).expect(200)
    expect(body).toMatchObject({ stage: 'won', value_cents: 500, next_action_note: 'Call' })
    expect(await totalsOf(owner)).toEqual({ won: [1, 500] })
  })

  it('keeps every sale and loss with its seller, and makes two open opportunities one', async () => {
    await server.setClock('2027-03-10T15:00:00Z')
    const owner = await server.signUp()
    const seller = await addSeller(owner)
    const car = await owner.addCar()
    const kept = await moveLead(owner, await addLead(owner), 'lost', { reason: 'Price too high' })
    const gone = await moveLead(seller, await addLead(seller), 'won', { sale_price_cents: 500 })
    const march = await monthReport(owner, '03')
    await server.setClock('2027-04-10T15:00:00Z')
    await makeContact(owner, { phone: kept.phone })
    await makeContact(owner, { phone: gone.phone, vehicle_id: car.id })
    await propose(seller, gone, car, 900)

    await owner.post(`/leads/${kept.id}/merge`, { other_id: gone.id }).expect(200)
    expect((await listOf(owner, kept, 'opportunities')).map(({ stage }) => stage)).toEqual(['proposal', 'won', 'lost'])
    expect(await totalsOf(owner)).toEqual({ proposal: [1, 900] })
    expect(await monthReport(owner, '03')).toEqual(march)
  })

  it("takes the other lead's notice, chat and waiting writes to the merged lead", async () => {
    const owner = await server.signUp()
    const visitor = await enquire(owner, { message: 'Hello' })
    const [gone] = await itemsAt(owner, '/leads')
    const kept = await addLead(owner)
    const merge = () => owner.post(`/leads/${kept.id}/merge`, { other_id: gone.id }).expect(200)
    await merge()
    await merge()

    expect(await itemsAt(owner, '/notifications')).toMatchObject([{ target: { id: kept.id } }])
    const thread = { thread_kind: 'lead', thread_id: gone.id }
    expect((await owner.post('/messages', { ...thread, body: 'Queued' }).expect(201)).body.thread_id).toBe(kept.id)
    expect(await visitor.bodies()).toEqual(['Hello', 'Queued'])
    expect(await itemsAt(owner, `/messages?${new URLSearchParams(thread)}`)).toHaveLength(2)
    expect((await addTask(owner, gone, '2099-01-01T15:00:00Z')).lead_id).toBe(kept.id)
    expect(await timelineOf(owner, gone)).toEqual(await timelineOf(owner, kept))
    await (await addSeller(owner)).get(`/leads/${gone.id}`).expect(403)
  })

  it('lets only an owner erase a customer, and leaves nothing of them', async () => {
    const owner = await server.signUp()
    const seller = await addSeller(owner)
    const key = randomUUID()
    const create = () =>
      seller.post('/leads', { name: 'Erasmus Erased', phone: '2025550143' }).set('Idempotency-Key', key)
    const first = (await create().expect(201)).body
    const lead = await addLead(seller)
    await seller.post(`/leads/${lead.id}/merge`, { other_id: first.id }).expect(200)
    await server
      .visitor()
      .post(`/public/${owner.business.slug}/contacts`, { name: 'Erasmus', phone: first.phone, message: 'Erasmus here' })
      .expect(201)
    const photo = await owner.addPhoto()
    const { _id } = await new Appraisal({ business_id: lead.business_id, lead_id: lead.id }).save({
      validateBeforeSave: false,
    })
    await MediaService.hold(lead.business_id, _id, 'vehicle', [photo])

    expect((await seller.delete(`/leads/${lead.id}`).expect(403)).body.error.code).toBe('owner_only')
    await owner.delete(`/leads/${lead.id}`).expect(204)
    // A minute on, since a mail that was being written at the erasure is deleted just after it.
    await server.setClock(new Date(Date.now() + 60_000))
    for (const model of Object.values(mongoose.models).filter(
      ({ modelName }) => !['Event', 'Receipt'].includes(modelName),
    )) {
      expect(JSON.stringify(await model.collection.find({ business_id: lead.business_id }).toArray())).not.toMatch(
        new RegExp(`Erasmus|2025550143|${lead.id}`),
      )
    }
    expect(await Media.exists({ _id: photo })).toBeNull()
    expect(await totalsOf(owner)).toEqual({})
    await create().expect(404)
    await addLead(owner, { phone: first.phone })
  })
})
