import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { expect, type Page, test as base } from '@playwright/test'
import { spawnServer } from '../../backend/__tests__/support/process'
import { button } from './button'
import { PASSWORD, plainPhoto } from './fixtures'
import { fillVehicle, pickPhotos } from './stock'

interface Installation {
  url: string
  /** The mail written to an address so far, with its quoted-printable lines joined. */
  mailTo: (address: string) => Promise<string>
}

/**
 * Each test has the server that `npm start` runs, on an empty folder.
 * `device` opens another person's browser; an error thrown in any page fails the test.
 */
export const test = base.extend<{ installation: Installation; device: () => Promise<Page> }>({
  installation: [
    async ({ browserName: _ }, use) => {
      const folder = await mkdtemp(path.join(os.tmpdir(), 'forecourt-'))
      const server = await spawnServer({
        HOST: '127.0.0.1',
        PORT: '0',
        DATA_DIR: folder,
        CONNECTOR_ALLOW_HOSTS: '127.0.0.1',
      })
      const mailTo = async (address: string) => {
        const files = await readdir(path.join(folder, 'mail')).catch(() => [])
        const mails = await Promise.all(files.map((file) => readFile(path.join(folder, 'mail', file), 'utf8')))
        return mails
          .filter((mail) => mail.includes(`To: ${address}`))
          .join('\n')
          .replace(/=\r?\n/g, '')
          .replaceAll('=3D', '=')
      }
      await use({ url: server.url, mailTo })
      await server.stop()
      await rm(folder, { recursive: true, force: true })
    },
    { timeout: 180_000 },
  ],
  baseURL: ({ installation }, use) => use(installation.url),
  device: async ({ browser, baseURL }, use) => {
    const pages: Page[] = []
    const thrown: Error[] = []
    await use(async () => {
      const page = await browser.newPage({ baseURL })
      pages.push(page.on('pageerror', (error) => thrown.push(error)))
      return page
    })
    await Promise.all(pages.map((page) => page.close()))
    expect(thrown).toEqual([])
  },
})

/** Types into text boxes, by their labels. */
export const fill = async (page: Page, fields: Record<string, string>) => {
  for (const [name, typed] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(typed)
  }
}

/** Goes to a screen of the drawer, from wherever the app is. */
export const open = async (page: Page, screen: string) => {
  const more = page.getByRole('tab', { name: 'More' })
  await expect(async () => {
    if (!(await more.isVisible())) {
      await button(page, 'Back').click({ timeout: 5000 })
    }
    await expect(more).toBeVisible({ timeout: 1000 })
  }).toPass({ timeout: 40_000 })
  await more.click()
  await page.getByRole('navigation').getByRole('button', { name: screen, exact: true }).click()
}

/** Creates a business through the sign-up form. */
export const signUp = async (page: Page, name: string, business: string) => {
  await page.goto('/app')
  await button(page, 'Create a business').click()
  await fill(page, {
    'Your name': name,
    'E-mail': emailOf(name),
    Password: PASSWORD,
    'Business name': business,
    City: 'Exampleton',
  })
  await button(page, 'Create business').click()
  await expect(page.getByTestId('checklist')).toContainText('0 of 7 done')
}

export const emailOf = (name: string) => `${name.toLowerCase().replace(' ', '.')}@example.test`

/** Fills the open vehicle form, with photos of the given colours, and saves it. */
export const enterCar = async (page: Page, paints: string[], fields: Record<string, string> = {}) => {
  await pickPhotos(
    page,
    Object.fromEntries(
      await Promise.all(paints.map(async (paint) => [`${paint}.jpg`, await plainPhoto(640, 480, paint)])),
    ),
  )
  await expect(page.getByText(`Photos · ${paints.length} of 30`)).toBeVisible()
  await fillVehicle(page)
  await fill(page, fields)
  await button(page, 'Save').click()
  await expect(button(page, 'Mark sold')).toBeVisible()
}
