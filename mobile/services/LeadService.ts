import {
  activityApi,
  inboxApi,
  type BoardColumn,
  type Lead,
  leadApi,
  opportunityApi,
  type Page,
  reportApi,
  reservationApi,
  tradeInApi,
  wantedApi,
  taskApi,
} from '@forecourt/contract'
import type { Stage } from '@forecourt/rules'
import type { InfiniteData } from '@tanstack/react-query'
import { endMove, type Move, showMove, useBoard } from '@/stores/board'
import { call } from './api'
import { keyOf, queryClient, refresh, setCached } from './cache'

/** What a change to a lead makes stale, besides leads. */
export const LEAD_AREAS = [
  activityApi,
  inboxApi,
  reportApi,
  taskApi,
  opportunityApi,
  wantedApi,
  reservationApi,
  tradeInApi,
]

/** Puts the server's answer to a write on the lead's screen, without waiting for a read. */
export const remember = (lead: Lead): void => setCached(leadApi.read, { params: { id: lead.id } }, () => lead)

/** The id by which the server knows a lead. It differs for a queued lead that turned out to be a known customer. */
export const serverIdOf = (id: string): string =>
  queryClient.getQueryData<Lead>(keyOf(leadApi.read, { params: { id } }))?.id ?? id

type Listing = Page<Lead> | InfiniteData<Page<Lead>> | { columns: BoardColumn[] }

const pagesOf = (listing: Listing): Page<Lead>[] => {
  if ('columns' in listing) {
    return listing.columns
  }
  return 'pages' in listing ? listing.pages : [listing]
}

/** Every lead in any cached list, each as it was last read. It is what can be opened and searched offline. */
export const listed = (): Lead[] => {
  const copies = [keyOf(leadApi.list), keyOf(leadApi.board)]
    .flatMap((key) => queryClient.getQueryCache().findAll({ queryKey: key.slice(0, 2) }))
    .sort((one, other) => one.state.dataUpdatedAt - other.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data ? pagesOf(state.data as Listing) : []))
    .flatMap(({ items }) => items)
  return [...new Map(copies.map((lead) => [lead.id, lead])).values()]
}

/** Goes on showing a move that the server took, until the lists have it too. */
export const showUntilRead = (taken: Move): void => {
  const accepted = { ...taken, acceptedAt: Date.now() }
  showMove(accepted)
  void refresh(leadApi, ...LEAD_AREAS).finally(() => endMove(accepted))
}

/** What a move into or out of Lost must say. */
interface MoveAnswers {
  reason?: string
  /** Out of Lost: true takes the loss back, and false starts a new opportunity. */
  reopen?: boolean
}

/**
 * Moves a lead, which shows at once. The server refuses if a colleague has moved it first, and the card then returns.
 */
export const move = async (lead: Lead, to: Stage, answers: MoveAnswers = {}): Promise<void> => {
  const asked = { lead, to }
  const body = { stage: to, expected_stage: lead.stage, ...answers }
  showMove(asked)
  try {
    remember(await call(leadApi.setStage, { params: { id: lead.id }, body }))
  } catch (error) {
    endMove(asked)
    void refresh(leadApi)
    throw error
  }
  // Otherwise the lead has been moved again meanwhile, and that move is the one to show.
  if (useBoard.getState().moves.includes(asked)) {
    showUntilRead(asked)
  }
}
