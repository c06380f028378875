import { Fragment, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Divider, Icon, Picture, Row, Stack, Text, Touchable } from '@/components/kit'
import { colors, radius, sizes, space } from '@/config/theme'
import { t } from '@/lang/i18n'
import { setDrawerOpen } from '@/stores/drawer'
import { useBusiness, useMember } from '@/stores/session'
import { openSection } from './navigate'
import { type Section, SECTIONS } from './sections'

const Item = ({ screen, icon, label, current }: Section & { current: boolean }): ReactElement => {
  const open = (): void => {
    setDrawerOpen(false)
    openSection(screen)
  }
  return (
    <Touchable
      aria-current={current ? 'page' : undefined}
      onPress={open}
      style={[styles.item, current && styles.current]}
    >
      <Icon name={icon} color={current ? 'accent' : 'muted'} />
      <Text variant={current ? 'strong' : 'body'} color={current ? 'accentText' : 'text'}>
        {t(label)}
      </Text>
    </Touchable>
  )
}

/** Whose app this is, and every place in it. */
const DrawerMenu = ({ current }: { current?: string }): ReactElement => {
  const business = useBusiness()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <>
      <Row gap="md" style={[styles.head, { paddingTop: top, minHeight: top + sizes.header }]}>
        <Picture
          uri={business.logo_url}
          icon="storefront-outline"
          fit="contain"
          width={38}
          height={38}
          style={styles.logo}
        />
        <Stack flex gap="none">
          <Text variant="strong" color="onAccent" numberOfLines={1}>
            {business.name}
          </Text>
          <Text variant="caption" color="onAccent" numberOfLines={1}>
            {useMember().name}
          </Text>
        </Stack>
      </Row>
      <ScrollView role="navigation" style={styles.list} contentContainerStyle={{ paddingBottom: bottom }}>
        {SECTIONS.map((group, place) => (
          <Fragment key={place}>
            {place > 0 && <Divider />}
            <Stack gap="none" padding="sm">
              {group.map((section) => (
                <Item key={section.screen} {...section} current={section.screen === current} />
              ))}
            </Stack>
          </Fragment>
        ))}
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.md, backgroundColor: colors.accent },
  logo: { backgroundColor: colors.card },
  list: { borderRightWidth: 1, borderRightColor: colors.border },
  item: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  current: { backgroundColor: colors.tint },
})

export default DrawerMenu
