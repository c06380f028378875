import type { Page } from '@playwright/test'
import { addSeller, signUpAt } from '../backend/__tests__/support/client'
import { button } from './support/button'
import { clientOf, expect, PASSWORD, signIn, test } from './support/fixtures'
import { loseAnswer } from './support/weakSignal'

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true })
const row = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) })
const sheet = (page: Page) => page.getByRole('dialog')
const homeTab = (page: Page, name = 'Home') => page.getByRole('tab', { name })

test('a member changes their e-mail and password, and stays signed in through a lost answer', async ({
  page,
  owner,
}) => {
  const email = `new-${owner.member.email}`
  await signIn(page, owner, 'settings')
  await row(page, 'Account and privacy').click()
  await row(page, 'Change e-mail').click()
  await field(page, 'New e-mail').fill(email)
  await field(page, 'Your password').fill('a guess')
  await button(page, 'Save').click()
  await expect(page.getByText('This is not your password.')).toBeVisible()
  await field(page, 'Your password').fill(PASSWORD)
  await button(page, 'Save').click()
  await expect(row(page, 'Change e-mail')).toContainText(email)

  await row(page, 'Change password').click()
  await field(page, 'Current password').fill(PASSWORD)
  await field(page, 'New password').fill('another long password')
  const answer = await loseAnswer(page, /\/me\/password/)
  await button(page, 'Save').click()
  await answer.lost()
  await expect(sheet(page).getByRole('alert')).toBeVisible()
  await button(page, 'Save').click()
  await expect(page.getByText('Password changed')).toBeVisible()
  await page.reload()
  await expect(row(page, 'Change e-mail')).toContainText(email)
  await expect.poll(() => page.evaluate(() => localStorage.getItem('forecourt.refresh'))).toBeTruthy()
  await clientOf(owner.url).post('/auth/login', { email, password: 'another long password' }).expect(200)

  const opened = page.waitForEvent('popup')
  await row(page, 'Privacy').click()
  await expect((await opened).getByRole('heading', { name: 'Privacy' })).toBeVisible()
})

test('a seller is told who gets their leads, and deletes their account', async ({ page, owner }) => {
  const seller = await addSeller(owner)
  await signIn(page, seller, 'account')
  await row(page, 'Delete my account').click()
  await expect(sheet(page)).toContainText('Your leads go to Olive Owner')
  await field(page, 'Your password').fill(PASSWORD)
  await sheet(page).getByRole('button', { name: 'Delete my account' }).click()
  await expect(button(page, 'Sign in')).toBeVisible()
  await expect(page.getByText('Your account was deleted')).toBeVisible()
  expect((await owner.get('/members')).body.items).toHaveLength(1)
})

test('an invite opened from a mistaken business explains itself, and opens again once that is deleted', async ({
  page,
  owner,
}) => {
  const mistaken = await signUpAt(owner.url, { name: 'Oops Motors' })
  await addSeller(mistaken)
  const { email } = mistaken.member
  const { code } = (await owner.post('/invites', { email, role: 'seller' })).body
  await signIn(page, mistaken, `join?code=${code}`)
  await expect(page.getByText('You are signed in to Oops Motors')).toBeVisible()
  await button(page, 'Delete my account').click()
  await expect(sheet(page)).toContainText('This also deletes Oops Motors')
  await expect(sheet(page)).toContainText('Your colleague loses their account too')
  await field(page, 'Your password').fill(PASSWORD)
  await button(page, 'Delete business and account').click()
  await button(page, 'Delete for good').click()

  await expect(field(page, 'Invite code')).toHaveValue(code)
  await field(page, 'Your name').fill('Sam Second')
  await field(page, 'E-mail').fill(email)
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Join the team').click()
  await expect(homeTab(page)).toHaveAttribute('aria-selected', 'true')
  expect((await owner.get('/members')).body.items.at(-1).email).toBe(email)
})

test("an invite for someone else is accepted after signing out, and leads to that member's Home", async ({
  page,
  owner,
}) => {
  const { code } = (await owner.post('/invites', { email: `other-${owner.member.email}`, role: 'seller' })).body
  await signIn(page, owner, `join?code=${code}`)
  await button(page, 'Sign out and accept').click()
  await expect(field(page, 'Invite code')).toHaveValue(code)
  await field(page, 'Your name').fill('Sam Second')
  await field(page, 'E-mail').fill(`other-${owner.member.email}`)
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Join the team').click()
  await expect(homeTab(page)).toHaveAttribute('aria-selected', 'true')
})

test("a new device speaks the member's language, unless they pick one as they sign in", async ({ page, owner }) => {
  await owner.patch('/me', { language: 'es' }).expect(200)
  await signIn(page, owner, 'settings')
  await button(page, 'Cerrar sesión').click()

  await button(page, 'Español').click()
  await sheet(page).getByText('Português').click()
  await field(page, 'E-mail').fill(owner.member.email)
  await field(page, 'Senha').fill(PASSWORD)
  await button(page, 'Entrar').click()
  await expect(homeTab(page, 'Início')).toBeVisible()
  await expect.poll(async () => (await owner.get('/me')).body.language).toBe('pt')
})

test('at sign-up, the time zone follows the country', async ({ page }) => {
  await page.goto('/app/sign-up')
  await page.getByText(/ time · /).click()
  await sheet(page)
    .getByRole('button', { name: /Country/ })
    .click()
  await page.getByRole('searchbox').fill('Brazil')
  await page.getByText('Brazil', { exact: true }).click()
  await button(page, 'Save').click()
  await expect(page.getByText(/São Paulo time · BRL/)).toBeVisible()
})
