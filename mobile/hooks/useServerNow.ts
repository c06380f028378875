import { useClock } from '@/stores/clock'

/** The server's time, to the minute; the component draws again as it passes. */
export const useServerNow = (): Date => useClock()
