const UNREACHABLE =
  /^(Mongo(ose)?(Network|ServerSelection|NotConnected|TopologyClosed|OperationTimeout|WaitQueueTimeout)|(Mongo)?PoolCleared)/
/** The server's codes for a primary that is stepping down, shutting down or without its majority. */
const PRIMARY_LOST = new Set<number | string>([64, 91, 189, 10107, 11600, 11602, 13435, 13436])

class DatabaseDown extends Error {}

let down = false
const waiting = new Set<(error: Error) => void>()

/** Whether a fault means that the database is out of reach for now. */
export const isOutage = (error: unknown): boolean => {
  const {
    name = '',
    code = 0,
    errorResponse,
  } = (error ?? {}) as { name?: string; code?: number | string; errorResponse?: unknown }
  // A bulk write wraps whatever stopped it.
  if (errorResponse instanceof Error) {
    return isOutage(errorResponse)
  }
  // The driver lets EPIPE through as it is, when the database dies while a command is being sent.
  return error instanceof DatabaseDown || UNREACHABLE.test(name) || PRIMARY_LOST.has(code) || code === 'EPIPE'
}

/** Says whether the database has stopped answering. If it has, all that waits in `unlessDown` fails. */
export const markDatabase = (state: 'up' | 'down'): void => {
  down = state === 'down'
  if (down) {
    waiting.forEach((fail) => fail(new DatabaseDown('It does not answer')))
  }
}

/** Fails while the database is down. */
export const requireDatabase = (): void => {
  if (down) {
    throw new DatabaseDown('It does not answer')
  }
}

/** Waits for `work` only while the database is up. Left to the driver, a write would wait for minutes. */
export const unlessDown = <Result>(work: () => Promise<Result>): Promise<Result> =>
  new Promise((resolve, reject) => {
    requireDatabase()
    work()
      .then(resolve, reject)
      .finally(() => waiting.delete(reject))
    waiting.add(reject)
  })

/**
 * For a step of shutdown, which does not wait for a database that is down: a job that is cut short
 * runs again at the next start.
 */
export const whileDatabaseIsUp = (step: Promise<void>): Promise<unknown> =>
  Promise.race([step, unlessDown(() => step).catch(() => undefined)])
