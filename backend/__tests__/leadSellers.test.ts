import { BATCH } from '@/services/leads/sellers/HandoverService'
import { insertLeads } from '@/services/leads/customers/leadWrites'
import { addSeller, eventually } from './support/client'
import { addLead, namesFor, noticesOf, planFollowUp, timelineOf, totalsOf } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

describe('who sees a lead', () => {
  it('leaves its former seller no trace of a lead that is reassigned', async () => {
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
