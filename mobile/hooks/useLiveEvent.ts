import type { EventData, EventType } from '@forecourt/contract'
import { useEffect, useEffectEvent } from 'react'
import * as LiveService from '@/services/LiveService'

/** Hears one type of live event while mounted. Cached reads refresh by themselves; this is for anything more. */
export const useLiveEvent = <Type extends EventType>(type: Type, handle: (data: EventData[Type]) => void): void => {
  const onEvent = useEffectEvent(handle)
  useEffect(
    () =>
      LiveService.subscribe((event) => {
        if (event.type === type) {
          onEvent(event.data as EventData[Type])
        }
      }),
    [type],
  )
}
