import { accountApi } from './account'
import { activityApi } from './activities'
import { appointmentApi } from './appointments'
import { appraisalApi } from './appraisals'
import { authApi } from './auth'
import { businessApi } from './businessChanges'
import { calendarApi } from './calendars'
import { channelApi } from './channels'
import { chatbotApi } from './chatbot'
import { conversationApi } from './conversations'
import { followUpPlanApi } from './followUpPlans'
import { inboxApi } from './inbox'
import { leadBulkApi } from './leadBulk'
import { intakeApi, mailboxApi } from './intake'
import { leadFileApi } from './leadFiles'
import { leadApi } from './leads'
import { leadSourceApi } from './leadSources'
import { mediaApi } from './media'
import { messageApi } from './messages'
import { metaFeedApi } from './metaFeed'
import { notificationApi } from './notifications'
import { opportunityApi } from './opportunities'
import { partnershipApi } from './partnerships'
import { proposalLinkApi } from './proposalLinks'
import { proposalApi } from './proposals'
import { publicationApi } from './publications'
import { removalApi } from './removals'
import { reportApi } from './reports'
import { reservationApi } from './reservations'
import type { Route } from './route'
import { savedReplyApi } from './savedReplies'
import { stockFileApi } from './stockFiles'
import { storefrontApi } from './storefront'
import { storyApi } from './stories'
import { taskApi } from './tasks'
import { teamApi } from './team'
import { tradeInApi } from './tradeIns'
import { vehicleApi } from './vehicles'
import { wantedApi } from './wanted'

/** Every route of the API, by area. */
export const API: Record<string, Record<string, Route>> = {
  auth: authApi,
  account: accountApi,
  team: teamApi,
  business: businessApi,
  notifications: notificationApi,
  media: mediaApi,
  vehicles: vehicleApi,
  channels: channelApi,
  stories: storyApi,
  publications: publicationApi,
  leads: leadApi,
  opportunities: opportunityApi,
  tasks: taskApi,
  activities: activityApi,
  leadBulk: leadBulkApi,
  followUpPlans: followUpPlanApi,
  leadFiles: leadFileApi,
  metaFeed: metaFeedApi,
  leadSources: leadSourceApi,
  intake: intakeApi,
  mailbox: mailboxApi,
  stockFiles: stockFileApi,
  removals: removalApi,
  proposals: proposalApi,
  proposalLinks: proposalLinkApi,
  reports: reportApi,
  messages: messageApi,
  inbox: inboxApi,
  savedReplies: savedReplyApi,
  calendars: calendarApi,
  chatbot: chatbotApi,
  appointments: appointmentApi,
  appraisals: appraisalApi,
  wanted: wantedApi,
  reservations: reservationApi,
  tradeIns: tradeInApi,
  partnerships: partnershipApi,
  storefront: storefrontApi,
  conversations: conversationApi,
}
