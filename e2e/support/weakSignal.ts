import { expect, type Page, type Request, type Route } from '@playwright/test'

/** The app's and the storefront's own files still load under every fault, as they would from a phone's storage. */
const isApiCall = (request: Request) =>
  ['xhr', 'fetch'].includes(request.resourceType()) && !new URL(request.url()).pathname.startsWith('/app/')

const isWriteTo = (request: Request, path: RegExp) =>
  isApiCall(request) && request.method() !== 'GET' && path.test(new URL(request.url()).pathname)

/**
 * Lets requests hang without reaching the server: the writes to `path`, or else every call. The live socket stays up.
 */
export const hang = async (page: Page, path?: RegExp) => {
  const held: Route[] = []
  let hanging = true
  await page.route('**', (route, request) => {
    const affected = path ? isWriteTo(request, path) : isApiCall(request)
    return hanging && affected ? void held.push(route) : route.fallback()
  })
  const end = async (settle: (route: Route) => Promise<void>) => {
    hanging = false
    await Promise.all(held.splice(0).map(settle))
  }
  return {
    /** Waits until a request hangs. */
    reached: () => expect.poll(() => held.length).toBeGreaterThan(0),
    /** The signal is back, and what hung arrives after all. */
    release: () => end((route) => route.fallback()),
    /** The signal is back, and what hung has timed out without arriving. */
    drop: () => end((route) => route.abort('timedout')),
  }
}

/** The next write to `path` reaches the server, but its answer never comes back. Everything else works. */
export const loseAnswer = async (page: Page, path: RegExp) => {
  let armed = true
  let unheard: { body: any } | undefined
  await page.route('**', async (route, request) => {
    if (!armed || !isWriteTo(request, path)) {
      return route.fallback()
    }
    armed = false
    const text = await (await route.fetch()).text()
    await route.abort('connectionreset')
    unheard = { body: text && JSON.parse(text) }
  })
  return {
    /** Waits for the loss, and gives what the server answered. */
    lost: async () => {
      await expect.poll(() => unheard).toBeDefined()
      return unheard?.body
    },
  }
}

/** Something on the way answers the writes to `path` with a status and no body, until `restore`. */
export const answerWith = async (page: Page, path: RegExp, status: number) => {
  let failing = true
  await page.route('**', (route, request) =>
    failing && isWriteTo(request, path) ? route.fulfill({ status }) : route.fallback(),
  )
  return {
    restore: () => {
      failing = false
    },
  }
}

/**
 * Cuts every call and the live socket, also across reloads, until the answer is called. Use it before the page opens.
 */
export const unplug = async (page: Page) => {
  let plugged = false
  await page.route('**', (route, request) =>
    plugged || !isApiCall(request) ? route.fallback() : route.abort('internetdisconnected'),
  )
  await page.routeWebSocket(/\/ws/, (socket) => (plugged ? void socket.connectToServer() : socket.close()))
  return () => {
    plugged = true
  }
}
