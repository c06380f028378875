import Appointment from '@/models/Appointment'
import { emit } from '@/realtime/events'
import type { Reactions } from '@/services/core/reactions'

const agendaReactions: Reactions = {
  // The rows go with their lead; their times are then on offer again.
  leadErased: async ({ _id }, leadId) => {
    if (await Appointment.exists({ business_id: _id, lead_id: leadId })) {
      await emit(_id, 'appointment.changed', { id: _id })
    }
  },
}

export default agendaReactions
