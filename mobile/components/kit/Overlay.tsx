import { NavigationContext, NavigationRouteContext } from '@react-navigation/native'
import { type ReactElement, type ReactNode, use, useEffect, useId } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useBackButton } from '@/hooks/useBackButton'
import { raiseOverlay, useOverlays } from '@/stores/overlays'
import { KeyboardAvoidingView } from './keyboard'

export interface OverlayProps {
  label: string
  onClose: () => void
  children: ReactNode
}

/**
 * Covers the app, above the keyboard.
 * It is no native Modal, since iOS shows only one of those at a time and toasts would lie under it.
 */
const Overlay = ({ label, onClose, children }: OverlayProps): ReactElement => {
  useBackButton(true, onClose)
  useEffect(() => Keyboard.dismiss(), [])
  const id = useId()
  useEffect(() => raiseOverlay(id), [id])
  const covered = useOverlays(({ open }) => open.slice(0, -1).includes(id))
  return (
    <Portal>
      <NavigationContext value={use(NavigationContext)}>
        <NavigationRouteContext value={use(NavigationRouteContext)}>
          <View
            role="dialog"
            aria-modal
            aria-hidden={covered}
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={StyleSheet.absoluteFill}
          >
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
              {children}
            </KeyboardAvoidingView>
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  )
}

export default Overlay
