import { randomUUID } from 'node:crypto'
import mongoose from 'mongoose'
import Appraisal from '@/models/Appraisal'
import Media from '@/models/Media'
import { BATCH } from '@/services/leads/sellers/HandoverService'
import { insertLeads } from '@/services/leads/customers/leadWrites'
import * as MediaService from '@/services/media/MediaService'
import { addSeller, eventually } from './support/client'
import { importFile } from './support/leadFiles'
import {
  addLead,
  bodiesOf,
  freshPhone,
  leadOf,
  makeContact,
  moveLead,
  namesFor,
  noticesOf,
  planFollowUp,
  timelineOf,
  totalsOf,
} from './support/leads'
import { useServer } from './support/server'

const server = useServer()

describe('adding and editing', () => {
  it('adds a walk-in for its maker, and changes only what is sent', async () => {
    const owner = await server.signUp()
    const [seller, car] = [await addSeller(owner), await owner.addCar()]
    const lead = await addLead(seller, {
      phone: '(202) 555-0143',
      email: ' Casey@Example.test',
      vehicle_ids: [car.id, car.id],
    })
    expect(lead).toMatchObject({
      phone: '+12025550143',
      email: 'casey@example.test',
      stage: 'new',
      source: 'manual',
      assigned_member_id: seller.member.id,
      vehicle_ids: [car.id],
      value_cents: car.price_cents,
    })
    expect((await seller.patch(`/leads/${lead.id}`, { name: 'Casey Changed' }).expect(200)).body).toEqual({
      ...lead,
      name: 'Casey Changed',
    })
    await seller.patch(`/leads/${lead.id}`, { phone: '202 555 0199', email: null, vehicle_ids: [] }).expect(200)
    expect(await leadOf(seller, lead)).toMatchObject({
      phone: '+12025550199',
      other_phones: [],
      email: null,
      value_cents: 0,
    })
    expect([
      await namesFor(seller, 'q=0143'),
      await namesFor(seller, 'q=corolla'),
      await namesFor(seller, 'q=changed 0199'),
    ]).toEqual([[], [], ['Casey Changed']])
  })

  it("names the field for a bad phone, and for another business's car or member", async () => {
    const [owner, rival] = [await server.signUp(), await server.signUp()]
    for (const fault of [
      { phone: '555' },
      { vehicle_ids: [(await rival.addCar()).id] },
      { assigned_member_id: rival.member.id },
    ]) {
      const { body } = await owner.post('/leads', { name: 'Casey', phone: freshPhone(), ...fault }).expect(422)
      expect(Object.keys(body.error.fields)).toEqual(Object.keys(fault))
    }
    await rival.get(`/leads/${(await addLead(owner)).id}`).expect(404)
  })

  it("opens the lead that has a phone, but tells a seller only whose a colleague's is", async () => {
    const owner = await server.signUp()
    const seller = await addSeller(owner)
    const lead = await addLead(owner, { phone: '2025550143' })
    const again = { name: 'Again', phone: '+1 202-555-0143' }
    expect((await owner.post('/leads', again).expect(409)).body.error).toMatchObject({
      code: 'duplicate_phone',
      details: { lead_id: lead.id },
    })
    for (const { body } of [
      await seller.post('/leads', again).expect(409),
      await seller.patch(`/leads/${(await addLead(seller)).id}`, again).expect(409),
    ]) {
      expect(body.error.message).toBe('This phone belongs to a customer of Olive Owner.')
      expect(JSON.stringify(body)).not.toMatch(new RegExp(`Casey|${lead.id}`))
    }
  })
})

