import type { Lead } from '@forecourt/contract'
import { DAY, isBeingWorked } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { type Actions, Card, ListRow, Row, Screen, Stack } from '@/components/kit'
import NoContactBanner from '@/components/NoContactBanner'
import ReserveSheet from '@/components/ReserveSheet'
import SaleSheet from '@/components/SaleSheet'
import { useIsDesk } from '@/hooks/useIsDesk'
import { useServerNow } from '@/hooks/useServerNow'
import { t } from '@/lang/i18n'
import LeadAppointments from '../../agenda/LeadAppointments'
import LeadAppraisals from '../../appraisals/LeadAppraisals'
import LeadTradeIns from '../../appraisals/LeadTradeIns'
import LeadProposals from '../../proposals/LeadProposals'
import type { FollowUpActions } from '../followUps/useFollowUpActions'
import { useTasks } from '../followUps/useTasks'
import { usePlanActions } from '../plans/usePlanActions'
import { useStageMoves } from '../stages/useStageMoves'
import LookingFor from '../wanted/LookingFor'
import WantedSheet from '../wanted/WantedSheet'
import AssignSheet from './AssignSheet'
import Cars from './Cars'
import Contact from './Contact'
import EarlierOpportunities from './EarlierOpportunities'
import Ending from './Ending'
import LastWord from './LastWord'
import NextStep from './NextStep'
import NoteBox from './NoteBox'
import Purchases from './Purchases'
import Reservations from './Reservations'
import Timeline from './Timeline'
import { useLeadMenu } from './useLeadMenu'

/** How long after a win the after-sale steps are offered at the top. They stay behind the plus for good. */
const AFTER_SALE_OFFERED_FOR = 2 * DAY

interface Props {
  lead: Lead
  followUps: FollowUpActions
  /** Shown under the header while a list is being worked. */
  workBar: ReactNode
  onAfterSale: () => void
}

/** All about one lead: the next step first, the timeline last, and the note box always at hand. */
const LeadPage = ({ lead, followUps, workBar, onAfterSale }: Props): ReactElement => {
  const { id, name, closed_at } = lead
  const navigation = useNavigation()
  const desk = useIsDesk()
  const now = useServerNow().getTime()

  const stages = useStageMoves()
  const tasks = useTasks(lead)
  const [sheet, setSheet] = useState<'assign' | 'sale' | 'wanted' | 'reserve'>()
  const assign = (): void => setSheet('assign')
  const closeSheet = (): void => setSheet(undefined)
  const menu = useLeadMenu(lead, { move: () => stages.choose(lead), assign })

  const planActions = usePlanActions(lead)

  const worked = isBeingWorked(lead)
  const won = lead.in_funnel && lead.stage === 'won'
  const justWon = won && closed_at !== null && now - Date.parse(closed_at) < AFTER_SALE_OFFERED_FOR

  const extras: Actions = [
    { icon: 'alarm-plus', label: t('followUps.schedule'), onPress: () => followUps.schedule(lead) },
    { icon: 'phone-log', label: t('followUps.logCall'), onPress: () => followUps.logCall(lead, tasks[0]) },
    {
      icon: 'file-document-plus',
      label: t('leads.addProposal'),
      onPress: () => navigation.navigate('Simulator', { leadId: id }),
    },
    {
      icon: 'calendar-plus',
      label: t('leads.book'),
      onPress: () => navigation.navigate('AppointmentForm', { leadId: id }),
    },
    { icon: 'binoculars', label: t('wanted.title'), onPress: () => setSheet('wanted') },
    {
      icon: 'car-search',
      label: t('appraisals.appraise'),
      onPress: () => navigation.navigate('AppraisalForm', { leadId: id }),
    },
    worked && { icon: 'bookmark-outline', label: t('reservations.add'), onPress: () => setSheet('reserve') },
    ...planActions,
    won &&
      !lead.do_not_contact && {
        icon: 'clipboard-check-outline',
        label: t('followUps.afterSaleSteps'),
        onPress: onAfterSale,
      },
    won &&
      lead.source !== 'partner' && { icon: 'car-key', label: t('leads.anotherSale'), onPress: () => setSheet('sale') },
  ]

  const facts = (
    <>
      {lead.do_not_contact && <NoContactBanner />}
      {!worked && <Ending lead={lead} />}
      {lead.purchase_count > 0 && <LeadTradeIns leadId={id} />}
      {justWon && !lead.do_not_contact && tasks.length === 0 && (
        <Card flush>
          <ListRow
            icon="clipboard-check-outline"
            title={t('followUps.planAfterSale')}
            subtitle={t('followUps.planAfterSaleHint')}
            onPress={onAfterSale}
          />
        </Card>
      )}
      {(worked || tasks.length > 0) && (
        <NextStep lead={lead} tasks={tasks} actions={followUps}>
          <LastWord leadId={id} />
        </NextStep>
      )}
      <Contact
        lead={lead}
        onCall={(phone) => followUps.call(lead, tasks[0], phone)}
        onMove={(stage) => stages.move(lead, stage, { quiet: true })}
        onAssign={assign}
      />
      <Reservations leadId={id} />
      {lead.in_funnel && !won && <Cars lead={lead} />}
      <LookingFor lead={lead} onEdit={() => setSheet('wanted')} />
      {lead.purchase_count > 0 && <Purchases leadId={id} />}
      <LeadProposals lead={lead} />
      <LeadAppointments leadId={id} />
      <LeadAppraisals leadId={id} />
      <EarlierOpportunities lead={lead} />
    </>
  )

  return (
    <Screen title={name} menu={menu} tabs={workBar} scroll={false} footer={<NoteBox leadId={id} extras={extras} />}>
      {desk ? (
        <Row flex gap="none" align="stretch">
          <ScrollView style={styles.half}>
            <Stack padding="md">{facts}</Stack>
          </ScrollView>
          <Stack flex>
            <Timeline lead={lead} />
          </Stack>
        </Row>
      ) : (
        <Timeline lead={lead}>{facts}</Timeline>
      )}
      <AssignSheet lead={lead} visible={sheet === 'assign'} onClose={closeSheet} />
      <SaleSheet lead={lead} visible={sheet === 'sale'} onClose={closeSheet} />
      {sheet === 'wanted' && <WantedSheet lead={lead} onClose={closeSheet} />}
      {sheet === 'reserve' && (
        <ReserveSheet
          customer={lead}
          car={lead.vehicles.find(({ status }) => status !== 'sold')}
          onClose={closeSheet}
        />
      )}

      {stages.sheets}
    </Screen>
  )
}

const styles = StyleSheet.create({ half: { flex: 1 } })

export default LeadPage
