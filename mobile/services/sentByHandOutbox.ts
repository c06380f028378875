import { inboxApi, leadApi, type WayByHand } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import { call } from './api'
import * as LeadService from './LeadService'
import * as OutboxService from './OutboxService'

export interface SentByHand {
  leadId: string
  via: WayByHand
  body: string
  written_at: string
}

/**
 * The record of a message that left from another app.
 * An SMS needs no data connection, so this may have to wait for one.
 */
export const sentByHandOutbox = OutboxService.define<SentByHand>('sentByHand', {
  describe: ({ body }) => t('answers.unsent', { body }),
  send: ({ leadId, ...body }, { id }) => call(inboxApi.sentByHand, { params: { id: leadId }, body }, { key: id }),
  leadOf: ({ leadId }) => leadId,
  refreshes: [leadApi, ...LeadService.LEAD_AREAS],
})
