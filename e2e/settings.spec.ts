import { expect, plainPhoto, signIn, test } from './support/fixtures'

test('an owner brands the storefront, is asked before losing changes, and previews it', async ({ page, owner }) => {
  await signIn(page, owner, 'storefront')
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Add a logo' }).click()
  await (await chooser).setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto(200, 200) })
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible()
  await page.getByRole('radio', { name: 'Navy' }).click()
  await page.getByRole('textbox', { name: 'About' }).fill('Family run, open on Saturdays.')
  await page.getByRole('textbox', { name: 'Storefront address' }).fill('not a slug')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByText('Use letters, digits and single hyphens')).toBeVisible()

  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'Keep editing' }).click()
  const slug = `${owner.business.slug}-new`
  await page.getByRole('textbox', { name: 'Storefront address' }).fill(slug)
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByText(`/s/${slug}`)).toBeVisible()
  expect((await owner.get('/business')).body).toMatchObject({
    slug,
    color: '#14365C',
    about: 'Family run, open on Saturdays.',
    logo_url: expect.any(String),
  })

  await page.getByRole('button', { name: 'Preview' }).click()
  await expect(page.frameLocator('iframe').getByText('Family run, open on Saturdays.').first()).toBeAttached()
})

test('sharing a link that opens only on this network warns first', async ({ page, context, owner }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await signIn(page, owner, 'storefront')
  await page.getByRole('button', { name: 'Share' }).click()
  await expect(page.getByRole('dialog')).toContainText('This link opens only on your network')
  await page.getByRole('button', { name: 'Continue anyway' }).click()
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(owner.business.storefront_url)
})

test('a change of time zone first says what happens to scheduled Stories', async ({ page, owner }) => {
  await owner.addCar()
  await signIn(page, owner, 'settings')
  await page.getByRole('button', { name: /New York time/ }).click()
  await expect(page.getByRole('button', { name: 'Currency: USD' })).toBeDisabled()
  await page.getByRole('button', { name: 'Time zone: New York' }).click()
  await page.getByRole('searchbox').fill('denver')
  await page.getByRole('radio', { name: /Denver/ }).click()
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await expect(page.getByText('Scheduled Stories keep the time on the clock')).toBeVisible()
  await page.getByRole('button', { name: 'Change time zone' }).click()
  await expect(page.getByRole('button', { name: /Denver time/ })).toBeVisible()
  expect((await owner.get('/business')).body.time_zone).toBe('America/Denver')
})

test('an enquiry rings the bell, and its notice opens the lead', async ({ page, owner }) => {
  await signIn(page, owner, 'settings')
  await owner
    .post(`/public/${owner.business.slug}/contacts`, { name: 'Vera Visitor', phone: '+12025550143' })
    .expect(201)
  await page.getByRole('button', { name: 'Notices, 1 unread' }).click()
  await page.getByRole('button', { name: /Vera Visitor/ }).click()
  await expect(page).toHaveURL(/\/app\/leads\/[\w-]+/)
  await expect.poll(async () => (await owner.get('/notifications')).body.unread).toBe(0)
})
