import { after, DAY, HOLDING_STATES, MINUTE, STAGES } from '@forecourt/rules'
import type { Key } from '@/lang/i18n'
import Appointment from '@/models/Appointment'
import Channel from '@/models/Channel'
import Lead, { type LeadStage } from '@/models/Lead'
import type { MemberRow } from '@/models/Member'
import Story from '@/models/Story'
import Task from '@/models/Task'
import { inCareOf } from '@/services/core/scope'
import * as StoryService from '@/services/stories/StoryService'
import { now } from '@/utils/clock'

export interface CalendarEntry {
  id: string
  title: Key
  start: Date
  end: Date
  /** Its screen in the app. */
  path: string
  /** How long before its start the alarm rings. */
  secondsOfWarning: number
}

interface Period {
  $gte: Date
  $lt: Date
}

const MOST_OF_A_KIND = 500
const DAYS_AHEAD = 90
const SHORT_JOB = 15 * MINUTE
const EVERY_STAGE: LeadStage[] = [...STAGES, 'none']

/** The leads that may have a task in a period. A lead is listed by its earliest task, which may be long overdue. */
const leadsDueIn = async (member: MemberRow, period: Period): Promise<string[]> => {
  const leads = { ...inCareOf(member), stage: { $in: EVERY_STAGE } }
  const due = await Lead.find({ ...leads, due_at: period }, '_id')
    .sort({ due_at: 1 })
    .limit(MOST_OF_A_KIND)
    .lean()
  const overdue = await Lead.find({ ...leads, due_at: { $lt: period.$gte }, task_count: { $gt: 1 } }, '_id')
    .sort({ due_at: -1 })
    .limit(MOST_OF_A_KIND)
    .lean()
  return [...due, ...overdue].map(({ _id }) => _id)
}

const followUps = async (member: MemberRow, period: Period): Promise<CalendarEntry[]> => {
  const lead_id = { $in: await leadsDueIn(member, period) }
  const tasks = await Task.find({ business_id: member.business_id, lead_id, state: 'open', at: period }, 'lead_id at')
    .sort({ at: 1 })
    .limit(MOST_OF_A_KIND)
    .lean()
  return tasks.map((task) => ({
    id: task._id,
    title: 'inbox.calendar_follow_up',
    start: task.at,
    end: after(task.at, SHORT_JOB),
    path: `leads/${task.lead_id}`,
    secondsOfWarning: 5 * 60,
  }))
}

const visits = async (member: MemberRow, period: Period): Promise<CalendarEntry[]> => {
  const rows = await Appointment.find({ ...inCareOf(member), starts_at: period, state: { $in: HOLDING_STATES } })
    .sort({ starts_at: 1 })
    .limit(MOST_OF_A_KIND)
    .lean()
  return rows.map((visit) => ({
    id: visit._id,
    title: visit.kind === 'test_drive' ? 'inbox.calendar_test_drive' : 'inbox.calendar_visit',
    start: visit.starts_at,
    end: visit.ends_at,
    path: `leads/${visit.lead_id}`,
    secondsOfWarning: 30 * 60,
  }))
}

const storiesByHand = async ({ _id, business_id }: MemberRow, period: Period): Promise<CalendarEntry[]> => {
  const channels = await Channel.find({ business_id }).lean()
  const stories = await Story.find({ business_id, state: 'scheduled', scheduled_at: period, created_by_member_id: _id })
    .sort({ scheduled_at: 1 })
    .limit(MOST_OF_A_KIND)
    .lean()
  return stories
    .filter((story) => channels.some((one) => one._id === story.channel_id && StoryService.isByHand(story, one)))
    .map((story) => ({
      id: story._id,
      title: 'inbox.calendar_story',
      start: story.scheduled_at,
      end: after(story.scheduled_at, SHORT_JOB),
      path: `stories/${story._id}`,
      secondsOfWarning: 5 * 60,
    }))
}

/** What a member has to do, from a day ago to three months ahead. */
export const entriesOf = async (member: MemberRow): Promise<CalendarEntry[]> => {
  const period = { $gte: after(now(), -DAY), $lt: after(now(), DAYS_AHEAD * DAY) }
  const kinds = await Promise.all([followUps(member, period), visits(member, period), storiesByHand(member, period)])
  return kinds.flat()
}
