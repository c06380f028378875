import { addSeller, eventually, type TestMember } from './support/client'
import { useServer } from './support/server'

const server = useServer()

/** Monday 07:00 in New York. */
const NOW = '2027-03-01T12:00:00Z'
const TUESDAYS = { weekday: 2, start_time: '10:00', end_time: '13:00', slot_minutes: 60 }
const tuesday = (time: string) => new Date(`2027-03-02T${time}:00-05:00`).toISOString()
const ANA = { name: 'Ana Example', phone: '(202) 555-0143' }
const BEN = { name: 'Ben Sample', phone: '(202) 555-0144' }

const open = async () => {
  await server.setClock(NOW)
  const owner = await server.signUp()
  await owner.put('/availability', { items: [TUESDAYS] }).expect(200)
  const store = `/public/${owner.business.slug}`
  return {
    owner,
    book: (starts_at: string, fields: object = {}) =>
      server.visitor().post(`${store}/appointments`, { ...ANA, kind: 'visit', starts_at, ...fields }),
    slots: async (): Promise<string[]> =>
      (await server.visitor().get(`${store}/slots`).expect(200)).body.items.map((slot: any) => slot.starts_at),
  }
}
const itemsOf = async (member: TestMember, path: string): Promise<any[]> =>
  (await member.get(path).expect(200)).body.items
const timeline = async (member: TestMember, leadId: string) =>
  (await itemsOf(member, `/leads/${leadId}/activities`))
    .filter(({ kind }) => kind === 'appointment')
    .map(({ body }) => body)
    .reverse()

