import { type Partnership, partnershipApi, price } from '@forecourt/contract'
import { commissionOf } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { z } from 'zod'
import { Banner, Button, MoneyField, Sheet, Text } from '@/components/kit'
import ReservationWarning from '@/components/ReservationWarning'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useReservationOf } from '@/hooks/useReservation'
import { SALE_AREAS } from '@/hooks/useSale'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'

const schema = z.object({ sale_price_cents: price })

/** Closes a deal as won, which sells the car. Mount it only while it is open. */
const WinSheet = ({ deal, onClose }: { deal: Partnership; onClose: () => void }): ReactElement => {
  const { money } = useFormat()
  const form = useZodForm(schema, { defaultValues: { sale_price_cents: deal.vehicle.price_cents } })
  const reservation = useReservationOf(deal.vehicle.id)
  const close = useWrite(partnershipApi.change, { refreshes: SALE_AREAS, onSuccess: onClose, onError: () => true })
  const sell = form.submit((sale) =>
    close.mutateAsync({
      params: { id: deal.id },
      body: { state: 'closed_won', expected_state: 'accepted', reservation_id: reservation?.id, ...sale },
    }),
  )
  const typed = price.safeParse(form.watch('sale_price_cents')).data
  const owed =
    typed === undefined
      ? undefined
      : t('partnerships.owed', { partner: deal.partner_name, amount: money(commissionOf(typed, deal.commission_pct)) })

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('partnerships.win')}
      footer={<Button label={t(reservation ? 'reservations.sellAnyway' : 'partnerships.sell')} onPress={sell} />}
    >
      <Text variant="strong">{deal.vehicle.title}</Text>
      {reservation && <ReservationWarning reservation={reservation} />}
      <Text>{t('partnerships.winHint')}</Text>
      <MoneyField control={form.control} name="sale_price_cents" label={t('stock.salePrice')} hint={owed} />
      {close.error && <Banner tone="danger" message={close.error.message} />}
    </Sheet>
  )
}

export default WinSheet
