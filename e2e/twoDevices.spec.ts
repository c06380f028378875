import { button } from './support/button'
import { expect, signIn, signUpAt, test } from './support/fixtures'

test('saving only the phone keeps the address, colour and text saved on another device', async ({ page, owner }) => {
  await signIn(page, owner, 'storefront')
  await page.getByRole('textbox', { name: /^Phone/ }).fill('(202) 555-0199')
  const elsewhere = { slug: `${owner.business.slug}-new`, color: '#14365C', about: 'Family run.' }
  await owner.patch('/business', elsewhere).expect(200)
  await expect(page.getByText(`/s/${elsewhere.slug}`)).toBeVisible()
  await button(page, 'Save').click()
  await expect(page.getByRole('textbox', { name: 'About' })).toHaveValue('Family run.')
  expect((await owner.get('/business')).body).toMatchObject({ ...elsewhere, phone: expect.stringContaining('0199') })
})

test('terms that are being typed stay, and keep the rate saved on another device', async ({ page, owner }) => {
  await owner.put('/partner-terms', { enabled: true, commission_pct: 3 }).expect(200)
  await signIn(page, owner, 'partnerships')
  await page.getByRole('tab', { name: 'My terms' }).click()
  await expect(page.getByLabel('Commission')).toHaveValue('3')
  await page.getByRole('textbox').last().fill('Paid on delivery')
  await owner.patch('/partner-terms', { commission_pct: 4 }).expect(200)
  await button(page, 'Save').click()
  await expect(page.getByLabel('Commission')).toHaveValue('4')
  expect((await owner.get('/partner-terms')).body).toMatchObject({ commission_pct: 4, notes: 'Paid on delivery' })
})

test('editing some hours changes those, though a colleague has added earlier ones', async ({ page, owner }) => {
  const tuesday = { weekday: 2, start_time: '10:00', end_time: '13:00', slot_minutes: 60 }
  const monday = { ...tuesday, weekday: 1 }
  await owner.put('/availability', { items: [tuesday] }).expect(200)
  await signIn(page, owner, 'availability')
  await button(page, /^Tue/).click()
  await page.getByLabel('Until').fill('15:00')
  await owner.patch('/availability', { add: [monday] }).expect(200)
  await button(page, 'Save').click()
  await expect
    .poll(async () => (await owner.get('/availability')).body.items)
    .toEqual([monday, { ...tuesday, end_time: '15:00' }])
})

test('a commission that changes while a partner reads it is announced', async ({ page, owner, standin }) => {
  const other = await signUpAt(standin.url, { name: 'Beta Autos' })
  await other.put('/partner-terms', { enabled: true, commission_pct: 3 }).expect(200)
  await other.addCar({ model: 'Rarity', price_cents: 4_000_000, partner_eligible: true })
  await signIn(page, owner, 'partnerships?tab=stock')
  await page.getByLabel('Search make, model or year').fill('rarity')
  await button(page, /Rarity/).click()
  await expect(page.getByText('$1,200 at the asking price')).toBeVisible()
  await other.patch('/partner-terms', { commission_pct: 1 }).expect(200)
  await button(page, 'Request partnership').click()
  await expect(page.getByText('has just changed the commission')).toBeVisible()
  await expect(page.getByText('$400 at the asking price')).toBeVisible()
  expect((await owner.get('/partnerships')).body.items).toEqual([])
})
