import { expect, plainPhoto, signIn, test } from './support/fixtures'

test('an appraisal is refused an eleventh photo, and goes on with ten to an offer', async ({ page, owner }) => {
  const buffer = await plainPhoto()
  await page.goto(`/s/${owner.business.slug}`)
  await page.getByRole('link', { name: 'Sell my car' }).first().click()
  await expect(page.getByText('Up to 10 photos, JPEG or PNG, 10 MB each.')).toBeVisible()
  const fields = {
    Make: 'Honda',
    Model: 'Civic',
    Year: '2017',
    Mileage: '81000',
    'Your name': 'Ana Example',
    'Your phone': '(202) 555-0143',
  }
  for (const [label, typed] of Object.entries(fields)) {
    await page.getByLabel(label).fill(typed)
  }
  await page
    .locator('input[type=file]')
    .setInputFiles(
      Array.from({ length: 11 }, (_, place) => ({ name: `car-${place + 1}.jpg`, mimeType: 'image/jpeg', buffer })),
    )
  await expect(page.getByText('At most 10 photos. Not added: car-11.jpg.')).toBeVisible()
  await expect(page.getByRole('img', { name: /^car-/ })).toHaveCount(10)
  await page.getByRole('button', { name: 'Ask for an offer' }).click()
  await expect(page.getByText('We will look at your Honda Civic 2017')).toBeVisible()

  await signIn(page, owner, 'appraisals')
  await page.getByRole('button', { name: /Honda Civic 2017.*Ana Example/ }).click()
  await expect(page.getByRole('button', { name: /^Photo \d+ of 10$/ })).toHaveCount(10)
  await page.getByLabel('Offered value').fill('9,500')
  await page.getByRole('button', { name: 'Save offer' }).click()
  await expect(page.getByRole('radio', { name: 'Offered' })).toBeChecked()
  await page.getByRole('button', { name: 'Open lead' }).click()
  await expect(page.getByText('Offered $9,500 for their Honda Civic 2017')).toBeVisible()
})
