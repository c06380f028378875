import { readdir, readFile } from 'node:fs/promises'
import { after, DAY } from '@forecourt/rules'
import type { mongo } from 'mongoose'
import { dataPath } from '@/config/env.config'
import { ifMissing } from '../../disk'

/** Ties each file in the mail folder to its reader's business, so that erasing a customer can find it. */
export const noteMailFiles = async (database: mongo.Db): Promise<void> => {
  const members = await database.collection('members').find().toArray()
  const businessByEmail = new Map(members.map(({ email, business_id }) => [email, business_id]))
  const names = await readdir(dataPath('mail')).catch(ifMissing([]))

  for (const name of names.filter((file) => file.endsWith('.eml'))) {
    const letter = await readFile(dataPath('mail', name), 'utf8')
    const reader = /^To:\s+<?([^\s>]+)/m.exec(letter)?.[1]
    const business_id = businessByEmail.get(reader)
    if (business_id) {
      const row = {
        business_id,
        lead_ids: [],
        may_name_anyone: true,
        created_at: new Date(),
        run_at: after(new Date(), 14 * DAY),
        lease: null,
        leased_until: null,
      }
      await database
        .collection<{ _id: string }>('mailfiles')
        .updateOne({ _id: name.replace(/\.eml$/, '') }, { $setOnInsert: row }, { upsert: true })
    }
  }
}
