import {
  CUSTOMER_ROLES,
  type CustomerRole,
  type CustomerSample,
  IMPORT_STAGES,
  type ImportStage,
  leadApi,
  leadFileApi,
  missingCustomerRole,
} from '@forecourt/contract'
import { formatPhone, STAGE_NAMES } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { ChoiceField } from '@/components/kit'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { ImportKind } from '@/screens/import/importKind'
import ImportScreen from '@/screens/import/ImportScreen'
import { upload } from '@/services/api'
import { LEAD_AREAS } from '@/services/LeadService'
import { useLanguage } from '@/stores/session'
import ImportStart from './ImportStart'

const CUSTOMERS: ImportKind<CustomerRole, CustomerSample, ImportStage> = {
  send: (file, options, stage) => upload(leadFileApi.import, file, { ...options, query: { ...options.query, stage } }),
  refreshes: [leadApi, ...LEAD_AREAS],
  roles: () =>
    CUSTOMER_ROLES.map((value) => ({
      value,
      label: t(`leadFiles.${value}`),
      detail: value === 'company' ? t('leadFiles.companyUse') : undefined,
    })),
  singleRoles: ['name', 'seller', 'stage', 'source', 'next_step_date', 'car_bought', 'purchase_date', 'purchase_price'],
  missing: (roles) => {
    const role = missingCustomerRole(roles)
    return role && t(`leadFiles.needs_${role}`)
  },
}

const describe = ({ name, phone, email, details }: CustomerSample): { title: string; lines: string[] } => ({
  title: name,
  lines: [[formatPhone(phone), email].filter(Boolean).join(' · '), ...details],
})

/** Imports customers from a CSV file; an owner also exports from here. */
const LeadImport = (): ReactElement => {
  const language = useLanguage()
  // Most files hold past customers, who would bury the real new leads.
  const [stage, setStage] = useState<ImportStage>('none')
  const options = IMPORT_STAGES.map((value) => ({
    value,
    label: value === 'none' ? t('leadFiles.pastCustomers') : STAGE_NAMES[value][language],
  }))
  const seeThem = (roles: CustomerRole[]): void => {
    // A row with a stage of its own joins the funnel, whatever was chosen for the others.
    const onlyPastCustomers = stage === 'none' && !roles.includes('stage')
    openTab('Leads', { view: onlyPastCustomers ? 'customers' : 'list' })
  }

  return (
    <ImportScreen
      kind={CUSTOMERS}
      title={t('leadFiles.title')}
      renderStart={(hasFile) => <ImportStart intro={!hasFile} />}
      effects={t('leadFiles.effects')}
      choice={stage}
      choiceField={
        <ChoiceField
          label={t('leadFiles.startIn')}
          hint={t(`leadFiles.stage_${stage}`)}
          options={options}
          value={stage}
          onChange={setStage}
        />
      }
      describe={describe}
      done={{ label: t('leadFiles.seeLeads'), onPress: seeThem }}
    />
  )
}

export default LeadImport
