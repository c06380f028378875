import { useKeyboardState } from 'react-native-keyboard-controller'

export { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'

/** Whether the keyboard is up. */
export const useKeyboardShown = (): boolean => useKeyboardState(({ isVisible }) => isVisible)
