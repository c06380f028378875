#!/usr/bin/env -S MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=32768 node --heap-growing-percent=30 --max-semi-space-size=8
// The MALLOC settings keep glibc from holding on to freed picture memory, in each of sharp's threads and in the strips
// of rows that it works on.
// The flags have V8 collect garbage sooner than it would on a large machine, where it lets the heap quadruple.
// The line must stay under 128 bytes.
import { PLANS } from '@forecourt/rules'
import { Argument, program } from 'commander'
import { setPassword, setPlan } from '@/cli/accounts'
import { runCommand, serveUntilSignal } from '@/cli/lifetime'
import { loadSettings } from '@/config/env.config'
import { backupName } from '@/setup/backups/automaticBackups'
import { startServer } from '@/setup/server'

program
  .name('forecourt')
  .description('Runs a Forecourt server. Settings come from the environment.')
  .hook('preAction', () => loadSettings(process.env))

program
  .command('start')
  .description('serve the API, the storefronts and the app')
  .action(async () => serveUntilSignal('Forecourt', (await startServer()).stop))

program
  .command('backup')
  .description('write the database, media and secret to one file, while the server runs or not')
  .argument('[file]', 'a new file', backupName('forecourt'))
  .action(async (file: string) => (await import('@/cli/backup')).backUp(file))

program
  .command('restore')
  .description('put a backup into an empty DATA_DIR')
  .argument('<file>', 'what backup wrote')
  .action(async (file: string) => (await import('@/cli/restore')).restore(file))

program
  .command('plan')
  .description("set a business's plan")
  .argument('<slug>', 'the address of its storefront')
  .addArgument(new Argument('<plan>').choices(PLANS))
  .action(setPlan)

program
  .command('password')
  .description("reset a user's password, and sign them out everywhere")
  .argument('<email>')
  .argument('[password]', 'made up and printed when left out')
  .action(setPassword)

await runCommand(() => program.parseAsync())
