import { addDays, monthOf, monthStartOf, type Period } from '@forecourt/rules'

/** The periods offered at a tap, each from the business's today. */
export const PERIODS = {
  last7: (today) => ({ from: addDays(today, -6), to: today }),
  last30: (today) => ({ from: addDays(today, -29), to: today }),
  thisMonth: (today) => ({ from: monthStartOf(today), to: today }),
  lastMonth: (today) => monthOf(addDays(monthStartOf(today), -1)),
} satisfies Record<string, (today: string) => Period>
