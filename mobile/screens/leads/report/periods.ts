import { addDays } from '@forecourt/rules'

/** Calendar dates, both included. */
export interface Period {
  from: string
  to: string
}

const monthUpTo = (date: string): Period => ({ from: `${date.slice(0, 8)}01`, to: date })

/** The periods offered at a tap, each from the business's today. */
export const PERIODS = {
  last7: (today) => ({ from: addDays(today, -6), to: today }),
  last30: (today) => ({ from: addDays(today, -29), to: today }),
  thisMonth: monthUpTo,
  lastMonth: (today) => monthUpTo(addDays(monthUpTo(today).from, -1)),
} satisfies Record<string, (today: string) => Period>
