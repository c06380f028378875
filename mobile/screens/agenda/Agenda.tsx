import { type Appointment, appointmentApi, localDate } from '@forecourt/contract'
import { addDays, dayRange } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Banner, Button, IconButton, PagedList, Row, Screen, Section, Text } from '@/components/kit'
import LeadPicker from '@/components/LeadPicker'
import Tabs from '@/components/Tabs'
import { usePages, useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useIsOwner } from '@/stores/session'
import AppointmentCard from './AppointmentCard'

const VIEWS = ['day', 'week', 'toConfirm'] as const

/** The business's appointments by day or week, and those that wait for confirmation. */
const Agenda = ({ navigation, route }: ScreenProps<'Agenda'>): ReactElement => {
  const format = useFormat()
  const isOwner = useIsOwner()
  const view = VIEWS.find((known) => known === route.params?.view) ?? 'day'
  const [picking, setPicking] = useState(false)

  const date = localDate.safeParse(route.params?.date).data ?? format.today
  const first = view === 'week' ? format.weekStart(date) : date
  const days = view === 'week' ? 7 : 1
  const last = addDays(first, days - 1)
  const { from, to } = dayRange(first, format.zone, days)
  // A booking that nobody answered waits until somebody does, even once its day has passed.
  const query =
    view === 'toConfirm'
      ? ({ state: 'pending', in_sight: 'true' } as const)
      : { from: from.toISOString(), to: to.toISOString() }
  const appointments = usePages(appointmentApi.list, { query })
  const hasNoHours = useRead(appointmentApi.availability).data?.items.length === 0

  const goTo = (next?: string) => () => navigation.setParams({ date: next })
  const editHours = (): void => navigation.navigate('Availability')
  const dateOf = (appointment?: Appointment): string | undefined =>
    appointment && format.wallClock(appointment.starts_at).date
  const renderItem = (appointment: Appointment, place: number): ReactElement => {
    const day = dateOf(appointment)
    const card = <AppointmentCard appointment={appointment} />
    return day && view !== 'day' && day !== dateOf(appointments.items[place - 1]) ? (
      <Section title={format.date(day, 'longDay')}>{card}</Section>
    ) : (
      card
    )
  }
  const header = (
    <>
      {hasNoHours && isOwner && (
        <Banner message={t('agenda.noHours')} action={{ label: t('agenda.setHours'), onPress: editHours }} />
      )}
      {view !== 'toConfirm' && (
        <Row gap="xs">
          <Text variant="heading" role="heading" aria-level={2} flex>
            {view === 'week' ? `${format.date(first)} – ${format.date(last)}` : format.day(date)}
          </Text>
          {(format.today < first || format.today > last) && (
            <Button small variant="text" label={t('common.today')} onPress={goTo()} />
          )}
          <IconButton icon="chevron-left" label={t('agenda.earlier')} onPress={goTo(addDays(date, -days))} />
          <IconButton icon="chevron-right" label={t('agenda.later')} onPress={goTo(addDays(date, days))} />
        </Row>
      )}
    </>
  )

  const tabs = (
    <Tabs
      options={VIEWS.map((value) => ({ value, label: t(`agenda.${value}`) }))}
      value={view}
      onChange={(value) => navigation.setParams({ view: value })}
    />
  )

  return (
    <Screen
      title={t('common.agenda')}
      width="form"
      scroll={false}
      tabs={tabs}
      actions={[{ icon: 'clock-edit-outline', label: t('common.availability'), onPress: editHours }]}
      fab={{ label: t('agenda.book'), onPress: () => setPicking(true) }}
    >
      <PagedList
        query={appointments}
        header={header}
        renderItem={renderItem}
        empty={
          view === 'toConfirm'
            ? { icon: 'calendar-check', title: t('agenda.allConfirmed') }
            : { icon: 'calendar-blank', title: t('agenda.empty'), message: t('agenda.emptyHint') }
        }
      />
      <LeadPicker
        visible={picking}
        title={t('agenda.bookFor')}
        onClose={() => setPicking(false)}
        onPick={({ id }) => navigation.navigate('AppointmentForm', { leadId: id })}
      />
    </Screen>
  )
}

export default Agenda
