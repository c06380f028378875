import { useCallback, useEffect, useState } from 'react'
import { useSite } from '@/context/site'
import * as BookingService from '@/services/BookingService'

interface Slots {
  slots?: string[]
  error?: string
}

/** The dealer's free slots. Those last read stay while `load` reads them again. */
export const useSlots = (): Slots & { load: () => Promise<void> } => {
  const { store } = useSite()
  const [state, setState] = useState<Slots>({})
  const load = useCallback(
    () =>
      BookingService.freeSlots(store).then(
        (slots) => setState({ slots }),
        (error: Error) => setState(({ slots }) => ({ slots, error: error.message })),
      ),
    [store],
  )
  useEffect(() => {
    void load()
  }, [load])
  return { ...state, load }
}
