import type { mongo } from 'mongoose'
import { SetupError } from '@/config/env.config'
import { logger } from '@/utils/logger'
import { backUpFormat } from '../backups/automaticBackups'
import { metaOf } from '../meta'
import { toFormat2 } from './format2'

/**
 * Entry n takes stored data from format n + 1 to n + 2. Each must be safe to run again, since a start can be cut short.
 */
export type Migration = (database: mongo.Db) => Promise<void>

const MIGRATIONS: Migration[] = [toFormat2]

/** The format in which this release stores its data. */
export const LATEST_FORMAT = MIGRATIONS.length + 1

/** The format of the stored data, which is the latest when there is none yet. Data of a newer release is refused. */
export const storedFormat = async (database: mongo.Db, latest = LATEST_FORMAT): Promise<number> => {
  const version = (await metaOf(database).findOne({ _id: 'format' }))?.version ?? latest
  if (version > latest) {
    throw new SetupError(
      `This data is in format ${version}, from a newer Forecourt; this one reads up to format ${latest}. Upgrade Forecourt.`,
    )
  }
  return version
}

/**
 * A migration that was cut short takes no second backup, which would hold half-migrated data under
 * the old format's name.
 */
const backUpOnce = async (database: mongo.Db, version: number): Promise<void> => {
  const meta = metaOf(database)
  if (!(await meta.findOne({ _id: 'format', backed_up_version: { $exists: true } }))) {
    await backUpFormat(database, version)
    await meta.updateOne({ _id: 'format' }, { $set: { backed_up_version: version } })
  }
}

/**
 * An old unique index could refuse rows of the new shape. Those that the models still have are built again afterwards.
 */
const dropUniqueIndexes = async (database: mongo.Db): Promise<void> => {
  for (const collection of await database.collections()) {
    for (const { name, unique } of await collection.indexes()) {
      if (name && unique) {
        await collection.dropIndex(name)
      }
    }
  }
}

/** Stamps new data with the latest format. Older data is backed up, then brought to that format. */
export const migrate = async (database: mongo.Db, migrations = MIGRATIONS): Promise<void> => {
  const meta = metaOf(database)
  const latest = migrations.length + 1
  let version = await storedFormat(database, latest)
  if (version < latest) {
    await backUpOnce(database, version)
    await dropUniqueIndexes(database)
  }
  for (const migration of migrations.slice(version - 1)) {
    version++
    logger.info(`Migrating the data to format ${version}`)
    await migration(database)
    await meta.updateOne({ _id: 'format' }, { $set: { version } })
  }
  await meta.updateOne({ _id: 'format' }, { $set: { version }, $unset: { backed_up_version: '' } }, { upsert: true })
}
