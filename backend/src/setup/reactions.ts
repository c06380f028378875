import agendaReactions from '@/services/agenda/agendaReactions'
import appraisalReactions from '@/services/appraisals/appraisalReactions'
import channelReactions from '@/services/channels/channelReactions'
import * as ChatbotService from '@/services/chatbot/ChatbotService'
import { type Reactions, setReactions } from '@/services/core/reactions'
import * as LongWaitService from '@/services/inbox/LongWaitService'
import * as OtherMailService from '@/services/intake/OtherMailService'
import saleReactions from '@/services/leads/sales/saleReactions'
import partnershipReactions, { latePartnershipReactions } from '@/services/partnerships/partnershipReactions'
import wantedReactions from '@/services/leads/wanted/wantedReactions'
import * as ExpiryService from '@/services/proposals/ExpiryService'
import publicationReactions from '@/services/publications/publicationReactions'
import reservationReactions from '@/services/reservations/reservationReactions'
import * as EmptyWeekService from '@/services/stories/EmptyWeekService'
import storyReactions from '@/services/stories/storyReactions'
import leadReactions from '@/services/leads/leadReactions'

/** The areas that follow one another's changes, in the order in which they react. */
const AREAS: Reactions[] = [
  saleReactions,
  reservationReactions,
  partnershipReactions,
  channelReactions,
  storyReactions,
  EmptyWeekService.reactions,
  publicationReactions,
  leadReactions,
  latePartnershipReactions,
  wantedReactions,
  ExpiryService.reactions,
  agendaReactions,
  appraisalReactions,
  ChatbotService.reactions,
  LongWaitService.reactions,
  OtherMailService.reactions,
]

/** Connects the areas; needed before any write. */
export const connectAreas = (): void => setReactions(AREAS)
