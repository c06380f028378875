import { notificationApi } from '@forecourt/contract'
import { StackActions, useNavigation, useNavigationState, useRoute } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radius, sizes, space } from '@/config/theme'
import { useRead } from '@/hooks/useApi'
import { useIsDesk } from '@/hooks/useIsDesk'
import { t } from '@/lang/i18n'
import { isSection, isTab } from '@/navigation/sections'
import { useSession } from '@/stores/session'
import IconButton, { type Actions } from './IconButton'
import MenuSheet from './MenuSheet'
import Row from './Row'
import Text from './Text'

export interface HeaderProps {
  title: string
  /** One or two icons. */
  actions?: Actions
  /** What lies behind the three dots. */
  menu?: Actions
}

const Bell = (): ReactElement => {
  const navigation = useNavigation()
  const count = useRead(notificationApi.list, { query: { limit: 1 } }).data?.unread ?? 0
  return (
    <View>
      <IconButton
        variant="onAccent"
        icon="bell"
        label={count > 0 ? t('common.unreadNotices', { count }) : t('common.notices')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text allowFontScaling={false} style={styles.count}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </View>
  )
}

/** The accent bar over every screen. */
const Header = ({ title, actions = [], menu = [] }: HeaderProps): ReactElement => {
  const navigation = useNavigation()
  const { name, key } = useRoute()
  const depth = useNavigationState(({ routes }) => routes.findIndex((route) => route.key === key))
  const [menuOpen, setMenuOpen] = useState(false)
  const { top } = useSafeAreaInsets()
  // The tabs are always at the bottom, and at a desk the drawer leads back to them.
  const back = depth > Number(useIsDesk() && isSection(name)) && !isTab(name)
  // A guest who came by a link has nothing underneath.
  const guest = useSession(({ signedIn }) => !signedIn)
  const goBack = (): void => (back ? navigation.goBack() : navigation.dispatch(StackActions.replace('SignIn')))

  return (
    <View style={[styles.ground, { paddingTop: top }]}>
      <Row gap="none" style={styles.bar}>
        {(back || guest) && (
          <IconButton variant="onAccent" icon="arrow-left" label={t('common.back')} onPress={goBack} />
        )}
        <Text
          variant="title"
          role="heading"
          aria-level={1}
          color="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          flex
          style={styles.title}
        >
          {title}
        </Text>
        {actions.map((action) => action && <IconButton key={action.label} variant="onAccent" {...action} />)}
        {isSection(name) && <Bell />}
        {menu.some(Boolean) && (
          <IconButton
            variant="onAccent"
            icon="dots-vertical"
            label={t('common.moreActions')}
            onPress={() => setMenuOpen(true)}
          />
        )}
      </Row>
      <MenuSheet visible={menuOpen} onClose={() => setMenuOpen(false)} title={title} items={menu} />
    </View>
  )
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.accent },
  bar: { minHeight: sizes.header, paddingHorizontal: space.xs },
  title: { fontSize: 19, fontWeight: '600', paddingHorizontal: space.md },
  badge: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
    pointerEvents: 'none',
  },
  count: { fontSize: 11, lineHeight: 18, fontWeight: '700', textAlign: 'center', color: colors.onAccent },
})

export default Header
