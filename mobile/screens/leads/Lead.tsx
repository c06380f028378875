import { type ReactElement, type ReactNode, useRef } from 'react'
import { EmptyState, QueryView, Screen } from '@/components/kit'
import { useLead } from '@/hooks/useLead'
import { useMergedLead } from '@/hooks/useMergedLead'
import { useNoticesSeen } from '@/hooks/useNoticesSeen'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import LeadPage from './detail/LeadPage'
import { TypedNote } from './detail/NoteBox'
import AfterSaleSheet from './followUps/AfterSaleSheet'
import { type FollowUpActions, useFollowUpActions } from './followUps/useFollowUpActions'
import { useWorkStep } from './followUps/useWorkStep'
import WorkBar from './followUps/WorkBar'
import UnsentLeadPage from './unsent/UnsentLeadPage'
import { useUnsentLead } from './unsent/useUnsentLead'

/** A lead that the server has, or why it cannot be shown. When it is merged away, the screen follows it. */
const SavedLead = ({
  navigation,
  route,
  followUps,
  workBar,
}: ScreenProps<'Lead'> & { followUps: FollowUpActions; workBar: ReactNode }): ReactElement => {
  const { id, offer } = route.params
  const lead = useLead(id)
  useNoticesSeen('lead', id)
  useMergedLead(id, lead.data?.id, (keptId) => navigation.setParams({ id: keptId }))

  if (lead.data) {
    return (
      <>
        <LeadPage
          lead={lead.data}
          followUps={followUps}
          workBar={workBar}
          onAfterSale={() => navigation.setParams({ offer: 'afterSale' })}
        />
        {offer === 'afterSale' && (
          <AfterSaleSheet lead={lead.data} onClose={() => navigation.setParams({ offer: undefined })} />
        )}
      </>
    )
  }
  const { error } = lead
  return (
    <Screen tabs={workBar} title={t('leads.lead')}>
      {error?.isGone ? (
        <EmptyState
          icon={error.status === 403 ? 'lock-outline' : 'account-off-outline'}
          title={error.message}
          message={error.status === 403 ? t('leads.askOwner') : undefined}
          action={{ label: t('leads.backToLeads'), onPress: () => openTab('Leads') }}
        />
      ) : (
        <QueryView query={lead} />
      )}
    </Screen>
  )
}

/** One lead, whether or not it has reached the server. */
const Lead = (props: ScreenProps<'Lead'>): ReactElement => {
  const unsent = useUnsentLead(props.route.params.id)
  const step = useWorkStep(props)
  // The page is replaced when the lead reaches the server or is merged, so what is being typed is held above it.
  const followUps = useFollowUpActions(step?.goOn)
  const typedNote = useRef('')

  return (
    <TypedNote value={typedNote}>
      {unsent ? (
        <UnsentLeadPage entry={unsent} followUps={followUps} />
      ) : (
        <SavedLead {...props} workBar={step && <WorkBar step={step} />} followUps={followUps} />
      )}
      {followUps.sheets}
    </TypedNote>
  )
}

export default Lead
