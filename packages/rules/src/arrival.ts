import { dayNumberOf, instantAt } from './zones'

/** What is known of a car's arrival. */
export interface Arrival {
  /** The calendar date that the dealer gave. */
  arrived_on: string | null
  /** The car was in stock before it was entered, as one from a stock file is, so `created_at` is not its arrival. */
  entered_late: boolean
  created_at: Date
}

/**
 * When a car arrived: on the date given, else when it was entered. Null when nobody knows; such a car is not "just in".
 */
export const arrivedAt = (car: Arrival, zone: string): Date | null => {
  if (car.arrived_on) {
    return instantAt({ date: car.arrived_on, time: '00:00' }, zone)
  }
  return car.entered_late ? null : car.created_at
}

/** The calendar days from a car's arrival to its sale, or to now. */
export const daysInStock = (arrival: Date, until: Date, zone: string): number =>
  Math.max(0, dayNumberOf(until, zone) - dayNumberOf(arrival, zone))
