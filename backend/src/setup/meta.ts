import type { mongo } from 'mongoose'

/** What is stored about the installation itself, a row for each subject. */
interface MetaRow {
  _id: 'format' | 'secret' | 'nightly backup' | 'restored' | `lock: ${string}`
  /** Format: the one that the data is in. */
  version: number
  /** Format: the last one that was backed up before a migration. */
  backed_up_version: number
  /** Secret: a signature that tells whether a secret is the one in use. */
  signature: string
  /** Nightly backup: when the last one began. */
  taken_at: Date
  /** Lock: who holds it, and when it is free again unless they renew it. */
  holder: string
  held_until: Date
}

/** The collection of those rows. It has no model, since it is read before the data is migrated. */
export const metaOf = (database: mongo.Db): mongo.Collection<Pick<MetaRow, '_id'> & Partial<MetaRow>> =>
  database.collection('meta')
