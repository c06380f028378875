import { messageApi, type NewMessage } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import { call } from './api'
import * as LiveService from './LiveService'
import * as OutboxService from './OutboxService'

const ECHO_MS = 2500

/** Sends on the socket, and says whether the message came back on it. */
const sendLive = (message: NewMessage): Promise<boolean> =>
  new Promise((resolve) => {
    if (!LiveService.send({ type: 'message', ...message })) {
      resolve(false)
      return
    }
    const settle = (echoed: boolean): void => {
      clearTimeout(timer)
      stopListening()
      resolve(echoed)
    }
    const timer = setTimeout(() => settle(false), ECHO_MS)
    const stopListening = LiveService.subscribe(
      (event) => event.type === 'message.new' && event.data.client_id === message.client_id && settle(true),
    )
  })

/**
 * Every message goes through the outbox. If the socket does not echo it, it is sent again by POST under the same
 * key, whose answer also gives the reason for a refusal.
 */
export const messageOutbox = OutboxService.define<NewMessage>('message', {
  describe: ({ body }) => t('conversations.unsent', { body }),
  send: async (payload, { id }) => {
    const body = { ...payload, client_id: id }
    return (await sendLive(body)) || call(messageApi.send, { body }, { key: id })
  },
  leadOf: ({ thread_kind, thread_id }) => (thread_kind === 'lead' ? thread_id : undefined),
  refreshes: [messageApi],
})
