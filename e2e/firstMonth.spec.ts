import { button } from './support/button'
import { expect, signIn, test } from './support/fixtures'
import { addLead, moveLead } from './support/leads'

test('customers imported with a stage of their own are in the list that opens', async ({ page, owner }) => {
  await signIn(page, owner, 'import')
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a file').click()])
  const buffer = Buffer.from('Name,Phone,Status\nIda Example,2025550101,Contacted\n')
  await chooser.setFiles({ name: 'customers.csv', mimeType: 'text/csv', buffer })
  await button(page, 'Import 1 row').click()
  await button(page, 'See the customers').click()
  await expect(page.getByTestId('lead-card')).toContainText('Ida Example')
})

test('a board whose leads all closed long ago leads to them', async ({ page, owner, standin }) => {
  await standin.setClock('2027-03-01T15:00:00Z')
  await moveLead(owner, await addLead(owner, 'Ana Example'), 'lost', { reason: 'Comprou em outro lugar' })
  await standin.setClock('2027-04-15T15:00:00Z')
  await signIn(page, owner, 'leads')
  await expect(page.getByText('No open leads')).toBeVisible()
  await button(page, 'See the list').click()
  await expect(page.getByTestId('lead-card')).toContainText(/Ana Example.*Bought elsewhere/)
})

test("a toast lies between a lead's content and its note box", async ({ page, owner }) => {
  const lead = await addLead(owner, 'Ana Example')
  await signIn(page, owner, `leads/${lead.id}`)
  await button(page, 'Mark as lost').click()
  await page.getByRole('dialog').getByText('Bought elsewhere').click()

  const noteBox = (await page.getByLabel('Add a note').boundingBox())!
  const gapUnderToast = async () => {
    const toast = (await page.getByRole('alert').boundingBox())!
    return noteBox.y - (toast.y + toast.height)
  }
  await expect.poll(gapUnderToast).toBeLessThan(40)
  await expect.poll(gapUnderToast).toBeGreaterThan(0)
})
