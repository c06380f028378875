import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'
import { colors, radius, shadows, sizes, space } from '@/config/theme'
import { useToastPlace } from '@/stores/toastPlace'
import type { ToastAction } from '@/utils/toast'
import { Icon, Row, Text, Touchable, useKeyboardShown } from './kit'
import TopLayer from './TopLayer'

const draw = ({
  type,
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<{ actions?: ToastAction[] } | undefined>): ReactElement | null => {
  const actions = props?.actions ?? []
  const act = (action: ToastAction): void => {
    hide()
    action.onPress()
  }
  return isVisible ? (
    <Row justify="center" style={styles.line}>
      <Row
        role="alert"
        style={[styles.toast, type === 'error' && styles.error, actions.length === 0 && styles.passive]}
      >
        {actions.length < 2 && <Icon name={type === 'error' ? 'alert-circle' : 'check-circle'} color="onAccent" />}
        <Text flex color="onAccent" style={styles.text}>
          {text1}
        </Text>
        {actions.map((action) => (
          <Touchable key={action.label} onPress={() => act(action)} style={styles.action}>
            <Text variant="strong" color="tint">
              {action.label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Row>
  ) : null
}

const CONFIG = { success: draw, error: draw }

/**
 * Shows toasts just above a screen's bottom buttons, or near the top while a sheet or the keyboard fills the bottom.
 */
const ToastHost = (): ReactElement => {
  const { floor, openSheets } = useToastPlace()
  const keyboardShown = useKeyboardShown()
  const { height } = useWindowDimensions()
  const { top } = useSafeAreaInsets()
  const bottomIsTaken = openSheets > 0 || keyboardShown
  const nearTheTop = height - top - sizes.header - space.xl
  return (
    <TopLayer>
      <View style={[styles.room, { bottom: bottomIsTaken ? nearTheTop : floor + space.sm }]}>
        <Toast config={CONFIG} position="bottom" bottomOffset={0} avoidKeyboard={false} />
      </View>
    </TopLayer>
  )
}

const styles = StyleSheet.create({
  // Toast fixes its offset as it appears. This frame follows the screen, which often changes just then.
  room: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  line: { alignSelf: 'stretch', pointerEvents: 'box-none' },
  toast: {
    marginHorizontal: space.md,
    flex: 1,
    minHeight: sizes.header - 2 * space.xs,
    maxWidth: 480,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.inverse,
    boxShadow: shadows.raised,
  },
  error: { backgroundColor: colors.error },
  passive: { pointerEvents: 'none' },
  text: { paddingVertical: space.xs },
  action: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center', marginLeft: space.sm },
})

export default ToastHost
