import type { Page } from '@playwright/test'
import { button } from './support/button'
import { addSeller, expect, signIn, test } from './support/fixtures'
import { activitiesOf, addLead, cardIn, listOf, readLead } from './support/leads'
import { hang, loseAnswer } from './support/weakSignal'

const aMinuteAgo = () => new Date(Date.now() - 60_000).toISOString()
const unsent = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('forecourt.outbox') ?? '{}').state?.entries ?? [])
const allSent = (page: Page) => expect.poll(() => unsent(page), { timeout: 45_000 }).toEqual([])

const addWalkIn = async (page: Page, phone: string) => {
  await page.getByLabel('Name').fill('Ana Example')
  await page.getByLabel('Phone').fill(phone)
  await button(page, 'Save').click()
}
const writeNote = async (page: Page, text: string) => {
  await page.getByLabel('Add a note').fill(text)
  await button(page, 'Save the note').click()
}

test('a walk-in added while requests hang takes a note and a task, outlives a restart, and arrives once', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, 'lead-form')
  const signal = await hang(page, /^\/leads/)
  await addWalkIn(page, '123')
  await expect(page.getByText(/not a valid phone number/)).toBeVisible()
  await addWalkIn(page, '2025550143')
  await writeNote(page, 'Wants a pickup')
  await button(page, 'Schedule a follow-up').click()
  await page.getByLabel('What to do').fill('Send the figures')
  await button(page, /^Next week/).click()
  await button(page, 'Snooze').click()
  await button(page, /^In an hour/).click()
  await expect(page.getByRole('dialog')).toHaveCount(0)

  await page.goto(`${owner.url}/app/leads`)
  await button(page.getByTestId('unsent-leads'), /Ana Example/).click()
  await expect(page.getByTestId('next-step')).toContainText(/Pending.*Send the figures/)
  await page.getByLabel('Add a note').fill('Half written')
  await signal.release()
  await allSent(page)
  await expect(page.getByTestId('contact')).toContainText('+1 202 555 0143')
  await expect(page.getByLabel('Add a note')).toHaveValue('Half written')

  const leads = (await owner.get('/leads')).body.items
  expect(leads).toMatchObject([{ name: 'Ana Example', task_count: 1, next_action_note: 'Send the figures' }])
  expect(Date.parse(leads[0].next_action_at) - Date.now()).toBeLessThanOrEqual(3_600_000)
  expect(await activitiesOf(owner, leads[0], 'note')).toMatchObject([{ body: 'Wants a pickup' }])
})

test('a queued walk-in who turns out to be a customer gives that lead its note', async ({ page, owner }) => {
  const known = await addLead(owner, 'Ana Known', { phone: '2025550143' })
  await signIn(page, owner, 'lead-form')
  const signal = await hang(page, /^\/leads/)
  await addWalkIn(page, '2025550143')
  await writeNote(page, 'Wants a pickup')

  await signal.release()
  await expect(page).toHaveURL(new RegExp(`/leads/${known.id}$`))
  await allSent(page)
  expect(await activitiesOf(owner, known, 'note')).toMatchObject([{ body: 'Wants a pickup' }])
})

test('a queued walk-in that is refused says why, and arrives with its note once corrected', async ({ page, owner }) => {
  const seller = await addSeller(owner)
  await addLead(owner, 'Private Person', { phone: '2025550143' })
  await signIn(page, seller, 'lead-form')
  const signal = await hang(page, /^\/leads/)
  await addWalkIn(page, '2025550143')
  await writeNote(page, 'Wants a pickup')

  await signal.release()
  await expect(page.getByText('This phone belongs to a customer of Olive Owner.')).toBeVisible()
  await button(page, 'Edit lead').click()
  await addWalkIn(page, '2025550144')
  await allSent(page)
  const [lead] = (await seller.get('/leads')).body.items
  expect(await activitiesOf(seller, lead, 'note')).toMatchObject([{ body: 'Wants a pickup' }])
})

test("a follow-up finished offline is pending, and later leaves alone a colleague's newer task", async ({
  page,
  context,
  owner,
}) => {
  const lead = await addLead(owner, 'Ana Example', { followUp: { at: aMinuteAgo(), note: 'Send the figures' } })
  await signIn(page, owner)
  await button(page, 'Follow-up done: Ana Example').click()
  await context.setOffline(true)
  await page.getByLabel('What happened').fill('She wants 48 months')
  await button(page, 'No next step').click()
  await expect(page.getByTestId('follow-up')).toContainText('Pending · Done')

  await owner.post(`/tasks/${lead.next_task_id}/done`, { next: { at: aMinuteAgo(), note: 'Book a visit' } }).expect(200)
  await context.setOffline(false)
  await allSent(page)
  expect(await listOf(owner, lead, 'tasks')).toMatchObject([{ note: 'Book a visit' }])
  expect((await activitiesOf(owner, lead, 'follow_up')).map(({ body }) => body).join()).toContain('She wants 48 months')
})

