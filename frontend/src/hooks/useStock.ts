import type { PublicStock } from '@forecourt/contract'
import { type StockSearch, WHOLE_STOCK } from '@forecourt/rules'
import { useEffect, useEffectEvent, useState } from 'react'
import { listKey, useSite } from '@/context/site'
import * as StockService from '@/services/StockService'
import { useRecheck } from './useRecheck'

interface Stock {
  /** Undefined until the first page has come. */
  list: PublicStock | undefined
  busy: boolean
  error: string | undefined
  /** Loads the next page, or the one that failed. */
  load: () => void
}

/** The cars that match a search. Those on show are read again now and then, so that a sold one leaves. */
export const useStock = (search: StockSearch = WHOLE_STOCK): Stock => {
  const { store, lists, justServed } = useSite()
  const key = listKey(search)
  const [requests, setRequests] = useState<Record<string, { busy?: true; error?: string }>>({})
  const report = (state: (typeof requests)[string]): void => setRequests((all) => ({ ...all, [key]: state }))

  const load = (): void => {
    const held = lists.get(key)
    report({ busy: true })
    StockService.listMore(store, search, held).then(
      (list) => {
        lists.set(key, list)
        report({})
      },
      (error: Error) => report({ error: error.message }),
    )
  }

  const recheck = async (): Promise<void> => {
    const held = lists.get(key)
    // When it fails, the visitor keeps the list that they have.
    const fresh = held && (await StockService.listAgain(store, search, held.items.length).catch(() => null))
    if (fresh && lists.get(key) === held) {
      lists.set(key, fresh)
      setRequests((all) => ({ ...all }))
    }
  }
  useRecheck(recheck)

  const open = useEffectEvent(() => {
    if (!lists.has(key)) {
      load()
    } else if (!justServed.has(key)) {
      void recheck()
    }
  })
  useEffect(() => {
    open()
    return () => justServed.clear()
  }, [key, justServed])

  return { list: lists.get(key), busy: requests[key]?.busy ?? false, error: requests[key]?.error, load }
}
