import { enquire } from '../backend/__tests__/support/enquiries'
import { button } from './support/button'
import { addSeller, clientOf, everyScreenFetched, expect, signIn, test } from './support/fixtures'
import { activitiesOf, addLead, cardIn, readLead } from './support/leads'
import { MONDAY } from './support/posting'

const aMinuteAgo = () => ({ at: new Date(Date.now() - 60_000).toISOString() })

test('an enquiry is read and answered from the top of its lead, which clears its notice and leaves New; a proposal goes to the same chat', async ({
  page,
  owner,
}) => {
  await enquire(owner, { message: 'Is it still available?', vehicle_id: (await owner.addCar()).id })
  await signIn(page, owner)
  await expect(button(page, 'Notices, 1 unread')).toBeVisible()
  await button(page, 'New leads: 1').click()
  await page.getByTestId('lead-card').click()
  await expect(page.getByTestId('last-word')).toContainText('Is it still available?')
  await expect.poll(async () => (await owner.get('/notifications')).body.unread).toBe(0)

  const box = page.getByRole('textbox', { name: 'Write a message' })
  await button(page, 'Reply').click()
  await box.fill('It is.')
  await button(page, 'Send').click()
  await expect.poll(async () => (await owner.get('/leads')).body.items[0].stage).toBe('contacted')
  await box.fill('Here are the figures.')
  await button(page, 'Back').click()

  await button(page, /^Add a proposal/).click()
  await page.getByRole('textbox', { name: 'Monthly rate' }).fill('0')
  await button(page, 'Save as proposal').click()
  await button(page, 'Save proposal').click()
  await button(page, 'Share').click()
  await button(page, 'Send in the chat').click()
  await expect(box).toHaveValue(/^Here are the figures\.\n\n[^]*48 × \$456\.25[^]*not a bank offer/)
})

test('a call that reached the customer moves a new lead to Contacted, and one that did not leaves it', async ({
  page,
  owner,
}) => {
  const lead = await addLead(owner, 'Ana Example')
  await signIn(page, owner, `leads/${lead.id}`)
  for (const [outcome, stage] of [
    ['No answer', 'New'],
    ['Talked', 'Contacted'],
  ]) {
    await button(page, 'Add to this lead').click()
    await button(page, 'Log a call').click()
    await page.getByRole('radio', { name: outcome }).click()
    await button(page, /^Tomorrow morning/).click()
    await expect(page.getByTestId('last-word')).toContainText(outcome!)
    await expect(page.getByRole('radio', { name: stage, exact: true })).toBeChecked()
  }
  await expect.poll(async () => (await readLead(owner, lead)).stage).toBe('contacted')
})

test("a seller who saw only Home has the board and a due lead's history offline, which catches up afterwards", async ({
  page,
  context,
  owner,
}) => {
  const seller = await addSeller(owner)
  const lead = await addLead(seller, 'Ana Example', { followUp: aMinuteAgo() })
  await seller.post(`/leads/${lead.id}/activities`, { body: 'Wants a red one' }).expect(201)
  await signIn(page, seller)
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('forecourt.cache')))
    .toMatch(/^(?=.*Wants a red one)(?=.*\/leads\/board)/)

  await everyScreenFetched(page)
  await context.setOffline(true)
  await page.getByRole('tab', { name: 'Leads' }).click()
  await cardIn(page, 'new', 'Ana Example').click()
  await expect(page.getByTestId('last-word')).toContainText('Wants a red one')

  await seller.post(`/leads/${lead.id}/activities`, { body: 'Or a blue one' }).expect(201)
  await context.setOffline(false)
  await expect(page.getByTestId('last-word')).toContainText('Or a blue one', { timeout: 45_000 })
})

test("tomorrow's booking is confirmed from Home, and moved to a free time in a tap", async ({
  page,
  owner,
  standin,
}) => {
  await standin.setClock(MONDAY)
  await owner
    .put('/availability', { items: [{ weekday: 2, start_time: '10:00', end_time: '13:00', slot_minutes: 60 }] })
    .expect(200)
  await clientOf(owner.url)
    .post(`/public/${owner.business.slug}/appointments`, {
      name: 'Ana Example',
      phone: '2025550143',
      kind: 'visit',
      starts_at: '2027-03-02T15:00:00Z',
    })
    .expect(201)
  await owner
    .post('/appointments', {
      lead_id: (await addLead(owner, 'Tom Sample')).id,
      kind: 'visit',
      starts_at: '2027-03-02T16:00:00Z',
    })
    .expect(201)
  await signIn(page, owner)

  const booking = page.getByTestId('appointment').filter({ hasText: 'Ana Example' })
  await booking.getByRole('button', { name: /Tomorrow/ }).click()
  await button(page, 'Reschedule').click()
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText(['10:00 AM', '12:00 PM'])
  await page.getByRole('radio', { name: '12:00 PM' }).click()
  await button(page, 'Save').click()
  await expect(booking).toContainText('12:00 PM')
  await booking.getByRole('button', { name: 'Confirm', exact: true }).click()
  await expect(booking).toHaveCount(0)
  expect((await owner.get('/appointments?state=confirmed')).body.items).toContainEqual(
    expect.objectContaining({ starts_at: '2027-03-02T17:00:00.000Z' }),
  )
})

test('a customer who is not buying is lost from Home with what they said, and Undo brings back the stage and the follow-up', async ({
  page,
  owner,
}) => {
  const lead = await addLead(owner, 'Ana Example', { followUp: { ...aMinuteAgo(), note: 'Send the figures' } })
  await signIn(page, owner)
  await button(page, 'Follow-up done: Ana Example').click()
  await page.getByLabel('What happened').fill('Found one nearer home')
  await button(page, 'Not buying').click()
  await button(page, 'Bought elsewhere').click()
  await button(page, 'Undo').click()

  await expect.poll(() => activitiesOf(owner, lead, 'stage_change')).toHaveLength(2)
  await expect
    .poll(() => readLead(owner, lead))
    .toMatchObject({ stage: 'new', next_action_at: lead.next_action_at, next_action_note: 'Send the figures' })
  await expect(page.getByTestId('follow-up')).toContainText('Send the figures')
  expect(await activitiesOf(owner, lead, 'note')).toMatchObject([{ body: 'Found one nearer home' }])
})
