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

/** Shows toasts over the header's title, so that they cover none of a screen's content or buttons, nor Back. */
const ToastHost = (): ReactElement => (
  <TopLayer>
    <Toast config={{ success: draw, error: draw }} topOffset={useSafeAreaInsets().top + space.xs} />
  </TopLayer>
)

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', pointerEvents: 'box-none' },
  toast: {
    marginLeft: sizes.touch + space.sm,
    marginRight: space.sm,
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
