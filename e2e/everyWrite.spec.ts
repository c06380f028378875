import type { Page } from '@playwright/test'
import { addSeller, CAR, expect, signIn, signUpAt, type TestMember } from './support/fixtures'
import { addLead } from './support/leads'
import { connect } from './support/posting'
import { button, testWrites, type, type Write } from './support/everyWrite'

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

const openDeal = async (page: Page, owner: TestMember) => {
  const car = await shareCar(owner, 'Corolla')
  const partner = await signUpAt(owner.url)
  const { body: request } = await partner.post('/partnerships', { vehicle_id: car.id }).expect(201)
  await owner.patch(`/partnerships/${request.id}`, { state: 'accepted' }).expect(200)
  await signIn(page, owner, `partnerships/${request.id}`)
}

/**
 * The writes that need an answer. Those that queue, and those of Stories and proposals, are tested with their areas.
 */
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
  'closing a partnership as won': {
    prepare: (page, owner) => openDeal(page, owner).then(() => button(page, 'Close as won').click()),
    button: 'Sell the car',
    path: /^\/partnerships\//,
    showsByItself: true,
    outcome: ['/sales', { items: [{}] }],
  },
  'closing a partnership as lost': {
    prepare: openDeal,
    button: 'Close as lost',
    confirms: 'Close as lost',
    path: /^\/partnerships\//,
    showsByItself: true,
    outcome: ['/partnerships', { items: [{ state: 'closed_lost' }] }],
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
  'naming a source': {
    prepare: async (page, owner) => {
      await signIn(page, owner, 'lead-sources')
      await type(page, 'New source', 'Radio')
    },
    button: 'Add source',
    path: /^\/lead-sources$/,
    outcome: ['/lead-sources', { offered: ['Walk-in', 'Phone', 'Referral', 'Radio'] }],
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

testWrites(WRITES)
