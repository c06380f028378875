import fc from 'fast-check'
import {
  isLiveProposal,
  type Milestone,
  milestonesAfter,
  MINUTE,
  OPEN_STAGES,
  progressOf,
  UNDO_MINUTES,
  waysToWin,
} from '../src'

const SEEDED = { seed: 12, numRuns: 300 }
const stage = fc.constantFrom(...OPEN_STAGES)
const furthestOf = (milestones: Milestone[]) => milestones.at(-1)?.stage ?? 'new'

const play = (stages: Milestone['stage'][], minutesApart: number) =>
  stages.reduce<Milestone[]>(
    (kept, next, place) => milestonesAfter(kept, next, new Date(place * minutesApart * MINUTE)),
    [],
  )

it('remembers the furthest of the stages that stood', () => {
  fc.assert(
    fc.property(fc.array(stage, { minLength: 1 }), (stages) => {
      expect(progressOf(furthestOf(play(stages, UNDO_MINUTES + 1)))).toBe(Math.max(...stages.map(progressOf)))
    }),
    SEEDED,
  )
})

it('remembers only where a flurry of moves ended', () => {
  fc.assert(
    fc.property(fc.array(stage, { minLength: 1, maxLength: UNDO_MINUTES }), (stages) => {
      expect(furthestOf(play(stages, 1))).toBe(stages.at(-1))
    }),
    SEEDED,
  )
})

it('offers each car once, an accepted proposal first, and never a declined or replaced price', () => {
  const car = { vehicle_id: fc.constantFrom('a', 'b', 'c'), price_cents: fc.integer({ min: 1 }) }
  const proposal = fc.record({
    ...car,
    state: fc.constantFrom('sent', 'accepted', 'declined'),
    replaced_by_id: fc.constantFrom(null, 'other'),
  })
  fc.assert(
    fc.property(fc.array(proposal), fc.array(fc.record(car)), (proposals, wanted) => {
      const ways = waysToWin(proposals, wanted)
      const live = proposals.filter(isLiveProposal)
      const best = live.find(({ state }) => state === 'accepted') ?? live[0] ?? wanted[0]
      expect(ways[0]?.price_cents).toBe(best?.price_cents)
      expect(ways).toHaveLength(new Set([...live, ...wanted].map(({ vehicle_id }) => vehicle_id)).size)
      expect(waysToWin(live, wanted)).toEqual(ways)
    }),
    SEEDED,
  )
})