describe('booking', () => {
  it.each(['24:00', '00:00'])('offers two slots in hours from 22:00 to %s', async (end_time) => {
    const { owner, slots, book } = await open()
    await owner.put('/availability', { items: [{ ...TUESDAYS, start_time: '22:00', end_time }] }).expect(200)
    expect((await slots()).filter((slot) => slot < '2027-03-04')).toEqual([tuesday('22:00'), tuesday('23:00')])
    await book(tuesday('23:00')).expect(201)
  })

  it('keeps the name that was given, and marks a deleted car and a lost lead, for those who may see the lead', async () => {
    const { owner, book } = await open()
    const car = await owner.addCar()
    const lead = (await owner.post('/leads', ANA).expect(201)).body
    await book(tuesday('10:00'), { name: 'Her Brother', vehicle_id: car.id }).expect(201)
    const unmarked = { vehicle_deleted: false, lead_lost: false }
    expect(await itemsOf(owner, '/appointments')).toMatchObject([{ given_name: 'Her Brother', ...unmarked }])
    await owner.delete(`/vehicles/${car.id}`).expect(204)
    await owner.post(`/leads/${lead.id}/stage`, { stage: 'lost', reason: 'Price' }).expect(200)
    expect(await itemsOf(owner, '/appointments')).toMatchObject([{ vehicle_deleted: true, lead_lost: true }])
    expect(await itemsOf(await addSeller(owner), '/appointments')).toMatchObject([{ given_name: null, ...unmarked }])
  })

  it("offers slots from 2 hours to 30 days ahead, by the business's clocks", async () => {
    const { slots, book } = await open()
    expect(await slots()).toHaveLength(15)
    expect(await slots()).toEqual(expect.arrayContaining(['2027-03-09T15:00:00.000Z', '2027-03-16T14:00:00.000Z']))

    await server.setClock(tuesday('08:00'))
    expect((await slots())[0]).toBe(tuesday('10:00'))
    await server.setClock(tuesday('08:01'))
    expect((await slots())[0]).toBe(tuesday('11:00'))
    for (const at of [tuesday('10:00'), tuesday('11:30'), tuesday('13:00'), '2027-04-06T14:00:00Z']) {
      expect((await book(at).expect(422)).body.error.fields).toHaveProperty('starts_at')
    }
  })

  it('answers a repeated booking as it did the first, and tells anyone else that the slot is taken', async () => {
    const { owner, book } = await open()
    const client_id = 'a random text of the browser'
    const [first, again] = [
      await book(tuesday('10:00'), { client_id }).expect(201),
      await book(tuesday('10:00'), { client_id }).expect(201),
    ]
    expect(again.body).toEqual(first.body)
    await book(tuesday('10:00'), { ...BEN, client_id }).expect(409)
    await book(tuesday('10:00')).expect(409)
    expect(await itemsOf(owner, '/appointments')).toMatchObject([first.body])
    expect(await itemsOf(owner, '/notifications')).toHaveLength(1)

    await owner.patch(`/appointments/${first.body.id}`, { state: 'cancelled' }).expect(200)
    await book(tuesday('10:00'), { client_id }).expect(201)
    expect(await itemsOf(owner, '/appointments?state=pending')).toHaveLength(1)
  })

  it('makes a lead, a pending appointment, an event, a notice and an e-mail', async () => {
    const { owner, book, slots } = await open()
    const car = await owner.addCar()
    const { socket, events } = await owner.listen()
    const { body } = await book('2027-03-02T10:00:00-05:00', { kind: 'test_drive', vehicle_id: car.id }).expect(201)
    expect(body).toEqual({
      id: body.id,
      kind: 'test_drive',
      starts_at: tuesday('10:00'),
      ends_at: tuesday('11:00'),
      state: 'pending',
    })

    const [lead] = await itemsOf(owner, '/leads')
    expect(lead).toMatchObject({
      name: ANA.name,
      source: 'storefront',
      vehicle_ids: [car.id],
      next_action_note: 'Confirm their booking',
    })
    expect(await itemsOf(owner, '/appointments')).toMatchObject([
      { ...body, lead_id: lead.id, lead: { phone: '+12025550143' }, vehicle: { id: car.id } },
    ])
    expect(await slots()).not.toContain(tuesday('10:00'))
    const told = 'New booking from Ana Example: Test drive (Toyota Corolla 2021) on Tue, Mar 2, 10:00 AM'
    expect(await itemsOf(owner, '/notifications')).toMatchObject([{ body: told }])
    await server.setClock(NOW)
    expect(await server.mailTo(owner.member.email)).toMatchObject([
      { subject: told, text: expect.stringContaining('+1 202 555 0143') },
    ])
    await eventually(() =>
      expect(events).toContainEqual({
        type: 'appointment.new',
        data: { id: body.id, starts_at: body.starts_at, state: 'pending' },
      }),
    )
    socket.close()
  })

  it('sends no notice that is turned off', async () => {
    const { owner, book } = await open()
    await owner.patch('/business', { booking_notice_email: false, booking_notice_app: false }).expect(200)
    await book(tuesday('10:00')).expect(201)
    await server.setClock(NOW)
    expect([await server.mailTo(owner.member.email), await itemsOf(owner, '/notifications')]).toEqual([[], []])
  })

  it('refuses a taken time, also after the hours change, and keeps nothing of the refused visitor', async () => {
    const { owner, book, slots } = await open()
    await book(tuesday('10:00')).expect(201)
    await owner.put('/availability', { items: [{ ...TUESDAYS, slot_minutes: 30 }] }).expect(200)
    for (const time of ['10:00', '10:30']) {
      expect((await book(tuesday(time), BEN).expect(409)).body.error).toMatchObject({
        code: 'slot_taken',
        message: 'Slot taken. Choose another time.',
      })
    }
    expect((await slots())[0]).toBe(tuesday('11:00'))
    await book(tuesday('11:00'), { name: 'A. Example', phone: '+1 202 555 0143' }).expect(201)
    expect(await itemsOf(owner, '/leads')).toMatchObject([{ name: ANA.name }])
  })

  it("refuses a bad phone, a sold car and another business's car", async () => {
    const { owner, book } = await open()
    const [sold, foreign] = [await owner.addCar(), await (await server.signUp()).addCar()]
    await owner.post(`/vehicles/${sold.id}/status`, { status: 'sold' }).expect(200)
    for (const fields of [{ phone: '123' }, { vehicle_id: sold.id }, { vehicle_id: foreign.id }]) {
      expect(Object.keys((await book(tuesday('10:00'), fields).expect(422)).body.error.fields)).toEqual(
        Object.keys(fields),
      )
    }
    expect(await itemsOf(owner, '/appointments')).toEqual([])
  })

  it('takes hours only from an owner, and only with room for a slot', async () => {
    const { owner } = await open()
    await (await addSeller(owner)).put('/availability', { items: [] }).expect(403)
    for (const end_time of ['09:00', '10:59']) {
      expect(
        (await owner.put('/availability', { items: [{ ...TUESDAYS, end_time }] }).expect(422)).body.error.fields,
      ).toHaveProperty(['items.0.end_time'])
    }
    expect(await itemsOf(owner, '/availability')).toEqual([TUESDAYS])
  })
})

