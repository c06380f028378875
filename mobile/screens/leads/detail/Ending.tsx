import type { Lead } from '@forecourt/contract'
import { STAGE_NAMES } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Banner } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { useUndoSale } from '@/hooks/useUndoSale'
import { t } from '@/lang/i18n'
import { useIsOwner, useLanguage } from '@/stores/session'

/** How a won or lost lead ended, and the way back. */
const Ending = ({ lead, onReopen }: { lead: Lead; onReopen: () => void }): ReactElement => {
  const format = useFormat()
  const name = STAGE_NAMES[lead.stage][useLanguage()]
  const undoSale = useUndoSale()
  const isOwner = useIsOwner()
  const reopen = { label: t('leads.reopen'), onPress: onReopen }
  const car = lead.vehicles.find(({ id }) => id === lead.sold_vehicle_id)

  if (lead.stage === 'lost') {
    return <Banner tone="neutral" icon="close-circle-outline" title={name} message={lead.lost_reason} action={reopen} />
  }
  return (
    <Banner
      tone="success"
      icon="trophy-outline"
      title={car ? t('leads.wonFor', { price: format.money(lead.value_cents) }) : name}
      message={car?.title}
      action={car && isOwner ? { label: t('stock.undoSale'), onPress: () => undoSale(car.id) } : reopen}
    />
  )
}

export default Ending
