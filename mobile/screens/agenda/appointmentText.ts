import type { Appointment } from '@forecourt/contract'
import { APPOINTMENT_KIND_NAMES } from '@forecourt/rules'
import { sendByHand } from '@/hooks/useWaysByHand'
import { t } from '@/lang/i18n'
import { currentBusiness, currentLanguage } from '@/stores/session'
import type { Format } from '@/utils/format'
import { smsLink } from '@/utils/links'
import type { ToastAction } from '@/utils/toast'

/** An appointment as a message to its customer. Its day is a date, since "Tomorrow" may be read a day late. */
export const appointmentText = ({ kind, state, vehicle, starts_at }: Appointment, format: Format): string => {
  const { name, address } = currentBusiness()
  const what = [APPOINTMENT_KIND_NAMES[kind][currentLanguage()], vehicle?.title].filter(Boolean).join(', ')
  const cancelled = state === 'cancelled'
  return [
    t(cancelled ? 'agenda.cancelledText' : 'agenda.bookedText', {
      business: name,
      what,
      when: format.instant(starts_at),
    }),
    !cancelled && address,
  ]
    .filter(Boolean)
    .join('\n')
}

/** A toast's button to text the customer, since Forecourt does not tell them of a change by itself. */
export const textThem = (appointment: Appointment, format: Format): ToastAction | undefined => {
  const phone = appointment.lead?.phone
  if (!phone || !appointment.lead_id) {
    return undefined
  }
  const text = appointmentText(appointment, format)
  const lead = { id: appointment.lead_id, phone }
  return { label: t('agenda.textThem'), onPress: () => sendByHand(lead, 'sms', smsLink(phone, text), text) }
}
