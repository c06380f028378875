import { once } from 'node:events'
import { createServer, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { RequestHandler } from 'express'
import createApp from '@/app'
import { reachableUrl } from '@/config/address'
import { settings, SetupError } from '@/config/env.config'
import { startJobs, stopJobs } from '@/jobs'
import { followEvents } from '@/realtime/changeStream'
import mountSockets from '@/routes/socketRoutes'
import { whileDatabaseIsUp } from '@/utils/outage'
import { recordSecret } from './appSecret'
import { startHousekeeping } from './housekeeping'
import { openStore, prepareData, rawDatabase } from './store'

/** How long requests under way get to finish at shutdown. */
const GRACE_MS = 10_000

export interface RunningServer {
  server: Server
  stop: () => Promise<void>
}

const listen = async (): Promise<Server> => {
  const server = createServer({ keepAliveTimeout: 65_000 }).listen(settings.PORT, settings.HOST)
  await once(server, 'listening').catch((error: Error) => {
    throw new SetupError(
      `Cannot listen on ${settings.HOST}:${settings.PORT}; set another PORT or HOST. ${error.message}`,
    )
  })
  settings.PUBLIC_URL ||= reachableUrl(settings.HOST, (server.address() as AddressInfo).port)
  return server
}

/** Starts the whole backend on the settings in force. */
export const startServer = async (controls?: RequestHandler): Promise<RunningServer> => {
  const closeStore = await openStore(async () => {
    await prepareData()
    await recordSecret(rawDatabase())
  })
  const stopEvents = await followEvents()
  const release = async (): Promise<void> => {
    await whileDatabaseIsUp(stopEvents())
    await closeStore()
  }
  const server = await listen().catch(async (error: unknown) => {
    await release()
    throw error
  })
  server.on('request', createApp(controls))
  const closeSockets = mountSockets(server)
  startJobs()
  const stopHousekeeping = startHousekeeping()

  const stop = async (): Promise<void> => {
    closeSockets()
    const idle = setInterval(() => server.closeIdleConnections(), 50)
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS)
    await Promise.all([
      once(server.close(), 'close'),
      whileDatabaseIsUp(stopJobs()),
      whileDatabaseIsUp(stopHousekeeping()),
    ])
    clearInterval(idle)
    clearTimeout(deadline)
    await release()
  }
  return { server, stop }
}
