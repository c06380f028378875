import { SetupError } from '@/config/env.config'
import { appUrl, publicUrl } from '@/utils/links'
import { logFault } from '@/utils/logger'

/** Runs a command; a fault in the set-up ends it with its message alone. */
export const runCommand = (command: () => Promise<unknown>): Promise<unknown> =>
  command().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error)
    process.exit(1)
  })

/** Says where a started server is, and stops it cleanly on a signal. */
export const serveUntilSignal = (name: string, stop: () => Promise<void>): void => {
  let stopping: Promise<unknown> | undefined
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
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
