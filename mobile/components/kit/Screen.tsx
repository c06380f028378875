import { useFocusEffect, useRoute } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useCallback, useState } from 'react'
import { RefreshControl, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radius, shadows, sizes, space } from '@/config/theme'
import { useIsDesk } from '@/hooks/useIsDesk'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'
import { isTab } from '@/navigation/sections'
import { useSession } from '@/stores/session'
import { setToastFloor } from '@/stores/toastPlace'
import BottomBar, { BAR_HEIGHT } from './BottomBar'
import Header, { type HeaderProps } from './Header'
import Icon from './Icon'
import type { Action } from './IconButton'
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from './keyboard'
import { BottomRoom } from './room'
import Stack from './Stack'
import SyncBar from './SyncBar'
import Touchable from './Touchable'

const FAB_SIZE = 56
const WIDTHS = { form: sizes.form, page: sizes.page, full: '100%' } as const

interface Props extends HeaderProps {
  children?: ReactNode
  /** False leaves scrolling and padding to the children: a list, a board, a chat. */
  scroll?: boolean
  /** How wide the content may grow. */
  width?: keyof typeof WIDTHS
  /** A `Tabs` bar, under the header. */
  tabs?: ReactNode
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode
  /** The floating button; its icon is a plus unless given. */
  fab?: (Omit<Action, 'icon'> & Partial<Action>) | false
  /** Pull to refresh, when the screen scrolls. */
  onRefresh?: () => unknown
}

/** The frame of every screen: header, offline bar, safe areas, keyboard, footer and bottom bar. */
const Screen = ({
  children,
  scroll = true,
  width = 'page',
  tabs,
  footer,
  fab,
  onRefresh,
  ...header
}: Props): ReactElement => {
  const desk = useIsDesk()
  const hasBar = isTab(useRoute().name) && !desk
  const signedIn = useSession((state) => state.signedIn)
  const insets = useSafeAreaInsets()
  const pull = usePullToRefresh(onRefresh)
  const [footerHeight, setFooterHeight] = useState(0)

  const homeBar = hasBar ? 0 : insets.bottom
  const underContent = footer ? 0 : homeBar
  const room = underContent + (fab ? FAB_SIZE + space.lg : 0)
  const barHeight = hasBar ? BAR_HEIGHT + insets.bottom : 0
  const toastFloor = barHeight + (footer ? footerHeight : 0) + room
  useFocusEffect(useCallback(() => setToastFloor(toastFloor), [toastFloor]))

  const column = [styles.column, { maxWidth: WIDTHS[width] }]
  const floating = fab && (
    <Touchable
      label={fab.label}
      onPress={() => fab.onPress()}
      style={[styles.fab, { bottom: space.lg + underContent }]}
    >
      <Icon name={fab.icon ?? 'plus'} size={28} color="onAccent" />
    </Touchable>
  )
  const foot = Boolean(footer) && (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: homeBar }]}
    >
      <Stack gap="sm" padding="md" style={column}>
        {footer}
      </Stack>
    </View>
  )

  return (
    <View style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Header {...header} />
      {signedIn && <SyncBar />}
      {Boolean(tabs) && (
        <View style={styles.tabs}>
          <View style={column}>{tabs}</View>
        </View>
      )}
      {scroll ? (
        <>
          <View style={styles.fill}>
            <KeyboardAwareScrollView
              bottomOffset={space.xxl + (footer ? footerHeight : 0)}
              keyboardShouldPersistTaps="handled"
              refreshControl={
                onRefresh && <RefreshControl {...pull} colors={[colors.brand]} tintColor={colors.brand} />
              }
            >
              <Stack padding="md" style={[column, { paddingBottom: space.xl + room }]}>
                {children}
              </Stack>
            </KeyboardAwareScrollView>
            {floating}
          </View>
          <KeyboardStickyView offset={{ opened: homeBar }}>{foot}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={footer ? -homeBar : 0} style={styles.fill}>
          <View style={styles.fill}>
            <View style={[styles.fill, column]}>
              <BottomRoom value={room}>{children}</BottomRoom>
            </View>
            {floating}
          </View>
          {foot}
        </KeyboardAvoidingView>
      )}
      {hasBar && <BottomBar />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  tabs: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.divider },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  fab: {
    position: 'absolute',
    right: space.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.raised,
  },
})

export default Screen
