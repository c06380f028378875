import type { DueFilter, Publication } from '@forecourt/contract'
import type { Stage } from '@forecourt/rules'
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'

/** Every screen, with its params. */
export type ScreenParams = {
  SignIn: undefined
  SignUp: undefined
  JoinTeam: { code?: string } | undefined
  ForgotPassword: undefined
  ResetPassword: { token: string }
  Home: undefined
  Notifications: undefined
  Team: undefined
  StorefrontSettings: undefined
  StorefrontPreview: undefined
  Settings: undefined
  Account: undefined
  Leads: { view?: 'board' | 'list' | 'customers' | 'report'; stage?: Stage; due?: DueFilter } | undefined
  /** `place` is the lead's in the list that is being worked, from 1. */
  Lead: { id: string; place?: string; offer?: 'afterSale' }
  LeadForm: { id?: string; vehicleId?: string } | undefined
  LeadMerge: { id: string; otherId?: string }
  Waiting: undefined
  SavedReplies: undefined
  FollowUps: { due?: DueFilter | 'after_sale' } | undefined
  Simulator: { vehicleId?: string; leadId?: string; proposalId?: string } | undefined
  Proposal: { leadId: string; id: string }
  LeadImport: undefined
  Conversation: { leadId: string }
  Stock: undefined
  StockImport: undefined
  MostWanted: undefined
  Vehicle: { id: string }
  VehicleForm: { id?: string; draftId?: string; leadId?: string; tradeInId?: string } | undefined
  VehiclePdf: { id: string }
  Stories: { date?: string; filter?: 'failed'; view?: 'month' | 'results' } | undefined
  Story: { id: string }
  StoryForm: { vehicleId?: string; storyId?: string; likeId?: string; date?: string; ownPicture?: boolean } | undefined
  FillWeek: { date?: string; days?: number } | undefined
  Integrations: undefined
  MetaFeed: undefined
  Publications: { state?: Publication['state'] } | undefined
  Publish: { vehicleId: string }
  FollowUpPlans: undefined
  ChatbotSettings: undefined
  LeadSources: undefined
  OtherMail: undefined
  Agenda: { date?: string; view?: 'day' | 'week' | 'toConfirm' } | undefined
  Availability: undefined
  AppointmentForm: { leadId: string }
  Appraisals: undefined
  Appraisal: { id: string }
  AppraisalForm: { leadId: string }
  Partnerships: { tab?: string } | undefined
  Partnership: { id: string }
}

export type ScreenName = keyof ScreenParams
export type TabName = 'Home' | 'Leads' | 'Stories' | 'Stock'
export type TabParams = Pick<ScreenParams, TabName>
/** The stack does not know the tabs by name: `openTab` leads to them. */
export type StackParams = Omit<ScreenParams, TabName> & { Tabs: NavigatorScreenParams<TabParams> | undefined }

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<ScreenParams, Name>
  navigation: NativeStackNavigationProp<StackParams & Pick<ScreenParams, Name>, Name>
}

/** For `useNavigation<Navigation>()`, where `push` or `replace` is needed. */
export type Navigation = NativeStackNavigationProp<StackParams>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the app's screens from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface can merge with theirs
    interface RootParamList extends StackParams {}
  }
}
