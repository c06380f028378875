import type { AddressInfo } from 'node:net'
import mongoose from 'mongoose'
import { loadSettings } from '@/config/env.config'
import { stopJobs } from '@/jobs'
import { type RunningServer, startServer } from '@/setup/server'
import createControls from '@/standin/controls'
import { freezeClock } from '@/utils/clock'
import { clientOf, signUpAt } from './client'
import { freshSettings } from './settings'

/** Gives a test file the stand-in, in this process, on a database of its own. The clock runs again after each test. */
export const useServer = (settings: Record<string, string> = {}) => {
  let running: RunningServer
  const url = () => `http://127.0.0.1:${(running.server.address() as AddressInfo).port}`

  beforeAll(async () => {
    loadSettings(freshSettings(settings))
    running = await startServer(createControls())
  }, 120_000)
  afterEach(() => freezeClock(null))
  afterAll(async () => {
    await stopJobs()
    await Promise.all(
      Object.values(mongoose.models)
        .filter(({ modelName }) => modelName !== 'Event')
        .map((model) => model.collection.drop()),
    )
    await running.stop()
  }, 120_000)

  return {
    get url() {
      return url()
    },
    /** Calls without a token, or with a visitor's. */
    visitor: (token?: string) => clientOf(url(), token),
    signUp: (business?: object) => signUpAt(url(), business),
    /** Freezes the business clock, and runs every job then due. */
    setClock: (now: string | Date) => clientOf(url()).post('/standin/clock', { now }).expect(200),
    mailTo: async (address: string): Promise<{ subject: string; text: string; attachments: string[] }[]> =>
      (await clientOf(url()).get('/standin/mail').expect(200)).body.items.filter(
        ({ to }: { to: string }) => to === address,
      ),
  }
}
