import { MINUTE } from '@forecourt/rules'
import { create } from 'zustand'

/** How far the server's clock is ahead of the device's. */
let offset = 0

/** The server's time, on which every "late", "today" and "too soon" depends: a phone's own clock may be wrong. */
export const serverNow = (): Date => new Date(Date.now() + offset)

/** The server's time, updated once a minute. */
export const useClock = create<Date>(serverNow)

/** Lets what shows the time draw again, if the minute has changed. */
export const tick = (): void => {
  const minuteOf = (instant: Date): number => Math.floor(instant.getTime() / MINUTE)
  if (minuteOf(serverNow()) !== minuteOf(useClock.getState())) {
    useClock.setState(serverNow(), true)
  }
}

/** Takes the time from an answer of the server. */
export const setServerTime = (instant: string): void => {
  offset = Date.parse(instant) - Date.now()
  tick()
}
