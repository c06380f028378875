import { type Lead, proposalApi } from '@forecourt/contract'
import { isBeingWorked } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { Banner, Button, Card, ListRow, Picture, Section } from '@/components/kit'
import { usePages } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { setCached } from '@/services/cache'
import { hasChoice, summaryOfOffer } from './offerText'
import ProposalPill from './ProposalPill'

const SHOWN_AT_FIRST = 2

/** A lead's proposals, newest first, for its screen. */
const LeadProposals = ({ lead }: { lead: Lead }): ReactElement | null => {
  const navigation = useNavigation()
  const format = useFormat()
  const query = usePages(proposalApi.list, { params: { id: lead.id } })
  const [expanded, setExpanded] = useState(false)
  const shown = expanded ? query.items : query.items.slice(0, SHOWN_AT_FIRST)
  const add = (): void => navigation.navigate('Simulator', { leadId: lead.id })

  if (shown.length === 0 && !isBeingWorked(lead)) {
    return null
  }
  return (
    <Section title={t('proposals.proposals')} action={shown.length > 0 && { label: t('proposals.add'), onPress: add }}>
      {query.error && !query.error.isOffline && (
        <Banner
          tone="warning"
          message={query.error.message}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )}
      <Card flush>
        {shown.length === 0 && (
          <ListRow
            icon="calculator-variant-outline"
            title={t('proposals.add')}
            subtitle={t(!query.data && query.error?.isOffline ? 'proposals.notOnDevice' : 'proposals.addHint')}
            onPress={add}
          />
        )}
        {shown.map((proposal) => (
          <ListRow
            key={proposal.id}
            title={proposal.vehicle_title}
            subtitle={
              hasChoice(proposal)
                ? `${format.money(proposal.price_cents)} · ${t('proposals.options', { count: proposal.options.length })}`
                : summaryOfOffer(proposal, format)
            }
            left={<Picture uri={proposal.vehicle.thumb_url} width={56} />}
            right={<ProposalPill proposal={proposal} />}
            onPress={() => {
              // So that it opens without a connection too.
              setCached(proposalApi.read, { params: { id: proposal.id } }, () => proposal)
              navigation.navigate('Proposal', { leadId: lead.id, id: proposal.id })
            }}
          />
        ))}
        {(shown.length < query.items.length || query.hasNextPage) && (
          <Button
            small
            variant="text"
            label={t('proposals.showOlder')}
            onPress={() => (expanded ? query.fetchNextPage() : setExpanded(true))}
          />
        )}
      </Card>
    </Section>
  )
}

export default LeadProposals
