import { type BodyInput, type Lead, leadApi, type VehicleSummary } from '@forecourt/contract'
import { z } from 'zod'
import { t } from '@/lang/i18n'
import { call } from './api'
import { ApiError } from './ApiError'
import { setCached } from './cache'
import { followUpOutbox } from './followUpOutbox'
import * as LeadService from './LeadService'
import { noteOutbox } from './noteOutbox'
import * as OutboxService from './OutboxService'

/** A lead that was added on this device. Its id is made here, so that notes and tasks can be queued for it too. */
export interface UnsentLead {
  id: string
  name: string
  /** E.164, or empty. */
  phone: string
  email: string | null
  sellerId: string
  sourceLabel?: string | null
  carId?: string
  /** Only for showing it; the car may not be on the device. */
  car?: VehicleSummary
}

interface Added {
  lead: Lead
  /** The phone or e-mail was already a customer's, and `lead` is theirs. */
  known: boolean
}

/** Whether a save failed because another lead has the phone or e-mail, and which lead if the member may open it. */
export const duplicateOf = (
  error: unknown,
): { field: 'phone' | 'email'; message: string; leadId?: string } | undefined => {
  const { code, message, details } = ApiError.from(error)
  if (code !== 'duplicate_phone' && code !== 'duplicate_email') {
    return undefined
  }
  const field = code === 'duplicate_phone' ? 'phone' : 'email'
  return { field, message, leadId: z.string().safeParse(details?.lead_id).data }
}

/** Gives a known customer what was typed for a new one, overwriting nothing. */
const complete = async (id: string, { phone, email, carId }: UnsentLead): Promise<Lead> => {
  const params = { id }
  const lead = await call(leadApi.read, { params })
  const body: BodyInput<typeof leadApi.change> = {
    ...(phone && !lead.phone && { phone }),
    ...(email && !lead.email && { email }),
    ...(carId && { add_vehicle_ids: [carId] }),
  }
  return Object.keys(body).length > 0 ? call(leadApi.change, { params, body }) : lead
}

const addOrComplete = async (typed: UnsentLead, key: string): Promise<Lead> => {
  const { id, name, phone, email, sellerId, sourceLabel, carId } = typed
  const body = {
    new_id: id,
    name,
    phone,
    email,
    assigned_member_id: sellerId,
    source_label: sourceLabel,
    vehicle_ids: carId ? [carId] : [],
  }
  try {
    return await call(leadApi.create, { body }, { key })
  } catch (error) {
    const knownId = duplicateOf(error)?.leadId
    if (!knownId) {
      throw error
    }
    return complete(knownId, typed)
  }
}

const readdressQueued = <Payload extends { leadId: string }>(
  kind: OutboxService.OutboxKind<Payload>,
  localId: string,
  leadId: string,
): void => {
  const entries = OutboxService.unsent().filter(
    (entry) => entry.kind === kind.name && OutboxService.leadOf(entry) === localId,
  )
  entries.forEach(({ id, payload }) => kind.replace(id, { ...(payload as Payload), leadId }))
}

/** Points all that names the id made on this device at the customer whom the server already had. */
const readdress = (localId: string, known: Lead): void => {
  setCached(leadApi.read, { params: { id: localId } }, () => known)
  readdressQueued(noteOutbox, localId, known.id)
  readdressQueued(followUpOutbox, localId, known.id)
}

/** Every new lead goes through the outbox, so a walk-in is never lost to a weak signal. */
export const leadOutbox = OutboxService.define<UnsentLead, Added>('lead', {
  describe: ({ name }) => t('leads.unsentLead', { name }),
  send: async (typed, { id: key }) => {
    const lead = await addOrComplete(typed, key)
    LeadService.remember(lead)
    if (lead.id !== typed.id) {
      readdress(typed.id, lead)
    }
    return { lead, known: lead.id !== typed.id }
  },
  newLeadOf: ({ id }) => id,
  refreshes: [leadApi, ...LeadService.LEAD_AREAS],
})
