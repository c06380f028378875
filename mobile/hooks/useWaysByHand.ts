import type { Lead, WayByHand } from '@forecourt/contract'
import { CHAT_APPS, chatLink } from '@forecourt/rules'
import { t } from '@/lang/i18n'
import { sentByHandOutbox } from '@/services/sentByHandOutbox'
import { serverNow } from '@/stores/clock'
import { useBusiness } from '@/stores/session'
import { confirm } from '@/utils/confirm'
import { emailLink, smsLink, tryLink } from '@/utils/links'
import { toast } from '@/utils/toast'

export type Addressee = Pick<Lead, 'id' | 'phone'> & Partial<Pick<Lead, 'email' | 'do_not_contact'>>

/** One of the device's apps in which a member can write to a customer. */
export interface Way {
  via: WayByHand
  name: string
  icon: 'chat-outline' | 'cellphone-message' | 'email-outline'
  /** Opens the app with the text ready. Answers whether the member then said that they sent it. */
  send: (text: string) => Promise<boolean>
}

/** The name of the app that a click-to-chat link opens. */
export const chatAppName = (pattern: string): string =>
  CHAT_APPS.find((app) => app.pattern === pattern)?.name ?? t('answers.chatApp')

const mayWrite = async ({ do_not_contact }: Addressee): Promise<boolean> =>
  !do_not_contact || confirm({ title: t('answers.noContactTitle'), action: t('answers.writeAnyway'), danger: true })

/**
 * Opens another app, and asks at once whether the text was sent, so that the question is waiting on
 * the member's return.
 */
export const sendByHand = async (lead: Addressee, via: WayByHand, link: string, body: string): Promise<boolean> => {
  if (!(await mayWrite(lead))) {
    return false
  }
  // What the customer writes while the member is in the other app is not answered by this text.
  const written_at = serverNow().toISOString()
  if (!(await tryLink(link))) {
    return false
  }
  const sent = await confirm({
    title: t('answers.didYouSend'),
    message: t('answers.didYouSendHint'),
    action: t('answers.sentIt'),
    cancel: t('answers.notSent'),
  })
  if (sent) {
    sentByHandOutbox.add({ leadId: lead.id, via, body, written_at })
    toast(t('answers.recorded'))
  }
  return sent
}

/** The ways to write to a customer by hand, the likeliest first. */
export const useWaysByHand = (lead: Addressee | undefined): Way[] => {
  const { chat_link: pattern } = useBusiness()
  if (!lead) {
    return []
  }
  const { phone, email } = lead
  const way = (via: WayByHand, name: string, icon: Way['icon'], linkTo: (text: string) => string): Way => ({
    via,
    name,
    icon,
    send: (text) => sendByHand(lead, via, linkTo(text), text),
  })

  const ways: Way[] = []
  if (phone && pattern) {
    ways.push(way('messaging', chatAppName(pattern), 'chat-outline', (text) => chatLink(pattern, phone, text)))
  }
  if (phone) {
    ways.push(way('sms', t('answers.sms'), 'cellphone-message', (text) => smsLink(phone, text)))
  }
  if (email) {
    ways.push(way('email', t('answers.email'), 'email-outline', (text) => emailLink(email, text)))
  }
  return ways
}
