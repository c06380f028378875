import { type ReactElement, useState } from 'react'
import { QueryView, Screen } from '@/components/kit'
import { useLead } from '@/hooks/useLead'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import EditLead from './form/EditLead'
import NewLead from './form/NewLead'
import { useUnsentLead } from './unsent/useUnsentLead'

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
const LeadForm = ({ route: { params } }: ScreenProps<'LeadForm'>): ReactElement => {
  // Held as it was on opening, since a successful save takes it out of the outbox while the form is still shown.
  const [refused] = useState(useUnsentLead(params?.id))
  return params?.id && !refused ? (
    <KnownLead id={params.id} />
  ) : (
    <NewLead vehicleId={params?.vehicleId} refused={refused} />
  )
}

export default LeadForm