test('a walk-in and a logged call whose answers are lost are each saved once', async ({ page, owner }) => {
  await signIn(page, owner, 'lead-form')
  const added = await loseAnswer(page, /^\/leads$/)
  await addWalkIn(page, '2025550143')
  const lead = await added.lost()
  await allSent(page)

  const logged = await loseAnswer(page, /\/follow-up\/done$/)
  await button(page, 'Add to this lead').click()
  await button(page, 'Log a call').click()
  await page.getByRole('radio', { name: 'Talked' }).click()
  await button(page, /^Tomorrow morning/).click()
  await logged.lost()
  await allSent(page)
  await expect(page.getByTestId('entry').filter({ hasText: 'Talked' })).toHaveCount(1)
  expect(await activitiesOf(owner, lead, 'call')).toHaveLength(1)
  expect((await owner.get('/leads')).body.items).toMatchObject([{ stage: 'contacted', task_count: 1 }])
})

test('a proposal and a sale whose answers are lost are each made once by the second tap', async ({ page, owner }) => {
  const car = await owner.addCar()
  const lead = await addLead(owner, 'Ana Example', { vehicle_ids: [car.id] })
  await signIn(page, owner, `leads/${lead.id}`)
  await button(page, /^Add a proposal/).click()
  await page.getByRole('textbox', { name: 'Monthly rate' }).fill('0')
  await button(page, 'Save as proposal').click()
  const proposed = await loseAnswer(page, /\/proposals$/)
  await button(page, 'Save proposal').click()
  await proposed.lost()
  await button(page, 'Save proposal').click()
  await expect(button(page, 'Accepted')).toBeVisible()
  expect(await listOf(owner, lead, 'proposals')).toHaveLength(1)

  await button(page, 'Back').click()
  await button(page, 'Mark as won').click()
  await button(page, 'Won without a car from stock').click()
  await page.getByLabel('Sale price').fill('7,500')
  const sold = await loseAnswer(page, /\/stage$/)
  await button(page, 'Confirm sale').click()
  await sold.lost()
  await button(page, 'Confirm sale').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  expect(await listOf(owner, lead, 'purchases')).toMatchObject([{ price_cents: 750_000 }])
})

test('a loss that hangs and fails keeps its typed reason, and one whose answer is lost is recorded once', async ({
  page,
  owner,
}) => {
  const lead = await addLead(owner, 'Ana Example')
  await signIn(page, owner, 'leads')
  await button(page, 'Move Ana Example to…').click()
  await page.getByRole('radio', { name: 'Lost' }).click()
  await page.getByLabel('Another reason').fill('Moved abroad')
  const signal = await hang(page, /\/stage$/)
  await button(page, 'Mark as lost').click()
  await signal.reached()
  await signal.drop()
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible()
  await expect(page.getByLabel('Another reason')).toHaveValue('Moved abroad')

  const answer = await loseAnswer(page, /\/stage$/)
  await button(page, 'Mark as lost').click()
  await answer.lost()
  await button(page, 'Mark as lost').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await expect(cardIn(page, 'lost', 'Ana Example')).toBeAttached()
  expect(await activitiesOf(owner, lead, 'stage_change')).toHaveLength(1)
})

test("an edit that hangs cannot be typed over, and leaves a colleague's change to another field", async ({
  page,
  owner,
}) => {
  const lead = await addLead(owner, 'Ana Example')
  await signIn(page, owner, `lead-form?id=${lead.id}`)
  await page.getByLabel('Name').fill('Ana Sample')
  const signal = await hang(page, /^\/leads\//)
  await button(page, 'Save').click()
  await signal.reached()
  await expect(page.getByLabel('Name')).not.toBeEditable()

  await owner.patch(`/leads/${lead.id}`, { email: 'ana@example.com' }).expect(200)
  await signal.release()
  await expect.poll(() => readLead(owner, lead)).toMatchObject({ name: 'Ana Sample', email: 'ana@example.com' })
})

test('a merge whose answer is lost ends on the merged lead', async ({ page, owner }) => {
  const lead = await addLead(owner, 'Ana Example')
  const other = await addLead(owner, 'Ana E')
  await signIn(page, owner, `leads/${lead.id}/merge?otherId=${other.id}`)
  const answer = await loseAnswer(page, /\/merge$/)
  await button(page, 'Merge').click()
  await answer.lost()

  await expect(page).toHaveURL(new RegExp(`/leads/${lead.id}$`))
  expect((await owner.get('/leads')).body.items).toMatchObject([{ other_phones: [other.phone] }])
})
