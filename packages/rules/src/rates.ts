import { formatNumber } from './format'

export const RATE_PERIODS = ['monthly', 'yearly'] as const
export type RatePeriod = (typeof RATE_PERIODS)[number]

/** The most decimals that a rate is typed with. */
export const RATE_DECIMALS = 6

/** Where car loans commonly cost several percent a month. */
const HIGH_RATE_CURRENCIES = ['ARS', 'BRL', 'COP', 'TRY', 'VES']

const rounded = (rate: number, decimals: number): number => Number(rate.toFixed(decimals))

/** A monthly rate as it is typed for a period. The yearly rate is twelve times the monthly, not compounded. */
export const rateIn = (period: RatePeriod, monthlyRate: number): number =>
  rounded(period === 'yearly' ? monthlyRate * 12 : monthlyRate, RATE_DECIMALS)

/** The monthly rate for one that was typed for a period. */
export const monthlyRateOf = (period: RatePeriod, rate: number): number => (period === 'yearly' ? rate / 12 : rate)

/** Writes a monthly rate for a period: "18%". A twelfth whose decimals never end is cut to four. */
export const formatRate = (period: RatePeriod, monthlyRate: number, locale: string): string => {
  const rate = rateIn(period, monthlyRate)
  const isEndless = period === 'monthly' && Math.abs(rate - monthlyRate) > 1e-12
  return `${formatNumber(isEndless ? rounded(rate, 4) : rate, locale)}%`
}

/** Whether a monthly rate is so high that it was probably meant for a year. */
export const looksYearly = (monthlyRate: number, currency: string): boolean =>
  monthlyRate > (HIGH_RATE_CURRENCIES.includes(currency) ? 4 : 2.5)
