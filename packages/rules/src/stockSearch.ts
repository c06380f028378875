/** What a storefront's address says of the cars that it lists, as typed. Each is empty when not given. */
export type StockSearch = Record<'q' | 'max_price_cents' | 'sort' | 'cursor', string>

export const WHOLE_STOCK: StockSearch = { q: '', max_price_cents: '', sort: '', cursor: '' }

/** Reads an address's parameters, and leaves out any others, such as a campaign's. */
export const stockSearchOf = (parameters: { get: (name: string) => string | null }): StockSearch => ({
  q: parameters.get('q') ?? '',
  max_price_cents: parameters.get('max_price_cents') ?? '',
  sort: parameters.get('sort') ?? '',
  cursor: parameters.get('cursor') ?? '',
})

/** The parameters that an address needs for a search. */
export const parametersOf = (search: StockSearch): Record<string, string> =>
  Object.fromEntries(Object.entries(search).filter(([, value]) => value))

const ROUND_FIGURES = [10, 12.5, 15, 20, 25, 30, 40, 50, 60, 80]

/** The round top prices that each keep some of a stock and leave some out, in cents. */
export const priceSteps = (cheapest: number, dearest: number): number[] => {
  const steps: number[] = []
  for (let scale = 1000; scale < dearest; scale *= 10) {
    steps.push(...ROUND_FIGURES.map((figure) => figure * scale))
  }
  return steps.filter((cents) => cents >= cheapest && cents < dearest)
}