describe("a customer's contact", () => {
  it('C1 joins two spellings of a phone that write at once to the one lead', async () => {
    const owner = await server.signUp()
    const lead = await addLead(owner, { phone: '2025550143' })
    await Promise.all(
      ['(202) 555-0143', '+1 202 555 0143'].map((phone) =>
        makeContact(owner, { phone, entry: { kind: 'message', body: phone } }),
      ),
    )
    expect(await namesFor(owner, '')).toEqual(['Casey Customer'])
    const timeline = await timelineOf(owner, lead)
    expect(bodiesOf(timeline).sort()).toEqual(['(202) 555-0143', '+1 202 555 0143'])
    expect(timeline[0].origin).toBe('Gave the name Vera Visitor')
  })

  it('C2 matches a Brazilian mobile without its ninth digit, and keeps the landline apart', async () => {
    const owner = await server.signUp({ country: 'BR' })
    const lead = await addLead(owner, { phone: '(31) 98888-7777' })
    expect((await makeContact(owner, { phone: '+55 31 8888-7777' })).id).toBe(lead.id)
    expect((await makeContact(owner, { phone: '(31) 3888-7777' })).id).not.toBe(lead.id)
    expect(await namesFor(owner, { q: '(31) 8888-7777' })).toEqual(['Casey Customer'])
  })

  it('gives new leads to the owner, to sellers in turn, or to one member, and tells them', async () => {
    const owner = await server.signUp()
    const sellerOf = async () => (await makeContact(owner)).assigned_member_id
    await owner.patch('/business', { lead_assignment: 'in_turn' }).expect(200)
    expect(await sellerOf()).toBe(owner.member.id)
    const [one, two] = [await addSeller(owner), await addSeller(owner)]
    expect([await sellerOf(), await sellerOf(), await sellerOf()]).toEqual([
      one.member.id,
      two.member.id,
      one.member.id,
    ])
    await owner.patch('/business', { lead_assignment: 'member', lead_assignee_id: two.member.id }).expect(200)
    expect(await sellerOf()).toBe(two.member.id)
    await owner.patch('/business', { lead_assignment: 'owner' }).expect(200)
    expect(await sellerOf()).toBe(owner.member.id)
    expect(await noticesOf(two)).toEqual(['New lead: Vera Visitor', 'New lead: Vera Visitor'])
  })

  it('reopens a lost lead as New, with its seller and history', async () => {
    const owner = await server.signUp()
    const [seller, car] = [await addSeller(owner), await owner.addCar()]
    const lead = await moveLead(seller, await addLead(seller), 'lost', { reason: 'Price too high' })
    expect(await makeContact(owner, { phone: lead.phone, vehicle_id: car.id })).toMatchObject({
      id: lead.id,
      stage: 'new',
      lost_reason: null,
      source: 'manual',
      assigned_member_id: seller.member.id,
      vehicle_ids: [car.id],
    })
    expect(bodiesOf(await timelineOf(seller, lead))).toEqual([
      'Is it available?',
      'Moved from Lost to New: the customer made contact again',
      'Moved from New to Lost: Price too high',
    ])
  })
})

describe('search', () => {
  it('C12 finds by the start of any word, any part of a phone, or a car', async () => {
    const owner = await server.signUp()
    const car = await owner.addCar({ make: 'Citroën', model: 'C4', year: 2019 })
    await addLead(owner, { name: 'Álvaro Conceição', phone: '+1 202 555 0143', vehicle_ids: [car.id] })
    await addLead(owner, { name: 'Fleet 77881', phone: '+1 415 867 2660' })
    for (const q of [
      'alvaro',
      'CONCEI',
      'con alv',
      '0143',
      '43',
      '014',
      '25550',
      '(202) 555-0143',
      '+1 202',
      '555-01',
      'citroen',
      'c4 2019',
      'conceicao citroen',
      'alv alvaro',
      '2019',
      'alvaro 0143',
    ]) {
      expect([q, await namesFor(owner, { q })]).toEqual([q, ['Álvaro Conceição']])
    }
    expect(await namesFor(owner, 'q=77881')).toEqual(['Fleet 77881'])
    for (const q of ['varo', '0144', '9992025550143', '303 555 0143', 'fleet citroen', '.*', '+', '019']) {
      expect([q, await namesFor(owner, { q })]).toEqual([q, []])
    }
    await owner.patch(`/vehicles/${car.id}`, { make: 'Peugeot' }).expect(200)
    expect([await namesFor(owner, 'q=citroen'), await namesFor(owner, 'q=peug')]).toEqual([[], ['Álvaro Conceição']])
  })

  it("finds the same leads whether a search's words are common or rare, and pages them once each", async () => {
    const owner = await server.signUp()
    const names = Array.from({ length: 130 }, (_, place) => (place % 26 ? 'Maria Ashton' : 'Maria Ashford'))
    await importFile(
      owner,
      ['name,phone', ...names.map((name, place) => `${name},+1202555${1000 + place}`)].join('\n'),
    ).expect(200)
    for (const [place, lead] of (await owner.get('/leads?limit=9')).body.items.entries()) {
      await planFollowUp(owner, lead, `2099-03-1${Math.floor(place / 2)}T15:00:00Z`)
    }
    for (const [q, count] of Object.entries({
      'maria ash': 130,
      'maria ashton': 125,
      'ashford maria': 5,
      'maria ashtons': 0,
      'maria 1026': 1,
      'ashf 202': 5,
      112: 11,
    })) {
      const ids: string[] = []
      for (let cursor = ''; cursor !== null;) {
        const { body } = await owner.get('/leads').query({ q, cursor, limit: 3 }).expect(200)
        ids.push(...body.items.map(({ id }: any) => id))
        cursor = body.next_cursor
      }
      expect([q, ids.length, new Set(ids).size, (await totalsOf(owner, `q=${q}`)).new?.[0] ?? 0]).toEqual([
        q,
        count,
        count,
        count,
      ])
    }
  })

  it('combines filters, on the list and on the board', async () => {
    const owner = await server.signUp()
    const [seller, car] = [await addSeller(owner), await owner.addCar({ price_cents: 100 })]
    await moveLead(seller, await addLead(seller, { name: 'Ana One', vehicle_ids: [car.id] }), 'contacted')
    await addLead(owner, { name: 'Ana Two' })
    await makeContact(owner, { name: 'Ana Three', vehicle_id: car.id })
    expect(await namesFor(owner, 'q=ana')).toEqual(['Ana Three', 'Ana One', 'Ana Two'])
    expect(await namesFor(owner, 'q=ana&stage=new&source=manual')).toEqual(['Ana Two'])
    expect(await namesFor(owner, `assigned_member_id=${seller.member.id}&source=manual&due=none`)).toEqual(['Ana One'])
    expect(await namesFor(owner, `vehicle_id=${car.id}&stage=new`)).toEqual(['Ana Three'])
    expect(await namesFor(owner, 'stage=won&due=none')).toEqual([])
    expect(await totalsOf(owner, 'q=corolla')).toEqual({ new: [1, 100], contacted: [1, 100] })
    expect(await totalsOf(owner, 'source=manual')).toEqual({ new: [1, 0], contacted: [1, 100] })
    expect(await totalsOf(owner, `assigned_member_id=${seller.member.id}`)).toEqual({ contacted: [1, 100] })
  })
})

