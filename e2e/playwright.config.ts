import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import which from 'which'

const chromium = ['chromium', 'chromium-browser', 'google-chrome']
  .map((name) => which.sync(name, { nothrow: true }))
  .find(Boolean)

export default defineConfig({
  testDir: '.',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: Math.min(3, Math.ceil(availableParallelism() / 2)),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    // A service worker's requests would pass by the tests that hold or drop them.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? chromium ?? undefined,
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
})
