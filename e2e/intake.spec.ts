import { adfOf, mailOf, PLAIN_MAIL } from '../backend/__tests__/support/adf'
import { type Dovecot, startDovecot } from '../backend/__tests__/support/dovecot'
import { spawnServer } from '../backend/__tests__/support/process'
import { button } from './support/button'
import { clientOf, everyScreenFetched, expect, signIn, signUpAt, test } from './support/fixtures'
import { fill } from './support/installation'

const withMail = test.extend<{ mail: { dovecot: Dovecot; url: string } }>({
  mail: [
    async ({ browserName: _ }, use) => {
      const dovecot = await startDovecot()
      const trusting = { NODE_EXTRA_CA_CERTS: dovecot.certificate, CONNECTOR_ALLOW_HOSTS: '127.0.0.1' }
      const server = await spawnServer({ HOST: '127.0.0.1', PORT: '0', ...trusting }, ['standin.js'])
      await use({ dovecot, url: server.url })
      await server.stop()
      await dovecot.discard()
    },
    { timeout: 120_000 },
  ],
  baseURL: ({ mail }, use) => use(mail.url),
})

withMail(
  'an ADF e-mail is on Home a minute after it arrives, and other mail is a tap from a lead',
  async ({ page, mail }) => {
    const setClock = (time: string) =>
      clientOf(mail.url)
        .post('/standin/clock', { now: `2027-03-10T${time}:00Z` })
        .expect(200)
    await setClock('15:00')
    const owner = await signUpAt(mail.url)
    await owner.addCar()
    const mailbox = mail.dovecot.newMailbox()
    const { user, password, host, port } = mailbox.form

    await signIn(page, owner, 'settings')
    await page.getByText('Lead sources').click()
    await button(page, 'Connect a mailbox').click()
    await fill(page, { 'E-mail or user name': user, Password: 'wrong', 'IMAP server': host, Port: String(port) })
    await button(page, 'Connect').click()
    await expect(page.getByText('refused the user or password')).toBeVisible()
    await fill(page, { Password: password })
    await button(page, 'Connect').click()
    await expect(page.getByText('Connected', { exact: true })).toBeVisible()
    await setClock('15:00')

    await page.goto('/app')
    await expect(page.getByTestId('checklist')).toBeVisible()
    await mailbox.deliver(mailOf(adfOf()))
    await mailbox.deliver(PLAIN_MAIL)
    await setClock('15:01')
    await expect(page.getByText('Ana Example').first()).toBeVisible()

    await page.getByText('Mail to sort: ').click()
    await expect(page.getByText('Priya Sample · +1 202 555 0182 · priya@mail.example')).toBeVisible()
    await button(page, 'Make lead').click()
    await expect(page.getByText('Nothing to sort')).toBeVisible()
    await button(page, 'Open').click()
    await expect(page.getByTestId('last-word')).toContainText('Could I see it on Saturday?')
  },
)

test('a walk-in added offline keeps their source, note and first follow-up', async ({ page, owner, context }) => {
  await signIn(page, owner, 'lead-form')
  await page.getByRole('radio', { name: 'Referral' }).click()
  await everyScreenFetched(page)
  await context.setOffline(true)
  await fill(page, { Name: 'Ana Example', Phone: '2025550143' })
  await page.getByRole('textbox', { name: 'Note' }).fill('Sent by her brother')
  await page.getByRole('radio', { name: 'Tomorrow morning' }).click()
  await button(page, 'Save').click()
  await expect(page.getByText('Sent by her brother').last()).toBeVisible()
  await context.setOffline(false)

  const saved = { source_label: 'Referral', task_count: 1, last_word: { body: 'Sent by her brother' } }
  await expect.poll(async () => (await owner.get('/leads')).body.items).toMatchObject([saved])
})
