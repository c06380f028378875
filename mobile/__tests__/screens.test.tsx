import '@/config/polyfills'
import { authApi, teamApi } from '@forecourt/contract'
import { StackActions } from '@react-navigation/native'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import App from '@/App'
import { navigationRef, openTab } from '@/navigation/navigate'
import { SCREENS } from '@/navigation/screens'
import { isTab } from '@/navigation/sections'
import type { ScreenName, ScreenParams } from '@/navigation/types'
import * as EntryService from '@/services/EntryService'
import { call } from '@/services/api'
import { queryClient } from '@/services/cache'
import { useSession } from '@/stores/session'
import { confirm } from '@/utils/confirm'
import * as crashReports from '@/utils/crashReports'
import { standin } from './support/network'
import './support/wholeApp'

const { email, password, ids, days } = standin

/** For each screen: its params, and a text that it shows only once it has drawn its data. */
const VISITS: { [Name in ScreenName]: [RegExp, ScreenParams[Name]?] } = {
  SignIn: [/Forgot your password/],
  SignUp: [/New York time · USD · Miles/],
  JoinTeam: [/Invite code/, { code: 'ABC' }],
  ForgotPassword: [/Send the link/],
  ResetPassword: [/New password/, { token: 'abc' }],
  Team: [/Sam Seller/],
  StorefrontSettings: [/\/s\/test-/],
  StorefrontPreview: [/Preview/],
  Settings: [/Morning e-mail/],
  Account: [/Change password/],
  Stock: [/Toyota Corolla/],
  StockImport: [/CSV/],
  Vehicle: [/38,400/, { id: ids.vehicle }],
  VehicleForm: [/Mileage/, { id: ids.vehicle }],
  VehiclePdf: [/One page for the windscreen/, { id: ids.vehicle }],
  Home: [/Ana Example/],
  Notifications: [/Ana Example/],
  Leads: [/Ana Example/],
  Lead: [/Prefers the longer term/, { id: ids.lead }],
  LeadForm: [/Corolla/, { vehicleId: ids.vehicle }],
  LeadMerge: [/Choose the duplicate/, { id: ids.lead }],
  FollowUpPlans: [/Silent enquiry/],
  Waiting: [/Is it still available|Nobody is waiting/],
  SavedReplies: [/Still available/],
  FollowUps: [/Send the figures/, { due: 'overdue' }],
  Simulator: [/Corolla/, { vehicleId: ids.vehicle }],
  Proposal: [/1,175/, { leadId: ids.lead, id: ids.proposal }],
  LeadImport: [/CSV/],
  Conversation: [/Is it still available/, { leadId: ids.lead }],
  Stories: [/Our page/, { date: days.story }],
  Story: [/Corolla/, { id: ids.story }],
  StoryForm: [/Showroom/, { vehicleId: ids.vehicle }],
  FillWeek: [/Corolla/],
  Integrations: [/Our page/],
  MetaFeed: [/No published car lacks anything/],
  Publications: [/Corolla/],
  Publish: [/Our page/, { vehicleId: ids.vehicle }],
  ChatbotSettings: [/Greeting/],
  LeadSources: [/Walk-in/],
  OtherMail: [/Nothing to sort/],
  Agenda: [/Ana Example/, { date: days.appointment }],
  Availability: [/9:00\sAM/],
  AppointmentForm: [/Test drive/, { leadId: ids.lead }],
  AppraisalForm: [/Wants to trade in/, { leadId: ids.lead }],
  MostWanted: [/customers are looking for|Nobody is waiting/],
  Appraisals: [/Ranger/],
  Appraisal: [/Ranger/, { id: ids.appraisal }],
  Partnerships: [/Rio/, { tab: 'stock' }],
  Partnership: [/Partner Motors/, { id: ids.partnership }],
}

const crashes = jest.spyOn(crashReports, 'reportCrash')
const patiently = { timeout: 20_000 }

const start = async () => {
  render(<App />)
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), patiently)
}

const visit = async (name: ScreenName) => {
  const [text, params] = VISITS[name]
  await start()
  if (navigationRef.getCurrentRoute()!.name !== name) {
    act(() => (isTab(name) ? openTab(name, params) : navigationRef.dispatch(StackActions.replace(name, params))))
  }
  await waitFor(() => {
    // Nothing is measured here, and the board draws its columns only once it knows its size.
    screen
      .queryAllByTestId('board')
      .forEach(({ props }) => props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } }))
    expect(screen.queryAllByText(text).length).toBeGreaterThan(0)
  }, patiently)
  await waitFor(() => expect(queryClient.isFetching()).toBe(0), patiently)
  expect(
    queryClient
      .getQueryCache()
      .findAll({ type: 'active' })
      .flatMap(({ state }) => state.error ?? []),
  ).toEqual([])
  expect(crashes).not.toHaveBeenCalled()
}

const names = Object.keys(SCREENS) as ScreenName[]

beforeEach(() => crashes.mockClear())

describe('signed out', () => {
  test.each(names.filter((name) => SCREENS[name].audience))('%s draws', visit)

  test('signing in leads to Home', async () => {
    await start()
    fireEvent.changeText(screen.getByLabelText('E-mail'), email)
    fireEvent.changeText(screen.getByLabelText('Password'), password)
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }))
    expect(await screen.findByRole('tab', { name: 'Home', selected: true }, patiently)).toBeOnTheScreen()
  })
})

describe('signed in', () => {
  beforeAll(() => useSession.getState().signedIn || EntryService.enter(authApi.signIn, { email, password }))

  test.each(names.filter((name) => !SCREENS[name].audience))('%s draws', visit)

  test('a change made elsewhere shows by itself', async () => {
    await visit('Team')
    await call(teamApi.invite, { body: { email: `${Platform.OS}@example.test`, role: 'seller' } }).then(
      ({ code, email }) =>
        call(authApi.acceptInvite, { body: { code, email, password, name: `Newcomer on ${Platform.OS}` } }),
    )
    expect(await screen.findByText(`Newcomer on ${Platform.OS}`, {}, patiently)).toBeOnTheScreen()
  })

  test('a screen reader cannot reach what a sheet covers', async () => {
    await visit('Team')
    act(() => void confirm({ title: 'Sure?', action: 'Yes' }))
    const yes = await screen.findByText('Yes')
    expect(screen.queryByText('Sam Seller')).toBeNull()
    fireEvent.press(yes)
    expect(await screen.findByText('Sam Seller')).toBeOnTheScreen()
  })

  test('a tap on a reminder that starts the app opens its target', async () => {
    const data = { target: { screen: 'vehicle', id: ids.vehicle } }
    jest
      .mocked(Notifications.getLastNotificationResponse)
      .mockReturnValueOnce({ notification: { request: { content: { data } } } } as any)
    await start()
    await waitFor(
      () => expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Vehicle', params: { id: ids.vehicle } }),
      patiently,
    )
  })
})
