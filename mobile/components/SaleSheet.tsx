import { type ReactElement, useState } from 'react'
import { NO_PARTNER, type SaleStart, useSale } from '@/hooks/useSale'
import { t } from '@/lang/i18n'
import { summaryOf } from '@/utils/vehicleText'
import { Button, Card, ChoiceField, Field, MoneyField, PickerBox, Sheet, Text } from './kit'
import LeadPicker from './LeadPicker'
import OptionalPick from './OptionalPick'
import VehiclePicker from './VehiclePicker'
import VehicleRow from './VehicleRow'

interface Props extends SaleStart {
  visible: boolean
  onClose: () => void
  onSold?: () => void
}

const OpenSale = ({ onClose, onSold, ...start }: Props): ReactElement => {
  const sale = useSale(start, () => {
    onClose()
    onSold?.()
  })
  const { car, buyer, faults, partners } = sale
  const { lead } = start
  const [picking, setPicking] = useState<'car' | 'buyer'>()
  const pickCar = (): void => setPicking('car')
  const footer = (
    <>
      <Button label={t('stock.confirmSale')} onPress={sale.confirm} />
      {lead && !start.vehicleId && (
        <Button small variant="text" label={t('stock.wonWithoutCar')} onPress={sale.winWithoutCar} />
      )}
    </>
  )

  return (
    <Sheet
      visible
      onClose={onClose}
      title={lead ? t('stock.wonTitle', { name: lead.name }) : t('stock.markSold')}
      footer={footer}
    >
      <Field label={t('stock.carSold')} error={faults.car}>
        {car ? (
          <Card flush>
            <VehicleRow vehicle={car} onPress={lead && pickCar} />
          </Card>
        ) : (
          <PickerBox label={t('stock.carSold')} invalid={Boolean(faults.car)} onPress={pickCar} />
        )}
      </Field>
      {!lead && (
        <OptionalPick
          label={t('stock.buyer')}
          text={buyer?.name}
          onPick={() => setPicking('buyer')}
          onClear={() => sale.setBuyer(undefined)}
        />
      )}
      {car && (
        <MoneyField
          key={car.id}
          label={t('stock.salePrice')}
          value={sale.cents}
          onChange={sale.setCents}
          error={faults.price}
        />
      )}
      {partners.length > 0 && (
        <ChoiceField
          label={t('stock.partnerQuestion')}
          options={[
            ...partners.map(({ id, partner_name }) => ({ value: id, label: partner_name })),
            { value: NO_PARTNER, label: t('stock.noPartner') },
          ]}
          value={sale.partnerId}
          onChange={sale.setPartnerId}
          error={faults.partner}
        />
      )}
      {car && <Text variant="caption">{t('stock.saleEffects')}</Text>}
      <VehiclePicker
        visible={picking === 'car'}
        onClose={() => setPicking(undefined)}
        onPick={(picked) => sale.pickCar(summaryOf(picked))}
      />
      <LeadPicker
        visible={picking === 'buyer'}
        title={t('stock.buyer')}
        vehicleId={car?.id}
        onClose={() => setPicking(undefined)}
        onPick={sale.setBuyer}
      />
    </Sheet>
  )
}

/** Mark sold and Won in one: the car, its buyer, the price and, where the car has a partner, whether they brought the buyer. */
const SaleSheet = (props: Props): ReactElement | null => (props.visible ? <OpenSale {...props} /> : null)

export default SaleSheet
