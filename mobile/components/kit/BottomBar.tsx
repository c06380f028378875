import { useRoute } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radius, sizes, space } from '@/config/theme'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import { TABS } from '@/navigation/sections'
import { setDrawerOpen } from '@/stores/drawer'
import Icon from './Icon'
import type { Action } from './IconButton'
import Text from './Text'
import Touchable from './Touchable'

/** The bar's height, without the phone's home bar under it. */
export const BAR_HEIGHT = sizes.control + space.xs

const Tab = ({ icon, label, onPress, current }: Action & { current?: boolean }): ReactElement => (
  <Touchable role="tab" aria-selected={Boolean(current)} onPress={onPress} style={styles.tab}>
    <View style={[styles.mark, current && styles.current]}>
      <Icon name={icon} size={24} color={current ? 'accent' : 'muted'} />
    </View>
    <Text
      variant={current ? 'label' : 'caption'}
      color={current ? 'accentText' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.label}
    >
      {label}
    </Text>
  </Touchable>
)

/** The four places a dealer goes most, and the way to all the others. */
const BottomBar = (): ReactElement => {
  const { name } = useRoute()
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {TABS.map(({ screen, icon, label }) => (
        <Tab key={screen} icon={icon} label={t(label)} current={screen === name} onPress={() => openTab(screen)} />
      ))}
      <Tab icon="menu" label={t('common.more')} onPress={() => setDrawerOpen(true)} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  tab: { flex: 1, minHeight: BAR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  current: { backgroundColor: colors.tint },
  label: { fontSize: 12 },
})

export default BottomBar
