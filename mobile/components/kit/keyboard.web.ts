// A browser makes room for its keyboard by itself. The keyboard library would do nothing there but enlarge the script.
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native'

/** A browser does not say. */
export const useKeyboardShown = (): boolean => false
