import type { Page } from '@playwright/test'
import { button } from './support/button'
import { addSeller, expect, signIn, test, type TestMember } from './support/fixtures'
import { hang } from './support/weakSignal'

const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage))

const REMOVALS = {
  erased: (owner: TestMember, id: string) => owner.delete(`/leads/${id}`).expect(204),
  'given to a colleague': (owner: TestMember, id: string) =>
    owner.patch(`/leads/${id}`, { assigned_member_id: owner.member.id }).expect(200),
}

for (const [how, remove] of Object.entries(REMOVALS)) {
  test(`a customer who was ${how} while the app was closed leaves the device once it connects`, async ({
    page,
    owner,
  }) => {
    const seller = await addSeller(owner)
    await owner.patch('/business', { lead_assignment: 'member', lead_assignee_id: seller.member.id }).expect(200)
    const enquire = (name: string, phone: string) =>
      owner.post(`/public/${owner.business.slug}/contacts`, { name, phone, message: `I am ${name}` }).expect(201)
    await enquire('Zebulon Gone', '+12025550143')
    await enquire('Kim Kept', '+12025550144')
    const leads: any[] = (await owner.get('/leads')).body.items
    const idOf = (name: string) => leads.find((lead) => lead.name === name).id

    await signIn(page, seller, 'notices')
    await expect.poll(() => stored(page)).toContain('Zebulon')
    const box = page.getByRole('textbox', { name: 'Write a message' })
    await page.goto(`/app/leads/${idOf('Kim Kept')}/messages`)
    await box.fill('A draft for Kim')
    await expect.poll(() => stored(page)).toContain('I am Kim Kept')
    await page.goto(`/app/leads/${idOf('Zebulon Gone')}/messages`)
    await box.fill('A draft for Zebulon')
    await expect.poll(() => stored(page)).toContain('I am Zebulon Gone')
    await page.goto(`/app/leads/${idOf('Zebulon Gone')}`)
    const signal = await hang(page, /\/activities$/)
    await page.getByLabel('Add a note').fill('A note on Zebulon')
    await button(page, 'Save the note').click()
    await signal.reached()

    await page.goto('about:blank')
    await signal.drop()
    await remove(owner, idOf('Zebulon Gone'))
    await page.goto('/app/settings')
    await expect(page.getByText('Unsent work was dropped')).toBeVisible()
    await expect.poll(() => stored(page)).not.toContain('Zebulon')
    expect(await stored(page)).toContain('A draft for Kim')
  })
}
