import type { Page } from '@playwright/test'
import { button } from './support/button'
import { expect, plainPhoto, signIn, test } from './support/fixtures'
import { activitiesOf, addLead } from './support/leads'
import { fillVehicle, pickPhotos } from './support/stock'

/**
 * Loses the network at the next POST to a path, until `restore`.
 * The app's own files still load, as they would from a phone's storage.
 */
const loseNetworkAt = async (page: Page, path: RegExp, moment: 'before' | 'after') => {
  let state: 'armed' | 'lost' | 'back' = 'armed'
  let arrived: any
  let cut = false
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    async (route, request) => {
      if (state === 'armed' && request.method() === 'POST' && path.test(new URL(request.url()).pathname)) {
        state = 'lost'
        arrived = moment === 'after' ? await (await route.fetch()).json() : null
        cut = true
      } else if (state !== 'lost') {
        return route.continue()
      }
      return route.abort('internetdisconnected')
    },
  )
  return {
    /** Answers what the server said that the app never heard. */
    lost: async () => {
      await expect.poll(() => cut).toBe(true)
      return arrived
    },
    restore: () => {
      state = 'back'
    },
  }
}

for (const moment of ['before', 'after'] as const) {
  test.describe(`the network is lost ${moment} the server has`, () => {
    test('a photo: the car arrives once, with each photo once', async ({ page, owner }) => {
      await signIn(page, owner, 'vehicle-form')
      await fillVehicle(page)
      const network = await loseNetworkAt(page, /^\/media$/, moment)
      await pickPhotos(page, { 'front.jpg': await plainPhoto(), 'back.jpg': await plainPhoto(640, 480, '#1565C0') })
      const unheard = await network.lost()
      await expect(page.getByText('2 photos are not uploaded yet')).toBeVisible()
      await button(page, 'Save').click()
      await expect(page.getByText('Pending', { exact: true })).toBeVisible()

      network.restore()
      await expect(page.getByText('Pending', { exact: true })).toHaveCount(0, { timeout: 45_000 })
      const first = moment === 'after' ? { storage_key: unheard.storage_key } : {}
      expect((await owner.get('/vehicles')).body.items).toMatchObject([
        { photos: [{ position: 0, ...first }, { position: 1 }] },
      ])
    })

    test('a note: it outlives a restart and shows once', async ({ page, owner }) => {
      const lead = await addLead(owner, 'Ana Example')
      await signIn(page, owner, `leads/${lead.id}`)
      await page.getByLabel('Add a note').fill('Wants the blue one')
      await expect.poll(() => page.evaluate(() => localStorage.getItem('forecourt.cache'))).toContain('Ana Example')
      const network = await loseNetworkAt(page, /\/activities$/, moment)
      await button(page, 'Save the note').click()
      await network.lost()
      const note = page.getByTestId('entry').filter({ hasText: 'Wants the blue one' })
      await page.reload()
      await expect(note).toContainText('Pending')
      expect(await activitiesOf(owner, lead, 'note')).toHaveLength(moment === 'after' ? 1 : 0)

      network.restore()
      await expect(note.filter({ hasText: 'Pending' })).toHaveCount(0, { timeout: 45_000 })
      await expect(note).toHaveCount(1)
      expect(await activitiesOf(owner, lead, 'note')).toHaveLength(1)
    })

    test('a token refresh: nobody is signed out, then or at the next start', async ({ page, owner }) => {
      const lead = await addLead(owner, 'Ana Example')
      await signIn(page, owner, `leads/${lead.id}`)
      await page.getByLabel('Add a note').fill('Written as the token ran out')
      const network = await loseNetworkAt(page, /^\/auth\/refresh$/, moment)
      await owner.post('/standin/faults', { status: 401, path: `/leads/${lead.id}/activities` }).expect(200)
      await button(page, 'Save the note').click()
      await network.lost()
      const note = page.getByTestId('entry').filter({ hasText: 'Written as the token ran out' })
      await expect(page.getByRole('status')).toContainText(/No connection|Offline/)
      await expect(note).toHaveCount(1)

      // A start has no access token, so it must refresh with the token whose successor it never got.
      network.restore()
      await page.reload()
      await expect.poll(() => activitiesOf(owner, lead, 'note'), { timeout: 45_000 }).toHaveLength(1)
      await owner.patch(`/leads/${lead.id}`, { name: 'Ana Renamed' }).expect(200)
      await page.reload()
      await expect(page.getByText('Ana Renamed').first()).toBeVisible()
      await expect(note).toHaveCount(1)
    })
  })
}