describe('the agenda', () => {
  it('writes each step on the timeline, and keeps the follow-up in step', async () => {
    const { owner, book, slots } = await open()
    const path = `/appointments/${(await book(tuesday('10:00'))).body.id}`
    const { lead_id } = (await owner.patch(path, { state: 'confirmed' }).expect(200)).body
    await owner.patch(path, { state: 'confirmed' }).expect(200)
    expect((await owner.patch(path, { starts_at: tuesday('10:30') }).expect(200)).body).toMatchObject({
      state: 'confirmed',
      ends_at: tuesday('11:30'),
    })
    expect((await slots())[0]).toBe(tuesday('12:00'))
    expect((await owner.get(`/leads/${lead_id}`)).body).toMatchObject({
      next_action_at: tuesday('11:30'),
      next_action_note: 'Follow up after the visit',
    })

    await owner.put(`/leads/${lead_id}/follow-up`, { at: tuesday('16:00'), note: 'Send photos' }).expect(200)
    await owner.patch(path, { state: 'no_show' }).expect(200)
    await owner.patch(path, { state: 'done' }).expect(200)
    await owner.patch(path, { state: 'cancelled' }).expect(409)
    await owner.patch(path, { starts_at: tuesday('12:00') }).expect(409)
    expect(await itemsOf(owner, `/leads/${lead_id}/tasks`)).toMatchObject([
      { note: 'Follow up after the visit' },
      { note: 'Send photos', at: tuesday('16:00') },
    ])
    expect(await timeline(owner, lead_id)).toEqual([
      'Booked: Visit on Tue, Mar 2, 10:00 AM',
      'Confirmed: Visit on Tue, Mar 2, 10:00 AM',
      'Rescheduled: Visit on Tue, Mar 2, 10:30 AM (was Tue, Mar 2, 10:00 AM)',
      'Did not come: Visit on Tue, Mar 2, 10:30 AM',
      'Done: Visit on Tue, Mar 2, 10:30 AM',
    ])
  })

  it('frees a cancelled time, and revives an appointment only where there is room', async () => {
    const { owner, book } = await open()
    const path = `/appointments/${(await book(tuesday('10:00'))).body.id}`
    await owner.patch(path, { state: 'cancelled' }).expect(200)
    await book(tuesday('10:00'), BEN).expect(201)
    expect((await owner.patch(path, { state: 'pending' }).expect(409)).body.error.code).toBe('slot_taken')
    await owner.patch(path, { state: 'confirmed', starts_at: tuesday('11:00') }).expect(200)
    expect((await owner.patch(path, { starts_at: tuesday('09:01') }).expect(409)).body.error.code).toBe('slot_taken')
  })

  it('lets a member book any free time that has not passed', async () => {
    const { owner } = await open()
    const lead_id = (await owner.post('/leads', ANA).expect(201)).body.id
    const book = (starts_at: string) => owner.post('/appointments', { lead_id, kind: 'visit', starts_at })
    expect((await book(tuesday('19:10')).expect(201)).body).toMatchObject({
      state: 'pending',
      ends_at: tuesday('20:10'),
    })
    await book(tuesday('18:11')).expect(409)
    await book('2027-03-01T11:45:00Z').expect(201)
    await book('2027-02-28T15:00:00Z').expect(422)
    expect(await itemsOf(owner, `/appointments?from=${tuesday('00:00')}&to=${tuesday('19:11')}`)).toHaveLength(1)
    expect(await itemsOf(owner, `/appointments?from=${tuesday('00:00')}&to=${tuesday('19:10')}`)).toEqual([])
  })

  it('shows a colleague that a time is taken and no more, until the lead is theirs', async () => {
    const { owner, book } = await open()
    const seller = await addSeller(owner)
    const { socket, events } = await seller.listen()
    const { id } = (await book(tuesday('10:00'), { vehicle_id: (await owner.addCar()).id })).body
    const [{ lead_id }] = await itemsOf(owner, '/appointments')
    const counts = () =>
      Promise.all([owner, seller].map(async (member) => (await member.get('/home')).body.appointments_today))
    await server.setClock(tuesday('23:30'))

    expect(await itemsOf(seller, '/appointments')).toMatchObject([
      { id, lead_id: null, lead: null, vehicle_id: null, vehicle: null },
    ])
    expect(await itemsOf(seller, '/appointments?state=pending&in_sight=true')).toEqual([])
    await seller.get(`/appointments?lead_id=${lead_id}`).expect(403)
    await seller.patch(`/appointments/${id}`, { state: 'cancelled' }).expect(403)
    await seller.post('/appointments', { lead_id, kind: 'visit', starts_at: '2027-03-09T15:00:00Z' }).expect(403)
    await (await server.signUp()).patch(`/appointments/${id}`, { state: 'cancelled' }).expect(404)
    expect(await counts()).toEqual([1, 0])

    await owner.patch(`/leads/${lead_id}`, { assigned_member_id: seller.member.id }).expect(200)
    expect(await itemsOf(seller, '/appointments')).toMatchObject([{ lead: { name: ANA.name } }])
    expect(await counts()).toEqual([1, 1])
    await seller.patch(`/appointments/${id}`, { state: 'cancelled' }).expect(200)
    expect(await counts()).toEqual([0, 0])
    await eventually(() =>
      expect(events.map(({ type }) => type).filter((type) => type.startsWith('appointment'))).toEqual([
        'appointment.changed',
      ]),
    )
    socket.close()
  })

  it('follows its lead through a merge and an erasure', async () => {
    const { owner, book, slots } = await open()
    const seller = await addSeller(owner)
    await book(tuesday('10:00')).expect(201)
    const [{ lead_id }] = await itemsOf(owner, '/appointments')
    const kept = (await seller.post('/leads', BEN).expect(201)).body
    await owner.post(`/leads/${kept.id}/merge`, { other_id: lead_id }).expect(200)
    expect(await itemsOf(seller, '/appointments')).toMatchObject([{ lead_id: kept.id, lead: { name: BEN.name } }])
    expect(await slots()).not.toContain(tuesday('10:00'))

    await owner.delete(`/leads/${kept.id}`).expect(204)
    expect(await itemsOf(owner, '/appointments')).toEqual([])
    expect(await slots()).toContain(tuesday('10:00'))
  })
})
