import { existsSync } from 'node:fs'
import { dataPath, settings, SetupError } from '@/config/env.config'
import { runningDatabase } from '@/setup/ownDatabase'
import { openStore } from '@/setup/store'

/** Runs an operator's command on the stored data, whether or not a server is running on it. */
export const withStore = async (work: () => Promise<unknown>): Promise<void> => {
  if (!existsSync(dataPath(settings.MONGODB_URI ? '' : 'database'))) {
    throw new SetupError(
      `There is no Forecourt data in ${settings.DATA_DIR}. Give this command the server's DATA_DIR and other settings.`,
    )
  }
  const close = await openStore(
    work,
    settings.MONGODB_URI ?? (await runningDatabase(dataPath('database'))) ?? undefined,
  )
  await close()
}
