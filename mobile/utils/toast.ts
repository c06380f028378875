import { AccessibilityInfo } from 'react-native'
import Toast, { type ToastShowParams } from 'react-native-toast-message'
import { ApiError } from '@/services/ApiError'

export interface ToastAction {
  label: string
  onPress: () => void
}

const show = (text1: string, params: ToastShowParams): void => {
  Toast.show({ text1, ...params })
  // A browser reads out an alert by itself; a phone does not.
  AccessibilityInfo.announceForAccessibility(text1)
}

/** Says that something worked, with up to two ways on, such as Undo. */
export const toast = (message: string, ...offers: (ToastAction | undefined)[]): void => {
  const actions = offers.filter((offer) => offer !== undefined)
  show(message, { type: 'success', props: { actions }, visibilityTime: actions.length > 0 ? 8000 : 3000 })
}

/** Says what went wrong, from a text or from whatever was thrown. */
export const toastError = (error: unknown): void =>
  show(typeof error === 'string' ? error : ApiError.from(error).message, {
    type: 'error',
    props: {},
    visibilityTime: 6000,
  })
