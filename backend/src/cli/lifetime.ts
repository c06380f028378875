import { SetupError } from '@/config/env.config'
import { appUrl, publicUrl } from '@/utils/links'
import { logFault } from '@/utils/logger'

export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP']

/** The system's code for a full disk, and MongoDB's. */
const DISK_FULL: unknown[] = ['ENOSPC', 14031]

const explain = (error: unknown): unknown => {
  const { code, message } = error as NodeJS.ErrnoException
  if (DISK_FULL.includes(code)) {
    return `The disk has too little room. Free some, and run this again. ${message}`
  }
  return error instanceof SetupError ? message : error
}

/** Runs a command; a fault in the set-up ends it with its message alone. */
export const runCommand = (command: () => Promise<unknown>): Promise<unknown> =>
  command().catch((error: unknown) => {
    console.error(explain(error))
    process.exit(1)
  })

/** Says where a started server is, and stops it cleanly on a signal. */
export const serveUntilSignal = (name: string, stop: () => Promise<void>): void => {
  let stopping: Promise<unknown> | undefined
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      stopping ??= runCommand(stop).then(() => process.exit(0))
    })
  }
  process.on('unhandledRejection', (error) => logFault('Unhandled', error))
  console.log(
    [
      `${name} is running at ${publicUrl('')}`,
      `  App          ${appUrl('')}`,
      `  Storefronts  ${publicUrl('/s/<address>')}`,
      `  API          ${publicUrl('/openapi.json')}`,
    ].join('\n'),
  )
}
