import { APPRAISAL_STATES, appraisalApi, appraisalSchema, type Appraisal as AppraisalView } from '@forecourt/contract'
import { formatPhone, vehicleTitle } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import {
  Banner,
  Button,
  Card,
  ChoiceField,
  IconButton,
  ListRow,
  MoneyField,
  QueryView,
  Screen,
  Stack,
  Text,
} from '@/components/kit'
import NoContactBanner from '@/components/NoContactBanner'
import TellSheet from '@/components/TellSheet'
import { useRead, useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useNoticesSeen } from '@/hooks/useNoticesSeen'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useBusiness } from '@/stores/session'
import { dial } from '@/utils/links'
import { mayCall } from '@/utils/mayCall'
import AppraisalPhotos from './AppraisalPhotos'

const offerSchema = appraisalSchema.pick({ offered_cents: true })

const Details = ({ appraisal }: { appraisal: AppraisalView }): ReactElement => {
  const { id, lead_id, lead, photos, mileage, intent, state, offered_cents, created_at } = appraisal
  const navigation = useNavigation()
  const format = useFormat()
  const form = useZodForm(offerSchema, { values: { offered_cents } })
  const { isDirty, errors } = form.formState
  useLeaveGuard(isDirty)
  const offer = useWrite(appraisalApi.change, {
    success: t('common.saved'),
    onSuccess: (saved) => form.reset({ offered_cents: saved.offered_cents }),
    onError: () => true,
  })
  const move = useWrite(appraisalApi.change)
  const business = useBusiness()
  const [telling, setTelling] = useState(false)
  const states = APPRAISAL_STATES.map((value) => ({
    value,
    label: t(`appraisals.${value}`),
    disabled: value === 'offered' && offered_cents === null,
  }))

  return (
    <>
      <AppraisalPhotos photos={photos} />
      <Stack gap="none">
        <Text variant="title">{vehicleTitle(appraisal)}</Text>
        <Text color="muted">
          {[format.distance(mileage), t(`appraisals.${intent}`), format.ago(created_at)].join(' · ')}
        </Text>
      </Stack>
      {lead.do_not_contact && <NoContactBanner />}
      <Card flush>
        <ListRow
          icon="account-outline"
          title={lead.name}
          subtitle={formatPhone(lead.phone)}
          onPress={() => navigation.navigate('Lead', { id: lead_id })}
          right={
            <>
              {lead.phone !== '' && (
                <IconButton
                  icon="phone"
                  label={t('common.call')}
                  onPress={async () => (await mayCall(lead)) && dial(lead.phone)}
                />
              )}
              <IconButton
                icon="chevron-right"
                label={t('agenda.openLead')}
                onPress={() => navigation.navigate('Lead', { id: lead_id })}
              />
            </>
          }
        />
      </Card>
      <Card gap="md">
        <MoneyField
          control={form.control}
          name="offered_cents"
          label={t('appraisals.offer')}
          hint={t('appraisals.offerHint')}
        />
        {errors.root && <Banner tone="danger" message={errors.root.message} />}
        {isDirty || offered_cents === null ? (
          <Button
            small
            label={t('appraisals.saveOffer')}
            disabled={!isDirty}
            onPress={form.submit((body) => offer.mutateAsync({ params: { id }, body }))}
          />
        ) : (
          <Button
            small
            variant="secondary"
            icon="message-text-outline"
            label={t('conversations.tell')}
            onPress={() => setTelling(true)}
          />
        )}
      </Card>
      {telling && offered_cents !== null && (
        <TellSheet
          title={t('conversations.tell')}
          lead={{ ...lead, id: lead_id }}
          text={t('appraisals.offerText', {
            business: business.name,
            car: vehicleTitle(appraisal),
            amount: format.money(offered_cents),
          })}
          onClose={() => setTelling(false)}
        />
      )}
      <ChoiceField
        label={t('appraisals.state')}
        options={states}
        value={state}
        onChange={(next) => move.mutate({ params: { id }, body: { state: next, expected_state: state } })}
      />
    </>
  )
}

/** One appraisal request: its photos, its customer and the value offered. */
const Appraisal = ({ route }: ScreenProps<'Appraisal'>): ReactElement => {
  const query = useRead(appraisalApi.read, { params: { id: route.params.id } })
  useNoticesSeen('appraisal', route.params.id)
  return (
    <Screen title={t('appraisals.title')} width="form" onRefresh={query.refetch}>
      <QueryView query={query}>{(appraisal) => <Details appraisal={appraisal} />}</QueryView>
    </Screen>
  )
}

export default Appraisal
