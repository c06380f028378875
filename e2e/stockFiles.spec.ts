import { readFile } from 'node:fs/promises'
import { button } from './support/button'
import { expect, signIn, test } from './support/fixtures'

const FILE = [
  'Make,Model,Year,Mileage,Price,Fuel,Transmission,Reg',
  'Volkswagen,Golf,2019,"38,852"," $8,000",Petrol,Semi-Auto,AB19 CDE',
  'Ford,Focus,2018,"51,000",POA,Diesel,Manual,',
].join('\n')

test('a spreadsheet of cars is previewed, imported and exported', async ({ page, owner }) => {
  await signIn(page, owner, 'stock')
  await button(page, 'Import from a spreadsheet').click()
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Choose a file').click()
  await (await chooser).setFiles({ name: 'lot.csv', mimeType: 'text/csv', buffer: Buffer.from(FILE) })

  await expect(page.getByText('$8,000 · 38,852 mi')).toBeVisible()
  await expect(page.getByText('Price: "POA" is not a valid value')).toBeVisible()
  await button(page, 'Import 1 row').click()
  await button(page, 'See the stock').click()
  await expect(page.getByText('Volkswagen Golf 2019').filter({ visible: true })).toBeVisible()
  await expect(page.getByText('Arrived today')).toBeHidden()

  await page.goto('/app/stock-import')
  const download = page.waitForEvent('download')
  await button(page, 'Export the stock').click()
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Volkswagen,Golf,,2019,38852,8000.00')
})

test("the owner sees what Meta's feed lacks, and completes it", async ({ page, owner }) => {
  const car = await owner.addCarWithPhoto({ color: 'Red', body_style: 'sedan' })
  const { id } = (await owner.get('/channels')).body.items.find(({ kind }: { kind: string }) => kind === 'classified_a')
  await owner.post(`/channels/${id}/connect`, { mode: 'feed' }).expect(200)
  await owner.post('/publications', { vehicle_id: car.id, channel_ids: [id] }).expect(201)
  await signIn(page, owner, 'integrations')
  await button(page, 'Feed for Meta').click()
  await expect(page.getByText('Lacks: 17-character VIN')).toBeVisible()

  await button(page, 'Complete it').click()
  await page.getByLabel('Street address').fill('100 Example Avenue')
  await page.getByLabel('State or region').fill('IL')
  await page.getByLabel('Postal code').fill('60601')
  await page.getByLabel('Map coordinates').fill('41.8781, -87.6298')
  await button(page, 'Save').click()
  await expect(page.getByText('100 Example Avenue, Exampleton, IL, 60601')).toBeVisible()

  await page.getByText('Lacks: 17-character VIN').click()
  await page.getByRole('textbox', { name: 'VIN' }).fill('JTMBFREV0FJ012345')
  await button(page, 'Save').click()
  await expect(page.getByText('JTMBFREV0FJ012345', { exact: true })).toBeVisible()
  await page.goBack()
  await expect(page.getByText('No published car lacks anything')).toBeVisible()
})
