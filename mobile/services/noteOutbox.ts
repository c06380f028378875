import { activityApi } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import { serverNow } from '@/stores/clock'
import { call } from './api'
import * as OutboxService from './OutboxService'

export interface UnsentNote {
  leadId: string
  body: string
  kind: 'note' | 'call'
  written_at: string
}

/** Every note goes through the outbox, online too: there is one path, and a dropped connection loses nothing. */
export const noteOutbox = OutboxService.define<UnsentNote>('note', {
  describe: ({ body }) => t('leads.unsentNote', { body }),
  send: ({ leadId, ...body }, { id }) => call(activityApi.addNote, { params: { id: leadId }, body }, { key: id }),
  leadOf: ({ leadId }) => leadId,
  refreshes: [activityApi],
})

/** Adds a note, or logs a call, with the time that it was written. */
export const addNote = (leadId: string, body: string, kind: UnsentNote['kind'] = 'note'): void => {
  noteOutbox.add({ leadId, body, kind, written_at: serverNow().toISOString() })
}
