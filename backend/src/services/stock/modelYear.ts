import { latestModelYear } from '@forecourt/rules'
import { invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'

/** Refuses a year that no car has yet. */
export const requireRealYear = (year: number): void => {
  if (year > latestModelYear(now())) {
    throw invalid('year', 'stock.year_ahead')
  }
}
