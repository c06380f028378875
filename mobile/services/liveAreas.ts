import {
  activityApi,
  appointmentApi,
  appraisalApi,
  channelApi,
  chatbotApi,
  type EventType,
  followUpPlanApi,
  inboxApi,
  intakeApi,
  leadApi,
  leadSourceApi,
  mailboxApi,
  messageApi,
  metaFeedApi,
  notificationApi,
  opportunityApi,
  partnershipApi,
  proposalApi,
  publicationApi,
  reportApi,
  savedReplyApi,
  storyApi,
  taskApi,
  teamApi,
  vehicleApi,
} from '@forecourt/contract'
import type { Area } from './cache'

const leads = [leadApi, inboxApi, taskApi, opportunityApi, activityApi, proposalApi, reportApi]
const agenda = [appointmentApi, reportApi]
const stories = [storyApi, channelApi, reportApi]

/** The cached areas that each live event makes stale. */
export const STALE_AFTER: Record<EventType, Area[]> = {
  'message.new': [messageApi, activityApi, partnershipApi],
  'message.state': [messageApi, activityApi],
  'publication.state': [metaFeedApi, publicationApi, reportApi],
  'appointment.new': agenda,
  'appointment.changed': agenda,
  'story.state': stories,
  'stories.changed': stories,
  'channel.state': [...stories, publicationApi, chatbotApi],
  'lead.changed': leads,
  'lead.removed': [...leads, appointmentApi, appraisalApi, notificationApi],
  'leads.changed': [...leads, leadSourceApi, appointmentApi, appraisalApi],
  'import.progress': [],
  'intake.changed': [leadSourceApi, intakeApi, mailboxApi],
  'appraisal.changed': [appraisalApi],
  'partnership.changed': [partnershipApi],
  'vehicle.changed': [metaFeedApi, vehicleApi, reportApi, leadApi, opportunityApi, storyApi, publicationApi],
  'business.changed': [savedReplyApi, followUpPlanApi, channelApi, storyApi, vehicleApi],
  'member.changed': [teamApi],
  'notification.new': [notificationApi],
}
