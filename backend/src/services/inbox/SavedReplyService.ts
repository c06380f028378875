import { MOST_SAVED_REPLIES, type SavedReply as SavedReplyView } from '@forecourt/contract'
import { v5 as namedUuid } from 'uuid'
import { word } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import SavedReply, { type SavedReplyRow } from '@/models/SavedReply'
import { emit } from '@/realtime/events'
import { type Caller, inBusiness } from '@/services/core/scope'
import { conflict, found } from '@/utils/AppError'

type Fields = Omit<SavedReplyView, 'id'>

const STARTERS = ['available', 'visit', 'call', 'trade_in', 'finance', 'sold'] as const

/** The starter set is not stored, so it follows the business's language. */
const startersOf = ({ _id, language }: BusinessRow): SavedReplyView[] =>
  STARTERS.map((name) => ({
    id: namedUuid(`saved reply ${name}`, _id),
    title: word({ language }, { key: `replies.${name}_title` }),
    body: word({ language }, { key: `replies.${name}` }),
  }))

const present = ({ _id, title, body }: SavedReplyRow): SavedReplyView => ({ id: _id, title, body })

const isStarter = (business: BusinessRow, id: string): boolean =>
  startersOf(business).some((starter) => starter.id === id)

const tellTeam = ({ business }: Caller): Promise<void> => emit(business._id, 'business.changed', { id: business._id })

/** The starter set as the business has left it, then its own replies. */
export const list = async (caller: Caller): Promise<{ items: SavedReplyView[] }> => {
  const replies = new Map(startersOf(caller.business).map((starter) => [starter.id, starter]))
  for (const row of await SavedReply.find(inBusiness(caller)).sort({ created_at: 1, _id: 1 }).lean()) {
    if (row.deleted) {
      replies.delete(row._id)
    } else {
      replies.set(row._id, present(row))
    }
  }
  return { items: [...replies.values()] }
}

const find = async (caller: Caller, id: string): Promise<SavedReplyView> =>
  found((await list(caller)).items.find((reply) => reply.id === id))

const store = (caller: Caller, { id, ...fields }: SavedReplyView, deleted: boolean): Promise<unknown> =>
  SavedReply.updateOne({ _id: id, ...inBusiness(caller) }, { ...fields, deleted }, { upsert: true })

/** Adds a reply after the others. */
export const create = async (caller: Caller, fields: Fields): Promise<SavedReplyView> => {
  if ((await list(caller)).items.length >= MOST_SAVED_REPLIES) {
    throw conflict('too_many', 'replies.too_many', { most: MOST_SAVED_REPLIES })
  }
  const row = await SavedReply.create({ ...fields, ...inBusiness(caller) })
  await tellTeam(caller)
  return present(row)
}

/** Rewords a reply. */
export const change = async (caller: Caller, id: string, fields: Partial<Fields>): Promise<SavedReplyView> => {
  const reply = { ...(await find(caller, id)), ...fields }
  await store(caller, reply, false)
  await tellTeam(caller)
  return reply
}

/** Deletes a reply. */
export const remove = async (caller: Caller, id: string): Promise<void> => {
  const reply = await find(caller, id)
  await (isStarter(caller.business, id) ? store(caller, reply, true) : SavedReply.deleteOne({ _id: id }))
  await tellTeam(caller)
}
