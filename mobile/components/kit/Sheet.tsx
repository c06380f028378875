import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IS_WEB } from '@/config/env.config'
import { colors, radius, shadows, space } from '@/config/theme'
import { useIsDesk } from '@/hooks/useIsDesk'
import { useSaving } from '@/hooks/useSaving'
import { t } from '@/lang/i18n'
import { keepToastsOffSheet } from '@/stores/toastPlace'
import { mayDiscard } from '@/utils/confirm'
import IconButton from './IconButton'
import Overlay from './Overlay'
import { BottomRoom } from './room'
import Row from './Row'
import Stack from './Stack'
import Text from './Text'

interface Props {
  visible: boolean
  onClose: () => void
  title: string
  children?: ReactNode
  /** Buttons that stay in view. */
  footer?: ReactNode
  /** Closing asks first. */
  unsaved?: boolean
  /** False makes it tall, with no padding, for a list that scrolls by itself. */
  scroll?: boolean
  /** No padding at the sides, for ListRows. */
  flush?: boolean
  /** At a desk, room for two columns. */
  wide?: boolean
  testID?: string
}

const OpenSheet = ({
  onClose,
  title,
  children,
  footer,
  unsaved,
  scroll = true,
  flush,
  wide,
  testID,
}: Props): ReactElement => {
  const desk = useIsDesk()
  const saving = useSaving()
  const insets = useSafeAreaInsets()
  const [shown] = useState(() => new Animated.Value(0))
  useEffect(() => Animated.timing(shown, { toValue: 1, duration: 160, useNativeDriver: !IS_WEB }).start(), [shown])
  useEffect(keepToastsOffSheet, [])
  const rise = { transform: [{ translateY: shown.interpolate({ inputRange: [0, 1], outputRange: [space.xxl, 0] }) }] }
  const close = async (): Promise<void> => {
    if (!unsaved || (await mayDiscard({ saving }))) {
      onClose()
    }
  }

  return (
    <Overlay label={title} onClose={close}>
      <Animated.View
        testID="sheet-stage"
        style={[styles.stage, desk ? styles.deskStage : { paddingTop: insets.top + space.xl }, { opacity: shown }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
        <Animated.View
          testID={testID}
          style={[
            styles.panel,
            desk ? styles.dialog : { paddingBottom: insets.bottom },
            !scroll && styles.tall,
            wide && desk && styles.wide,
            rise,
          ]}
        >
          <Row style={styles.head}>
            <Text variant="title" role="heading" aria-level={2} flex style={styles.title}>
              {title}
            </Text>
            <IconButton variant="plain" icon="close" label={t('common.close')} onPress={() => void close()} />
          </Row>
          <BottomRoom value={0}>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scroll}
                contentContainerStyle={flush ? styles.flush : styles.body}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
          </BottomRoom>
          {Boolean(footer) && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </Animated.View>
      </Animated.View>
    </Overlay>
  )
}

/**
 * A panel from the bottom of a phone, and a dialog at a desk. It steps aside while another screen is on top of its own.
 */
const Sheet = (props: Props): ReactElement | null => (useIsFocused() && props.visible ? <OpenSheet {...props} /> : null)

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.backdrop },
  deskStage: { justifyContent: 'center', padding: space.xxl },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    boxShadow: shadows.raised,
  },
  dialog: { borderRadius: radius.lg },
  wide: { maxWidth: 900 },
  tall: { height: 720 },
  head: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  title: { fontSize: 18, lineHeight: 24 },
  scroll: { flexGrow: 0 },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  flush: { paddingHorizontal: space.xs, paddingBottom: space.sm },
  fill: { flex: 1 },
  footer: { padding: space.lg, paddingTop: space.sm },
})

export default Sheet
