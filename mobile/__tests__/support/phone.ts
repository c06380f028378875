// Stand-ins for what only a phone has. The network and the server are real.
import 'react-native-gesture-handler/jestSetup'
import { timeoutManager } from '@tanstack/react-query'

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => require('node:crypto').randomFillSync(bytes),
}))
jest.mock('expo-linking', () => ({ createURL: () => 'forecourt://' }))

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'US', decimalSeparator: '.' }],
  getCalendars: () => [{ timeZone: 'America/New_York' }],
}))

jest.mock('expo-secure-store', () => {
  const held = new Map()
  return {
    getItemAsync: async (key: string) => held.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => held.set(key, value)),
    deleteItemAsync: async (key: string) => held.delete(key),
  }
})

jest.mock('expo-notifications', () => {
  const scheduled = new Map()
  // As each platform answers before the user was ever asked.
  const permission = {
    status: require('react-native').Platform.OS === 'android' ? 'denied' : 'undetermined',
    granted: false,
    canAskAgain: true,
  }
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: async () => permission,
    requestPermissionsAsync: jest.fn(async () => Object.assign(permission, { status: 'granted', granted: true })),
    scheduleNotificationAsync: async (request: any) => scheduled.set(request.identifier, request),
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    cancelScheduledNotificationAsync: async (identifier: string) => scheduled.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  }
})

// The query cache sets a timer for each answer's expiry, weeks away. Those must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => (setTimeout(callback, delay) as any).unref(),
  clearTimeout: (timer) => clearTimeout(timer as any),
  setInterval: (callback, delay) => (setInterval(callback, delay) as any).unref(),
  clearInterval: (timer) => clearInterval(timer as any),
})

require('react-native-reanimated').setUpTests()
// A phone has no MessageEvent and no toSorted; Node's would hide that.
Reflect.deleteProperty(Array.prototype, 'toSorted')
Object.assign(globalThis, { WebSocket: require('ws'), MessageEvent: undefined })
