import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'
import type { TestMember } from './fixtures'

/** An address on a member's storefront. */
export const storefrontOf = ({ url, business }: TestMember, path = '') => `${url}/s/${business.slug}${path}`

/** Fills the name and phone that every form asks for. */
export const fillVisitor = async (page: Page, name = 'Vera Visitor', phone = '(202) 555-0143') => {
  await page.getByLabel('Your name').fill(name)
  await page.getByLabel('Your phone').fill(phone)
}

/** Sends an enquiry from the page that is open, and waits for its conversation. */
export const sendEnquiry = async (page: Page, message: string, name?: string) => {
  await page.getByRole('link', { name: 'Contact', exact: true }).first().click()
  await fillVisitor(page, name)
  await page.getByLabel('Message (optional)').fill(message)
  await page.getByRole('button', { name: 'Send' }).click()
  await expect(page.getByRole('log')).toContainText(message)
}

export const expectAccessible = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page }).analyze()
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' ')}`)).toEqual([])
}
