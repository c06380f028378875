import { Linking, Platform } from 'react-native'
import { t } from '@/lang/i18n'
import { currentBusiness } from '@/stores/session'
import { confirm } from './confirm'
import { shareText } from './sharing'
import { toastError } from './toast'

/**
 * Call before a link or QR code goes out: while the server's address is private, it warns, and
 * answers whether to go on.
 */
export const confirmLinkReach = async (): Promise<boolean> =>
  currentBusiness().links_are_public ||
  confirm({ title: t('common.privateLinkTitle'), message: t('common.privateLink'), action: t('common.continueAnyway') })

/** Shares a link to this server, after `confirmLinkReach`. */
export const shareLink = async (url: string, message?: string): Promise<void> => {
  if (await confirmLinkReach()) {
    await shareText(message ? `${message}\n${url}` : url)
  }
}

/** Opens an address in the app that handles it, and answers whether the device has one. */
export const tryLink = async (url: string): Promise<boolean> => {
  try {
    await Linking.openURL(url)
    return true
  } catch {
    toastError(t('common.cannotOpen'))
    return false
  }
}

/** Opens an address in the app that handles it. */
export const openLink = async (url: string): Promise<void> => {
  await tryLink(url)
}

/**
 * The link to the phone's own messages, with a text ready for an E.164 number. iOS takes the text after an ampersand.
 */
export const smsLink = (phone: string, text: string): string =>
  `sms:${phone}${text && `${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`}`

/** The link to the phone's own mail app, with a text ready. */
export const emailLink = (email: string, text: string): string => {
  const address = encodeURIComponent(email).replace('%40', '@')
  return `mailto:${address}${text && `?body=${encodeURIComponent(text)}`}`
}

/** Opens the dialler with an E.164 number. */
export const dial = (phone: string): Promise<void> => openLink(`tel:${phone}`)
