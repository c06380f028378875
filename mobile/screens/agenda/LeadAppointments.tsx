import { appointmentApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Section } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import AppointmentCard from './AppointmentCard'

/** A lead's appointments, the latest first; nothing when there are none. */
const LeadAppointments = ({ leadId }: { leadId: string }): ReactElement | null => {
  const appointments = useRead(appointmentApi.list, { query: { lead_id: leadId, limit: 100 } }).data?.items ?? []
  return appointments.length === 0 ? null : (
    <Section title={t('agenda.appointments')}>
      {[...appointments].reverse().map((appointment) => (
        <AppointmentCard key={appointment.id} appointment={appointment} onLead />
      ))}
    </Section>
  )
}

export default LeadAppointments
