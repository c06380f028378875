import { type Lead, leadApi, type Proposal, proposalApi, type ProposalState } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, Row, Section, Text } from '@/components/kit'
import ReservationRow from '@/components/ReservationRow'
import ReserveSheet from '@/components/ReserveSheet'
import SaleSheet from '@/components/SaleSheet'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useReservationOf } from '@/hooks/useReservation'
import { t } from '@/lang/i18n'
import { setCached } from '@/services/cache'
import { LEAD_AREAS } from '@/services/LeadService'
import { holderOf } from '@/utils/reservationText'
import { hasChoice } from './offerText'

interface Props {
  /** With the figures of the option that accepting would pick. */
  proposal: Proposal
  lead?: Lead
}

/** Records the customer's answer or a withdrawal, and leads on from an accepted proposal. */
const ProposalAnswer = ({ proposal, lead }: Props): ReactElement => {
  const { id, state, vehicle } = proposal
  const format = useFormat()
  const [sheet, setSheet] = useState<'sale' | 'reserve'>()
  const forSale = vehicle.status !== 'sold' && !vehicle.deleted
  const reservation = useReservationOf(forSale ? vehicle.id : undefined)
  const reserve = forSale && !reservation ? () => setSheet('reserve') : undefined

  const { mutate, isPending, variables } = useWrite(proposalApi.answer, {
    refreshes: [leadApi, ...LEAD_AREAS],
    onSuccess: (answered) => {
      setCached(proposalApi.read, { params: { id } }, () => answered)
      setSheet(answered.state === 'accepted' && forSale ? 'sale' : undefined)
    },
  })
  const term_months = hasChoice(proposal) ? proposal.term_months : undefined
  const answer = (next: ProposalState): { onPress: () => void; loading: boolean } => ({
    onPress: () => mutate({ params: { id }, body: { state: next, expected_state: state, term_months } }),
    loading: isPending && variables.body.state === next,
  })

  return (
    <Section title={t('proposals.answer')}>
      {state === 'sent' && (
        <>
          {term_months !== undefined && (
            <Text variant="caption">{t('proposals.acceptingPicks', { months: term_months })}</Text>
          )}
          <Row>
            <Button
              flex
              small
              variant="secondary"
              icon="close"
              label={t('proposals.declined')}
              {...answer('declined')}
            />
            {!vehicle.deleted && (
              <Button
                flex
                small
                variant="secondary"
                icon="check"
                label={t('proposals.accepted')}
                {...answer('accepted')}
              />
            )}
          </Row>
          <Button small variant="text" label={t('proposals.withdraw')} {...answer('withdrawn')} />
        </>
      )}
      {reservation && <ReservationRow reservation={reservation} title={holderOf(reservation)} />}
      {state === 'accepted' && forSale && (
        <Button
          icon="trophy-outline"
          label={t('proposals.markWon', { amount: format.money(proposal.price_cents) })}
          onPress={() => setSheet('sale')}
        />
      )}
      {state === 'accepted' && reserve && (
        <Button variant="secondary" icon="bookmark-outline" label={t('stock.reserve')} onPress={reserve} />
      )}
      {state !== 'sent' && (
        <Button
          small
          variant="secondary"
          icon="undo"
          label={t(state === 'withdrawn' ? 'proposals.offerAgain' : 'proposals.reopen')}
          {...answer('sent')}
        />
      )}
      {lead && (
        <SaleSheet
          visible={sheet === 'sale'}
          onClose={() => setSheet(undefined)}
          lead={lead}
          vehicleId={proposal.vehicle_id}
          priceCents={proposal.price_cents}
          onReserve={reserve}
        />
      )}
      {lead && sheet === 'reserve' && (
        <ReserveSheet customer={lead} car={vehicle} onClose={() => setSheet(undefined)} />
      )}
    </Section>
  )
}

export default ProposalAnswer
