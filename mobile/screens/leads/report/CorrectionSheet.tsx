import { reportApi, type Sale, saleCorrectionSchema } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import {
  Button,
  Card,
  DateField,
  FormError,
  ListRow,
  MoneyField,
  Row,
  SelectField,
  Sheet,
  Text,
} from '@/components/kit'
import LeadPicker from '@/components/LeadPicker'
import OptionalPick from '@/components/OptionalPick'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useMembers } from '@/hooks/useMembers'
import { SALE_AREAS } from '@/hooks/useSale'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/navigation/types'

/** The team, with whoever is credited now even if they have left it. */
const useSellerOptions = ({ member_id, member_name }: Sale): { value: string | null; label: string }[] => {
  const team = useMembers().map(({ id, name }) => ({ value: id, label: name }))
  const hasLeft = member_id !== null && !team.some(({ value }) => value === member_id)
  return [
    ...(hasLeft ? [{ value: member_id, label: member_name ?? '' }] : []),
    ...team,
    { value: null, label: t('report.noSeller') },
  ]
}

/** An owner's correction of a sale. */
const CorrectionSheet = ({ sale, onClose }: { sale: Sale; onClose: () => void }): ReactElement => {
  const navigation = useNavigation<Navigation>()
  const format = useFormat()
  const sellers = useSellerOptions(sale)
  const [buyer, setBuyer] = useState<{ id: string; name: string }>()
  const [picking, setPicking] = useState(false)
  const form = useZodForm(saleCorrectionSchema, {
    defaultValues: {
      member_id: sale.member_id,
      price_cents: sale.price_cents || undefined,
      cost_cents: sale.cost_cents ?? null,
      sold_on: format.wallClock(sale.sold_at).date,
    },
  })
  const { control } = form
  const unsaved = form.formState.isDirty || Boolean(buyer)
  const correct = useWrite(reportApi.correctSale, {
    refreshes: SALE_AREAS,
    success: t('report.corrected'),
    onError: () => true,
  })
  const save = form.submit(async (_values, edited) => {
    await correct.mutateAsync({ params: { id: sale.id }, body: { ...edited, lead_id: buyer?.id } })
    onClose()
  })
  const { lead_id, buyer_name } = sale

  const footer = (
    <>
      <FormError control={control} />
      <Button label={t('report.saveCorrection')} disabled={!unsaved} onPress={save} />
    </>
  )
  return (
    <Sheet visible title={sale.vehicle_title ?? t('report.noCar')} unsaved={unsaved} onClose={onClose} footer={footer}>
      {lead_id && (
        <Card flush>
          <ListRow
            icon="account-outline"
            title={buyer_name ?? ''}
            subtitle={t('report.buyer')}
            onPress={unsaved ? undefined : () => navigation.navigate('Lead', { id: lead_id })}
          />
        </Card>
      )}
      {!sale.has_buyer && (
        <OptionalPick
          label={t('report.buyer')}
          text={buyer?.name}
          onPick={() => setPicking(true)}
          onClear={() => setBuyer(undefined)}
        />
      )}
      <SelectField control={control} name="member_id" label={t('report.seller')} options={sellers} />
      <Row gap="md">
        <MoneyField flex control={control} name="price_cents" label={t('report.price')} />
        <MoneyField flex control={control} name="cost_cents" label={t('report.cost')} optional />
      </Row>
      <DateField control={control} name="sold_on" label={t('report.soldOn')} max={format.today} />
      <Text variant="caption">{t(sale.partnership_id ? 'report.partnerEffects' : 'report.correctionEffects')}</Text>
      <LeadPicker
        visible={picking}
        title={t('report.buyer')}
        vehicleId={sale.vehicle_id ?? undefined}
        onClose={() => setPicking(false)}
        onPick={setBuyer}
      />
    </Sheet>
  )
}

export default CorrectionSheet
