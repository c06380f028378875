import { partnershipApi, partnerTermsSchema } from '@forecourt/contract'
import { type ReactElement, use } from 'react'
import { ScrollView } from 'react-native'
import {
  Banner,
  BottomRoom,
  Button,
  Card,
  FormError,
  NumberField,
  QueryView,
  SwitchField,
  TextField,
} from '@/components/kit'
import { sizes, space } from '@/config/theme'
import { useRead, useWrite } from '@/hooks/useApi'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { useIsOwner } from '@/stores/session'

/**
 * The terms offered to partners who sell our cars. It stays mounted behind the other tabs, so that typing is not
 * lost.
 */
const MyTerms = ({ visible }: { visible: boolean }): ReactElement | null => {
  const isOwner = useIsOwner()
  const terms = useRead(partnershipApi.terms, undefined, { enabled: visible })
  const form = useZodForm(partnerTermsSchema, { values: terms.data })
  const { isDirty } = form.formState
  useLeaveGuard(isDirty)
  const write = useWrite(partnershipApi.changeTerms, {
    success: t('common.saved'),
    onSuccess: (saved) => form.reset(saved),
    onError: () => true,
  })
  const field = { control: form.control, disabled: !isOwner }
  const paddingBottom = space.md + use(BottomRoom)

  return !visible ? null : (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ width: '100%', maxWidth: sizes.form, padding: space.md, paddingBottom, gap: space.md }}
    >
      <QueryView query={terms}>
        {() => (
          <>
            {!isOwner && <Banner tone="neutral" icon="lock-outline" message={t('common.ownerOnly')} />}
            <Card>
              <SwitchField
                {...field}
                name="enabled"
                label={t('partnerships.enabled')}
                hint={t('partnerships.enabledHint')}
              />
            </Card>
            <NumberField
              {...field}
              name="commission_pct"
              decimals={2}
              label={t('partnerships.percent')}
              hint={t('partnerships.percentHint')}
            />
            <TextField {...field} name="notes" multiline optional label={t('partnerships.notes')} />
            <FormError control={form.control} />
            {isOwner && (
              <Button
                label={t('common.save')}
                onPress={form.submit((_all, edited) => write.mutateAsync({ body: edited }))}
              />
            )}
          </>
        )}
      </QueryView>
    </ScrollView>
  )
}

export default MyTerms
