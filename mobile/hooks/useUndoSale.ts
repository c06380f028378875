import { opportunityApi, vehicleApi } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import { confirm } from '@/utils/confirm'
import { useWrite } from './useApi'
import { SALE_AREAS } from './useSale'

const confirmUndo = (hasCar: boolean): Promise<boolean> =>
  confirm({
    title: t('stock.undoSale'),
    message: t(hasCar ? 'stock.undoSaleMessage' : 'leads.undoWithoutCar'),
    action: t('stock.undoSale'),
    danger: true,
  })

/** The owner's undo of a car's sale, after saying what it does. */
export const useUndoSale = (): ((vehicleId: string) => Promise<void>) => {
  const undo = useWrite(vehicleApi.setStatus, { refreshes: SALE_AREAS })

  return async (id) => {
    if (await confirmUndo(true)) {
      undo.mutate({ params: { id }, body: { status: 'available', expected_status: 'sold' } })
    }
  }
}

/** The same, from a customer's purchase, which need not be of a car from stock. */
export const useUndoPurchase = (): ((saleId: string, hasCar: boolean) => Promise<void>) => {
  const undo = useWrite(opportunityApi.undoSale, { refreshes: SALE_AREAS })

  return async (id, hasCar) => {
    if (await confirmUndo(hasCar)) {
      undo.mutate({ params: { id } })
    }
  }
}
