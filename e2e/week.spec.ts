import { expect, type Page } from '@playwright/test'
import { type Provider, startProvider } from '../backend/src/standin/provider'
import { button } from './support/button'
import { everyScreenFetched, PASSWORD, plainPhoto } from './support/fixtures'
import { emailOf, enterCar, fill, open, signUp, test } from './support/installation'
import { shown } from './support/posting'
import { fillVisitor } from './support/storefront'

const STOREFRONT = '/s/sample-motors'

let provider: Provider
test.beforeAll(async () => {
  provider = await startProvider()
})
test.afterAll(() => provider.stop())

const inDialog = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').last().getByRole('button', { name, exact: true })

const openLead = async (page: Page, name: string) => {
  await open(page, 'Home')
  await button(page, 'Find a customer').click()
  await page.getByRole('searchbox').fill(name)
  await inDialog(page, new RegExp(name)).click()
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible()
}

const openCar = async (page: Page, title: string) => {
  await open(page, 'Stock')
  await button(page, new RegExp(title)).click()
}

const connect = async (owner: Page, label: string) => {
  await shown(owner, 'channel-social_a').getByRole('button', { name: label, exact: true }).click()
  await fill(owner, { 'Connector address': provider.url, Secret: provider.view().secret })
  await inDialog(owner, 'Connect').click()
  await expect(shown(owner, 'channel-social_a')).toContainText('Connected')
}

