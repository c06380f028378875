import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Drawer } from 'react-native-drawer-layout'
import { colors, sizes } from '@/config/theme'
import { useBackButton } from '@/hooks/useBackButton'
import { useBackgroundWork } from '@/hooks/useBackgroundWork'
import { useIsDesk } from '@/hooks/useIsDesk'
import { t } from '@/lang/i18n'
import { setDrawerOpen, useDrawerOpen } from '@/stores/drawer'
import { useOverlays } from '@/stores/overlays'
import { currentMemberId, useLanguage, useSession } from '@/stores/session'
import DrawerMenu from './DrawerMenu'

const BackgroundWork = (): null => {
  useBackgroundWork()
  return null
}

/** What surrounds the screens: the drawer, and the work that runs while someone is signed in. */
const Frame = ({ section, children }: { section?: string; children: ReactNode }): ReactElement => {
  const memberId = useSession(currentMemberId)
  const language = useLanguage()
  const fixed = useIsDesk() && Boolean(memberId)
  const open = useDrawerOpen() && Boolean(memberId) && !fixed
  const covered = useOverlays((overlays) => overlays.open.length > 0)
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
      <View aria-hidden={covered || undefined} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {memberId && <BackgroundWork key={memberId} />}
    </Drawer>
  )
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  drawer: { width: sizes.drawer, backgroundColor: colors.card },
  overlay: { backgroundColor: colors.backdrop },
})

export default Frame
