import type { PublicVehicle } from '@forecourt/contract'
import { useEffect, useEffectEvent, useState } from 'react'
import { type Site, useSite } from '@/context/site'
import * as StockService from '@/services/StockService'
import { useRecheck } from './useRecheck'

interface Found {
  /** Null when it is not for sale; undefined while that is unknown, or with no id. */
  car: PublicVehicle | null | undefined
  error: string | undefined
  load: () => void
}

const alreadySeen = ({ cars, lists }: Site, id: string): Found['car'] =>
  cars.has(id) ? cars.get(id) : [...lists.values()].flatMap(({ items }) => items).find((car) => car.id === id)

/**
 * One car: as the page or a list showed it, and then as the server has it.
 * It is read again now and then, in case it is sold.
 */
export const useVehicle = (id = ''): Found => {
  const site = useSite()
  const { store, cars, justServed } = site
  const [outcome, setOutcome] = useState<{ id: string; error?: string }>()

  const load = (): void => {
    if (id) {
      StockService.read(store, id).then(
        (car) => {
          cars.set(id, car)
          setOutcome({ id })
        },
        // A visitor who has the whole car before them need not hear that reading it again failed.
        (error: Error) => setOutcome({ id, error: cars.has(id) ? undefined : error.message }),
      )
    }
  }
  useRecheck(load)

  const open = useEffectEvent(() => {
    if (!justServed.has(id)) {
      load()
    }
  })
  useEffect(() => {
    open()
    return () => justServed.clear()
  }, [id, justServed])

  return { car: alreadySeen(site, id), error: outcome?.id === id ? outcome.error : undefined, load }
}
