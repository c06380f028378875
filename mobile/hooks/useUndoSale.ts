import { vehicleApi } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import { confirm } from '@/utils/confirm'
import { useWrite } from './useApi'
import { SALE_AREAS } from './useSale'

/** The owner's undo of a car's sale, after saying what it does. */
export const useUndoSale = (): ((vehicleId: string) => Promise<void>) => {
  const undo = useWrite(vehicleApi.setStatus, { refreshes: SALE_AREAS })
  return async (id) => {
    if (
      await confirm({
        title: t('stock.undoSale'),
        message: t('stock.undoSaleMessage'),
        action: t('stock.undoSale'),
        danger: true,
      })
    ) {
      undo.mutate({ params: { id }, body: { status: 'available' } })
    }
  }
}
