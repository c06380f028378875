import accountRoutes from './accountRoutes'
import appointmentRoutes from './appointmentRoutes'
import appraisalRoutes from './appraisalRoutes'
import calendarRoutes from './calendarRoutes'
import channelRoutes from './channelRoutes'
import chatbotRoutes from './chatbotRoutes'
import type { Endpoint } from './endpoint'
import inboxRoutes from './inboxRoutes'
import intakeRoutes from './intakeRoutes'
import messageRoutes from './messageRoutes'
import partnershipRoutes from './partnershipRoutes'
import publicationRoutes from './publicationRoutes'
import leadFileRoutes from './leadFileRoutes'
import leadRoutes from './leadRoutes'
import proposalRoutes from './proposalRoutes'
import removalRoutes from './removalRoutes'
import reservationRoutes from './reservationRoutes'
import saleRoutes from './saleRoutes'
import stockRoutes from './stockRoutes'
import storyRoutes from './storyRoutes'
import storefrontRoutes from './storefrontRoutes'
import wantedRoutes from './wantedRoutes'

const endpoints: Endpoint[] = [
  ...storefrontRoutes,
  ...leadRoutes,
  ...leadFileRoutes,
  ...intakeRoutes,
  ...saleRoutes,
  ...removalRoutes,
  ...proposalRoutes,
  ...accountRoutes,
  ...inboxRoutes,
  ...calendarRoutes,
  ...stockRoutes,
  ...channelRoutes,
  ...chatbotRoutes,
  ...storyRoutes,
  ...publicationRoutes,
  ...appointmentRoutes,
  ...appraisalRoutes,
  ...reservationRoutes,
  ...wantedRoutes,
  ...partnershipRoutes,
  ...messageRoutes,
]

export default endpoints
