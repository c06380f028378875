import type { Page } from '@playwright/test'
import { button } from './support/button'
import { addSeller, expect, signIn, test } from './support/fixtures'
import { addLead } from './support/leads'

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click()

const search = async (page: Page, text: string) => {
  await button(page, 'Search').click()
  await page.getByRole('searchbox').fill(text)
}

test('C11 a lead that is reassigned leaves the search of a tab that was left long ago', async ({ page, owner }) => {
  const seller = await addSeller(owner)
  const lead = await addLead(seller, 'Ana Example')
  await addLead(seller, 'Tom Sample')
  await page.clock.install()
  await signIn(page, seller, 'leads?view=list')
  await search(page, 'ana')
  await expect(page.getByTestId('lead-card')).toHaveText([/Ana Example/])
  await openTab(page, 'Home')
  await expect(button(page, 'New leads: 2')).toBeVisible()
  await page.clock.fastForward('02:00')

  await owner.patch(`/leads/${lead.id}`, { assigned_member_id: owner.member.id }).expect(200)
  await expect(button(page, 'New leads: 1')).toBeVisible()
  await page.route(/q=ana/, () => {})
  const asked = page.waitForRequest(/q=ana/)
  await openTab(page, 'Leads')
  await asked
  await expect(page.getByText('Ana Example')).toHaveCount(0)
})
