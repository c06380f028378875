import { proposalLinkApi, type PublicProposal } from '@forecourt/contract'
import type { Site } from '@/context/site'
import { call } from './api'

/** The proposal that a link's token opens. */
export const open = ({ store }: Site, token: string): Promise<PublicProposal> =>
  call<typeof proposalLinkApi.open>(store, proposalLinkApi.open, { token })

/** Tells the seller which option the customer prefers. */
export const choose = ({ store }: Site, token: string, term_months: number): Promise<PublicProposal> =>
  call<typeof proposalLinkApi.choose>(store, proposalLinkApi.choose, { token, body: { term_months } })

/** Sends the seller a question, once for a `client_id`. */
export const ask = ({ store }: Site, token: string, question: string, client_id: string): Promise<PublicProposal> =>
  call<typeof proposalLinkApi.ask>(store, proposalLinkApi.ask, { token, body: { question, client_id } })
