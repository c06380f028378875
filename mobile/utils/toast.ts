import Toast from 'react-native-toast-message'
import { ApiError } from '@/services/ApiError'

export interface ToastAction {
  label: string
  onPress: () => void
}

/** Says that something worked, with an optional way on, such as Undo. */
export const toast = (message: string, action?: ToastAction): void =>
  Toast.show({ type: 'success', text1: message, props: { action }, visibilityTime: action ? 8000 : 3000 })

/** Says what went wrong, from a text or from whatever was thrown. */
export const toastError = (error: unknown): void =>
  Toast.show({ type: 'error', text1: typeof error === 'string' ? error : ApiError.from(error).message, props: {}, visibilityTime: 6000 })
