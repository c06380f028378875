import type { Page } from '@playwright/test'
import { button } from './support/button'
import { clientOf, expect, PASSWORD, signIn, test } from './support/fixtures'

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true })
const title = (page: Page) => page.getByRole('heading', { level: 1 })

test.describe('on a phone in São Paulo', () => {
  test.use({ locale: 'pt-BR', timezoneId: 'America/Sao_Paulo', viewport: { width: 360, height: 740 } })

  test('signing up proposes the region and the address, and puts a taken address beside its field', async ({
    page,
    owner,
  }) => {
    await page.goto('/app')
    await button(page, 'Criar uma loja').click()
    await button(page, 'Criar loja').click()
    await expect(page.getByText('Obrigatório')).toHaveCount(6)

    await field(page, 'Seu nome').fill('Joana Exemplo')
    await field(page, 'E-mail').fill(`joana-${owner.business.slug}@example.test`)
    await field(page, 'Senha').fill(PASSWORD)
    await field(page, 'Nome da loja').pressSequentially('Garagem São João')
    await field(page, 'Cidade').fill('Exemplópolis')
    await expect(field(page, 'Endereço da vitrine')).toHaveValue('garagem-sao-joao')
    await expect(page.getByText('Horário de São Paulo · BRL · Quilômetros · Português')).toBeVisible()

    await field(page, 'Endereço da vitrine').fill(owner.business.slug)
    await button(page, 'Criar loja').click()
    await expect(field(page, 'Endereço da vitrine')).toHaveAttribute('aria-invalid', 'true')
    await field(page, 'Endereço da vitrine').fill(`${owner.business.slug}-2`)
    const answer = page.waitForResponse('**/auth/signup')
    await button(page, 'Criar loja').click()
    expect((await (await answer).json()).business).toMatchObject({
      country: 'BR',
      currency: 'BRL',
      time_zone: 'America/Sao_Paulo',
      language: 'pt',
      distance_unit: 'km',
    })
    await expect(page.getByRole('tab', { name: 'Início' })).toHaveAttribute('aria-selected', 'true')
  })
})

test('a link opened while signed out resumes after signing in, outlives a reload, and Back leads Home', async ({
  page,
  owner,
}) => {
  await page.goto('/app/team')
  await field(page, 'E-mail').fill(owner.member.email)
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Sign in').click()
  await expect(title(page)).toHaveText('Team')
  await page.reload()
  await expect(page.getByText(owner.member.email)).toBeVisible()
  await button(page, 'Back').click()
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true')
})

test('a forgotten password is reset through the e-mailed link', async ({ page, owner }) => {
  await page.goto('/app')
  await button(page, 'Forgot your password?').click()
  await field(page, 'E-mail').fill(owner.member.email)
  await button(page, 'Send the link').click()
  await expect(page.getByText('Check your e-mail')).toBeVisible()

  const { items } = (await clientOf(owner.url).get('/standin/mail')).body
  const link = /\/app\/reset\?token=\S+/.exec(items.findLast(({ to }: any) => to.includes(owner.member.email)).text)![0]
  await page.goto(link)
  await field(page, 'New password').fill('another long password')
  await button(page, 'Save and sign in').click()
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()

  await page.goto(link)
  await field(page, 'New password').fill('yet another password')
  await button(page, 'Save and sign in').click()
  await expect(page.getByRole('alert')).toContainText(/link/i)
})

test('one 401 is mended by a refresh; a refused refresh returns to Sign in', async ({ page, owner }) => {
  await signIn(page, owner, 'settings')
  const morningEmail = page.getByRole('switch', { name: 'Morning e-mail' })
  await owner.post('/standin/faults', { status: 401, path: '/me' })
  await morningEmail.click()
  await expect.poll(async () => (await owner.get('/me')).body.morning_email).toBe(!owner.member.morning_email)

  await owner.post('/standin/faults', { status: 401, path: '/auth/refresh' })
  await page.reload()
  await expect(page.getByText('Your sign-in has ended.')).toBeVisible()
})

test('without the server, the app opens on what it had, says so, and recovers by itself', async ({ page, owner }) => {
  await signIn(page, owner, 'team')
  await expect.poll(() => page.evaluate(() => localStorage.getItem('forecourt.cache'))).toContain(owner.member.email)
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  )
  await page.reload()
  await expect(page.getByRole('status')).toContainText('Offline')
  await expect(page.getByText(owner.member.email)).toBeVisible()

  await button(page, 'Invite someone').click()
  await field(page, 'E-mail').fill('later@example.test')
  await button(page, 'Send invite').click()
  await expect(page.getByText('This needs a connection.')).toBeVisible()

  await page.unrouteAll()
  await expect(page.getByText('Offline. Showing what was saved.')).toHaveCount(0)
  await button(page, 'Send invite').click()
  await expect(page.getByTestId('invite-code')).toHaveCount(1)
})

test('the language changes at once, and signing out leaves nothing of the business on the device', async ({
  page,
  owner,
}) => {
  await signIn(page, owner)
  await page.getByRole('tab', { name: 'More' }).click()
  await page.getByRole('navigation').getByRole('button', { name: 'Settings' }).click()
  await page.getByRole('radio', { name: 'Español' }).click()
  await expect(title(page)).toHaveText('Ajustes')
  await expect.poll(async () => (await owner.get('/me')).body.language).toBe('es')

  await button(page, 'Cerrar sesión').click()
  await expect(button(page, 'Entrar')).toBeVisible()
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Olive|Test Motors|refresh/)
})
