import type { PublicVehicle } from '@forecourt/contract'
import { useCallback, useEffect, useState } from 'react'
import { type Site, useSite } from '@/context/site'
import * as StockService from '@/services/StockService'

interface Found {
  /** Null when it is not for sale; undefined while that is unknown, or with no id. */
  car: PublicVehicle | null | undefined
  error: string | undefined
  load: () => void
}

const alreadySeen = ({ vehicle, lists }: Site, id?: string): Found['car'] =>
  vehicle && vehicle.id === id
    ? vehicle.car
    : [...lists.values()].flatMap(({ items }) => items).find((car) => car.id === id)

/** One car: as the page or a list showed it, and then as the server has it. */
export const useVehicle = (id?: string): Found => {
  const site = useSite()
  const [answer, setAnswer] = useState<{ id: string; car?: PublicVehicle | null; error?: string }>()

  const load = useCallback(() => {
    if (id && id !== site.vehicle?.id) {
      StockService.read(site.store, id).then(
        (car) => setAnswer({ id, car }),
        (error: Error) => setAnswer({ id, error: error.message }),
      )
    }
  }, [site, id])
  useEffect(load, [load])

  const { car = alreadySeen(site, id), error } = answer && answer.id === id ? answer : {}
  return { car, error, load }
}
