import { program } from 'commander'
import { runCommand, serveUntilSignal } from '@/cli/lifetime'
import { loadSettings } from '@/config/env.config'
import { startServer } from '@/setup/server'

program.name('forecourt').description('Runs a Forecourt server. Settings come from the environment.')
  .hook('preAction', () => loadSettings(process.env))

program.command('start').description('serve the API, the storefronts and the app').action(async () => {
  serveUntilSignal('Forecourt', (await startServer()).stop)
})

await runCommand(() => program.parseAsync())
