import { NavigationContainer } from '@react-navigation/native'
import { useIsRestoring } from '@tanstack/react-query'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react'
import { Portal, ThemeProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import InputRoot from '@/components/InputRoot'
import QuestionHost from '@/components/QuestionHost'
import ToastHost from '@/components/ToastHost'
import { navigationTheme, paperTheme } from '@/config/theme'
import { linking } from '@/navigation/linking'
import { navigationRef } from '@/navigation/navigate'
import Navigator from '@/navigation/Navigator'
import { queryClient } from '@/services/cache'
import * as SessionService from '@/services/SessionService'
import { persistOptions } from '@/services/storedCache'
import { useMessageDrafts } from '@/stores/messageDrafts'
import { useOutboxStore } from '@/stores/outbox'
import { useSession } from '@/stores/session'
import { startCrashReports } from '@/utils/crashReports'

void startCrashReports()

const documentTitle = { formatter: () => 'Forecourt' }

/** Waits for what the device has stored, so that the first screen is the right one and has its data. */
const Restored = (): ReactElement | null => {
  const session = useSyncExternalStore(useSession.persist.onFinishHydration, useSession.persist.hasHydrated)
  const outbox = useSyncExternalStore(useOutboxStore.persist.onFinishHydration, useOutboxStore.persist.hasHydrated)
  const drafts = useSyncExternalStore(useMessageDrafts.persist.onFinishHydration, useMessageDrafts.persist.hasHydrated)
  const restored = !useIsRestoring() && session && outbox && drafts
  // Taking in another tab's changes counts as restoring too, and must not unmount the app.
  const [started, setStarted] = useState(false)
  if (restored && !started) {
    setStarted(true)
  }
  useEffect(() => SessionService.guardCache(), [])

  return started ? (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking} documentTitle={documentTitle}>
      <Portal.Host>
        <Navigator />
        <QuestionHost />
      </Portal.Host>
    </NavigationContainer>
  ) : null
}

/** The whole app. */
const App = (): ReactElement => (
  <InputRoot>
    <SafeAreaProvider>
      <ThemeProvider theme={paperTheme}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <StatusBar style="light" />
          <Restored />
          <ToastHost />
        </PersistQueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  </InputRoot>
)

export default App
