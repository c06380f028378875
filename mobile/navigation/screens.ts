import type { ScreenName } from './types'

interface ScreenEntry {
  /** Under /app in a browser, and under forecourt:// on a phone. */
  path: string
  /** Members only, unless given. */
  audience?: 'guests' | 'anyone'
}

/** Every screen. The first that someone may see is where they start. */
export const SCREENS: Record<ScreenName, ScreenEntry> = {
  Home: { path: '' },
  SignIn: { path: 'sign-in', audience: 'guests' },
  SignUp: { path: 'sign-up', audience: 'guests' },
  JoinTeam: { path: 'join', audience: 'anyone' },
  ForgotPassword: { path: 'forgot', audience: 'guests' },
  ResetPassword: { path: 'reset', audience: 'anyone' },
  Notifications: { path: 'notices' },
  Team: { path: 'team' },
  StorefrontSettings: { path: 'storefront' },
  StorefrontPreview: { path: 'storefront/preview' },
  Settings: { path: 'settings' },
  Account: { path: 'account' },
  Leads: { path: 'leads' },
  Lead: { path: 'leads/:id' },
  LeadForm: { path: 'lead-form' },
  LeadMerge: { path: 'leads/:id/merge' },
  FollowUpPlans: { path: 'settings/follow-up-plans' },
  Waiting: { path: 'waiting' },
  SavedReplies: { path: 'saved-replies' },
  FollowUps: { path: 'follow-ups' },
  Simulator: { path: 'simulator' },
  Proposal: { path: 'leads/:leadId/proposals/:id' },
  LeadImport: { path: 'import' },
  Conversation: { path: 'leads/:leadId/messages' },
  Stock: { path: 'stock' },
  StockImport: { path: 'stock-import' },
  MostWanted: { path: 'most-wanted' },
  Vehicle: { path: 'stock/:id' },
  VehicleForm: { path: 'vehicle-form' },
  VehiclePdf: { path: 'stock/:id/sheet' },
  Stories: { path: 'stories' },
  Story: { path: 'stories/:id' },
  StoryForm: { path: 'story-form' },
  FillWeek: { path: 'fill-week' },
  Integrations: { path: 'integrations' },
  MetaFeed: { path: 'integrations/meta-feed' },
  Publications: { path: 'publications' },
  Publish: { path: 'stock/:vehicleId/publish' },
  ChatbotSettings: { path: 'integrations/chatbot' },
  LeadSources: { path: 'lead-sources' },
  OtherMail: { path: 'other-mail' },
  Agenda: { path: 'agenda' },
  Availability: { path: 'availability' },
  AppointmentForm: { path: 'leads/:leadId/book' },
  Appraisals: { path: 'appraisals' },
  Appraisal: { path: 'appraisals/:id' },
  AppraisalForm: { path: 'leads/:leadId/appraise' },
  Partnerships: { path: 'partnerships' },
  Partnership: { path: 'partnerships/:id' },
}
