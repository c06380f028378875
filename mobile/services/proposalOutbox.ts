import { activityApi, proposalApi } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import { call } from './api'
import * as OutboxService from './OutboxService'

/**
 * Records that a proposal went to its customer. An SMS or a printed page needs no connection, so this can wait for one.
 */
export const sharedProposalOutbox = OutboxService.define<{ leadId: string; proposalId: string }>('sharedProposal', {
  describe: () => t('proposals.unsentShare'),
  send: ({ proposalId }, { id }) => call(proposalApi.markShared, { params: { id: proposalId } }, { key: id }),
  leadOf: ({ leadId }) => leadId,
  refreshes: [proposalApi, activityApi],
})
