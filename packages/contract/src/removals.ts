import { z } from 'zod'
import { id, items } from './common'
import { route } from './route'

/** How many ids one request may ask about. */
export const MOST_REMOVAL_IDS = 1000

/** A lead that the caller can no longer see. `merged_into` is the lead that took its place, if they may see that. */
export const removalSchema = z.object({ id, merged_into: id.optional() })
export type Removal = z.output<typeof removalSchema>

export const removalApi = {
  check: route({
    method: 'post',
    path: '/removals/check',
    summary: 'Which of these leads or chat threads the caller can no longer see: erased, merged away or reassigned',
    access: 'member',
    body: z.object({ ids: z.array(id).max(MOST_REMOVAL_IDS) }),
    response: items(removalSchema),
  }),
}