describe('who sees a lead', () => {
  it('C11 leaves its former seller no trace of a lead that is reassigned', async () => {
    const owner = await server.signUp()
    const [seller, other] = [await addSeller(owner), await addSeller(owner, 'Tess Other')]
    await server.setClock('2027-03-10T15:00:00Z')
    const lead = await addLead(owner, {
      assigned_member_id: seller.member.id,
      vehicle_ids: [(await owner.addCar()).id],
    })
    await planFollowUp(seller, lead, '2027-03-10T14:00:00Z')
    await server.setClock('2027-03-10T15:00:00Z')
    expect(await noticesOf(seller)).toHaveLength(2)
    expect((await seller.get('/home')).body).toMatchObject({ new_leads: 1, overdue_follow_ups: 1 })

    const { socket, events } = await seller.listen()
    await owner.patch(`/leads/${lead.id}`, { assigned_member_id: other.member.id }).expect(200)
    await other.post(`/leads/${lead.id}/activities`, { body: 'Mine now' }).expect(201)
    const car = await owner.addCar()
    await eventually(() => expect(events.at(-1)).toEqual({ type: 'vehicle.changed', data: { id: car.id } }))
    socket.close()
    expect(
      events.slice(
        events.findIndex(({ type }) => type === 'lead.removed'),
        -1,
      ),
    ).toEqual([{ type: 'lead.removed', data: { id: lead.id } }])

    const path = `/leads/${lead.id}`
    const own = await addLead(seller, { name: 'Own' })
    const refused = [
      seller.get(path),
      seller.get(`${path}/activities`),
      seller.get(`${path}/similar-vehicles`),
      seller.patch(path, { name: 'X' }),
      seller.post(`${path}/activities`, { body: 'X' }),
      seller.post(`${path}/stage`, { stage: 'won' }),
      seller.put(`${path}/follow-up`, { at: '2027-04-01T10:00:00Z' }),
      seller.post(`${path}/follow-up/done`, {}),
      seller.post(`${path}/merge`, { other_id: own.id }),
      seller.post(`/leads/${own.id}/merge`, { other_id: lead.id }),
      seller.post(`/vehicles/${car.id}/status`, { status: 'sold', lead_id: lead.id }),
    ]
    for (const request of refused) {
      expect((await request.expect(403)).body.error.code).toBe('not_assigned')
    }
    for (const query of [
      'q=casey',
      `q=${lead.phone.slice(2)}`,
      'due=overdue',
      `assigned_member_id=${other.member.id}`,
      `vehicle_id=${lead.vehicle_ids[0]}`,
    ]) {
      expect([await namesFor(seller, query), await totalsOf(seller, query)]).toEqual([[], {}])
    }
    expect(await totalsOf(seller)).toEqual({ new: [1, 0] })
    expect((await seller.get('/home')).body).toMatchObject({ new_leads: 1, overdue_follow_ups: 0 })
    expect(await noticesOf(seller)).toEqual([])
    const report = async (query = '') =>
      (await seller.get(`/reports/funnel?from=2027-03-01&to=2027-03-31&${query}`).expect(200)).body
    expect((await report()).by_seller).toMatchObject([{ member_id: seller.member.id, leads: 1 }])
    expect((await report(`assigned_member_id=${other.member.id}`)).total.leads).toBe(0)

    expect(await noticesOf(other)).toEqual(['Casey Customer was assigned to you'])
    expect((await timelineOf(other, lead))[1]).toMatchObject({
      kind: 'assignment',
      body: 'Assigned to Tess Other',
      author_name: 'Olive Owner',
    })
    await owner.patch(`/members/${seller.member.id}`, { see_all: true }).expect(200)
    expect(await namesFor(seller, 'q=casey')).toEqual(['Casey Customer'])
  })

  it("gives a removed member's leads and totals to the successor, and keeps their name on notes", async () => {
    const owner = await server.signUp()
    const [seller, heir] = [await addSeller(owner), await addSeller(owner, 'Tess Heir')]
    const lead = await planFollowUp(seller, await addLead(seller), '2020-01-01T10:00:00Z')
    await seller.post(`/leads/${lead.id}/activities`, { body: 'Wants blue' }).expect(201)
    await owner.delete(`/members/${seller.member.id}?successor_id=${heir.member.id}`).expect(204)
    expect(await timelineOf(heir, lead)).toMatchObject([
      { body: 'Assigned to Tess Heir when Sam Seller left the team' },
      { body: 'Wants blue', author_name: 'Sam Seller' },
    ])
    for (const member of [heir, owner]) {
      expect((await member.get('/home')).body).toMatchObject({ new_leads: 1, overdue_follow_ups: 1 })
    }
  })

  it('hands over more leads than one transaction takes, also when the successor leaves too', async () => {
    const owner = await server.signUp()
    const [seller, heir, last] = [await addSeller(owner), await addSeller(owner), await addSeller(owner)]
    const fields = {
      assigned_member_id: seller.member.id,
      name: 'Casey',
      phones: [],
      first_source: 'partner' as const,
      opportunity: {},
    }
    await insertLeads(owner.business.id, Array(2 * BATCH + 1).fill(fields))
    await owner.delete(`/members/${seller.member.id}?successor_id=${heir.member.id}`).expect(204)
    await owner.delete(`/members/${heir.member.id}?successor_id=${last.member.id}`).expect(204)
    await server.setClock(new Date())
    expect([await totalsOf(last), await totalsOf(last, 'q=casey')]).toEqual(Array(2).fill({ new: [2 * BATCH + 1, 0] }))
  }, 120_000)
})

