import { NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, useState, useSyncExternalStore } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import InputRoot from '@/components/InputRoot'
import OverlayHost from '@/components/OverlayHost'
import QuestionHost from '@/components/QuestionHost'
import ToastHost from '@/components/ToastHost'
import { navigationTheme } from '@/config/theme'
import { linking } from '@/navigation/linking'
import { navigationRef } from '@/navigation/navigate'
import Navigator from '@/navigation/Navigator'
import { queryClient } from '@/services/queryClient'
import { useMessageDrafts } from '@/stores/messageDrafts'
import { useOutboxStore } from '@/stores/outbox'
import { useSession } from '@/stores/session'
import { startCrashReports } from '@/utils/crashReports'

void startCrashReports()

const documentTitle = { formatter: () => 'Forecourt' }

/** Waits for what the device has stored, so that the first screen is the right one. */
const Restored = (): ReactElement | null => {
  const session = useSyncExternalStore(useSession.persist.onFinishHydration, useSession.persist.hasHydrated)
  const outbox = useSyncExternalStore(useOutboxStore.persist.onFinishHydration, useOutboxStore.persist.hasHydrated)
  const drafts = useSyncExternalStore(useMessageDrafts.persist.onFinishHydration, useMessageDrafts.persist.hasHydrated)
  const restored = session && outbox && drafts
  // Taking in another tab's changes counts as restoring too, and must not unmount the app.
  const [started, setStarted] = useState(false)
  if (restored && !started) {
    setStarted(true)
  }

  return started ? (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking} documentTitle={documentTitle}>
      <OverlayHost>
        <Navigator />
        <QuestionHost />
      </OverlayHost>
    </NavigationContainer>
  ) : null
}

/** The whole app. */
const App = (): ReactElement => (
  <InputRoot>
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="light" />
        <Restored />
        <ToastHost />
      </QueryClientProvider>
    </SafeAreaProvider>
  </InputRoot>
)

export default App
