// A browser moves the page for its keyboard by itself. The library hears nothing there, yet would bring Reanimated into every screen.
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native'

/** A browser does not say. */
export const useKeyboardShown = (): boolean => false
