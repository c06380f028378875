import type { Lead } from '@forecourt/contract'
import { formatPhone } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { type Actions, Banner, Card, IconButton, ListRow, Screen, Stack } from '@/components/kit'
import VehicleRow from '@/components/VehicleRow'
import { t } from '@/lang/i18n'
import type { UnsentLead } from '@/services/leadOutbox'
import type { OutboxEntry } from '@/stores/outbox'
import { currentBusiness } from '@/stores/session'
import NextStep from '../detail/NextStep'
import NoteBox from '../detail/NoteBox'
import UnsentEntry from '../detail/UnsentEntry'
import { useUnsentEntries } from '../detail/useUnsentEntries'
import type { FollowUpActions } from '../followUps/useFollowUpActions'
import { useWithQueued } from '../followUps/useTasks'

/** The lead that the server will make, for the parts of a screen that need a whole one. */
const asLead = ({
  payload: { id, name, phone, email, sellerId, sourceLabel },
  createdAt,
}: OutboxEntry<UnsentLead>): Lead => ({
  id,
  name,
  phone,
  email,
  business_id: currentBusiness().id,
  assigned_member_id: sellerId,
  other_phones: [],
  in_funnel: true,
  opportunity_id: null,
  source: 'manual',
  source_label: sourceLabel ?? null,
  stage: 'new',
  closed_at: null,
  lost_reason: null,
  next_task_id: null,
  task_count: 0,
  plan_id: null,
  next_action_at: null,
  next_action_note: null,
  vehicle_ids: [],
  vehicles: [],
  value_cents: 0,
  sold_vehicle_id: null,
  purchase_count: 0,
  do_not_contact: false,
  wanted: null,
  last_word: null,
  quiet_since: createdAt,
  created_at: createdAt,
})

interface Props {
  entry: OutboxEntry<UnsentLead>
  followUps: FollowUpActions
}

/** A lead that is only on this device so far. It takes notes, calls and tasks, which are sent after it. */
const UnsentLeadPage = ({ entry, followUps }: Props): ReactElement => {
  const { id, name, phone, email, car } = entry.payload
  const lead = asLead(entry)
  const navigation = useNavigation()

  const tasks = useWithQueued(id, [])
  const written = useUnsentEntries(id)

  const extras: Actions = [
    { icon: 'alarm-plus', label: t('followUps.schedule'), onPress: () => followUps.schedule(lead) },
    { icon: 'phone-log', label: t('followUps.logCall'), onPress: () => followUps.logCall(lead, tasks[0]) },
  ]
  const edit = { label: t('leads.edit'), onPress: () => navigation.navigate('LeadForm', { id }) }
  const call = phone !== '' && (
    <IconButton icon="phone" label={t('common.call')} onPress={() => followUps.call(lead, tasks[0])} />
  )

  return (
    <Screen title={name} width="form" footer={<NoteBox leadId={id} extras={extras} />}>
      {entry.refusal ? (
        <Banner tone="danger" title={t('leads.notAdded')} message={entry.refusal.message} action={edit} />
      ) : (
        <Banner tone="neutral" icon="clock-outline" title={t('common.pending')} message={t('common.savedOnDevice')} />
      )}
      <NextStep lead={lead} tasks={tasks} actions={followUps} />
      <Card flush>
        <ListRow title={phone ? formatPhone(phone) : t('leads.noPhone')} subtitle={email} right={call} />
        {car && <VehicleRow vehicle={car} />}
      </Card>
      <Stack gap="none">
        {written.map((each) => (
          <UnsentEntry key={each.id} entry={each} />
        ))}
      </Stack>
    </Screen>
  )
}

export default UnsentLeadPage
