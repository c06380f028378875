import { type Lead, partnershipApi, type PartnerVehicle } from '@forecourt/contract'
import { commissionOf, formatMoney } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { Banner, Button, Sheet, Text } from '@/components/kit'
import LeadPicker from '@/components/LeadPicker'
import OptionalPick from '@/components/OptionalPick'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { openLink } from '@/utils/links'
import PartnerCar from './PartnerCar'

/** Shows a partner's terms for a car, and asks for the partnership. Mount it only while it is open. */
const RequestSheet = ({ car, onClose }: { car: PartnerVehicle; onClose: () => void }): ReactElement => {
  const navigation = useNavigation()
  const { locale } = useFormat()
  const [lead, setLead] = useState<Lead>()
  const [picking, setPicking] = useState(false)
  const [firstRate] = useState(car.commission_pct)
  const request = useWrite(partnershipApi.request, {
    once: true,
    success: t('partnerships.sent'),
    onError: () => true,
    onSuccess: ({ id }) => {
      onClose()
      navigation.navigate('Partnership', { id })
    },
  })
  const amount = formatMoney(commissionOf(car.price_cents, car.commission_pct), car.business.currency, locale)

  return (
    <>
      <Sheet
        visible={!picking}
        onClose={onClose}
        title={car.business.name}
        footer={
          <Button
            label={t('partnerships.request')}
            loading={request.isPending}
            onPress={() =>
              request.mutate({
                body: { vehicle_id: car.id, lead_id: lead?.id, expected_commission_pct: car.commission_pct },
              })
            }
          />
        }
      >
        <PartnerCar car={car} />
        {car.commission_pct !== firstRate && <Banner tone="warning" message={t('partnerships.rateChanged')} />}
        <Banner tone="success" icon="cash" title={t('partnerships.atAskingPrice', { amount })} message={car.notes} />
        <Text variant="caption">{t('partnerships.fixedAtAcceptance')}</Text>
        <Button
          small
          variant="secondary"
          icon="open-in-new"
          label={t('partnerships.seeAd')}
          onPress={() => openLink(car.storefront_url)}
        />
        <OptionalPick
          label={t('partnerships.customer')}
          hint={t('partnerships.customerHint')}
          text={lead?.name}
          onPick={() => setPicking(true)}
          onClear={() => setLead(undefined)}
        />
        {request.error && <Banner tone="danger" message={request.error.message} />}
      </Sheet>
      <LeadPicker
        visible={picking}
        title={t('partnerships.customer')}
        onClose={() => setPicking(false)}
        onPick={setLead}
      />
    </>
  )
}

export default RequestSheet
