import { once } from 'node:events'
import http from 'node:http'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'
import type { Page } from '@playwright/test'
import { button } from './support/button'
import { test as base, expect, signIn } from './support/fixtures'
import { activitiesOf, addLead } from './support/leads'

interface Site {
  url: string
  reaches: 'everything' | 'only the files' | 'nothing'
  /** Whether it serves a later release, whose page carries a mark. */
  released: boolean
}

const asLaterRelease = (path: string, text: string) =>
  path === '/app/sw.js'
    ? text.replace(/revision:"/g, 'revision:"later')
    : text.replace('<body>', '<body data-release="later">')

/** The server behind a relay, since a browser's own switches do not reach all of a service worker's requests. */
const test = base.extend<{ site: Site }>({
  serviceWorkers: 'allow',
  site: async ({ standin }, use) => {
    const site: Site = { url: '', reaches: 'everything', released: false }
    const relay = http.createServer((request, response) => {
      const { pathname } = new URL(request.url!, standin.url)
      if (site.reaches === 'nothing' || (site.reaches === 'only the files' && !pathname.startsWith('/app/'))) {
        return void response.destroy()
      }
      const headers = { ...request.headers, 'accept-encoding': 'identity', 'if-none-match': '' }
      delete headers['if-modified-since']
      const forwarded = http.request(standin.url + request.url, { method: request.method, headers }, async (answer) => {
        const body = await buffer(answer)
        const changes = site.released && ['/app/sw.js', '/app/index.html'].includes(pathname)
        delete answer.headers['content-length']
        response.writeHead(answer.statusCode!, answer.headers)
        response.end(changes ? asLaterRelease(pathname, body.toString()) : body)
      })
      request.pipe(forwarded).on('error', () => response.destroy())
    })
    await once(relay.listen(0, '127.0.0.1'), 'listening')
    site.url = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`
    await use(site)
    relay.closeAllConnections()
    relay.close()
  },
})

const kept = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated')

test('a browser can install the app, and asks each time for the files whose names outlast a release', async ({
  page,
}) => {
  await page.goto('/app/')
  const browser = await page.context().newCDPSession(page)
  const { errors, data } = await browser.send('Page.getAppManifest')
  expect(errors).toEqual([])
  const manifest = JSON.parse(data!)
  expect(manifest).toMatchObject({ name: 'Forecourt', display: 'standalone', start_url: '/app/', scope: '/app' })
  expect(manifest.icons.map(({ sizes }: { sizes: string }) => sizes)).toEqual(['192x192', '512x512', '512x512'])

  const icons = manifest.icons.map(({ src }: { src: string }) => src)
  for (const file of ['sw.js', 'manifest.webmanifest', 'index.html', ...icons]) {
    const answer = await page.request.get(`/app/${file}`)
    expect([file, answer.status(), answer.headers()['cache-control']]).toEqual([file, 200, 'no-cache'])
  }

  await kept(page)
  expect((await page.goto('/appointments'))!.status()).toBe(401)
})

test('the app opens with no server, on Home and on any screen, with what it has read', async ({
  page,
  owner,
  site,
}) => {
  const lead = await addLead(owner, 'Ana Example')
  await signIn(page, { ...owner, url: site.url }, `leads/${lead.id}`)
  await kept(page)
  await page.waitForFunction(() => localStorage.getItem('forecourt.cache')?.includes('/leads/{id}"'))

  site.reaches = 'nothing'
  const browser = await page.context().newCDPSession(page)
  await browser.send('Network.clearBrowserCache')
  await page.reload()
  await expect(page.getByRole('heading', { name: 'Ana Example' })).toBeVisible()
  await page.goto(`${site.url}/app`)
  await page.getByRole('tab', { name: 'Stories' }).click()
  await expect(page.getByRole('heading', { name: 'Stories' })).toBeVisible()
})

test('a new release waits while someone types, and then takes over with the queued work', async ({
  page,
  owner,
  site,
}) => {
  const lead = await addLead(owner, 'Ana Example')
  await signIn(page, { ...owner, url: site.url }, `leads/${lead.id}`)
  await kept(page)
  const noteBox = page.getByLabel('Add a note')
  await noteBox.fill('Wants the blue one')
  site.reaches = 'only the files'
  await button(page, 'Save the note').click()
  const note = page.getByTestId('entry').filter({ hasText: 'Wants the blue one' })
  await expect(note).toContainText('Pending')
  await noteBox.fill('Half written')

  site.released = true
  await page.evaluate('document.dispatchEvent(new Event("visibilitychange"))')
  await expect(page.getByText('A new version of Forecourt is ready.')).toBeVisible()
  await expect(noteBox).toHaveValue('Half written')
  await expect(page.locator('body')).not.toHaveAttribute('data-release')

  await noteBox.clear()
  await button(page, 'Reload').click()
  await expect(page.locator('body')).toHaveAttribute('data-release', 'later')
  site.reaches = 'everything'
  await expect.poll(() => activitiesOf(owner, lead, 'note'), { timeout: 45_000 }).toHaveLength(1)
  await expect(note).toHaveCount(1)
})
