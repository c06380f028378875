import type { mongo } from 'mongoose'
import { SetupError } from '@/config/env.config'
import { logger } from '@/utils/logger'
import { toFormat2 } from './format2'

/** Entry n takes stored data from format n + 1 to n + 2. Each must be safe to run again, since a start can be cut short. */
export type Migration = (database: mongo.Db) => Promise<void>

const MIGRATIONS: Migration[] = [toFormat2]

/** The format in which this release stores its data. */
export const LATEST_FORMAT = MIGRATIONS.length + 1

/** Stamps new data with the present format, brings older data up to it, and refuses newer data untouched. */
export const migrate = async (database: mongo.Db, migrations = MIGRATIONS): Promise<void> => {
  const meta = database.collection<{ _id: string; version: number }>('meta')
  const latest = migrations.length + 1
  const stored = await meta.findOneAndUpdate({ _id: 'format' }, { $setOnInsert: { version: latest } }, { upsert: true })
  const version = stored?.version ?? latest
  if (version > latest) {
    throw new SetupError(
      `This data is in format ${version}, from a newer Forecourt; this one reads up to format ${latest}. Upgrade Forecourt.`,
    )
  }
  for (const [step, migration] of migrations.slice(version - 1).entries()) {
    logger.info(`Migrating the data to format ${version + step + 1}`)
    await migration(database)
    await meta.updateOne({ _id: 'format' }, { $max: { version: version + step + 1 } })
  }
}
