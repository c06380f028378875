import { importFile } from './support/leadFiles'
import { addLead, makeContact, namesFor } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

it('matches an Argentine mobile with and without its 9 on every way in, and leaves a landline callable', async () => {
  const owner = await server.signUp({ country: 'AR' })
  const lead = await addLead(owner, { name: 'Ana', phone: '11 2345-6789' })
  expect((await addLead(owner, { name: 'Office', phone: '011 4321-5678' })).phone).toBe('+541143215678')

  expect((await makeContact(owner, { phone: '+54 9 11 2345-6789' })).id).toBe(lead.id)
  await owner.post('/leads', { name: 'Twin', phone: '011 15-2345-6789' }).expect(409)
  const file = 'name,phone\nAna,+5491123456789\nBea,11 2345-6780\nBea,+54 9 11 2345-6780'
  for (const query of ['dry_run=true', '']) {
    expect((await importFile(owner, file, query).expect(200)).body).toMatchObject({ created: 1, merged: 2 })
  }
  expect((await owner.patch(`/leads/${lead.id}`, { phone: '+5491123456789' }).expect(200)).body).toMatchObject({
    phone: '+5491123456789',
    other_phones: [],
  })
  expect(await namesFor(owner, { q: '011 15-2345-6789' })).toEqual(['Ana'])
})

it.each([
  ['GB', '07400 123456', ['074', '0740', '07400', '07400 1', '07400 123']],
  ['DE', '0151 23456789', ['0151', '01512', '0151 23']],
  ['BR', '(31) 98888-7777', ['031', '031 98', '31 9888']],
])('in %s finds %s by its start as it is dialled', async (country, phone, searches) => {
  const owner = await server.signUp({ country })
  await addLead(owner, { name: 'Ana', phone })
  await addLead(owner, { name: 'Abroad', phone: '+1 202 544 7400' })
  for (const q of searches) {
    expect([q, await namesFor(owner, { q })]).toEqual([q, ['Ana']])
  }
})
