import type { appointmentApi, BodyInput } from '@forecourt/contract'
import { useEffect, useEffectEvent, useState } from 'react'
import { useSite } from '@/context/site'
import type { ApiError } from '@/services/api'
import * as BookingService from '@/services/BookingService'
import * as MemoryService from '@/services/MemoryService'

export type BookingRequest = BodyInput<typeof appointmentApi.book>

/** The last request that got no answer. The dealer may have it. */
const UNANSWERED = 'unanswered booking'

interface Booking {
  booked: BookingRequest | undefined
  /** An unanswered request from before the page was loaded is being looked for. */
  checking: boolean
  book: (request: BookingRequest) => Promise<void>
}

/** Books one slot for the visitor, also when an answer is lost and they reload or choose another time. */
export const useBooking = (onRecovered: () => void): Booking => {
  const site = useSite()
  const [booked, setBooked] = useState<BookingRequest>()
  const [checking, setChecking] = useState(() => MemoryService.recall(site, UNANSWERED) !== null)

  const send = async (request: BookingRequest): Promise<void> => {
    MemoryService.keep(site, UNANSWERED, request)
    try {
      await BookingService.book(site.store, request)
    } catch (error) {
      if (!(error as ApiError).isPassing) {
        MemoryService.keep(site, UNANSWERED, null)
      }
      throw error
    }
    MemoryService.keep(site, UNANSWERED, null)
    setBooked(request)
  }

  /**
   * Whether the unanswered request had arrived.
   * It is repeated only once its slot is taken, so the repeat books nothing new.
   */
  const recover = async (): Promise<boolean> => {
    const request = MemoryService.recall<BookingRequest>(site, UNANSWERED)
    if (!request || (await BookingService.freeSlots(site.store)).includes(request.starts_at)) {
      return false
    }
    try {
      await send(request)
      return true
    } catch (error) {
      if ((error as ApiError).isPassing) {
        throw error
      }
      return false
    }
  }

  const recoverAtStart = useEffectEvent(async () => {
    // If this cannot get through, `book` looks again before it sends anything.
    if (await recover().catch(() => false)) {
      onRecovered()
    }
    setChecking(false)
  })
  useEffect(() => void recoverAtStart(), [])

  const book = async (request: BookingRequest): Promise<void> => {
    if (!(await recover())) {
      await send(request)
    }
  }

  return { booked, checking, book }
}
