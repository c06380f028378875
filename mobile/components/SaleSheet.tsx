import { type ReactElement, useState } from 'react'
import { useFormat } from '@/hooks/useFormat'
import { NO_PARTNER, type Sale, type SaleStart, useSale } from '@/hooks/useSale'
import { t } from '@/lang/i18n'
import { summaryOf } from '@/utils/vehicleText'
import {
  Banner,
  Button,
  Card,
  Chip,
  ChoiceField,
  Field,
  MoneyField,
  PickerBox,
  QueryView,
  Row,
  Sheet,
  Text,
} from './kit'
import LeadPicker from './LeadPicker'
import OptionalPick from './OptionalPick'
import ReservationWarning from './ReservationWarning'
import VehiclePicker from './VehiclePicker'
import VehicleRow from './VehicleRow'

interface Props extends SaleStart {
  visible: boolean
  onClose: () => void
  onSold?: () => void
  /** Offers to reserve the car in place of selling it now. */
  onReserve?: () => void
}

const CarSold = ({ sale, onPick }: { sale: Sale; onPick?: () => void }): ReactElement => {
  const { car, choices, faults } = sale
  const others = choices.filter(({ vehicle }) => vehicle.id !== car?.id)

  return (
    <Field label={t('stock.carSold')} error={faults.car}>
      {car ? (
        <Card flush>
          <VehicleRow vehicle={car} onPress={onPick} />
        </Card>
      ) : (
        <PickerBox label={t('stock.carSold')} invalid={Boolean(faults.car)} onPress={() => onPick?.()} />
      )}
      {others.length > 0 && (
        <Row wrap>
          {others.map(({ vehicle }) => (
            <Chip key={vehicle.id} icon="swap-horizontal" label={vehicle.title} onPress={() => sale.pickCar(vehicle)} />
          ))}
        </Row>
      )}
    </Field>
  )
}

const OpenSale = ({ onClose, onSold, onReserve, ...start }: Props): ReactElement => {
  const sale = useSale(start, { close: onClose, sold: onSold })
  const { car, buyer, faults, partners, withoutCar, namesBuyer, othersReservation, depositCents } = sale
  const { money } = useFormat()
  const depositHint = depositCents ? t('reservations.depositPaid', { amount: money(depositCents) }) : undefined
  const { lead } = start
  const [picking, setPicking] = useState<'car' | 'buyer'>()
  const title = lead ? t('stock.wonTitle', { name: lead.name }) : t('stock.markSold')

  if (!sale.start.data) {
    return (
      <Sheet visible onClose={onClose} title={title}>
        {sale.start.error?.isOffline ? (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            message={t('leads.saleOffline')}
            action={{ label: t('common.retry'), onPress: () => sale.start.refetch() }}
          />
        ) : (
          <QueryView query={sale.start} />
        )}
      </Sheet>
    )
  }

  const footer = (
    <>
      <Button label={t(othersReservation ? 'reservations.sellAnyway' : 'stock.confirmSale')} onPress={sale.confirm} />
      {onReserve && (
        <Button variant="secondary" icon="bookmark-outline" label={t('reservations.instead')} onPress={onReserve} />
      )}
      {lead && !start.vehicleId && (
        <Button
          small
          variant="text"
          label={t(withoutCar ? 'leads.wonWithCar' : 'stock.wonWithoutCar')}
          onPress={() => sale.setWithoutCar(!withoutCar)}
        />
      )}
    </>
  )

  return (
    <Sheet visible onClose={onClose} title={title} footer={footer}>
      {othersReservation && <ReservationWarning reservation={othersReservation} />}
      {withoutCar ? (
        <Text>{t('leads.withoutCarHint')}</Text>
      ) : (
        <CarSold sale={sale} onPick={lead && (() => setPicking('car'))} />
      )}
      {!lead && (
        <OptionalPick
          label={t('stock.buyer')}
          text={buyer?.name}
          onPick={() => setPicking('buyer')}
          onClear={() => sale.setBuyer(undefined)}
        />
      )}
      <MoneyField
        key={car?.id}
        label={t('stock.salePrice')}
        optional={withoutCar}
        hint={withoutCar ? t('leads.noPriceHint') : depositHint}
        disabled={namesBuyer}
        value={sale.cents}
        onChange={sale.setCents}
        error={faults.price}
      />
      {sale.buyersDeal && <Banner message={t('partnerships.winsDeal', { partner: sale.buyersDeal.partner_name })} />}
      {partners.length > 0 && !sale.buyersDeal && (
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
      {car && <Text variant="caption">{t(namesBuyer ? 'leads.namesBuyer' : 'stock.saleEffects')}</Text>}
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

/**
 * Mark sold and Won in one: the car, its buyer, the price and, where the car has a partner, whether
 * they brought the buyer.
 */
const SaleSheet = (props: Props): ReactElement | null => (props.visible ? <OpenSale {...props} /> : null)

export default SaleSheet
