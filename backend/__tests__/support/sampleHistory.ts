import { after, HOUR } from '@forecourt/rules'
import { freezeClock } from '@/utils/clock'
import { addSeller, clientOf, type TestMember } from './client'
import { importFile } from './leadFiles'
import { addLead, moveLead, planFollowUp } from './leads'

const PAST_CUSTOMERS = `Name,Phone,E-mail,Notes
Ivy Imported,312 555 0161,ivy@demo.example,Bought a hatchback years ago
Ian Imported,312 555 0162,,
Ida Imported,312 555 0163,ida@demo.example,
`

/** Adds the second events that the demo lacks and that a migration must get right. It ends with the clock at `end`. */
export const playSecondEvents = async (owner: TestMember, end: Date) => {
  const daysAgo = (days: number) => freezeClock(after(end, -days * 24 * HOUR))
  const inDays = (days: number) => after(end, days * 24 * HOUR).toISOString()
  const win = (member: TestMember, lead: { id: string }, car: { id: string }, sale_price_cents: number) =>
    moveLead(member, lead, 'won', { vehicle_id: car.id, sale_price_cents })
  const enquire = (lead: { name: string; phone: string }, fields: object) =>
    clientOf(owner.url)
      .post(`/public/${owner.business.slug}/contacts`, { name: lead.name, phone: lead.phone, ...fields })
      .expect(201)

  daysAgo(44)
  const first = await addSeller(owner, 'Alex First')
  const second = await addSeller(owner, 'Blair Second')
  const leaver = await addSeller(owner, 'Chris Leaver')
  const cars: Record<string, { id: string }> = {}
  for (const model of ['Yaris', 'Camry', 'Prius', 'Avalon', 'Sienna', 'Venza', 'Tundra', 'Supra', 'Celica']) {
    cars[model] = await owner.addCar({ model })
  }
  const repeatBuyer = await addLead(first, { name: 'Rita Repeat', vehicle_ids: [cars.Yaris!.id] })
  const reassigned = await addLead(first, { name: 'Ray Reassigned', vehicle_ids: [cars.Prius!.id] })
  const orphaned = await addLead(leaver, { name: 'Orla Orphaned', vehicle_ids: [cars.Avalon!.id] })
  const thankful = await addLead(second, { name: 'Theo Thankful', vehicle_ids: [cars.Venza!.id] })
  const returning = await addLead(second, { name: 'Lola Returning', vehicle_ids: [cars.Supra!.id] })
  const carless = await addLead(second, { name: 'Carl Carless' })
  const erased = await addLead(first, { name: 'Erin Erased', vehicle_ids: [cars.Celica!.id] })

  daysAgo(41)
  await win(first, repeatBuyer, cars.Yaris!, 1_500_000)
  await win(first, reassigned, cars.Prius!, 1_900_000)
  await win(leaver, orphaned, cars.Avalon!, 2_000_000)
  await win(second, thankful, cars.Venza!, 2_100_000)
  await win(first, erased, cars.Celica!, 900_000)
  await moveLead(second, returning, 'lost', { reason: 'Price too high' })
  await moveLead(second, carless, 'won', { sale_price_cents: 750_000 })
  await owner.post(`/vehicles/${cars.Sienna!.id}/status`, { status: 'sold', sale_price_cents: 1_700_000 }).expect(200)

  daysAgo(4)
  await owner.patch(`/leads/${reassigned.id}`, { assigned_member_id: second.member.id }).expect(200)
  await owner.delete(`/members/${leaver.member.id}?successor_id=${second.member.id}`).expect(204)
  await owner.delete(`/leads/${erased.id}`).expect(204)
  await enquire(repeatBuyer, { message: 'Now we need a bigger one.', vehicle_id: cars.Camry!.id })
  await enquire(thankful, { message: 'Thanks' })
  await enquire(returning, { message: 'Is it still for sale?', vehicle_id: cars.Supra!.id })
  await importFile(owner, PAST_CUSTOMERS).expect(200)

  daysAgo(3)
  await win(first, repeatBuyer, cars.Camry!, 2_150_000)
  const kept = await addLead(owner, { name: 'Mona Merged', vehicle_ids: [cars.Tundra!.id] })
  const duplicate = await addLead(owner, { name: 'Mona M.', email: 'mona@demo.example', vehicle_ids: [cars.Supra!.id] })
  const terms = {
    vehicle_id: cars.Supra!.id,
    price_cents: 2_100_000,
    down_cents: 300_000,
    term_months: 36,
    monthly_rate_pct: 1,
  }
  const proposal = (await owner.post(`/leads/${duplicate.id}/proposals`, terms).expect(201)).body
  await owner.patch(`/proposals/${proposal.id}`, { state: 'accepted' }).expect(200)
  await owner
    .post(`/leads/${duplicate.id}/proposals`, { ...terms, price_cents: 2_050_000, revises_id: proposal.id })
    .expect(201)
  await owner.post(`/leads/${duplicate.id}/activities`, { body: 'Called from her work phone.' }).expect(201)
  await planFollowUp(owner, kept, inDays(2), 'Show the pickup')
  await planFollowUp(owner, duplicate, inDays(5), 'Ask about the coupé')

  daysAgo(2)
  await owner.post(`/leads/${kept.id}/merge`, { other_id: duplicate.id }).expect(200)
  freezeClock(end)
}
