import { randomInt } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { spawnServer } from './process'
import { freshSettings } from './settings'

/** A free port below those that the system hands out, so that it is still free after its server has been killed. */
export const freePort = async (): Promise<number> => {
  const port = randomInt(20_000, 32_000)
  const probe = createServer().listen(port, '127.0.0.1')
  const free = await once(probe, 'listening').then(
    () => true,
    () => false,
  )
  await new Promise((resolve) => probe.close(resolve))
  return free ? port : freePort()
}

/** Settings for a node that keeps its address through a restart. Pass another node's to join its installation. */
export const nodeSettings = async (overrides: Record<string, string> = {}) => {
  const port = await freePort()
  return freshSettings({ ...overrides, PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` })
}

/**
 * Gives a test file `later`, for what is to be undone when a test ends, last first; and
 * `startNode`, whose servers end then.
 */
export const useProcesses = () => {
  const steps: (() => unknown)[] = []
  const later = (step: () => unknown) => void steps.push(step)
  afterEach(async () => {
    for (const step of steps.splice(0).reverse()) {
      await step()
    }
  }, 120_000)

  const startNode = async (...launch: Parameters<typeof spawnServer>) => {
    const node = await spawnServer(...launch)
    later(node.stop)
    return node
  }
  return { later, startNode }
}
