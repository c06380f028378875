import { addSeller } from './support/client'
import { itemsAt } from './support/enquiries'
import { addLead, bodiesOf, namesFor, noticesOf, timelineOf } from './support/leads'
import { useMailServer } from './support/mailServer'
import { useServer } from './support/server'

// Pages, artwork, PDFs, feeds and exports are held to the same beside their other tests.
const server = useServer({ PUBLIC_URL: 'http://127.0.0.1' })
const mail = useMailServer()

it("keeps a visitor's name out of a letter's headers, and its end", async () => {
  const name = 'Eve\r\nBcc: eve@example.test\r\n.\r\n<b>x</b>'
  await server.setClock('2027-03-01T12:00:00Z')
  const owner = await server.signUp()
  await owner
    .put('/availability', { items: [{ weekday: 2, start_time: '09:00', end_time: '18:00', slot_minutes: 60 }] })
    .expect(200)
  await server
    .visitor()
    .post(`/public/${owner.business.slug}/appointments`, {
      name,
      phone: '2025550143',
      kind: 'visit',
      starts_at: '2027-03-02T15:00:00Z',
    })
    .expect(201)
  await server.setClock('2027-03-01T12:00:00Z')

  expect(mail.received.map(({ to }) => to)).toEqual([[owner.member.email]])
  const [headers, ...body] = mail.received[0]!.raw.split('\r\n\r\n')
  expect(headers).toMatch(/^Content-Type: text\/plain/m)
  expect(headers).not.toMatch(/^Bcc/im)
  expect(body.join('')).toMatch(/<b>x<\/b>[^]*confirm/)
  for (const email of [
    'a@example.test, b@example.test',
    'a@example.test\nBcc: b@example.test',
    '"a" <b@example.test>',
  ]) {
    await owner.post('/invites', { email, role: 'seller' }).expect(422)
  }
})

it('searches for patterns and operators as the text that they are', async () => {
  const owner = await server.signUp()
  await owner.addCar()
  await addLead(owner, { name: 'Ana Example' })
  for (const q of ['.*', '^', 'Ex.mple', 'C.rolla', '(z*)*[', '{"$ne":""}', '$name']) {
    const query = `q=${encodeURIComponent(q)}`
    expect([
      q,
      await namesFor(owner, query),
      await itemsAt(owner, `/vehicles?${query}`),
      await itemsAt(owner, `/public/${owner.business.slug}/vehicles?${query}`),
    ]).toEqual([q, [], [], []])
  }
  await server
    .visitor()
    .post('/auth/login', { email: { $gt: '' }, password: { $gt: '' } })
    .expect(422)
})

it('stores and words text that looks like a field or a placeholder as it was typed', async () => {
  const typed = '$phones %{name} $& $1'
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const lead = await addLead(owner, { name: typed })
  await owner.post(`/leads/${lead.id}/activities`, { body: typed }).expect(201)
  await owner.patch(`/leads/${lead.id}`, { assigned_member_id: seller.member.id }).expect(200)
  const { body } = await owner.post(`/leads/${lead.id}/stage`, { stage: 'lost', reason: typed }).expect(200)

  expect(body).toMatchObject({ name: typed, lost_reason: typed })
  expect(bodiesOf(await timelineOf(owner, lead)).filter((text) => text.includes(typed))).toHaveLength(2)
  expect(await noticesOf(seller)).toEqual([expect.stringContaining(typed)])
})

it('names a download only by what cannot break its header', async () => {
  const owner = await server.signUp({ name: 'Motors"\r\nSet-Cookie: a=b' })
  await owner.patch('/business', { slug: 'a"; filename="b.exe' }).expect(422)
  await owner
    .get('/leads/export')
    .expect(200)
    .expect('Content-Disposition', new RegExp(`^attachment; filename="${owner.business.slug}-leads-[\\d-]+\\.csv"$`))
})
