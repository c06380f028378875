import { button } from './support/button'
import { addSeller, expect, signIn, test } from './support/fixtures'
import { addLead, listOf, readLead } from './support/leads'

test('40 leads change seller in five taps from Home, and Undo gives them back', async ({ page, owner }) => {
  const seller = await addSeller(owner, 'Tess Other')
  for (let count = 0; count < 40; count++) {
    await addLead(owner, `Customer ${count}`)
  }
  const theirs = async () => (await seller.get('/leads/ids')).body.ids.length
  await signIn(page, owner)

  await page.getByRole('tab', { name: 'Leads' }).click()
  await page.getByRole('tab', { name: 'List' }).click()
  await button(page, 'Select all').click()
  await expect(page.getByText('40 selected')).toBeVisible()
  await button(page, 'Assign').click()
  await page.getByRole('radio', { name: 'Tess Other' }).click()
  await expect(page.getByText('Given to Tess Other: 40 leads.')).toBeVisible()
  expect(await theirs()).toBe(40)

  await button(page, 'Undo').click()
  await expect.poll(theirs).toBe(0)
})

test('a list is worked from one lead to the next, and a plan starts with one tap', async ({ page, owner, standin }) => {
  await standin.setClock('2027-03-01T15:00:00Z')
  await addSeller(owner, 'Tess Other')
  const car = await owner.addCar()
  const followUp = { at: '2027-03-02T15:00:00Z', note: 'Ring back' }
  const ana = await addLead(owner, 'Ana Example', { followUp, vehicle_ids: [car.id] })
  const ben = await addLead(owner, 'Ben Example', { followUp })
  await owner.post(`/leads/${ana.id}/activities`, { body: 'Wants to bring her brother on Saturday' }).expect(201)
  await standin.setClock('2027-03-10T15:00:00Z')
  await signIn(page, owner, 'follow-ups?due=overdue')
  await expect(page.getByRole('tab', { name: /Overdue/ })).toHaveText('Overdue2')
  await expect(page.getByTestId('follow-up').first()).toContainText(/Ring back · Toyota.*her brother/)

  await button(page, 'Work the list').click()
  await expect(page.getByText('1 of 2')).toBeVisible()
  await page.getByRole('button', { name: 'Snooze', exact: true }).click()
  await button(page, /^Tomorrow morning/).click()
  await expect(page.getByText('2 of 2')).toBeVisible()
  await button(page, /^Add to/).click()
  await page.getByText('Start plan: Silent enquiry').click()
  await expect.poll(async () => (await listOf(owner, ben, 'tasks')).length).toBe(5)

  await button(page, 'More actions').click()
  await page.getByText('Do not contact').click()
  await expect(page.getByText('Only answer what they ask for themselves.')).toBeVisible()
  expect(await readLead(owner, ben)).toMatchObject({ do_not_contact: true, task_count: 1 })
  await button(page, 'Finish').click()
  await expect(page.getByTestId('follow-up').filter({ visible: true })).toHaveText([/Ben Example.*Do not contact/])
})

test('an owner edits a plan, and sends a seller away', async ({ page, owner }) => {
  const seller = await addSeller(owner, 'Tess Other')
  await signIn(page, owner, 'settings')
  await button(page, 'Follow-up plans').click()
  await button(page, /^Silent enquiry/).click()
  await page.getByRole('switch', { name: 'Automatic' }).click()
  await button(page, 'Remove step 2').click()
  await button(page, 'Save').click()
  await expect(button(page, /^Silent enquiry/)).toContainText(/Days 1, 7, 14.*Automatic/)

  await page.goto(`${owner.url}/app/team`)
  await button(page, /Tess Other/).click()
  await page.getByRole('switch', { name: 'Away' }).click()
  await button(page, 'Save').click()
  await expect(button(page, /Tess Other/)).toContainText('Away until')
  expect((await owner.get('/me')).body.covering_ids).toEqual([seller.member.id])
})

test('at a desk the list is a table that sorts and selects', async ({ page, owner }) => {
  await page.setViewportSize({ width: 1280, height: 800 })
  await addLead(owner, 'Zoe Example', { vehicle_ids: [(await owner.addCar()).id] })
  const ana = await addLead(owner, 'Ana Example')
  await signIn(page, owner, 'leads?view=list')
  const rows = page.getByTestId('lead-row')
  await button(page, 'Sort by Name').click()
  await expect(rows).toHaveText([/Ana/, /Zoe/])
  await button(page, 'Sort by Name').click()
  await expect(rows).toHaveText([/Zoe/, /Ana/])

  await page.getByRole('checkbox', { name: 'Select Ana Example' }).click()
  await page.getByRole('button', { name: /^\W*Lost$/ }).click()
  await button(page, 'Stopped answering').click()
  await expect.poll(async () => (await readLead(owner, ana)).stage).toBe('lost')
})
