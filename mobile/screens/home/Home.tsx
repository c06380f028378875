import { appointmentApi, channelApi, inboxApi, leadApi, reportApi, storyApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import Figure from '@/components/Figure'
import { Grid, Screen, Stack } from '@/components/kit'
import LeadPicker from '@/components/LeadPicker'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import { refresh } from '@/services/cache'
import { useChecklist } from '@/stores/checklist'
import { useBusiness, useIsOwner } from '@/stores/session'
import ChannelBanner from '../channels/ChannelBanner'
import MailboxNews from '../intake/MailboxNews'
import NextStory from '@/screens/stories/rows/NextStory'
import AfterSale from './AfterSale'
import Checklist from './Checklist'
import ComingVisits from './ComingVisits'
import DueFollowUps from './DueFollowUps'
import { useDueLeads } from './useDueLeads'
import { useReadAhead } from './useReadAhead'
import WaitingFirst from './WaitingFirst'

const WAITING_SHOWN = 3

const readAgain = (): Promise<void> => refresh(reportApi, inboxApi, leadApi, appointmentApi, storyApi, channelApi)

/** What needs the member now. */
const Home = ({ navigation }: ScreenProps<'Home'>): ReactElement => {
  const business = useBusiness()
  const format = useFormat()
  const counts = useRead(reportApi.home).data
  const channels = useRead(channelApi.list).data?.items ?? []
  // The newest, so that old waits never push a fresh enquiry out of sight.
  const waiting = useRead(inboxApi.list, { query: { order: 'newest', limit: WAITING_SHOWN } }).data
  const waitingIds = waiting?.items.map(({ id }) => id) ?? []
  const due = useDueLeads(waitingIds)
  const dueIds = [...waitingIds, ...[...due.late, ...due.coming].map(({ id }) => id)]
  const isOwner = useIsOwner()
  const settingUp = useChecklist(({ closed }) => isOwner && !closed.includes(business.id))
  const [searching, setSearching] = useState(false)
  useReadAhead(dueIds)

  const figure = (count: number | undefined, alarming = false): { value?: string; alarming: boolean } => ({
    value: count === undefined ? undefined : format.number(count),
    alarming: alarming && Boolean(count),
  })
  // A customer who is waiting comes before setting up.
  const busy = dueIds.length > 0

  return (
    <Screen
      title={business.name}
      actions={[
        { icon: 'magnify', label: t('home.findCustomer'), onPress: () => setSearching(true) },
        { icon: 'account-plus', label: t('leads.add'), onPress: () => navigation.navigate('LeadForm') },
      ]}
      onRefresh={readAgain}
    >
      {waiting && waitingIds.length > 0 && <WaitingFirst {...waiting} />}
      <Grid minWidth={140} gap="sm">
        <Figure
          {...figure(counts?.appointments_today)}
          label={t('home.appointments')}
          onPress={() => navigation.navigate('Agenda', { date: format.today })}
        />
        <Figure
          {...figure(counts?.overdue_follow_ups, true)}
          label={t('home.overdue')}
          onPress={() => navigation.navigate('FollowUps', { due: 'overdue' })}
        />
        <Figure
          {...figure(counts?.new_leads)}
          label={t('home.newLeads')}
          onPress={() => openTab('Leads', { view: 'list', stage: 'new' })}
        />
        <Figure
          {...figure(counts?.failed_publications, true)}
          label={t('home.failed')}
          onPress={() => navigation.navigate('Publications', { state: 'failed' })}
        />
      </Grid>
      {isOwner && channels.map((channel) => <ChannelBanner key={channel.id} channel={channel} />)}
      {isOwner && <MailboxNews />}
      {settingUp && !busy && <Checklist />}
      <Grid minWidth={420}>
        <DueFollowUps
          {...due}
          anyoneWaiting={waitingIds.length > 0}
          overdueCount={counts?.overdue_follow_ups}
          onRetry={readAgain}
        />
        <Stack>
          <ComingVisits />
          <AfterSale exceptIds={waitingIds} />
          <NextStory />
        </Stack>
      </Grid>
      {settingUp && busy && <Checklist />}
      <LeadPicker
        autoFocus
        visible={searching}
        title={t('home.findCustomer')}
        onClose={() => setSearching(false)}
        onPick={({ id }) => navigation.navigate('Lead', { id })}
      />
    </Screen>
  )
}

export default Home
