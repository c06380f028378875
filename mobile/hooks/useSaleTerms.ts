import { opportunityApi, vehicleApi, type VehicleSummary, type WinChoice } from '@forecourt/contract'
import { useState } from 'react'
import type { ApiError } from '@/services/ApiError'
import { summaryOf } from '@/utils/vehicleText'
import { useRead } from './useApi'

export interface SaleTermsStart {
  /** Without it, the sale starts from what the lead can be won with. */
  vehicleId?: string
  leadId?: string
  priceCents?: number
}

export interface SaleTerms {
  /** The read that the terms start from. */
  start: { data: unknown; error: ApiError | null; refetch: () => unknown }
  /** The lead's cars, each at the price that was agreed or asked, the likeliest first. */
  choices: WinChoice[]
  car?: VehicleSummary
  pickCar: (car: VehicleSummary) => void
  withoutCar: boolean
  setWithoutCar: (withoutCar: boolean) => void
  /** The car was marked sold with no buyer. Winning names that sale's buyer, and leaves its price. */
  namesBuyer: boolean
  cents: number | null
  setCents: (cents: number | null) => void
}

/** Which car is sold, and for how much. */
export const useSaleTerms = ({ vehicleId, leadId, priceCents }: SaleTermsStart): SaleTerms => {
  const given = useRead(vehicleApi.read, { params: { id: vehicleId ?? '' } }, { enabled: Boolean(vehicleId) })
  const offered = useRead(
    opportunityApi.winChoices,
    { params: { id: leadId ?? '' } },
    { enabled: !vehicleId, fleeting: true },
  )

  // The first fresh answer is held, so that the car and price never change while the seller is checking them.
  const [choices, setChoices] = useState<WinChoice[]>()
  const start = vehicleId ? given : offered
  if (!choices && start.isSuccess && !start.isFetching) {
    const givenCar = given.data && summaryOf(given.data)
    setChoices(
      givenCar ? [{ vehicle: givenCar, price_cents: priceCents ?? givenCar.price_cents }] : offered.data?.items,
    )
  }

  const [picked, setPicked] = useState<WinChoice>()
  const [withoutCar, setWithoutCar] = useState(false)
  const [typed, setTyped] = useState<number | null>()
  const chosen = withoutCar ? undefined : (picked ?? choices?.[0])
  const namesBuyer = chosen?.vehicle.status === 'sold'

  const pickCar = (car: VehicleSummary): void => {
    setPicked(choices?.find(({ vehicle }) => vehicle.id === car.id) ?? { vehicle: car, price_cents: car.price_cents })
    // A price that was typed before any car was chosen is meant for this one.
    if (chosen) {
      setTyped(undefined)
    }
  }

  return {
    start: { data: choices, error: choices ? null : start.error, refetch: start.refetch },
    choices: choices ?? [],
    car: chosen?.vehicle,
    pickCar,
    withoutCar,
    setWithoutCar,
    namesBuyer,
    cents: typed === undefined || namesBuyer ? (chosen?.price_cents ?? null) : typed,
    setCents: setTyped,
  }
}
