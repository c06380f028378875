import { removalApi } from '@forecourt/contract'
import { addSeller, eventually, type TestMember } from './support/client'
import { addLead, makeContact, namesFor, noticesOf, planFollowUp } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const teamOfThree = async () => {
  await server.setClock('2027-03-10T15:00:00Z')
  const owner = await server.signUp()
  const absent = await addSeller(owner, 'Abe Absent')
  const cover = await addSeller(owner, 'Cora Cover')
  const sendAway = (who: TestMember, by: TestMember, until = '2027-03-12') =>
    owner.patch(`/members/${who.member.id}`, { away: { until, covered_by_id: by.member.id } })
  return { owner, absent, cover, sendAway }
}

it('lets a cover see and be reminded of the leads until the last day ends, and no longer', async () => {
  const { absent, cover, sendAway } = await teamOfThree()
  const lead = await addLead(absent)
  await planFollowUp(absent, lead, '2027-03-11T15:00:00Z')
  await cover.get(`/leads/${lead.id}`).expect(403)

  await sendAway(absent, cover).expect(200)
  const { socket, events } = await cover.listen()
  await absent.post(`/leads/${lead.id}/activities`, { body: 'Back on Saturday' }).expect(201)
  await eventually(() => expect(events).toContainEqual({ type: 'lead.changed', data: { id: lead.id } }))
  socket.close()
  await server.setClock('2027-03-12T20:00:00Z')
  expect(await namesFor(cover, 'mine=true&due=overdue')).toEqual([lead.name])
  expect(await namesFor(cover, 'q=casey')).toEqual([lead.name])
  expect((await cover.get('/home')).body.overdue_follow_ups).toBe(1)
  expect(await noticesOf(cover)).toEqual([expect.stringContaining(lead.name), expect.stringContaining('Abe Absent')])

  await server.setClock('2027-03-13T12:00:00Z')
  await cover.get(`/leads/${lead.id}`).expect(403)
  expect((await cover.get('/leads/due-counts')).body.overdue).toBe(0)
  expect(await noticesOf(cover)).toEqual([expect.stringContaining('Abe Absent')])
  expect((await absent.get('/me')).body.away).toBeNull()
  const { method, path } = removalApi.check
  expect((await cover[method](path, { ids: [lead.id] })).body.items).toEqual([{ id: lead.id }])
})

it('hands a cover on when the cover goes away too, or is removed', async () => {
  const { owner, absent, cover, sendAway } = await teamOfThree()
  const third = await addSeller(owner, 'Theo Third')
  const lead = await addLead(absent)
  await sendAway(absent, cover).expect(200)
  await sendAway(cover, absent).expect(422)
  await sendAway(cover, third, '2027-03-09').expect(422)
  await sendAway(cover, third).expect(200)
  await third.get(`/leads/${lead.id}`).expect(200)

  await addLead(cover)
  await owner.delete(`/members/${cover.member.id}?successor_id=${third.member.id}`).expect(204)
  expect((await third.get('/me')).body.covering_ids).toEqual([absent.member.id])
  expect(await noticesOf(third)).toContain('The leads of Cora Cover are now yours: 1.')
})

it('passes by the absent and those left out when leads go in turn', async () => {
  const { owner, absent, cover, sendAway } = await teamOfThree()
  const leftOut = await addSeller(owner, 'Lea Left')
  await owner.patch('/business', { lead_assignment: 'in_turn' }).expect(200)
  await owner.patch(`/members/${leftOut.member.id}`, { in_rotation: false }).expect(200)
  await sendAway(absent, cover).expect(200)
  for (let turn = 0; turn < 3; turn++) {
    expect((await makeContact(owner)).assigned_member_id).toBe(cover.member.id)
  }
})

it("tells a seller that a colleague's customer has asked about a car, and nothing more", async () => {
  const { owner, absent, cover } = await teamOfThree()
  const car = await owner.addCar()
  await addLead(absent, { vehicle_ids: [car.id] })
  const interestFor = async (member: TestMember) => (await member.get(`/vehicles/${car.id}/colleagues-interest`)).body
  expect(await interestFor(cover)).toEqual({ asked: true })
  expect(await interestFor(absent)).toEqual({ asked: false })
})
