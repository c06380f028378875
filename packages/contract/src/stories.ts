import { STORY_TEMPLATES } from '@forecourt/rules'
import { z } from 'zod'
import { channelSummarySchema } from './channels'
import { flag, id, instant, items, localDate, page, pageQuery, wallTime, weekday } from './common'
import { route } from './route'
import { designChange as design, previewRequestSchema, previewSchema, storyDesignSchema } from './storyDesign'
import { fault } from './validation'
import { vehicleSummarySchema } from './vehicles'

export const STORY_STATES = ['scheduled', 'posted', 'failed', 'cancelled'] as const
export const STORY_EVENTS = [
  'scheduled',
  'moved',
  'redesigned',
  'reminded',
  'attempt_failed',
  'posted',
  'failed',
  'restored',
  'cancelled',
] as const

/** Wall-clock times in the business's zone, with both dates included. */
export const repeatSchema = z.object({
  weekdays: z.array(weekday).min(1).max(7),
  times: z.array(wallTime).min(1).max(24),
  from: localDate,
  until: localDate,
})

export const newStorySchema = z
  .object({
    vehicle_id: id.nullish(),
    channel_id: id,
    design,
    scheduled_at: instant.optional(),
    repeat: repeatSchema.optional(),
  })
  .refine(
    (story) => (story.scheduled_at === undefined) !== (story.repeat === undefined),
    fault(
      {
        en: 'Give either one time or a repeat',
        pt: 'Informe um horário ou uma repetição',
        es: 'Indica una hora o una repetición',
      },
      'scheduled_at',
    ),
  )

export const storySchema = z.object({
  id,
  /** Null for an Own picture with no car. */
  vehicle_id: id.nullable(),
  channel_id: id,
  series_id: id.nullable(),
  /** Its car's name, or else its headline. */
  title: z.string(),
  vehicle: vehicleSummarySchema.nullable(),
  vehicle_deleted: z.boolean(),
  /** Its `mode` is the one by which this Story goes out, or went out. */
  channel: channelSummarySchema,
  scheduled_at: instant,
  state: z.enum(STORY_STATES),
  /** A Story posted by hand whose time has come: it waits for "I posted it". */
  awaiting_confirmation: z.boolean(),
  design: storyDesignSchema,
  artwork_key: z.string().nullable(),
  /** The full JPEG as it would be posted now, or as it was posted. The address changes with the picture, and is null while the car has no photo. */
  artwork_url: z.string().nullable(),
  thumb_url: z.string().nullable(),
  /** The car's page, carrying this Story's id; null while the server's address is private. */
  link: z.string().nullable(),
  caption: z.string(),
  error: z.string().nullable(),
  error_code: z
    .enum([
      'disconnected',
      'access_lost',
      'plan_locked',
      'missed',
      'refused',
      'unreachable',
      'no_photo',
      'zone_changed',
      'sale_undone',
      'server_fault',
    ])
    .nullable(),
  dismissed: z.boolean(),
  next_attempt_at: instant.nullable(),
  posted_at: instant.nullable(),
  external_id: z.string().nullable(),
  /** What happened to it, oldest first, in the reader's language. */
  history: z.array(z.object({ at: instant, kind: z.enum(STORY_EVENTS), body: z.string() })),
  lead_count: z.int(),
  created_by_member_id: id,
})
export type Story = z.output<typeof storySchema>

/** One Story, or it and the later ones of its series. */
const scope = z.enum(['one', 'following']).default('one')

export const storySuggestionSchema = z.object({
  vehicle: vehicleSummarySchema,
  scheduled_at: instant,
  reason: z.enum(['new_arrival', 'price_drop', 'longest_unshown']),
  template: z.enum(STORY_TEMPLATES),
})
export type StorySuggestion = z.output<typeof storySuggestionSchema>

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
    summary: "Fill my week: a proposal for seven days, at the business's story_times",
    access: 'member',
    query: z.object({ channel_id: id, from: localDate.optional() }),
    response: items(storySuggestionSchema),
  }),
  createMany: route({
    method: 'post',
    path: '/stories/batch',
    summary: 'Schedule several Stories, all or none',
    access: 'member',
    creates: true,
    body: z.object({
      channel_id: id,
      items: z
        .array(z.object({ vehicle_id: id.nullish(), scheduled_at: instant, design }))
        .min(1)
        .max(200),
    }),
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
    summary: 'Schedule one Story or a series; `left_out` counts occurrences that were too soon',
    access: 'member',
    creates: true,
    body: newStorySchema,
    response: items(storySchema).extend({ left_out: z.int(), nearby: z.array(instant) }),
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
    body: z.object({ scheduled_at: instant.optional(), design, scope }),
    response: storySchema,
  }),
  cancel: route({
    method: 'post',
    path: '/stories/{id}/cancel',
    summary: 'Cancel; one whose earlier try proves to be live comes back posted',
    access: 'member',
    body: z.object({ scope }),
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
