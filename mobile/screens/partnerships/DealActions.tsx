import { type BodyInput, type Partnership, partnershipApi } from '@forecourt/contract'
import { OPEN_PARTNERSHIP_STATES } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Banner, Button, Row, Text } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { useBusiness, useIsOwner } from '@/stores/session'
import { confirm } from '@/utils/confirm'
import RequesterActions from './RequesterActions'
import WinSheet from './WinSheet'

/** The next step of a request or deal, for whoever may take it. */
const DealActions = ({ deal }: { deal: Partnership }): ReactElement | null => {
  const ours = useBusiness().id === deal.owner_business_id
  const decides = useIsOwner() && ours
  const [winning, setWinning] = useState(false)
  const change = useWrite(partnershipApi.change)
  const partner = deal.partner_name
  const [firstSeenRate] = useState(deal.commission_pct)
  const send = (body: BodyInput<typeof partnershipApi.change>): void =>
    change.mutate({ params: { id: deal.id }, body: { ...body, expected_state: deal.state } })
  const end = async (state: 'rejected' | 'closed_lost', step: 'reject' | 'lose'): Promise<void> => {
    if (
      await confirm({
        title: t(`partnerships.${step}Title`),
        message: t('partnerships.final', { partner }),
        action: t(`partnerships.${step}`),
        danger: true,
      })
    ) {
      send({ state })
    }
  }
  const button = { small: true, flex: true, disabled: change.isPending }

  if (!ours) {
    return OPEN_PARTNERSHIP_STATES.includes(deal.state) ? <RequesterActions deal={deal} /> : null
  }
  if (deal.state === 'requested') {
    return decides ? (
      <>
        {deal.commission_pct !== firstSeenRate && (
          <Banner tone="warning" message={t('partnerships.rateChangedBeforeAccept')} />
        )}
        <Row align="stretch">
          <Button
            {...button}
            variant="secondary"
            label={t('partnerships.reject')}
            onPress={() => end('rejected', 'reject')}
          />
          <Button
            {...button}
            label={t('partnerships.accept')}
            onPress={() => send({ state: 'accepted', expected_commission_pct: deal.commission_pct })}
          />
        </Row>
      </>
    ) : (
      <Text variant="caption">{t('partnerships.waitsForOwner')}</Text>
    )
  }
  if (deal.state === 'accepted') {
    return (
      <Row align="stretch">
        <Button
          {...button}
          variant="secondary"
          label={t('partnerships.lose')}
          onPress={() => end('closed_lost', 'lose')}
        />
        <Button {...button} label={t('partnerships.win')} onPress={() => setWinning(true)} />
        {winning && <WinSheet deal={deal} onClose={() => setWinning(false)} />}
      </Row>
    )
  }
  if (deal.state === 'closed_won' && decides) {
    return deal.commission_state === 'due' ? (
      <Row>
        <Button {...button} label={t('partnerships.markPaid')} onPress={() => send({ commission_state: 'paid' })} />
      </Row>
    ) : (
      <Row>
        <Button
          {...button}
          variant="text"
          label={t('partnerships.markUnpaid')}
          onPress={() => send({ commission_state: 'due' })}
        />
      </Row>
    )
  }
  return null
}

export default DealActions
