import { z } from 'zod'
import { id, items, requiredText } from './common'
import { route } from './route'

export const MOST_SAVED_REPLIES = 30

export const replyFieldsSchema = z.object({
  title: requiredText(30),
  /** `{name}`, `{car}`, `{seller}` and `{business}` are filled in when it is used. */
  body: requiredText(1000),
})
export const savedReplySchema = replyFieldsSchema.extend({ id })
export type SavedReply = z.output<typeof savedReplySchema>

export const savedReplyApi = {
  list: route({
    method: 'get',
    path: '/saved-replies',
    summary: "The team's saved replies. The starter set is in the business's language until it is reworded",
    access: 'member',
    response: items(savedReplySchema),
  }),
  create: route({
    method: 'post',
    path: '/saved-replies',
    summary: 'Add a saved reply',
    access: 'owner',
    body: replyFieldsSchema,
    response: savedReplySchema,
    creates: true,
  }),
  change: route({
    method: 'patch',
    path: '/saved-replies/{id}',
    summary: 'Reword a saved reply',
    access: 'owner',
    body: replyFieldsSchema.partial(),
    response: savedReplySchema,
  }),
  remove: route({ method: 'delete', path: '/saved-replies/{id}', summary: 'Delete a saved reply', access: 'owner' }),
}
