/* eslint-disable @typescript-eslint/no-require-imports -- a screen's code runs only when it is first opened */
import type { ComponentType } from 'react'
import type { ScreenName } from './types'

interface ScreenEntry {
  /** Under /app in a browser, and under forecourt:// on a phone. */
  path: string
  /** Members only, unless given. */
  audience?: 'guests' | 'anyone'
  load: () => { default: ComponentType }
}

/** Every screen. The first that someone may see is where they start. */
export const SCREENS: Record<ScreenName, ScreenEntry> = {
  Home: { path: '', load: () => require('@/screens/home/Home') },
  SignIn: { path: 'sign-in', audience: 'guests', load: () => require('@/screens/auth/SignIn') },
  SignUp: { path: 'sign-up', audience: 'guests', load: () => require('@/screens/auth/SignUp') },
  JoinTeam: { path: 'join', audience: 'guests', load: () => require('@/screens/auth/JoinTeam') },
  ForgotPassword: { path: 'forgot', audience: 'guests', load: () => require('@/screens/auth/ForgotPassword') },
  ResetPassword: { path: 'reset', audience: 'anyone', load: () => require('@/screens/auth/ResetPassword') },
  Notifications: { path: 'notices', load: () => require('@/screens/settings/Notifications') },
  Team: { path: 'team', load: () => require('@/screens/settings/Team') },
  StorefrontSettings: { path: 'storefront', load: () => require('@/screens/settings/StorefrontSettings') },
  StorefrontPreview: { path: 'storefront/preview', load: () => require('@/screens/settings/StorefrontPreview') },
  Settings: { path: 'settings', load: () => require('@/screens/settings/Settings') },
  Leads: { path: 'leads', load: () => require('@/screens/leads/Leads') },
  Lead: { path: 'leads/:id', load: () => require('@/screens/leads/Lead') },
  LeadForm: { path: 'lead-form', load: () => require('@/screens/leads/LeadForm') },
  LeadMerge: { path: 'leads/:id/merge', load: () => require('@/screens/leads/LeadMerge') },
  FollowUps: { path: 'follow-ups', load: () => require('@/screens/leads/FollowUps') },
  Simulator: { path: 'simulator', load: () => require('@/screens/proposals/Simulator') },
  Proposal: { path: 'leads/:leadId/proposals/:id', load: () => require('@/screens/proposals/Proposal') },
  LeadImport: { path: 'import', load: () => require('@/screens/leadFiles/LeadImport') },
  Conversation: { path: 'leads/:leadId/messages', load: () => require('@/screens/conversations/Conversation') },
  Stock: { path: 'stock', load: () => require('@/screens/stock/Stock') },
  Vehicle: { path: 'stock/:id', load: () => require('@/screens/stock/Vehicle') },
  VehicleForm: { path: 'vehicle-form', load: () => require('@/screens/stock/VehicleForm') },
  VehicleSheet: { path: 'stock/:id/sheet', load: () => require('@/screens/stock/VehicleSheet') },
  Stories: { path: 'stories', load: () => require('@/screens/stories/Stories') },
  Story: { path: 'stories/:id', load: () => require('@/screens/stories/Story') },
  StoryForm: { path: 'story-form', load: () => require('@/screens/stories/StoryForm') },
  FillWeek: { path: 'fill-week', load: () => require('@/screens/stories/FillWeek') },
  Integrations: { path: 'integrations', load: () => require('@/screens/channels/Integrations') },
  Publications: { path: 'publications', load: () => require('@/screens/channels/Publications') },
  Publish: { path: 'stock/:vehicleId/publish', load: () => require('@/screens/channels/Publish') },
  ChatbotSettings: { path: 'integrations/chatbot', load: () => require('@/screens/chatbot/ChatbotSettings') },
  Agenda: { path: 'agenda', load: () => require('@/screens/agenda/Agenda') },
  Availability: { path: 'availability', load: () => require('@/screens/agenda/Availability') },
  AppointmentForm: { path: 'leads/:leadId/book', load: () => require('@/screens/agenda/AppointmentForm') },
  Appraisals: { path: 'appraisals', load: () => require('@/screens/appraisals/Appraisals') },
  Appraisal: { path: 'appraisals/:id', load: () => require('@/screens/appraisals/Appraisal') },
  Partnerships: { path: 'partnerships', load: () => require('@/screens/partnerships/Partnerships') },
  Partnership: { path: 'partnerships/:id', load: () => require('@/screens/partnerships/Partnership') },
}