describe('merging and erasing', () => {
  it("C3 keeps every note with its author and date, the proposal, the conversation, the sooner follow-up, and the other's text", async () => {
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
    const timeline = await timelineOf(owner, kept)
    expect(timeline.filter(({ kind }) => kind === 'note')).toEqual(notes.map((note) => ({ ...note, lead_id: kept.id })))
    expect(bodiesOf(timeline)).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/Fri.*10:00: Friday call/),
        expect.stringMatching(/^Merged with Gone · \+1 312/),
      ]),
    )
    expect([await totalsOf(owner), await totalsOf(seller)]).toEqual([{ negotiating: [1, 2_000_000] }, {}])
    expect((await owner.get(`/leads/${kept.id}/proposals`).expect(200)).body.items).toEqual([
      { ...proposal, lead_id: kept.id },
    ])
    expect(
      bodiesOf((await owner.get(`/messages?thread_kind=lead&thread_id=${kept.id}`).expect(200)).body.items),
    ).toEqual(['Any news?'])
    await eventually(() => expect(events).toContainEqual({ type: 'lead.removed', data: { id: gone.id } }))
    socket.close()

    await owner.get(`/leads/${gone.id}`).expect(404)
    expect(await namesFor(owner, { q: gone.phone })).toEqual(['Kept'])
    expect((await makeContact(owner, { phone: gone.phone })).id).toBe(kept.id)
    expect(
      (await owner.post(`/leads/${gone.id}/activities`, { body: 'Written offline' }).expect(201)).body.lead_id,
    ).toBe(kept.id)
    await owner.post(`/leads/${kept.id}/merge`, { other_id: kept.id }).expect(422)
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
    await server.setClock(new Date())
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
