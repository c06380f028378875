import { vehicleTitle } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import Reservation, { type ReservationRow } from '@/models/Reservation'
import type { VehicleRow } from '@/models/Vehicle'
import { emit } from '@/realtime/events'
import type { Reactions } from '@/services/core/reactions'
import type { Caller } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import { cancelTasks, setTask } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { conflict } from '@/utils/AppError'
import { now } from '@/utils/clock'
import * as ReservationService from './ReservationService'
import { lastDayOf, withDeposit } from './reservationTexts'

type Ending = 'bought' | 'released' | 'sold_to_other' | 'deleted'

/** Refuses a caller who does not know that they are ending a customer's reservation. */
const requireWarned = ({ business }: Caller, reservation: ReservationRow, seenId: string | undefined): void => {
  if (seenId !== reservation._id) {
    const day = lastDayOf(business, reservation)
    throw conflict('reserved', 'reservations.held', { day }, { details: { reservation_id: reservation._id } })
  }
}

/** A customer who loses the car has still to hear of it, so their seller gets a task. */
const end = async (caller: Caller, reservation: ReservationRow, car: VehicleRow, ending: Ending): Promise<void> => {
  const lead = await LeadService.find(reservation.business_id, reservation.lead_id)
  const subject = { cause: 'reservation', record_id: car._id } as const
  const why: Wording = { key: `reservations.${ending}`, values: { car: vehicleTitle(car) } }
  await Reservation.deleteOne({ _id: reservation._id })
  await cancelTasks(lead, subject)
  if (ending === 'sold_to_other' || ending === 'deleted') {
    const cents = reservation.deposit_cents
    const note: Wording = cents ? { key: 'reservations.settle', values: { why, deposit: { cents } } } : why
    await setTask(lead, { ...subject, at: now(), note, outlasts_close: true })
  }
  await ActivityService.write([
    [lead, { kind: 'reservation', body: withDeposit(why, reservation), author: caller.member }],
  ])
  await refreshLead(lead)
}

const reservationReactions: Reactions = {
  vehicleSold: async (caller, { vehicle, lead_id, reservation_id }) => {
    const reservation = await ReservationService.findOf(vehicle)
    if (!reservation) {
      return
    }
    const buyer = lead_id ? await LeadService.find(vehicle.business_id, lead_id) : null
    const isTheirs = buyer?._id === reservation.lead_id
    if (!isTheirs) {
      requireWarned(caller, reservation, reservation_id)
    }
    await end(caller, reservation, vehicle, isTheirs ? 'bought' : 'sold_to_other')
  },

  vehicleReleased: async (caller, vehicle, reservationId) => {
    const reservation = await ReservationService.findOf(vehicle)
    if (reservation) {
      await LeadService.findVisible(caller, reservation.lead_id)
      requireWarned(caller, reservation, reservationId)
      await end(caller, reservation, vehicle, 'released')
    }
  },

  vehicleDeleted: async (caller, vehicle) => {
    const reservation = await ReservationService.findOf(vehicle)
    if (reservation) {
      await end(caller, reservation, vehicle, 'deleted')
    }
  },

  // The reservation goes with its lead. The car stays reserved, for nobody, until a member releases it.
  leadErased: async ({ _id }, leadId) => {
    for (const id of await Reservation.distinct('vehicle_id', { business_id: _id, lead_id: leadId })) {
      await emit(_id, 'vehicle.changed', { id })
    }
  },
}

export default reservationReactions
