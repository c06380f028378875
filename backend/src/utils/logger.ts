import { LRUCache } from 'lru-cache'
import winston from 'winston'
import { isOutage } from './outage'

const { combine, printf, timestamp } = winston.format

/** Log a route's pattern and never a URL, header or body: those can hold tokens. */
export const logger = winston.createLogger({
  format: combine(
    timestamp(),
    printf((entry) => `${String(entry.timestamp)} ${entry.level} ${String(entry.message)}`),
  ),
  transports: [new winston.transports.Console({ stderrLevels: ['error', 'warn'] })],
})

const recentlyLogged = new LRUCache<string, true>({ max: 1000, ttl: 60_000 })

/**
 * Logs a fault by its stack alone, since an error's other properties can hold a request's secrets.
 * The same fault is logged once a minute, and all that a database outage causes counts as one.
 */
export const logFault = (doing: string, error: unknown): void => {
  const { message, stack = String(error) } = (error ?? {}) as Partial<Error>
  // File names and ids differ between the repeats of one fault.
  const withoutIds = message?.replace(/\S*\d\S*/g, '')
  const kind = isOutage(error) ? 'outage' : `${doing} ${withoutIds}`
  const line = isOutage(error) ? `The database is out of reach: ${message}` : `${doing}: ${stack}`
  if (!recentlyLogged.has(kind)) {
    recentlyLogged.set(kind, true)
    logger.error(line)
  }
}
