import { randomUUID } from 'node:crypto'
import { mkdtempSync } from 'node:fs'
import path from 'node:path'

/** A new folder that goes when the test run ends. */
export const scratchFolder = () => mkdtempSync(path.join(process.env.TEST_SCRATCH!, 'test-'))

/**
 * Settings for a server on loopback with an empty database; servers that are given the same ones
 * are nodes of one installation.
 */
export const freshSettings = (overrides: Record<string, string> = {}): Record<string, string> => ({
  HOST: '127.0.0.1',
  PORT: '0',
  DATA_DIR: scratchFolder(),
  MONGODB_URI: process.env.TEST_DATABASE_URI!.replace('/forecourt?', `/test-${randomUUID()}?`),
  NIGHTLY_BACKUP: 'off',
  RATE_LIMIT_FACTOR: '1000',
  CONNECTOR_ALLOW_HOSTS: '127.0.0.1',
  ...overrides,
})
