import { z } from 'zod'
import { text } from './common'
import { route } from './route'

export const LONGEST_SOURCE_LABEL = 40
export const MOST_OFFERED_SOURCES = 12

/** The dealer's own name for where a lead came from, on one line. */
export const sourceLabel = text(Infinity)
  .overwrite((label) => label.replace(/\s+/g, ' '))
  .max(LONGEST_SOURCE_LABEL)

export const leadSourcesSchema = z.object({
  /** One tap away on the new-lead form. */
  offered: z.array(z.string()),
  /** Those offered, then up to 100 others that the caller's leads have. */
  known: z.array(z.string()),
})
export type LeadSources = z.output<typeof leadSourcesSchema>

export const leadSourceApi = {
  list: route({
    method: 'get',
    path: '/lead-sources',
    summary: 'The names that the business gives to where its leads come from',
    access: 'member',
    response: leadSourcesSchema,
  }),
  change: route({
    method: 'patch',
    path: '/lead-sources',
    summary: 'Offer a source on the new-lead form, or stop offering it. Leads and sales keep theirs',
    access: 'owner',
    body: z.object({ add: sourceLabel.min(1), remove: sourceLabel.min(1) }).partial(),
    response: leadSourcesSchema,
  }),
}
