import { addSeller } from './support/client'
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
  it('joins two spellings of a phone that write at once to the one lead', async () => {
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

  it('matches a Brazilian mobile without its ninth digit, and keeps the landline apart', async () => {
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

  it('gives a lost lead a new opportunity, with its seller and history', async () => {
    const owner = await server.signUp()
    const [seller, car] = [await addSeller(owner), await owner.addCar()]
    const lead = await moveLead(seller, await addLead(seller), 'lost', { reason: 'Price too high' })
    expect(await makeContact(owner, { phone: lead.phone, vehicle_id: car.id })).toMatchObject({
      id: lead.id,
      stage: 'new',
      lost_reason: null,
      source: 'storefront',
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
  it('finds by the start of any word, any part of a phone, or a car', async () => {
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
