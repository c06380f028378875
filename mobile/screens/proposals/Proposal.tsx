import { proposalApi, vehicleApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Banner, Button, Card, ListRow, Picture, QueryView, Row, Screen } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useLead } from '@/hooks/useLead'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useBusiness } from '@/stores/session'
import Disclaimer from './Disclaimer'
import { carDetailOf } from './offerText'
import ProposalDetails from './ProposalDetails'
import ProposalPill from './ProposalPill'
import ShareSheet from './ShareSheet'

/** One proposal: its figures, sharing it, revising it, and the customer's answer. */
const Proposal = ({
  navigation,
  route: {
    params: { id, leadId },
  },
}: ScreenProps<'Proposal'>): ReactElement => {
  const query = useRead(proposalApi.read, { params: { id } })
  const proposal = query.data
  const lead = useLead(proposal?.lead_id ?? leadId).data
  const car = useRead(
    vehicleApi.read,
    { params: { id: proposal?.vehicle_id ?? '' } },
    { enabled: proposal?.vehicle.deleted === false },
  ).data
  const business = useBusiness()
  const format = useFormat()
  const [sharing, setSharing] = useState(false)
  const forSale = proposal?.vehicle.status !== 'sold'

  const shared = proposal && lead && { proposal, customer: lead.name, business, format }
  const title = lead ? t('proposals.proposalFor', { name: lead.name }) : t('proposals.proposal')
  const footer = shared && !proposal.replaced_by_id && (
    <>
      <Disclaimer />
      <Row>
        <Button
          flex
          small
          variant="secondary"
          icon="pencil-outline"
          label={t('proposals.revise')}
          onPress={() => navigation.navigate('Simulator', { leadId: lead.id, proposalId: id })}
        />
        {proposal.state !== 'withdrawn' && !proposal.vehicle.deleted && (
          <Button flex small icon="share-variant-outline" label={t('common.share')} onPress={() => setSharing(true)} />
        )}
      </Row>
    </>
  )

  return (
    <Screen title={title} width="form" footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(shown) => (
          <>
            {shown.replaced_by_id && (
              <Banner
                message={t('proposals.replacedNote')}
                action={{
                  label: t('proposals.open'),
                  onPress: () => navigation.setParams({ id: shown.replaced_by_id ?? id }),
                }}
              />
            )}
            {!forSale && lead && lead.sold_vehicle_id !== shown.vehicle_id && shown.state === 'sent' && (
              <Banner tone="warning" message={t('proposals.soldNote')} />
            )}
            {shown.vehicle.deleted && <Banner tone="warning" message={t('proposals.deletedNote')} />}
            <Card flush>
              <ListRow
                title={shown.vehicle_title}
                subtitle={carDetailOf(shown, format)}
                left={<Picture uri={shown.vehicle.thumb_url} width={72} />}
                right={<ProposalPill proposal={shown} />}
                onPress={car && (() => navigation.navigate('Vehicle', { id: car.id }))}
              />
              {lead && (
                <ListRow
                  icon="account-outline"
                  title={lead.name}
                  onPress={() => navigation.navigate('Lead', { id: lead.id }, { pop: true })}
                />
              )}
            </Card>
            <ProposalDetails key={shown.id} proposal={shown} lead={lead} />
          </>
        )}
      </QueryView>
      {shared && sharing && (
        <ShareSheet
          shared={shared}
          lead={lead}
          photoUrl={car?.photos[0]?.medium_url}
          onClose={() => setSharing(false)}
        />
      )}
    </Screen>
  )
}

export default Proposal
