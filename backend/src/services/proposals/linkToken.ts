import { storefrontUrl } from '@/utils/links'
import { signature } from '@/utils/secrets'

const ID_LENGTH = 36
const PROOF_LENGTH = 32

/** What opens a proposal to its customer. It ends in hexadecimal, since chat apps cut a final dash off a link. */
export const tokenOf = (proposalId: string): string => {
  const proof = Buffer.from(signature(`proposal ${proposalId}`), 'base64url').toString('hex')
  return `${proposalId}-${proof.slice(0, PROOF_LENGTH)}`
}

/** The id that a token claims to open. */
export const idIn = (token: string): string => token.slice(0, ID_LENGTH)

/** A proposal's page for its customer. */
export const proposalUrl = (slug: string, proposalId: string): string =>
  `${storefrontUrl(slug)}/proposal/${tokenOf(proposalId)}`
