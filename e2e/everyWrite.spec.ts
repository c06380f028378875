import type { Page } from '@playwright/test'
import { addSeller, CAR, expect, signIn, signUpAt, test, type TestMember } from './support/fixtures'
import { addLead } from './support/leads'
import { connect, MONDAY } from './support/posting'
import { hang, loseAnswer } from './support/weakSignal'

interface Write {
  /** Opens the screen and fills it in. */
  prepare: (page: Page, owner: TestMember) => Promise<unknown>
  button: string | RegExp
  path: RegExp
  /** What the user changes after the lost answer. Without it they tap again as it is. */
  change?: (page: Page) => Promise<unknown>
  /** The live event of the write takes its button away, so there is no second tap. */
  showsByItself?: true
  /** What an address answers once the write has had exactly one effect. */
  outcome: [address: string, answer: object]
}

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last()
const type = (page: Page, name: string, text: string) => page.getByRole('textbox', { name }).fill(text)
const visitor = { name: 'Ana Example', phone: '2025550143' }
const hours = { weekday: 2, start_time: '10:00', end_time: '13:00', slot_minutes: 60 }

const openVisit = async (page: Page, owner: TestMember) => {
  await owner.put('/availability', { items: [hours] }).expect(200)
  const visit = { ...visitor, kind: 'visit', starts_at: '2027-03-02T15:00:00Z' }
  await owner.post(`/public/${owner.business.slug}/appointments`, visit).expect(201)
  await signIn(page, owner, 'agenda')
  await button(page, 'Later').click()
}

const shareCar = async (dealer: TestMember, model: string) => {
  await dealer.put('/partner-terms', { enabled: true, commission_pct: 3 }).expect(200)
  return dealer.addCar({ model, partner_eligible: true })
}

