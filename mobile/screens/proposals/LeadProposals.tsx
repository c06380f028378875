import type { Lead } from '@forecourt/contract'

const LeadProposals = (_props: { lead: Lead }): null => null

export default LeadProposals
