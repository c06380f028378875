import { readFile } from 'node:fs/promises'
import { expect, signIn, test } from './support/fixtures'

test('an owner previews a file, re-maps a column, imports it and exports the leads', async ({ page, owner }) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true })
  const choose = async (label: string, name: string, content: string) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(label).last().click()])
    await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content, 'latin1') })
  }
  await signIn(page, owner, 'import')
  await choose('Choose a file', 'list.xlsx', 'PK\x03\x04'.padEnd(500, '\0'))
  await expect(page.getByText(/is a workbook/)).toBeVisible()

  await choose(
    'Choose another file',
    'list.csv',
    'Name;Who;Phone\nCorolla;Conceição Example;2025550143\nCivic;Tom Sample;2.02555E+09\n',
  )
  await expect(page.getByText(/rounded the phone/)).toBeVisible()
  await expect(page.getByText('Row 3')).toBeVisible()
  await button('Who: Leave out').click()
  await page.getByRole('radio', { name: 'Name', exact: true }).click()
  await expect(page.getByText('Conceição Example', { exact: true })).toBeVisible()
  expect((await owner.get('/leads')).body.items).toEqual([])

  await button('Import 1 row').click()
  await expect(page.getByText('The import is finished')).toBeVisible()
  await button('See the customers').click()
  await expect(page.getByText('Conceição Example')).toBeVisible()

  await page.goto('/app/import')
  const [download] = await Promise.all([page.waitForEvent('download'), button('Export all leads').click()])
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFName,Phone,.*\r\nConceição Example,'\+12025550143,/,
  )
})
