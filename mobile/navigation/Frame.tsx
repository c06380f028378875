import { useIsRestoring } from '@tanstack/react-query'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { type ReactElement, type ReactNode, useDeferredValue, useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { Drawer } from 'react-native-drawer-layout'
import { ThemeProvider } from 'react-native-paper'
import { paperTheme } from '@/config/paperTheme'
import { colors, sizes } from '@/config/theme'
import { useBackButton } from '@/hooks/useBackButton'
import { useBackgroundWork } from '@/hooks/useBackgroundWork'
import { useIsDesk } from '@/hooks/useIsDesk'
import { t } from '@/lang/i18n'
import { queryClient } from '@/services/cache'
import * as SessionService from '@/services/SessionService'
import { persistOptions } from '@/services/storedCache'
import { setDrawerOpen, useDrawerOpen } from '@/stores/drawer'
import { currentMemberId, useLanguage, useSession } from '@/stores/session'
import DrawerMenu from './DrawerMenu'
import type { ScreenName } from './types'

export interface FrameProps {
  /** The drawer's entry for the screen in front. */
  section?: ScreenName
  children: ReactNode
}

const BackgroundWork = (): null => {
  useBackgroundWork()
  return null
}

const WithDrawer = ({ section, children }: FrameProps): ReactElement => {
  const memberId = useSession(currentMemberId)
  const language = useLanguage()
  const fixed = useIsDesk()
  const open = useDrawerOpen() && !fixed
  // The background work starts after the first screen has drawn, so that it does not hold that up.
  const drawn = useDeferredValue(true, false)
  useBackButton(open, () => setDrawerOpen(false))

  return (
    <Drawer
      open={open}
      onOpen={() => setDrawerOpen(true)}
      onClose={() => setDrawerOpen(false)}
      drawerType={fixed ? 'permanent' : 'front'}
      swipeEnabled={open}
      drawerStyle={styles.drawer}
      overlayStyle={styles.overlay}
      overlayAccessibilityLabel={t('common.close')}
      renderDrawerContent={() => (open || fixed) && <DrawerMenu key={language} current={section} />}
    >
      {children}
      {drawn && <BackgroundWork key={memberId} />}
    </Drawer>
  )
}

/** Screens wait for the stored cache, so that they first draw with their data. */
const WhenRestored = ({ children }: { children: ReactNode }): ReactNode => (useIsRestoring() ? null : children)

/** What surrounds a member's screens: the stored cache, the drawer, and the work that runs while they are signed in. */
const Frame = (props: FrameProps): ReactElement => {
  useEffect(() => SessionService.guardCache(), [])
  return (
    <ThemeProvider theme={paperTheme}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <WhenRestored>
          <WithDrawer {...props} />
        </WhenRestored>
      </PersistQueryClientProvider>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({
  drawer: { width: sizes.drawer, backgroundColor: colors.card },
  overlay: { backgroundColor: colors.backdrop },
})

export default Frame
