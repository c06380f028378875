import { leadApi, proposalApi, type ProposalState, vehicleApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Banner, Button, Card, ListRow, Picture, QueryView, Row, Screen, Section, Text } from '@/components/kit'
import SaleSheet from '@/components/SaleSheet'
import TellSheet from '@/components/TellSheet'
import { useRead, useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useLead } from '@/hooks/useLead'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { setCached } from '@/services/cache'
import { LEAD_AREAS } from '@/services/LeadService'
import { useBusiness } from '@/stores/session'
import { sharePdf } from '@/utils/print'
import Disclaimer from './Disclaimer'
import FigureLines from './FigureLines'
import { carDetailOf, proposalText, validityOf } from './offerText'
import { proposalHtml } from './proposalHtml'
import ProposalPill from './ProposalPill'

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
    { enabled: Boolean(proposal) },
  ).data
  const business = useBusiness()
  const format = useFormat()
  const [sheet, setSheet] = useState<'share' | 'sale'>()
  const close = (): void => setSheet(undefined)

  const forSale = proposal?.vehicle.status !== 'sold'
  const { mutate, isPending, variables } = useWrite(proposalApi.answer, {
    refreshes: [leadApi, ...LEAD_AREAS],
    onSuccess: (answered) => {
      setCached(proposalApi.read, { params: { id } }, () => answered)
      setSheet(answered.state === 'accepted' && forSale ? 'sale' : undefined)
    },
  })
  const answer = (state: ProposalState): { onPress: () => void; loading: boolean } => ({
    onPress: () => mutate({ params: { id }, body: { state, expected_state: proposal?.state } }),
    loading: isPending && variables.body.state === state,
  })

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
        <Button flex small icon="share-variant-outline" label={t('common.share')} onPress={() => setSheet('share')} />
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
            <Card>
              <FigureLines figures={shown} />
            </Card>
            <Text variant="caption">{`${validityOf(shown, format)} · ${shown.author_name}, ${format.when(shown.created_at)}`}</Text>
            {!shown.replaced_by_id && (
              <Section title={t('proposals.answer')}>
                {shown.state === 'sent' && (
                  <Row>
                    <Button
                      flex
                      small
                      variant="secondary"
                      icon="close"
                      label={t('proposals.declined')}
                      {...answer('declined')}
                    />
                    <Button
                      flex
                      small
                      variant="secondary"
                      icon="check"
                      label={t('proposals.accepted')}
                      {...answer('accepted')}
                    />
                  </Row>
                )}
                {shown.state === 'accepted' && forSale && (
                  <Button
                    icon="trophy-outline"
                    label={t('proposals.markWon', { amount: format.money(shown.price_cents) })}
                    onPress={() => setSheet('sale')}
                  />
                )}
                {shown.state !== 'sent' && (
                  <Button small variant="secondary" icon="undo" label={t('proposals.reopen')} {...answer('sent')} />
                )}
              </Section>
            )}
          </>
        )}
      </QueryView>
      {shared && !proposal.replaced_by_id && (
        <>
          {sheet === 'share' && (
            <TellSheet
              title={t('common.share')}
              lead={lead}
              text={proposalText(shared)}
              extras={[
                {
                  icon: 'file-pdf-box',
                  label: t('proposals.sharePdf'),
                  onPress: () => sharePdf(proposalHtml(shared, car?.photos[0]?.medium_url), title),
                },
              ]}
              onClose={close}
            />
          )}
          <SaleSheet
            visible={sheet === 'sale'}
            onClose={close}
            lead={lead}
            vehicleId={proposal.vehicle_id}
            priceCents={proposal.price_cents}
          />
        </>
      )}
    </Screen>
  )
}

export default Proposal
