import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'
import { t } from '@/lang/i18n'
import IntakeAddress from './IntakeAddress'
import MailboxCard from './MailboxCard'
import SourceNames from './SourceNames'

/** An owner's set-up of where leads come from. */
const LeadSources = (): ReactElement => (
  <Screen title={t('intake.title')} width="form">
    <MailboxCard />
    <IntakeAddress />
    <SourceNames />
  </Screen>
)

export default LeadSources
