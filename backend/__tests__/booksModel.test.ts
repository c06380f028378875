import fc from 'fast-check'
import { checkCounts, checkMonth, checkSales } from './support/books/checks'
import { type Dealership, openDealership } from './support/books/dealership'
import { type Pick, STEPS } from './support/books/steps'
import { useServer } from './support/server'

/** Set BOOKS_SEED and BOOKS_RUNS to play other months, or more of them. */
const SEED = Number(process.env.BOOKS_SEED ?? 1)
const RUNS = Number(process.env.BOOKS_RUNS ?? 2)
const STEPS_A_RUN = 50

type StepName = keyof typeof STEPS

const server = useServer()

const COMMON: StepName[] = ['wait', 'wait', 'enquire', 'enquire', 'addLead', 'move', 'win', 'win', 'lose']
const steps = fc.record({
  name: fc.constantFrom(...COMMON, ...(Object.keys(STEPS) as StepName[])),
  dice: fc.array(fc.nat(1000), { minLength: 12, maxLength: 12 }),
})

const pickerOf = (dice: number[]): Pick => {
  let thrown = 0
  return (things) => things[dice[thrown++ % dice.length]! % things.length]!
}

const checkBooks = async (shop: Dealership, closedMonths: Map<string, unknown>, afterCorrection: boolean) => {
  const listed = await checkSales(shop)
  for (const month of shop.months) {
    const books = await checkMonth(shop, month, listed)
    if (closedMonths.has(month) && !afterCorrection) {
      expect(books).toEqual(closedMonths.get(month))
    }
    if (month !== shop.months.at(-1)) {
      closedMonths.set(month, books)
    }
  }
  await checkCounts(shop, shop.sellers[0]!)
  const leads = await checkCounts(shop, shop.owner)
  shop.leads = leads.sort((one, other) => one.phone.localeCompare(other.phone))
}

it(
  'keeps the books right through random months of a dealership',
  async () => {
    const property = fc.asyncProperty(
      fc.array(steps, { minLength: STEPS_A_RUN, maxLength: STEPS_A_RUN }),
      async (run) => {
        const shop = await openDealership(server)
        const closedMonths = new Map<string, unknown>()
        for (const [place, { name, dice }] of run.entries()) {
          try {
            const result = await STEPS[name](shop, pickerOf(dice))
            await checkBooks(shop, closedMonths, result === 'correction')
          } catch (error) {
            const story = run.slice(0, place + 1).map((step) => step.name)
            throw new Error(`After ${story.join(', ')}`, { cause: error })
          }
        }
      },
    )
    // A run takes seconds, so a failure is reported as found, with the steps that led to it, and not shrunk.
    const { errorInstance } = await fc.check(property, {
      seed: SEED,
      numRuns: RUNS,
      endOnFailure: true,
      unbiased: true,
    })
    if (errorInstance) {
      throw errorInstance
    }
  },
  RUNS * 120_000,
)
