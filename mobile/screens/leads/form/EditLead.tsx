import { type Lead, leadApi } from '@forecourt/contract'
import { formatPhone } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Banner, Screen, SubmitFooter, TextField } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/navigation/types'
import { duplicateOf } from '@/services/leadOutbox'
import * as LeadService from '@/services/LeadService'
import SourceField from './SourceField'
import { reachableLeadSchema, typedLeadSchema } from './typedLead'

/** Changes a lead's name, phone or e-mail. A phone that another lead has leads to merging the two. */
const EditLead = ({ lead }: { lead: Lead }): ReactElement => {
  const navigation = useNavigation<Navigation>()
  // A partner's customer stays with the partner, so that lead has no phone and needs no e-mail.
  const isPartners = lead.source === 'partner'
  const form = useZodForm(isPartners ? typedLeadSchema : reachableLeadSchema, {
    defaultValues: {
      name: lead.name,
      phone: formatPhone(lead.phone),
      email: lead.email ?? '',
      source_label: lead.source_label,
    },
  })
  const { isDirty } = form.formState
  const allowLeaving = useLeaveGuard(isDirty)
  const change = useWrite(leadApi.change, { onSuccess: LeadService.remember, onError: () => true })
  const otherId = duplicateOf(change.error)?.leadId

  const save = form.submit(async (_fields, edited) => {
    await change.mutateAsync({ params: { id: lead.id }, body: edited })
    allowLeaving()
    navigation.goBack()
  })
  const merge = (): void => {
    allowLeaving()
    navigation.replace('LeadMerge', { id: lead.id, otherId })
  }

  return (
    <Screen
      title={t('leads.edit')}
      width="form"
      footer={<SubmitFooter control={form.control} label={t('common.save')} onPress={save} />}
    >
      <TextField control={form.control} name="name" label={t('leads.name')} kind="name" onSubmitEditing={save} />
      {!isPartners && (
        <TextField
          control={form.control}
          name="phone"
          label={t('leads.phone')}
          kind="phone"
          optional={Boolean(lead.email)}
          onSubmitEditing={save}
        />
      )}
      {otherId !== undefined && (
        <Banner title={t('leads.samePerson')} action={{ label: t('leads.mergeAction'), onPress: merge }} />
      )}
      <TextField
        optional
        control={form.control}
        name="email"
        label={t('leads.email')}
        kind="email"
        onSubmitEditing={save}
      />
      {!isPartners && (
        <SourceField
          value={form.watch('source_label')}
          onChange={(label) => form.setValue('source_label', label, { shouldDirty: true })}
        />
      )}
    </Screen>
  )
}

export default EditLead