test("a dealer's week, on the real server and through the screens alone", async ({ device, installation }) => {
  test.setTimeout(600_000)
  const [owner, sam, tess] = [await device(), await device(), await device()]

  await test.step('the owner opens the store, and two sellers join by their mailed codes', async () => {
    await signUp(owner, 'Olive Owner', 'Sample Motors')
    await button(owner, 'Invite your team').click()
    for (const [name, seller] of [
      ['Sam Seller', sam],
      ['Tess Trader', tess],
    ] as const) {
      await button(owner, 'Invite someone').click()
      await fill(owner, { 'E-mail': emailOf(name) })
      await button(owner, 'Send invite').click()
      await expect.poll(() => installation.mailTo(emailOf(name))).toContain('/app/join?code=')
      await seller.goto(/\S+\/app\/join\?code=\S+/.exec(await installation.mailTo(emailOf(name)))![0])
      await fill(seller, { 'Your name': name, 'E-mail': emailOf(name), Password: PASSWORD })
      await button(seller, 'Join the team').click()
      await expect(button(owner, new RegExp(name))).toBeVisible()
    }
    await open(owner, 'Booking hours')
    await button(owner, 'Add hours').click()
    await inDialog(owner, 'Save').click()
    await expect(button(owner, /9:00 AM–6:00 PM/)).toHaveCount(5)
  })

  await test.step('cars are entered, and customers imported', async () => {
    const cars: Record<string, string>[] = [
      {},
      { Year: '2022', Price: '23,500' },
      { Make: 'Ford', Model: 'Ranger', Price: '40,000' },
    ]
    for (const fields of cars) {
      await open(owner, 'Stock')
      await button(owner, 'Add vehicle').first().click()
      await owner.getByRole('switch', { name: 'Open to partners' }).click()
      await enterCar(owner, ['teal'], fields)
    }
    await open(owner, 'Home')
    await button(owner, 'Import').click()
    const [chooser] = await Promise.all([owner.waitForEvent('filechooser'), button(owner, 'Choose a file').click()])
    await chooser.setFiles({
      name: 'customers.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('Name,Phone\nIda Imported,2025550101\nIvo Imported,2025550102\n'),
    })
    await owner.getByRole('radio', { name: 'Contacted' }).click()
    await button(owner, 'Import 2 rows').click()
    await button(owner, 'See the customers').click()
    await expect(shown(owner, 'lead-card')).toHaveText([/Contacted/, /Contacted/])
  })

  await test.step("the week's Stories are planned", async () => {
    await open(owner, 'Integrations')
    await connect(owner, 'Use a connector')
    await open(owner, 'Stories')
    await button(owner, 'Next week').click()
    await button(owner, 'Fill my week').click()
    await button(owner, /^Schedule \d+ Stories$/).click()
    await open(owner, 'Integrations')
    await expect(shown(owner, 'channel-social_a')).toContainText(/\d+ Stories scheduled/)
  })

  const visitor = await device()
  await test.step('three visitors want the same car; one books a test drive and offers a trade-in', async () => {
    for (const [name, phone] of [
      ['Cleo Caller', '2025550145'],
      ['Ben Browser', '2025550144'],
      ['Ana Asker', '2025550143'],
    ]) {
      const page = name === 'Ana Asker' ? visitor : await device()
      await page.goto(STOREFRONT)
      await page.getByRole('link', { name: /Corolla.*2021/s }).click()
      await page.getByRole('link', { name: 'Contact', exact: true }).first().click()
      await fillVisitor(page, name, phone)
      await page.getByLabel('Message (optional)').fill('Is it still available?')
      await button(page, 'Send').click()
      await expect(page.getByRole('log')).toContainText('Is it still available?')
    }
    await visitor.goto(`${STOREFRONT}/book`)
    await visitor
      .getByRole('radio', { name: /^\d+:\d\d [AP]M$/ })
      .last()
      .check()
    await fillVisitor(visitor, 'Ana Asker')
    await button(visitor, 'Request this time').click()
    await expect(visitor.getByRole('heading', { name: 'Request sent' })).toBeVisible()

    await visitor.goto(`${STOREFRONT}/sell`)
    await visitor.getByRole('radio', { name: 'Trade it in' }).check()
    await fill(visitor, { Make: 'Honda', Model: 'Fit', Year: '2015', 'Mileage (mi)': '91,000' })
    await fillVisitor(visitor, 'Ana Asker')
    await visitor
      .locator('input[type=file]')
      .setInputFiles({ name: 'fit.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto() })
    await button(visitor, 'Ask for an offer').click()
    await expect(visitor.getByRole('status')).toContainText('Honda Fit 2015')
    await visitor.goto(`${STOREFRONT}/conversation`)
  })

  await test.step('the owner hands the leads out', async () => {
    for (const [lead, seller] of [
      ['Ana Asker', 'Sam Seller'],
      ['Ben Browser', 'Tess Trader'],
    ] as const) {
      await openLead(owner, lead)
      await button(owner, /^Seller: /).click()
      await owner.getByRole('radio', { name: seller }).click()
      await expect(button(owner, `Seller: ${seller}`)).toBeVisible()
    }
    await expect(button(sam, 'New leads: 1')).toBeVisible()
    await expect(button(tess, 'New leads: 1')).toBeVisible()
  })

  await test.step('one seller works offline while the other answers, appraises and proposes', async () => {
    await openLead(tess, 'Ben Browser')
    await everyScreenFetched(tess)
    await tess.context().setOffline(true)
    await tess.getByLabel('Add a note').fill('Will decide with his partner')
    await button(tess, 'Save the note').click()
    const note = tess.getByTestId('entry').filter({ hasText: 'Will decide with his partner' })
    await expect(note).toContainText('Pending')

    await openLead(sam, 'Ana Asker')
    await button(sam, 'Messages').click()
    await fill(sam, { 'Write a message': 'It is. See you at the visit.' })
    await button(sam, 'Send').click()
    await expect(visitor.getByRole('log')).toContainText('See you at the visit.')
    await button(sam, 'Back').click()
    await button(sam, 'Confirm').click()
    await expect(shown(sam, 'appointment')).toContainText('Confirmed')
    await button(sam, /Honda Fit 2015/)
      .first()
      .click()
    await sam.getByLabel('Offered value').fill('6,000')
    await button(sam, 'Save offer').click()
    await expect(sam.getByRole('radio', { name: 'Offered' })).toBeChecked()
    await button(sam, 'Back').click()
    await button(sam, /^Add a proposal/).click()
    await sam.getByText('Trade in Honda Fit 2015 for $6,000').click()
    await fill(sam, { Price: '20,400', 'Monthly rate': '0' })
    await button(sam, 'Save as proposal').click()
    await button(sam, 'Save proposal').click()
    await expect(sam.getByText('48 × $300').last()).toBeVisible()

    await tess.context().setOffline(false)
    await expect(note).not.toContainText('Pending', { timeout: 45_000 })
    await expect(note).toHaveCount(1)
  })

  await test.step('a price drop tells each seller whom to call', async () => {
    await openCar(owner, 'Corolla 2021')
    await button(owner, 'Edit').click()
    await fill(owner, { Price: '20,900' })
    await owner.getByRole('radio', { name: 'Price drop' }).click()
    await button(owner, 'Save').click()
    await expect(tess.getByTestId('next-step')).toContainText('$20,900')
  })

  await test.step('a channel is lost, and its Stories come back with it', async () => {
    await open(owner, 'Integrations')
    const channel = shown(owner, 'channel-social_a')
    provider.script({ revoked: true })
    await channel.getByRole('button', { name: 'Check', exact: true }).click()
    await expect(channel).toContainText(/Stories will not go out/)
    await open(owner, 'Home')
    await expect(button(owner, /^Failed publications: [1-9]/)).toBeVisible()

    provider.script({ revoked: false })
    await open(owner, 'Integrations')
    await connect(owner, 'Reconnect')
    await channel.getByRole('button', { name: 'Restore' }).click()
    // Run just before a Story's time, that one is too near to restore.
    await owner.addLocatorHandler(button(owner, 'Use this time'), (offer) => offer.click())
    await expect(channel.getByRole('button', { name: 'Restore' })).toHaveCount(0)
    await open(owner, 'Home')
    await expect(button(owner, 'Failed publications: 0')).toBeVisible()
  })

  await test.step('the car sells to one of the three, and the others are offered a similar one', async () => {
    await button(sam, 'Accepted').click()
    await inDialog(sam, 'Confirm sale').click()
    await expect(tess.getByTestId('next-step')).toContainText(/sold/i)
    await button(tess, 'Add Toyota Corolla 2022').click()
    await expect(tess.getByTestId('cars')).toContainText('Toyota Corolla 2022')

    await openLead(owner, 'Cleo Caller')
    await button(owner, 'Mark as lost').click()
    await owner.getByRole('dialog').getByText('Bought elsewhere').click()
    await expect(button(owner, 'New opportunity')).toBeVisible()

    await visitor.goto(STOREFRONT)
    await expect(visitor.getByRole('link', { name: /Corolla/ })).toHaveText([/2022/])
  })

  await test.step('a partner brings a buyer, and is owed the commission', async () => {
    await open(owner, 'Partnerships')
    await owner.getByRole('tab', { name: 'My terms' }).click()
    await owner.getByRole('switch', { name: 'Share my cars with partners' }).click()
    await owner.getByLabel('Commission').fill('3')
    await button(owner, 'Save').click()
    await expect(owner.getByText('Saved', { exact: true })).toBeVisible()
    await owner.getByRole('tab', { name: 'Requests and deals' }).click()

    const partner = await device()
    await signUp(partner, 'Pat Partner', 'Example Autos')
    await open(partner, 'Partnerships')
    await partner.getByRole('tab', { name: 'Partner stock' }).click()
    await button(partner, /Ford Ranger/).click()
    await inDialog(partner, 'Request partnership').click()

    await button(owner, /Ford Ranger.*Example Autos/).click()
    await button(owner, 'Accept').click()
    await button(owner, 'Close as won').click()
    await button(owner, 'Sell the car').click()
    await expect(partner.getByText('$1,200 due').last()).toBeVisible()
  })

  await test.step('a seller leaves, and a colleague takes the lead with its notes', async () => {
    await open(owner, 'Team')
    await button(owner, /Tess Trader/).click()
    await button(owner, 'Remove from the team').click()
    await button(owner, /^Who takes their leads/).click()
    await owner.getByRole('radio', { name: 'Sam Seller' }).click()
    await button(owner, 'Remove from the team').click()
    await expect(tess.getByText('Your sign-in has ended.')).toBeVisible()
    await openLead(sam, 'Ben Browser')
    await expect(sam.getByTestId('entry').filter({ hasText: 'Will decide with his partner' })).toContainText(
      'Tess Trader',
    )
  })

  await test.step('the report adds the week up', async () => {
    await open(owner, 'Leads')
    await owner.getByRole('tab', { name: 'Report' }).click()
    await expect(owner.getByText('$60,400').first()).toBeVisible()
    await expect(owner.getByText('Bought elsewhere')).toBeVisible()
  })
})
