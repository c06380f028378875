import { STORY_LIMITS, STORY_REASONS, STORY_TEMPLATES } from '@forecourt/rules'
import { z } from 'zod'
import { channelSummarySchema } from './channels'
import { id, instant, localDate, wallTime, weekday } from './common'
import { designChange as design, storyDesignSchema } from './storyDesign'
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

const channelIds = z.array(id).min(1).max(5)

/** One channel, or several, each of which gets a Story of its own. */
export interface StoryChannels {
  channel_id?: string
  channel_ids?: string[]
}

const channels = { channel_id: id.optional(), channel_ids: channelIds.optional() }

const namesChannelsOnce = ({ channel_id, channel_ids }: StoryChannels): boolean =>
  (channel_id === undefined) !== (channel_ids === undefined)

const channelsFault = fault(
  {
    en: 'Give either one channel or a list of channels',
    pt: 'Informe um canal ou uma lista de canais',
    es: 'Indica un canal o una lista de canales',
  },
  'channel_id',
)

export const newStorySchema = z
  .object({
    vehicle_id: id.nullish(),
    ...channels,
    design,
    scheduled_at: instant.optional(),
    repeat: repeatSchema.optional(),
  })
  .refine(namesChannelsOnce, channelsFault)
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

export const newStoriesSchema = z
  .object({
    ...channels,
    items: z
      .array(z.object({ vehicle_id: id.nullish(), scheduled_at: instant, design }))
      .min(1)
      .max(STORY_LIMITS.series),
  })
  .refine(namesChannelsOnce, channelsFault)

export const storySchema = z.object({
  id,
  /** Null for an Own picture with no car. */
  vehicle_id: id.nullable(),
  channel_id: id,
  series_id: id.nullable(),
  /**
   * Shared by the Stories that one request put on several channels. They are edited together while they share a time.
   */
  group_id: id.nullable(),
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
  /**
   * The full JPEG as it would be posted now, or as it was posted.
   * The address changes with the picture, and is null while the car has no photo.
   */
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
  /** Openings of its link or QR code. */
  visit_count: z.int(),
  lead_count: z.int(),
  sale_count: z.int(),
  created_by_member_id: id,
})
export type Story = z.output<typeof storySchema>

export const storyReachSchema = z.object({
  /** One Story, or it and the later ones of its series. */
  scope: z.enum(['one', 'following']).default('one'),
  /** Also its group's Stories on other channels. Left out, it is true unless this Story has failed. */
  all_channels: z.boolean().optional(),
})

export const planQuerySchema = z
  .object({
    channel_id: id.optional(),
    /** Separated by commas. A time is free only if it is free on each. */
    channel_ids: z
      .string()
      .transform((list) => list.split(','))
      .pipe(channelIds)
      .optional(),
    from: localDate.optional(),
    days: z.coerce.number().int().min(1).max(STORY_LIMITS.planDays).default(7),
  })
  .refine(namesChannelsOnce, channelsFault)

export const storySuggestionSchema = z.object({
  vehicle: vehicleSummarySchema,
  scheduled_at: instant,
  reason: z.enum(STORY_REASONS),
  template: z.enum(STORY_TEMPLATES),
  design: storyDesignSchema,
  /** The photo that the design leads with. */
  thumb_url: z.string().nullable(),
})
export type StorySuggestion = z.output<typeof storySuggestionSchema>

/** What some posted Stories brought. A Story on two channels counts as two. */
const totals = z.object({ stories: z.int(), visits: z.int(), leads: z.int(), sales: z.int() })
export type StoryTotals = z.output<typeof totals>

export const storyResultsSchema = z.object({
  totals,
  by_design: z.array(totals.extend({ template: z.enum(STORY_TEMPLATES) })),
  by_weekday: z.array(totals.extend({ weekday })),
  by_hour: z.array(totals.extend({ hour: z.int() })),
  /** The ten that brought most: by sales, then leads, then visits. */
  best: z.array(storySchema),
})
