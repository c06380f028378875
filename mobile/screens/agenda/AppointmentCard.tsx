import { type Appointment, appointmentApi, reportApi } from '@forecourt/contract'
import { APPOINTMENT_KIND_NAMES, APPOINTMENT_MOVES, type AppointmentState, HOLDING_STATES } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'
import { type Actions, Button, Card, ListRow, MenuSheet, Pill, Row, Stack, Text } from '@/components/kit'
import TellSheet from '@/components/TellSheet'
import { space, type Tone } from '@/config/theme'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useMembers } from '@/hooks/useMembers'
import { t } from '@/lang/i18n'
import { currentLanguage } from '@/stores/session'
import { confirm } from '@/utils/confirm'
import { dial } from '@/utils/links'
import { mayCall } from '@/utils/mayCall'
import { toast } from '@/utils/toast'
import AppointmentMarks from './AppointmentMarks'
import { appointmentText, textThem } from './appointmentText'
import RescheduleSheet from './RescheduleSheet'

const TONES: Record<AppointmentState, Tone> = {
  pending: 'warning',
  confirmed: 'info',
  done: 'success',
  no_show: 'danger',
  cancelled: 'neutral',
}

/** The states that the customer would want to hear of. */
const NEWS: AppointmentState[] = ['confirmed', 'cancelled']

interface Props {
  appointment: Appointment
  /** On its lead's own screen, it is headed by its day instead of the name. */
  onLead?: boolean
  /** Shows the date too, for lists that are not grouped by day. */
  dated?: boolean
}

/** One appointment, with all that can be done to it. */
const AppointmentCard = ({ appointment, onLead, dated }: Props): ReactElement => {
  const { id, lead_id, lead, vehicle, kind, state, starts_at, ends_at } = appointment
  const navigation = useNavigation()
  const format = useFormat()
  const [open, setOpen] = useState<'menu' | 'reschedule' | 'tell'>()
  const change = useWrite(appointmentApi.change, {
    refreshes: [reportApi],
    onSuccess: (changed) =>
      toast(
        t(`agenda.${changed.state}`),
        NEWS.includes(changed.state) && new Date(starts_at) > format.now ? textThem(changed, format) : undefined,
      ),
  })

  const moveTo = (next: AppointmentState) => () =>
    change.mutate({ params: { id }, body: { state: next, expected_state: state } })
  const can = (next: AppointmentState): boolean => APPOINTMENT_MOVES[state].includes(next)
  const holds = HOLDING_STATES.includes(state)
  const name = lead?.name ?? t('agenda.colleagues')
  const cancel = async (): Promise<void> => {
    if (
      await confirm({
        title: t('agenda.cancelTitle'),
        message: t('agenda.cancelMessage', { name }),
        action: t('agenda.cancel'),
        cancel: t('common.keep'),
        danger: true,
      })
    ) {
      moveTo('cancelled')()
    }
  }
  const endAs = (outcome: 'done' | 'no_show', action: string) => async (): Promise<void> => {
    const isAhead = new Date(starts_at) > format.now
    const message = t('agenda.aheadMessage', { when: format.when(starts_at) })
    if (!isAhead || (await confirm({ title: t('agenda.aheadTitle'), message, action }))) {
      moveTo(outcome)()
    }
  }
  const actions: Actions = [
    state === 'pending' && { icon: 'check', label: t('agenda.confirm'), onPress: moveTo('confirmed') },
    holds && { icon: 'calendar-edit', label: t('agenda.reschedule'), onPress: () => setOpen('reschedule') },
    can('done') && { icon: 'check-all', label: t('agenda.markDone'), onPress: endAs('done', t('agenda.markDone')) },
    can('no_show') && {
      icon: 'account-off-outline',
      label: t('agenda.markNoShow'),
      onPress: endAs('no_show', t('agenda.markNoShow')),
    },
    !holds && { icon: 'undo', label: t('agenda.restore'), onPress: moveTo(can('pending') ? 'pending' : 'confirmed') },
    NEWS.includes(state) && {
      icon: 'message-text-outline',
      label: t('conversations.tell'),
      onPress: () => setOpen('tell'),
    },
    !onLead &&
      !!lead?.phone && {
        icon: 'phone',
        label: t('common.call'),
        onPress: async () => (await mayCall(lead)) && dial(lead.phone),
      },
    !onLead &&
      !!lead_id && {
        icon: 'account-outline',
        label: t('agenda.openLead'),
        onPress: () => navigation.navigate('Lead', { id: lead_id }),
      },
    can('cancelled') && { icon: 'calendar-remove', label: t('agenda.cancel'), danger: true, onPress: cancel },
  ]
  const day = format.day(format.wallClock(starts_at).date)
  const language = currentLanguage()
  const team = useMembers()
  const seller = team.length > 1 && !onLead && team.find((member) => member.id === appointment.seller_id)?.name
  const waits = Boolean(lead) && state === 'pending'
  const pill = <Pill label={t(`agenda.${state}`)} tone={TONES[state]} />

  return (
    <>
      <Card flush testID="appointment">
        <Stack gap="none">
          <ListRow
            title={onLead ? day : name}
            subtitle={[dated && day, APPOINTMENT_KIND_NAMES[kind][language], vehicle?.title, seller]
              .filter(Boolean)
              .join(' · ')}
            left={
              <Stack gap="none" align="center">
                <Text variant="heading">{format.instant(starts_at, 'time')}</Text>
                <Text variant="caption">{format.instant(ends_at, 'time')}</Text>
              </Stack>
            }
            onPress={lead ? () => setOpen('menu') : undefined}
          >
            <AppointmentMarks appointment={appointment} />
            {!waits && <Row style={styles.state}>{pill}</Row>}
          </ListRow>
          {waits && (
            <Row justify="space-between" style={styles.answer}>
              <Row>{pill}</Row>
              <Button
                small
                variant="tonal"
                icon="check"
                label={t('agenda.confirm')}
                loading={change.isPending}
                onPress={moveTo('confirmed')}
              />
            </Row>
          )}
        </Stack>
      </Card>
      <MenuSheet
        visible={open === 'menu'}
        onClose={() => setOpen(undefined)}
        title={`${name} · ${format.when(starts_at)}`}
        items={actions}
      />
      {open === 'reschedule' && <RescheduleSheet appointment={appointment} onClose={() => setOpen(undefined)} />}
      {open === 'tell' && lead && lead_id && (
        <TellSheet
          title={t('conversations.tell')}
          lead={{ ...lead, id: lead_id }}
          text={appointmentText(appointment, format)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  state: { marginTop: space.xs },
  answer: { paddingHorizontal: space.md, paddingBottom: space.sm },
})

export default AppointmentCard
