import Constants from 'expo-constants'
import { Platform } from 'react-native'

export const IS_WEB = Platform.OS === 'web'

/** Where the web build is served: "/app", or nothing under the dev server. */
export const BASE_PATH = IS_WEB ? (process.env.EXPO_BASE_URL ?? '') : ''

/** The server to talk to until someone types another at Sign in. */
export const DEFAULT_SERVER = BASE_PATH ? window.location.origin : (process.env.EXPO_PUBLIC_API_URL ?? '')

/** Crash reports are off without it. */
export const SENTRY_DSN: string | undefined = Constants.expoConfig?.extra?.sentryDsn

export const REQUEST_TIMEOUT = 15_000
/** Longer than the 15 seconds that the server waits for a provider, so that its own explanation arrives. */
export const WRITE_TIMEOUT = 20_000
export const FILE_TIMEOUT = 180_000
