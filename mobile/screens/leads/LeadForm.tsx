import type { ReactElement } from 'react'
import { QueryView, Screen } from '@/components/kit'
import { useLead } from '@/hooks/useLead'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import EditLead from './form/EditLead'
import NewLead from './form/NewLead'

const KnownLead = ({ id }: { id: string }): ReactElement => {
  const lead = useLead(id)
  return lead.data ? (
    <EditLead lead={lead.data} />
  ) : (
    <Screen title={t('leads.edit')}>
      <QueryView query={lead} />
    </Screen>
  )
}

/** Adds a lead, or edits the one with `id`. */
const LeadForm = ({ route: { params } }: ScreenProps<'LeadForm'>): ReactElement =>
  params?.id ? <KnownLead id={params.id} /> : <NewLead vehicleId={params?.vehicleId} />

export default LeadForm
