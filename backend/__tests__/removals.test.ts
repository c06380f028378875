import { addSeller, type TestMember } from './support/client'
import { useServer } from './support/server'

const server = useServer()

let added = 0
const addLead = async (owner: TestMember, seller: TestMember): Promise<string> => {
  const lead = { name: 'A Buyer', phone: `202555010${added++}`, assigned_member_id: seller.member.id }
  return (await owner.post('/leads', lead).expect(201)).body.id
}
const removed = async (member: TestMember, ids: string[]) =>
  (await member.post('/removals/check', { ids }).expect(200)).body.items

it('tells a device which of its leads were erased, merged away or given to a colleague', async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const kept = await addLead(owner, seller)
  const erased = await addLead(owner, seller)
  const merged = await addLead(owner, seller)
  const reassigned = await addLead(owner, seller)
  const ids = [kept, erased, merged, reassigned]
  expect(await removed(seller, ids)).toEqual([])

  await owner.delete(`/leads/${erased}`).expect(204)
  await owner.post(`/leads/${kept}/merge`, { other_id: merged }).expect(200)
  await owner.patch(`/leads/${reassigned}`, { assigned_member_id: owner.member.id }).expect(200)

  expect(await removed(seller, ids)).toEqual([{ id: erased }, { id: merged, merged_into: kept }, { id: reassigned }])
  expect(await removed(owner, ids)).toEqual([{ id: erased }, { id: merged, merged_into: kept }])
  expect(await removed(await server.signUp(), ids)).toEqual(ids.map((id) => ({ id })))
})
