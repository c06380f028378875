import type { ReactElement, ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

/** What a phone needs around the app to follow gestures and the keyboard. */
const InputRoot = ({ children }: { children: ReactNode }): ReactElement => (
  <GestureHandlerRootView>
    <KeyboardProvider>{children}</KeyboardProvider>
  </GestureHandlerRootView>
)

export default InputRoot
