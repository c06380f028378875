import { z } from 'zod'
import { flag, id, instant, items, localDate, page, pageQuery } from './common'
import { route } from './route'
import { designChange as design, previewRequestSchema, previewSchema } from './storyDesign'
import {
  newStoriesSchema,
  newStorySchema,
  planQuerySchema,
  STORY_STATES,
  storyReachSchema,
  storyResultsSchema,
  storySchema,
  storySuggestionSchema,
} from './storySchemas'

const quietDays = z.object({ dates: z.array(localDate) })

export const storyApi = {
  preview: route({
    method: 'post',
    path: '/stories/preview',
    summary: 'The artwork as SVG; with no `link`, it cannot have a QR code',
    access: 'member',
    body: previewRequestSchema,
    response: previewSchema,
  }),
  suggest: route({
    method: 'get',
    path: '/stories/suggestions',
    summary: "Fill my week: a plan for seven days or more, at the business's story_times",
    access: 'member',
    query: planQuerySchema,
    response: items(storySuggestionSchema),
  }),
  results: route({
    method: 'get',
    path: '/stories/results',
    summary: "Visits, leads and sales from the Stories posted between two dates, both included, in the business's zone",
    access: 'member',
    query: z.object({ from: localDate, to: localDate }),
    response: storyResultsSchema,
  }),
  quietDays: route({
    method: 'get',
    path: '/stories/quiet-days',
    summary: 'The dates that repeats and Fill my week skip',
    access: 'member',
    response: quietDays,
  }),
  setQuietDay: route({
    method: 'put',
    path: '/stories/quiet-days',
    summary: 'Make one date quiet, or ordinary again; the Stories that it has stay',
    access: 'owner',
    body: z.object({ date: localDate, quiet: z.boolean() }),
    response: quietDays,
  }),
  createMany: route({
    method: 'post',
    path: '/stories/batch',
    summary: 'Schedule several Stories, all or none',
    access: 'member',
    creates: true,
    body: newStoriesSchema,
    response: items(storySchema),
  }),
  restore: route({
    method: 'post',
    path: '/stories/restore',
    summary:
      'Reschedule the Stories that an outage, a new time zone or an undone sale stopped; the too-late ones come back with a time to offer',
    access: 'member',
    body: z.object({
      channel_id: id,
      times: z
        .array(z.object({ id, scheduled_at: instant }))
        .max(200)
        .optional(),
    }),
    response: z.object({
      restored: z.int(),
      too_late: z.array(z.object({ story: storySchema, suggested_at: instant })),
    }),
  }),
  create: route({
    method: 'post',
    path: '/stories',
    summary:
      'Schedule one Story or a series on each channel; `left_out` and `on_quiet_days` count the times that were skipped',
    access: 'member',
    creates: true,
    body: newStorySchema,
    response: items(storySchema).extend({ left_out: z.int(), on_quiet_days: z.int(), nearby: z.array(instant) }),
  }),
  list: route({
    method: 'get',
    path: '/stories',
    summary: 'Stories by time, from `from` up to but not including `to`',
    access: 'member',
    response: page(storySchema),
    query: pageQuery.extend({
      from: instant.optional(),
      to: instant.optional(),
      state: z.enum(STORY_STATES).optional(),
      vehicle_id: id.optional(),
      channel_id: id.optional(),
      dismissed: flag.optional(),
      order: z.enum(['soonest', 'latest']).default('soonest'),
    }),
  }),
  read: route({ method: 'get', path: '/stories/{id}', summary: 'One Story', access: 'member', response: storySchema }),
  change: route({
    method: 'patch',
    path: '/stories/{id}',
    summary: 'Move or redesign; the following ones move by the same days and wall-clock minutes',
    access: 'member',
    body: storyReachSchema.extend({ scheduled_at: instant.optional(), design }),
    response: storySchema,
  }),
  cancel: route({
    method: 'post',
    path: '/stories/{id}/cancel',
    summary: 'Cancel; one whose earlier try proves to be live comes back posted',
    access: 'member',
    body: storyReachSchema,
    response: storySchema,
  }),
  retry: route({
    method: 'post',
    path: '/stories/{id}/retry',
    summary: 'Try a failed Story again: at a new time, else at its own if that is still ahead, else now',
    access: 'member',
    body: z.object({ scheduled_at: instant.optional() }),
    response: storySchema,
  }),
  share: route({
    method: 'post',
    path: '/stories/{id}/share',
    summary: 'I am posting it by hand as it looks now; confirming it later keeps this picture',
    access: 'member',
    response: storySchema,
  }),
  confirm: route({
    method: 'post',
    path: '/stories/{id}/confirm',
    summary: 'I posted it, also early or after it was missed',
    access: 'member',
    response: storySchema,
  }),
  dismiss: route({
    method: 'post',
    path: '/stories/{id}/dismiss',
    summary: 'Stop counting a failure',
    access: 'member',
    response: storySchema,
  }),
  dismissAll: route({
    method: 'post',
    path: '/stories/dismiss',
    summary: 'Stop counting every failed Story',
    access: 'member',
    response: z.object({ dismissed: z.int() }),
  }),
  artwork: route({
    method: 'get',
    path: '/artwork/{key}.jpg',
    summary: "A Story's picture",
    access: 'public',
    query: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
    produces: 'image/jpeg',
  }),
}
