import type { PublicVehicle } from '@forecourt/contract'
import { useCallback, useEffect, useState } from 'react'
import { listKey, useSite } from '@/context/site'
import * as StockService from '@/services/StockService'

interface Stock {
  /** Undefined until the first page has come. */
  cars: PublicVehicle[] | undefined
  next: string | null
  busy: boolean
  error: string | undefined
  /** Loads the next page, or the one that failed. */
  load: () => void
}

/** The cars that match a search, from the page at `cursor` on. */
export const useStock = (q = '', cursor = ''): Stock => {
  const { store, lists } = useSite()
  const key = listKey(q, cursor)
  const [requests, setRequests] = useState<Record<string, { busy?: true; error?: string }>>({})

  const load = useCallback(() => {
    const held = lists.get(key)
    const report = (state: (typeof requests)[string]): void => setRequests((all) => ({ ...all, [key]: state }))
    report({ busy: true })
    StockService.list(store, q, held?.next_cursor ?? cursor).then(
      ({ items, next_cursor }) => {
        lists.set(key, { items: [...(held?.items ?? []), ...items], next_cursor })
        report({})
      },
      (error: Error) => report({ error: error.message }),
    )
  }, [store, lists, key, q, cursor])

  useEffect(() => {
    if (!lists.has(key)) {
      load()
    }
  }, [lists, key, load])

  const list = lists.get(key)
  return {
    cars: list?.items,
    next: list?.next_cursor ?? null,
    busy: requests[key]?.busy ?? false,
    error: requests[key]?.error,
    load,
  }
}
