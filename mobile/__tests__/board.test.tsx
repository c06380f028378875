import '@/config/polyfills'
import { leadApi } from '@forecourt/contract'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { Profiler } from 'react'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import App from '@/App'
import { navigationRef, openTab } from '@/navigation/navigate'
import { columnWidthFor, pushAt, stageAt } from '@/screens/leads/board/geometry'
import { call } from '@/services/api'
import { signUp } from './support/network'
import './support/wholeApp'

const patiently = { timeout: 30_000 }
const PHONE = { width: 390, height: 600, columnWidth: columnWidthFor(390) }

test('a point of the board is a column, Won, Lost or nothing', () => {
  expect(stageAt({ x: 100, y: 100 }, 0, PHONE)).toBe('new')
  expect(stageAt({ x: 380, y: 100 }, 2 * PHONE.columnWidth, PHONE)).toBe('negotiating')
  expect(stageAt({ x: 380, y: 100 }, 2 * PHONE.columnWidth, PHONE, true)).toBe('proposal')
  expect(stageAt({ x: 100, y: 590 }, 0, PHONE)).toBe('won')
  expect(stageAt({ x: 300, y: 640 }, 0, PHONE)).toBe('lost')
  expect(stageAt({ x: 100, y: -10 }, 0, PHONE)).toBeNull()
  expect([10, 200, 380].map((x) => pushAt({ x, y: 100 }, PHONE))).toEqual([-1, 0, 1])
  expect(pushAt({ x: 380, y: 590 }, PHONE)).toBe(0)
})

test('a drag moves the lead with no render for its frames, and its follow-up is a reminder that names nobody', async () => {
  await signUp()
  const { id } = await call(leadApi.create, { body: { name: 'Ana Example', phone: '2025550143' } })
  await call(leadApi.setFollowUp, {
    params: { id },
    body: { at: new Date(Date.now() + 3_600_000).toISOString(), note: 'Send the figures' },
  })
  const onRender = jest.fn()
  render(
    <Profiler id="app" onRender={onRender}>
      <App />
    </Profiler>,
  )
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), patiently)
  act(() => openTab('Leads'))
  fireEvent(await screen.findByTestId('board', {}, patiently), 'layout', { nativeEvent: { layout: PHONE } })
  await screen.findByTestId('lead-card', {}, patiently)

  const { handlers } = getByGestureTestId(`hold-${id}`) as any
  const at = (x: number) => ({ x: 50, y: 20, absoluteX: x, absoluteY: 100 })
  await act(async () => handlers.onStart(at(50)))
  await screen.findByTestId('drop-lost', { includeHiddenElements: true })
  onRender.mockClear()
  for (let x = 50; x < 300; x += 5) {
    act(() => handlers.onUpdate(at(x)))
  }
  expect(onRender).not.toHaveBeenCalled()

  await act(async () =>
    fireGestureHandler(getByGestureTestId(`hold-${id}`), [
      { state: State.ACTIVE, ...at(300) },
      at(340),
      { state: State.END, ...at(340) },
    ]),
  )
  await waitFor(async () => expect((await call(leadApi.read, { params: { id } })).stage).toBe('contacted'), patiently)

  await waitFor(async () => expect(await Notifications.getAllScheduledNotificationsAsync()).toHaveLength(1), patiently)
  expect((await Notifications.getAllScheduledNotificationsAsync())[0]?.content).toEqual({
    title: 'Time for a follow-up',
    data: { target: { screen: 'lead', id } },
  })
}, 180_000)
