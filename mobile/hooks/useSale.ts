import {
  inLanguage,
  type Lead,
  leadApi,
  type Partnership,
  partnershipApi,
  price,
  publicationApi,
  reportApi,
  storyApi,
  vehicleApi,
  type VehicleSummary,
} from '@forecourt/contract'
import { useState } from 'react'
import { t } from '@/lang/i18n'
import { currentLanguage } from '@/stores/session'
import { summaryOf } from '@/utils/vehicleText'
import { useRead, useWrite } from './useApi'

export interface SaleStart {
  vehicleId?: string
  /** The lead that is being won; without one, the sale starts from the car and the buyer is optional. */
  lead?: Lead
  priceCents?: number
}

/** What a sale, or its undo, changes. */
export const SALE_AREAS = [vehicleApi, leadApi, storyApi, publicationApi, partnershipApi, reportApi]

export const NO_PARTNER = 'none'

export interface Sale {
  car?: VehicleSummary
  pickCar: (car: VehicleSummary) => void
  buyer?: Lead
  setBuyer: (lead?: Lead) => void
  cents: number | null
  setCents: (cents: number | null) => void
  partners: Partnership[]
  partnerId?: string
  setPartnerId: (id: string) => void
  faults: { car?: string; price?: string; partner?: string }
  confirm: () => Promise<unknown>
  winWithoutCar: () => Promise<unknown>
}

/** The answers that a sale asks for, and the write that makes it. */
export const useSale = ({ vehicleId, lead, priceCents }: SaleStart, onDone: () => void): Sale => {
  const given = useRead(vehicleApi.read, { params: { id: vehicleId ?? '' } }, { enabled: Boolean(vehicleId) }).data
  const [picked, setPicked] = useState<Sale['car']>()
  const car = picked ?? (vehicleId ? given && summaryOf(given) : lead?.vehicles.find(({ status }) => status !== 'sold'))
  const [buyer, setBuyer] = useState(lead)
  const [typed, setCents] = useState<number | null | undefined>(priceCents)
  const cents = typed === undefined ? (car?.price_cents ?? null) : typed
  const [partnerId, setPartnerId] = useState<string>()
  const deals = useRead(
    partnershipApi.list,
    { query: { vehicle_id: car?.id, state: 'accepted', limit: 100 } },
    { enabled: Boolean(car), fleeting: true },
  )
  const [tried, setTried] = useState(false)

  const options = { refreshes: SALE_AREAS, success: t('stock.saleRecorded'), onSuccess: onDone }
  const sell = useWrite(vehicleApi.setStatus, options)
  const win = useWrite(leadApi.setStage, options)
  const winWith = (terms: object): Promise<unknown> =>
    win.mutateAsync({ params: { id: buyer?.id ?? '' }, body: { stage: 'won', ...terms } })

  const faultsWith = (partners: Partnership[]): Sale['faults'] => ({
    car: car ? undefined : t('stock.chooseCar'),
    price: car && price.safeParse(cents, inLanguage(currentLanguage())).error?.issues[0]?.message,
    partner: partners.length > 0 && !partnerId ? t('stock.answerPartner') : undefined,
  })

  const confirm = async (): Promise<unknown> => {
    setTried(true)
    // Read again, since a partner may have been accepted while the sheet was open.
    const partners = car ? ((await deals.refetch({ throwOnError: true })).data?.items ?? []) : []
    if (!car || !cents || Object.values(faultsWith(partners)).some(Boolean)) {
      return
    }
    const terms = { sale_price_cents: cents, partnership_id: partnerId === NO_PARTNER ? null : partnerId }
    return buyer
      ? winWith({ vehicle_id: car.id, ...terms })
      : sell.mutateAsync({ params: { id: car.id }, body: { status: 'sold', ...terms } })
  }

  const partners = deals.data?.items ?? []
  return {
    car,
    pickCar: (other) => {
      setPicked(other)
      setCents(undefined)
      setPartnerId(undefined)
    },
    buyer,
    setBuyer,
    cents,
    setCents,
    partners,
    partnerId,
    setPartnerId,
    faults: tried ? faultsWith(partners) : {},
    confirm,
    winWithoutCar: () => winWith({}),
  }
}
