import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'
import { colors, radius, shadows, sizes, space } from '@/config/theme'
import type { ToastAction } from '@/utils/toast'
import { Icon, Row, Text, Touchable } from './kit'
import TopLayer from './TopLayer'

const draw = ({
  type,
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<{ action?: ToastAction } | undefined>): ReactElement | null => {
  const action = props?.action
  const act = (): void => {
    hide()
    action?.onPress()
  }
  return isVisible ? (
    <Row role="alert" gap="md" style={[styles.toast, type === 'error' && styles.error, !action && styles.passive]}>
      <Icon name={type === 'error' ? 'alert-circle' : 'check-circle'} color="onAccent" />
      <Text flex color="onAccent" style={styles.text}>
        {text1}
      </Text>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text variant="strong" color="tint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  ) : null
}

/** Shows toasts under the header, clear of the keyboard and of the buttons at the bottom. */
const ToastHost = (): ReactElement => (
  <TopLayer>
    <Toast config={{ success: draw, error: draw }} topOffset={useSafeAreaInsets().top + sizes.header + space.sm} />
  </TopLayer>
)

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.inverse,
    boxShadow: shadows.raised,
  },
  error: { backgroundColor: colors.error },
  passive: { pointerEvents: 'none' },
  text: { paddingVertical: space.md },
  action: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
})

export default ToastHost
