import { type Appointment, appointmentApi } from '@forecourt/contract'
import { dayRange, HOLDING_STATES } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Section } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import AppointmentCard from '../agenda/AppointmentCard'

const SHOWN = 3

/** Who is still to come today, then the later bookings that wait for confirmation; nothing when there are none. */
const ComingVisits = (): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  const { from, to } = dayRange(format.today, format.zone)
  const today =
    useRead(appointmentApi.list, {
      query: { from: from.toISOString(), to: to.toISOString(), in_sight: 'true', limit: 50 },
    }).data?.items ?? []
  const pending =
    useRead(appointmentApi.list, {
      query: { from: to.toISOString(), state: 'pending', in_sight: 'true', limit: SHOWN },
    }).data?.items ?? []
  const coming = today
    .filter(({ state, ends_at }) => HOLDING_STATES.includes(state) && new Date(ends_at) > format.now)
    .slice(0, SHOWN)

  const section = (title: string, appointments: Appointment[], view: 'day' | 'toConfirm'): ReactElement | false =>
    appointments.length > 0 && (
      <Section
        title={title}
        action={{ label: t('home.seeAll'), onPress: () => navigation.navigate('Agenda', { view }) }}
      >
        {appointments.map((appointment) => (
          <AppointmentCard key={appointment.id} appointment={appointment} dated={view !== 'day'} />
        ))}
      </Section>
    )
  return (
    <>
      {section(t('home.comingToday'), coming, 'day')}
      {section(t('home.toConfirm'), pending, 'toConfirm')}
    </>
  )
}

export default ComingVisits
