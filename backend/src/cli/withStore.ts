import { existsSync } from 'node:fs'
import { dataPath, settings, SetupError } from '@/config/env.config'
import { loadSecret } from '@/setup/appSecret'
import { runningDatabase } from '@/setup/databaseSocket'
import { metaOf } from '@/setup/meta'
import { LATEST_FORMAT, storedFormat } from '@/setup/migrations'
import { openStore, prepareData, rawDatabase } from '@/setup/store'

const noData = (): SetupError =>
  new SetupError(
    `There is no Forecourt data in ${settings.DATA_DIR}. Give this command the server's DATA_DIR and other settings.`,
  )

/** Runs an operator's command on the stored data as it is, whether or not a server is running on it. */
export const withStore = async (work: () => Promise<unknown>, uri = settings.MONGODB_URI): Promise<void> => {
  if (!existsSync(uri ? settings.DATA_DIR : dataPath('database'))) {
    throw noData()
  }
  const address = uri ?? (await runningDatabase(dataPath('database')))
  const close = await openStore(async () => {
    if (!(await metaOf(rawDatabase()).findOne({ _id: 'format' }))) {
      throw noData()
    }
    await loadSecret(rawDatabase())
    await work()
  }, address ?? undefined)
  await close()
}

/** The same for a command that uses the models, and so needs the data in this release's format. */
export const withPreparedStore = async (work: () => Promise<unknown>): Promise<void> => {
  const serverIsRunning = await runningDatabase(dataPath('database'))
  await withStore(async () => {
    if (serverIsRunning && (await storedFormat(rawDatabase())) < LATEST_FORMAT) {
      throw new SetupError('An older Forecourt is running on this data. Restart it with this release first.')
    }
    await prepareData()
    await work()
  })
}
