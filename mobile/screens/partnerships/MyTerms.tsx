import { partnershipApi, partnerTermsSchema } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Banner, Button, Card, NumberField, QueryView, SwitchField, TextField } from '@/components/kit'
import { useRead, useWrite } from '@/hooks/useApi'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { useIsOwner } from '@/stores/session'
import { confirmDiscard } from '@/utils/confirm'

interface Props {
  /** Draws the screen's tabs, so that leaving this one can ask about unsaved typing. */
  tabs: (onChange: (tab: string) => unknown) => ReactElement
  onLeave: (tab: string) => void
}

/** What the business offers to those who sell its cars. */
const MyTerms = ({ tabs, onLeave }: Props): ReactElement => {
  const isOwner = useIsOwner()
  const terms = useRead(partnershipApi.terms)
  const form = useZodForm(partnerTermsSchema, { values: terms.data })
  const { isDirty, errors } = form.formState
  useLeaveGuard(isDirty)
  const write = useWrite(partnershipApi.saveTerms, { success: t('common.saved'), onSuccess: (saved) => form.reset(saved), onError: () => true })
  const field = { control: form.control, disabled: !isOwner }

  return (
    <>
      {tabs(async (tab) => (!isDirty || await confirmDiscard()) && onLeave(tab))}
      <QueryView query={terms}>
        {() => (
          <>
            {!isOwner && <Banner tone="neutral" message={t('common.ownerOnly')} />}
            <Card><SwitchField {...field} name="enabled" label={t('partnerships.enabled')} hint={t('partnerships.enabledHint')} /></Card>
            <NumberField {...field} name="commission_pct" decimals={2} label={t('partnerships.percent')} hint={t('partnerships.percentHint')} />
            <TextField {...field} name="notes" multiline optional label={t('partnerships.notes')} />
            {errors.root && <Banner tone="danger" message={errors.root.message} />}
            {isOwner && <Button label={t('common.save')} onPress={form.submit((body) => write.mutateAsync({ body }))} />}
          </>
        )}
      </QueryView>
    </>
  )
}

export default MyTerms
