import type { Page } from '@playwright/test'
import { button, testWrites, type } from './support/everyWrite'
import { addSeller, expect, PASSWORD, signIn } from './support/fixtures'

const openRow = async (page: Page, name: string) => button(page, new RegExp(`^${name}`)).click()

testWrites({
  "one's e-mail": {
    prepare: async (page, owner) => {
      await signIn(page, owner, 'account')
      await openRow(page, 'Change e-mail')
      await type(page, 'New e-mail', `new-${owner.member.email}`)
      await type(page, 'Your password', PASSWORD)
    },
    button: 'Save',
    path: /^\/me\/email$/,
    outcome: ['/me', { email: expect.stringMatching(/^new-/) }],
  },
  "one's password": {
    prepare: async (page, owner) => {
      await signIn(page, owner, 'account')
      await openRow(page, 'Change password')
      await type(page, 'Current password', PASSWORD)
      await type(page, 'New password', 'another long password')
    },
    button: 'Save',
    path: /^\/me\/password$/,
    signsInWith: 'another long password',
    outcome: ['/me', { name: 'Olive Owner' }],
  },
  "deleting one's account": {
    prepare: async (page, owner) => {
      await signIn(page, await addSeller(owner), 'account')
      await openRow(page, 'Delete my account')
      await type(page, 'Your password', PASSWORD)
    },
    button: 'Delete my account',
    path: /^\/me\/deletion$/,
    showsByItself: true,
    outcome: ['/members', { items: [{ role: 'owner' }] }],
  },
  "one's name": {
    prepare: async (page, owner) => {
      await signIn(page, owner, 'settings')
      await button(page, /Olive Owner/).click()
      await type(page, 'Your name', 'Olive First')
    },
    button: 'Save',
    path: /^\/me$/,
    change: (page) => type(page, 'Your name', 'Olive Second'),
    outcome: ['/me', { name: 'Olive Second' }],
  },
  'the region': {
    prepare: async (page, owner) => {
      await signIn(page, owner, 'settings')
      await openRow(page, 'United States')
      await page.getByRole('dialog').getByRole('radio', { name: 'Español' }).click()
    },
    button: 'Save',
    path: /^\/business$/,
    outcome: ['/business', { language: 'es' }],
  },
  'removing a member': {
    prepare: async (page, owner) => {
      const seller = await addSeller(owner)
      await signIn(page, owner, 'team')
      await button(page, new RegExp(seller.member.name)).click()
      await button(page, 'Remove from the team').click()
      await page.getByText('They lose access at once').waitFor()
    },
    button: 'Remove from the team',
    path: /^\/members\//,
    showsByItself: true,
    outcome: ['/members', { items: [{ role: 'owner' }] }],
  },
  'deleting a car': {
    prepare: async (page, owner) => signIn(page, owner, `stock/${(await owner.addCar()).id}`),
    button: 'Delete',
    inMenu: true,
    confirms: 'Delete',
    path: /^\/vehicles\//,
    showsByItself: true,
    outcome: ['/vehicles', { items: [] }],
  },
  'an import': {
    prepare: async (page, owner) => {
      await signIn(page, owner, 'import')
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a file').click()])
      const buffer = Buffer.from('Name,Phone,Stage,Notes\nAna Example,2025550143,New,Wants a van\n')
      await chooser.setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer })
      await button(page, 'Import 1 row').waitFor()
    },
    button: /^(Import 1 row|Try again)$/,
    path: /import/,
    outcome: ['/leads', { items: [{ name: 'Ana Example' }] }],
  },
  "a sale's correction": {
    prepare: async (page, owner) => {
      await owner.post(`/vehicles/${(await owner.addCar()).id}/status`, { status: 'sold' }).expect(200)
      await signIn(page, owner, 'leads?view=report')
      await page.getByTestId('sale').getByRole('button').click()
      await type(page, 'Sale price', '21,000')
    },
    button: 'Save correction',
    path: /^\/sales\//,
    change: (page) => type(page, 'Sale price', '20,500'),
    outcome: ['/sales', { items: [{ price_cents: 2_050_000 }] }],
  },
})
