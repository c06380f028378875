import type { Lead } from '@forecourt/contract'
import * as LeadService from '@/services/LeadService'
import { toastError } from '@/utils/toast'

/** A lead that a member has talked or written to is no longer new. */
export const markContacted = (lead: Lead): void => {
  if (lead.stage === 'new') {
    LeadService.move(lead, 'contacted').catch(toastError)
  }
}
