import winston from 'winston'

const { combine, printf, timestamp } = winston.format

/** Log a route's pattern and never a URL, header or body: those can hold tokens. */
export const logger = winston.createLogger({
  format: combine(timestamp(), printf((entry) => `${String(entry.timestamp)} ${entry.level} ${String(entry.message)}`)),
  transports: [new winston.transports.Console({ stderrLevels: ['error', 'warn'] })],
})

/** Logs a fault by its stack alone, since an error's other properties can hold a request's secrets. */
export const logFault = (doing: string, error: unknown): void => {
  logger.error(`${doing}: ${(error as Error | undefined)?.stack ?? String(error)}`)
}
