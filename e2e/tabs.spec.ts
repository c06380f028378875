import type { Page } from '@playwright/test'
import { button } from './support/button'
import { addSeller, expect, signIn, test } from './support/fixtures'
import { addLead } from './support/leads'

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click()

const search = async (page: Page, text: string) => {
  await button(page, 'Search').click()
  await page.getByRole('searchbox').fill(text)
}

test("Home's count opens the leads that it counted, whatever the tab was narrowed by before", async ({
  page,
  owner,
}) => {
  await addLead(owner, 'Ana Example')
  await addLead(owner, 'Tom Sample')
  await signIn(page, owner)
  const cards = page.getByTestId('lead-card')

  await button(page, 'New leads: 2').click()
  await search(page, 'ana')
  await expect(cards).toHaveCount(1)
  await button(page, 'Filter').click()
  await page.getByRole('radio', { name: 'Storefront' }).click()
  await button(page, 'Done').click()
  await openTab(page, 'Home')
  await openTab(page, 'Leads')
  await expect(page.getByRole('searchbox')).toHaveValue('ana')
  await expect(page.getByText('Nothing matches')).toBeVisible()

  await openTab(page, 'Home')
  await button(page, 'New leads: 2').click()
  await expect(cards).toHaveCount(2)
  await expect(page.getByRole('searchbox')).toHaveCount(0)
})

test('a lead that is reassigned leaves the search of a tab that was left long ago', async ({ page, owner }) => {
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

test.describe('at a desk, from a screen over Home', () => {
  test.use({ viewport: { width: 1280, height: 800 } })
  const choose = (page: Page, name: string) => button(page.getByRole('navigation'), name).click()

  test("a tab opens with Home behind it for the browser's Back", async ({ page, owner }) => {
    await signIn(page, owner)
    await choose(page, 'Agenda')
    await expect(page).toHaveURL('/app/agenda')
    await choose(page, 'Leads')
    await expect(page).toHaveURL('/app/leads')
    await page.goBack()
    await expect(button(page, 'New leads: 0')).toBeVisible()
  })

  test('a tab opens only if the unsaved form is given up for it', async ({ page, owner }) => {
    const leaveForStock = async (answer: string) => {
      await page.goto('/app/lead-form')
      await page.getByLabel('Name').fill('Ana Example')
      await choose(page, 'Stock')
      await button(page, answer).click()
    }
    await signIn(page, owner)
    await leaveForStock('Discard')
    await expect(page).toHaveURL('/app/stock')

    await leaveForStock('Keep editing')
    await button(page, 'Back').click()
    await button(page, 'Discard').click()
    await expect(button(page, 'New leads: 0')).toBeVisible()
    await expect(page).toHaveURL('/app')
  })
})
