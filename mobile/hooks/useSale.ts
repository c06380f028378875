import {
  inLanguage,
  type Lead,
  leadApi,
  type Partnership,
  partnershipApi,
  price,
  proposalApi,
  publicationApi,
  type Reservation,
  storyApi,
  tradeInApi,
  vehicleApi,
} from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import type { ApiError } from '@/services/ApiError'
import * as LeadService from '@/services/LeadService'
import { setCached } from '@/services/cache'
import { currentLanguage } from '@/stores/session'
import { toast, type ToastAction } from '@/utils/toast'
import { useRead, useWrite } from './useApi'
import { useReservationOf } from './useReservation'
import { type SaleTerms, useSaleTerms } from './useSaleTerms'

export interface SaleStart {
  vehicleId?: string
  /** The lead that is being won; without one, the sale starts from the car and the buyer is optional. */
  lead?: Lead
  priceCents?: number
  /** For a lost lead: true takes the loss back, and false wins a new opportunity. */
  reopen?: boolean
}

/** What a sale, or its undo, changes. */
export const SALE_AREAS = [
  vehicleApi,
  leadApi,
  storyApi,
  publicationApi,
  partnershipApi,
  proposalApi,
  ...LeadService.LEAD_AREAS,
]

export const NO_PARTNER = 'none'

export interface Sale extends SaleTerms {
  buyer?: Lead
  setBuyer: (lead?: Lead) => void
  /** The car's reservation, when it is for someone other than the buyer. */
  othersReservation?: Reservation
  /** What the buyer paid to reserve the car. */
  depositCents?: number | null
  partners: Partnership[]
  /** The deal whose own lead is the buyer, which leaves no question about partners. */
  buyersDeal?: Partnership
  partnerId?: string
  setPartnerId: (id: string) => void
  faults: { car?: string; price?: string; partner?: string }
  confirm: () => Promise<unknown>
}

/** The answers that a sale asks for, and the write that makes it. */
export const useSale = (
  { vehicleId, lead, priceCents, reopen }: SaleStart,
  on: { close: () => void; sold?: () => void },
): Sale => {
  const navigation = useNavigation()
  const terms = useSaleTerms({ vehicleId, leadId: lead?.id, priceCents })
  const { car, cents, withoutCar, namesBuyer } = terms
  const [seenStage] = useState(lead?.stage)
  const reservation = useReservationOf(car?.id)
  // Until the seller picks or clears the buyer, it is the customer for whom the car is reserved.
  const [picked, setPicked] = useState<Lead | null | undefined>(lead)
  const holderId = picked === undefined ? reservation?.lead_id : undefined
  const holder = useRead(leadApi.read, { params: { id: holderId ?? '' } }, { enabled: Boolean(holderId) })
  const buyer = picked ?? holder.data
  const isBuyersOwn = reservation?.lead_id === (holderId ?? buyer?.id)
  const othersReservation = reservation && !isBuyersOwn ? reservation : undefined
  const [answeredPartner, setPartnerId] = useState<string>()
  const [submitted, setSubmitted] = useState(false)
  const deals = useRead(
    partnershipApi.list,
    { query: { vehicle_id: car?.id, state: 'accepted', limit: 100 } },
    { enabled: Boolean(car), fleeting: true },
  )
  const partners = car ? (deals.data?.items ?? []) : []
  // An answer that was given for another car does not count.
  const answer = [NO_PARTNER, ...partners.map(({ id }) => id)].find((id) => id === answeredPartner)
  const buyersDeal = partners.find(({ lead_id }) => lead_id === buyer?.id)
  const partnerId = buyersDeal?.id ?? answer

  const openSoldStory = (id: string): void => {
    // The editor opens on the car that this device holds, which may not have been read again since the sale.
    setCached(vehicleApi.read, { params: { id } }, (held) => held && { ...held, status: 'sold' as const })
    navigation.navigate('StoryForm', { vehicleId: id })
  }
  const offerTradeIn = async (leadId: string, afterSale?: ToastAction): Promise<void> => {
    // When this read fails, the lead's screen still offers it.
    const tradeIns = await call(tradeInApi.list, { params: { id: leadId } }).catch(() => undefined)
    const tradeInId = tradeIns?.items[0]?.id
    if (tradeInId) {
      const addToStock = (): void => navigation.navigate('VehicleForm', { leadId, tradeInId })
      toast(t('stock.saleRecorded'), { label: t('appraisals.addToStock'), onPress: addToStock }, afterSale)
    }
  }
  const finish = (won?: Lead): void => {
    const afterSale = won && {
      label: t('followUps.afterSaleSteps'),
      onPress: () => navigation.navigate('Lead', { id: won.id, offer: 'afterSale' }, { pop: true }),
    }
    const soldStory = car?.thumb_url
      ? { label: t('design.soldStory'), onPress: () => openSoldStory(car.id) }
      : undefined
    toast(t('stock.saleRecorded'), soldStory, afterSale)
    if (won) {
      void offerTradeIn(won.id, afterSale)
    }
    on.close()
    on.sold?.()
  }
  // Once a colleague has moved the lead or sold the car, what this form shows is out of date, so it closes.
  const closeIfStale = ({ code }: ApiError): unknown => code === 'stale' && on.close()
  const options = { once: true, refreshes: SALE_AREAS, onError: closeIfStale }
  const sell = useWrite(vehicleApi.setStatus, { ...options, onSuccess: () => finish() })
  const win = useWrite(leadApi.setStage, { ...options, onSuccess: finish })

  const faultsWith = (accepted: Partnership[]): Sale['faults'] => {
    const needsNoPrice = namesBuyer || (!car && cents === null)
    const priceFault = price.safeParse(cents, inLanguage(currentLanguage())).error?.issues[0]?.message
    return {
      car: car || withoutCar ? undefined : t('stock.chooseCar'),
      price: needsNoPrice ? undefined : priceFault,
      partner: accepted.length > 0 && !partnerId ? t('stock.answerPartner') : undefined,
    }
  }

  const confirm = async (): Promise<unknown> => {
    setSubmitted(true)
    // Read again, since a partner may have been accepted while the sheet was open.
    const fresh = car && (await deals.refetch({ throwOnError: true }))
    if (Object.values(faultsWith(fresh?.data?.items ?? [])).some(Boolean)) {
      return
    }
    const sale = {
      sale_price_cents: namesBuyer ? undefined : (cents ?? undefined),
      partnership_id: partnerId === NO_PARTNER ? null : partnerId,
      reservation_id: othersReservation?.id,
    }
    if (buyer) {
      const body = { stage: 'won', expected_stage: seenStage, reopen, vehicle_id: car?.id, ...sale } as const
      return win.mutateAsync({ params: { id: buyer.id }, body })
    }
    return (
      car &&
      sell.mutateAsync({ params: { id: car.id }, body: { status: 'sold', expected_status: car.status, ...sale } })
    )
  }

  return {
    ...terms,
    buyer,
    setBuyer: (chosen) => setPicked(chosen ?? null),
    othersReservation,
    depositCents: isBuyersOwn ? reservation?.deposit_cents : undefined,
    partners,
    buyersDeal,
    partnerId,
    setPartnerId,
    faults: submitted ? faultsWith(partners) : {},
    confirm,
  }
}
