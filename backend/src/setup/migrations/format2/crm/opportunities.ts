import { after, isOpenStage, MINUTE, OPEN_STAGES, type OpenStage, progressOf, type Stage } from '@forecourt/rules'
import { idOf, type LeadHistory, type OldSale } from './format1'
import { movesOf, type OldMove, sellerAt } from './timeline'

/** How one of a lead's passes through the funnel ended, if it has. */
interface Pass {
  outcome: 'won' | 'lost' | null
  closed_at: Date | null
  /** Its last open stage. */
  stage: OpenStage
  lost_reason: unknown
  sales: OldSale[]
}

export interface NewOpportunity extends Omit<Pass, 'sales'> {
  _id: string
  created_at: Date
  story_id: string | null
  [field: string]: unknown
}

/** When a stage was reached is unknown. This date is too old to be taken for a slip or for a first reply. */
const LONG_AGO = new Date(0)

const openStage = (stage: Stage | undefined): OpenStage => (stage && isOpenStage(stage) ? stage : 'negotiating')

const isReturn = (move: OldMove | undefined): boolean =>
  typeof move?.why === 'object' && move.why.key === 'leads.came_back'

/** One win for each sale, except that a car sold to a lead who was still Won joins the win before it. */
const winsOf = (sales: OldSale[]): Pass[] => {
  const wins: Pass[] = []
  for (const sale of sales) {
    const last = wins.at(-1)
    if (last && sale.from_stage === 'won') {
      last.sales.push(sale)
    } else {
      wins.push({
        outcome: 'won',
        closed_at: sale.at,
        stage: openStage(sale.from_stage),
        lost_reason: null,
        sales: [sale],
      })
    }
  }
  return wins
}

/** Format 1 forgot a loss when the customer came back, but the timeline has it. */
const forgottenLosses = (moves: OldMove[]): Pass[] =>
  moves
    .filter((move, place) => move.to === 'lost' && isReturn(moves[place + 1]))
    .map(({ at, from, why = null }) => ({
      outcome: 'lost',
      closed_at: at,
      stage: openStage(from),
      lost_reason: why,
      sales: [],
    }))

/** A lead's passes, oldest first. The last one keeps the lead in the column where it was. */
const passesOf = ({ lead }: LeadHistory, moves: OldMove[]): Pass[] => {
  const wins = winsOf(lead.sales)
  const lastMove = moves.findLast(({ to }) => to === lead.stage)
  const present: Pass = (lead.stage === 'won' ? wins.pop() : undefined) ?? {
    outcome: isOpenStage(lead.stage) ? null : lead.stage,
    closed_at: isOpenStage(lead.stage) ? null : (lead.lost_at ?? lastMove?.at ?? lead.created_at),
    stage: openStage(isOpenStage(lead.stage) ? lead.stage : lastMove?.from),
    lost_reason: lead.lost_reason,
    sales: [],
  }
  const earlier = [...wins, ...forgottenLosses(moves)].sort(
    (one, other) => Number(one.closed_at) - Number(other.closed_at),
  )
  return [...earlier, present]
}

/** When a later pass began: at the move out of the one before it. */
const startAfter = (previous: Pass, pass: Pass, moves: OldMove[]): OldMove => {
  const since = previous.closed_at ?? LONG_AGO
  const isBetween = (at: Date): boolean => at >= since && (!pass.closed_at || at <= pass.closed_at)
  return moves.find(({ from, at }) => from === previous.outcome && isBetween(at)) ?? { at: since }
}

/** Format 1 timed only a lead's first enquiry. A later one is timed from now on if it is still waiting in New. */
const replyTimesOf = ({ lead }: LeadHistory, pass: Pass, start: OldMove | undefined): object => {
  if (start) {
    const isWaiting = isReturn(start) && pass.outcome === null && pass.stage === 'new'
    return { asked_at: isWaiting ? start.at : null, replied_at: null, first_reply_minutes: null }
  }
  const { asked_at, first_reply_minutes } = lead
  const replied_at = asked_at && first_reply_minutes !== null ? after(asked_at, first_reply_minutes * MINUTE) : null
  return { asked_at, replied_at, first_reply_minutes }
}

/** A lead's opportunities, oldest first, each with the sales that it holds. */
export const opportunitiesOf = (history: LeadHistory): { opportunity: NewOpportunity; sales: OldSale[] }[] => {
  const { lead, entries } = history
  const moves = movesOf(history)
  const passes = passesOf(history, moves)
  return passes.map((pass, place) => {
    const { sales, ...ending } = pass
    const previous = passes[place - 1]
    const start = previous && startAfter(previous, pass, moves)
    const created_at = start?.at ?? lead.created_at
    const reached = passes.length === 1 ? Math.max(lead.progress, 0) : progressOf(pass.stage)
    const isPresent = place === passes.length - 1
    const opportunity = {
      _id: idOf(lead._id, `opportunity ${place}`),
      business_id: lead.business_id,
      created_at,
      lead_id: lead._id,
      member_id: pass.closed_at ? sellerAt(history, pass.closed_at).member_id : lead.assigned_member_id,
      source: lead.source,
      story_id: start ? null : (entries[0]?.story_id ?? null),
      ...ending,
      milestones: reached > 0 ? [{ stage: OPEN_STAGES[reached], at: LONG_AGO }] : [],
      progress: pass.outcome === 'won' ? progressOf('won') : reached,
      vehicle_ids: isPresent ? lead.vehicle_ids : sales.flatMap(({ vehicle_id }) => vehicle_id ?? []),
      ...replyTimesOf(history, pass, start),
    }
    return { opportunity, sales }
  })
}