/** The writes that need an answer. Those that queue, and those of Stories and proposals, are tested with their areas. */
const WRITES: Record<string, Write> = {
  'a new follow-up plan': {
    prepare: async (page, owner) => {
      await signIn(page, owner, 'settings/follow-up-plans')
      await button(page, 'New plan').click()
      await type(page, 'Name', 'Winter')
      await type(page, 'Step 1', 'Ring')
    },
    button: 'Save',
    path: /^\/follow-up-plans$/,
    outcome: ['/follow-up-plans', { items: [{}, {}, {}, { name: 'Winter' }] }],
  },
  'losing many leads': {
    prepare: async (page, owner) => {
      await addLead(owner, 'Ana Example')
      await addLead(owner, 'Ben Example')
      await signIn(page, owner, 'leads?view=list')
      await button(page, 'Select all').click()
      await button(page, /^\W*Lost$/).click()
      await page.getByRole('dialog').getByRole('textbox').fill('Old')
    },
    button: 'Mark as lost',
    path: /^\/leads\/bulk$/,
    outcome: ['/leads?stage=lost', { items: [{ lost_reason: 'Old' }, { lost_reason: 'Old' }] }],
  },
  'storefront settings': {
    prepare: (page, owner) => signIn(page, owner, 'storefront').then(() => type(page, 'About', 'Family run.')),
    button: 'Save',
    path: /^\/business$/,
    outcome: ['/business', { about: 'Family run.' }],
  },
  'an invite': {
    prepare: async (page, owner) => {
      await signIn(page, owner, 'team')
      await button(page, 'Invite someone').click()
      await type(page, 'E-mail', 'first@example.test')
    },
    button: 'Send invite',
    path: /^\/invites$/,
    change: (page) => type(page, 'E-mail', 'second@example.test'),
    outcome: ['/invites', { items: [{ email: 'first@example.test' }] }],
  },
  "a member's rights": {
    prepare: async (page, owner) => {
      const seller = await addSeller(owner)
      await signIn(page, owner, 'team')
      await button(page, new RegExp(seller.member.name)).click()
      await page.getByRole('switch', { name: 'Sees all leads' }).click()
    },
    button: 'Save',
    path: /^\/members\//,
    showsByItself: true,
    outcome: [
      '/members',
      { items: expect.arrayContaining([expect.objectContaining({ role: 'seller', see_all: true })]) },
    ],
  },
  'a saved reply': {
    prepare: async (page, owner) => {
      await signIn(page, owner, 'saved-replies')
      await button(page, 'Add a reply').click()
      await type(page, 'Short name', 'Thanks')
      await type(page, 'Text', 'Thank you')
    },
    button: 'Save',
    path: /^\/saved-replies$/,
    change: (page) => type(page, 'Text', 'Many thanks'),
    outcome: ['/saved-replies', { items: [...Array(6).fill({}), { title: 'Thanks' }] }],
  },
  'the chatbot': {
    prepare: (page, owner) => signIn(page, owner, 'integrations/chatbot').then(() => type(page, 'Greeting', 'Hello')),
    button: 'Save',
    path: /^\/chatbot$/,
    outcome: ['/chatbot', { greeting: 'Hello' }],
  },
  'partner terms': {
    prepare: async (page, owner) => {
      await signIn(page, owner, 'partnerships')
      await page.getByRole('tab', { name: 'My terms' }).click()
      await page.getByLabel('Commission').fill('3')
    },
    button: 'Save',
    path: /^\/partner-terms$/,
    outcome: ['/partner-terms', { commission_pct: 3 }],
  },
  'a partnership request': {
    prepare: async (page, owner) => {
      await shareCar(await signUpAt(owner.url), 'Oddity')
      await signIn(page, owner, 'partnerships?tab=stock')
      await page.getByLabel('Search make, model or year').fill('oddity')
      await button(page, /Oddity/).click()
    },
    button: 'Request partnership',
    path: /^\/partnerships$/,
    outcome: ['/partnerships', { items: [{ state: 'requested' }] }],
  },
  'accepting a partnership': {
    prepare: async (page, owner) => {
      const car = await shareCar(owner, 'Corolla')
      const partner = await signUpAt(owner.url)
      const { body: request } = await partner.post('/partnerships', { vehicle_id: car.id }).expect(201)
      await signIn(page, owner, `partnerships/${request.id}`)
    },
    button: 'Accept',
    path: /^\/partnerships\//,
    showsByItself: true,
    outcome: ['/partnerships', { items: [{ state: 'accepted' }] }],
  },
  'booking hours': {
    prepare: (page, owner) => signIn(page, owner, 'availability').then(() => button(page, 'Add hours').click()),
    button: 'Save',
    path: /^\/availability$/,
    outcome: ['/availability', { items: [1, 2, 3, 4, 5].map((weekday) => ({ weekday })) }],
  },
  'an appointment': {
    prepare: async (page, owner) => {
      await signIn(page, owner, `leads/${(await addLead(owner, 'Ana Example')).id}/book`)
      await page.getByLabel('Time', { exact: true }).fill('15:00')
    },
    button: 'Book',
    path: /^\/appointments$/,
    change: (page) => page.getByLabel('Time', { exact: true }).fill('17:00'),
    outcome: ['/appointments', { items: [{ starts_at: '2027-03-01T20:00:00.000Z' }] }],
  },
  'confirming a visit': {
    prepare: openVisit,
    button: 'Confirm',
    path: /^\/appointments\//,
    showsByItself: true,
    outcome: ['/appointments', { items: [{ state: 'confirmed' }] }],
  },
  'moving a visit': {
    prepare: async (page, owner) => {
      await openVisit(page, owner)
      await button(page, /Ana Example/).click()
      await button(page, 'Reschedule').click()
      await page.getByLabel('Time', { exact: true }).fill('15:00')
    },
    button: 'Save',
    path: /^\/appointments\//,
    outcome: ['/appointments', { items: [{ starts_at: '2027-03-02T20:00:00.000Z' }] }],
  },
  "an offer for a visitor's car": {
    prepare: async (page, owner) => {
      await owner.post(`/public/${owner.business.slug}/appraisals`, { ...visitor, ...CAR, intent: 'sell' }).expect(201)
      await signIn(page, owner, `appraisals/${(await owner.get('/appraisals')).body.items[0].id}`)
      await page.getByLabel('Offered value').fill('9,500')
    },
    button: 'Save offer',
    path: /^\/appraisals\//,
    outcome: ['/appraisals', { items: [{ offered_cents: 950_000 }] }],
  },
  'reserving a car': {
    prepare: async (page, owner) => signIn(page, owner, `stock/${(await owner.addCar()).id}`),
    button: 'Reserve',
    path: /\/status$/,
    showsByItself: true,
    outcome: ['/vehicles', { items: [{ status: 'reserved' }] }],
  },
  'selling a car': {
    prepare: async (page, owner) => {
      await signIn(page, owner, `stock/${(await owner.addCar()).id}`)
      await button(page, 'Mark sold').click()
    },
    button: 'Confirm sale',
    path: /\/status$/,
    showsByItself: true,
    outcome: ['/sales', { items: [{}] }],
  },
  'publishing an ad': {
    prepare: async (page, owner) => {
      await connect(owner, 'manual')
      await signIn(page, owner, `stock/${(await owner.addCarWithPhoto()).id}/publish`)
    },
    button: /^Publish on/,
    path: /^\/publications$/,
    showsByItself: true,
    outcome: ['/publications', { items: [{}] }],
  },
}

for (const [name, write] of Object.entries(WRITES)) {
  test(`${name}: a hanging request and a lost answer lose nothing and double nothing`, async ({
    page,
    owner,
    standin,
  }) => {
    await standin.setClock(MONDAY)
    await write.prepare(page, owner)
    const save = button(page, write.button)

    const signal = await hang(page, write.path)
    await save.click()
    await signal.reached()
    await signal.drop()
    await expect(page.getByText('The server took too long to answer').first()).toBeVisible()

    const answer = await loseAnswer(page, write.path)
    await save.click()
    await answer.lost()
    if (!write.showsByItself) {
      await expect(save).toHaveAttribute('aria-busy', 'false')
      await write.change?.(page)
      const accepted = page.waitForResponse(
        (response) =>
          response.ok() && response.request().method() !== 'GET' && write.path.test(new URL(response.url()).pathname),
      )
      await save.click()
      await accepted
    }
    const [address, expected] = write.outcome
    expect((await owner.get(address).expect(200)).body).toMatchObject(expected)
  })
}
