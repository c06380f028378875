import { appointmentApi, appraisalApi, type Lead, leadApi, reportApi } from '@forecourt/contract'
import { isOpenStage } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { type Actions, Row, Screen, Stack } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useIsDesk } from '@/hooks/useIsDesk'
import { t } from '@/lang/i18n'
import { useIsOwner } from '@/stores/session'
import { confirm } from '@/utils/confirm'
import LeadAppointments from '../../agenda/LeadAppointments'
import LeadAppraisals from '../../appraisals/LeadAppraisals'
import LeadProposals from '../../proposals/LeadProposals'
import { useFollowUpActions } from '../followUps/useFollowUpActions'
import { useStageMoves } from '../stages/useStageMoves'
import AssignSheet from './AssignSheet'
import Cars from './Cars'
import Contact from './Contact'
import Ending from './Ending'
import LastWord from './LastWord'
import NextStep from './NextStep'
import NoteBox from './NoteBox'
import Timeline from './Timeline'

/** All about one lead: the next step first, the timeline last, and the note box always at hand. */
const LeadPage = ({ lead }: { lead: Lead }): ReactElement => {
  const { id, name } = lead
  const navigation = useNavigation()
  const followUps = useFollowUpActions()
  const stages = useStageMoves()
  const [assigning, setAssigning] = useState(false)
  const open = isOpenStage(lead.stage)
  const desk = useIsDesk()

  const erasure = useWrite(leadApi.erase, {
    success: t('leads.erased'),
    refreshes: [reportApi, appointmentApi, appraisalApi],
    onSuccess: () => navigation.goBack(),
  })
  const erase = async (): Promise<void> => {
    if (
      await confirm({
        title: t('leads.eraseTitle', { name }),
        message: t('leads.eraseMessage'),
        action: t('leads.erase'),
        danger: true,
      })
    ) {
      erasure.mutate({ params: { id } })
    }
  }

  const menu: Actions = [
    { icon: 'pencil', label: t('leads.edit'), onPress: () => navigation.navigate('LeadForm', { id }) },
    { icon: 'swap-horizontal', label: t('leads.moveName', { name }), onPress: () => stages.choose(lead) },
    { icon: 'account-switch', label: t('leads.assign'), onPress: () => setAssigning(true) },
    { icon: 'call-merge', label: t('leads.merge'), onPress: () => navigation.navigate('LeadMerge', { id }) },
    useIsOwner() && { icon: 'trash-can-outline', label: t('leads.erase'), danger: true, onPress: erase },
  ]
  const extras: Actions = [
    open && { icon: 'alarm-plus', label: t('followUps.schedule'), onPress: () => followUps.schedule(lead) },
    { icon: 'phone-log', label: t('followUps.logCall'), onPress: () => followUps.logCall(lead) },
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
  ]

  const facts = (
    <>
      {open ? (
        <NextStep lead={lead} actions={followUps}>
          <LastWord leadId={id} />
        </NextStep>
      ) : (
        <Ending lead={lead} onReopen={() => stages.choose(lead)} />
      )}
      <Contact
        lead={lead}
        onCall={(phone) => followUps.call(lead, phone)}
        onMove={(stage) => stages.move(lead, stage, { quiet: true })}
        onAssign={() => setAssigning(true)}
      />
      <Cars lead={lead} />
      <LeadProposals lead={lead} />
      <LeadAppointments leadId={id} />
      <LeadAppraisals leadId={id} />
    </>
  )

  return (
    <Screen title={name} menu={menu} scroll={false} footer={<NoteBox leadId={id} extras={extras} />}>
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
      <AssignSheet lead={lead} visible={assigning} onClose={() => setAssigning(false)} />
      {followUps.sheets}
      {stages.sheets}
    </Screen>
  )
}

const styles = StyleSheet.create({ half: { flex: 1 } })

export default LeadPage
