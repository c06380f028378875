import { PROPOSAL_KINDS } from '@forecourt/contract'
import { sharedLines, subtotalOf, vehicleTitle } from '@forecourt/rules'
import { StackActions } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { Button, Card, Chip, Choices, EmptyState, MoneyField, Row, Screen, Stack, Text } from '@/components/kit'
import { RateField, RateNote } from '@/components/RateField'
import { useFormat } from '@/hooks/useFormat'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import CarChoice from './CarChoice'
import Comparison from './Comparison'
import Disclaimer from './Disclaimer'
import Extras from './Extras'
import FigureLines from './FigureLines'
import { readerOf } from './offerText'
import SaveProposalSheet from './SaveProposalSheet'
import TermChips from './TermChips'
import { type SimulatorState, useSimulator } from './useSimulator'

const Amounts = ({ typed, change, faults, tradeIns }: SimulatorState): ReactElement => {
  const { money } = useFormat()
  const rate = { value: typed.rate, onChange: (value: number | null) => change({ rate: value }) }
  const tradeIn = (
    <MoneyField
      flex
      label={t('proposals.tradeIn')}
      placeholder="0"
      value={typed.tradeIn}
      error={faults.tradeIn}
      onChange={(cents) => change({ tradeIn: cents })}
    />
  )
  return (
    <>
      <Row>
        <MoneyField
          flex
          label={t('proposals.price')}
          value={typed.price}
          error={faults.price}
          onChange={(price) => change({ price })}
        />
        {typed.kind === 'cash' ? (
          tradeIn
        ) : (
          <MoneyField
            flex
            label={t('proposals.down')}
            placeholder="0"
            value={typed.down}
            error={faults.down}
            onChange={(down) => change({ down })}
          />
        )}
      </Row>
      {typed.kind === 'financed' && (
        <Stack gap="xs">
          <Row>
            <RateField {...rate} error={faults.rate} />
            {tradeIn}
          </Row>
          <RateNote {...rate} />
        </Stack>
      )}
      {!typed.tradeIn &&
        tradeIns.map((appraisal) => (
          <Chip
            key={appraisal.id}
            icon="swap-horizontal"
            label={t('proposals.useAppraisal', {
              car: vehicleTitle(appraisal),
              amount: money(appraisal.offered_cents ?? 0),
            })}
            onPress={() => change({ tradeIn: appraisal.offered_cents, tradeInTitle: vehicleTitle(appraisal) })}
          />
        ))}
    </>
  )
}

const Result = ({ typed, change, chosen, faults }: SimulatorState): ReactElement => {
  const format = useFormat()
  if (!chosen) {
    const missing = typed.kind === 'cash' ? 'proposals.fillInPrice' : 'proposals.fillIn'
    return (
      <Card>
        <Text color="muted" center>
          {t(Object.keys(faults).length > 0 ? 'proposals.fixFirst' : missing)}
        </Text>
      </Card>
    )
  }
  const lines = sharedLines({ ...chosen, trade_in_title: typed.tradeInTitle }, readerOf(format))
  if (chosen.kind === 'cash') {
    return <FigureLines lines={lines} />
  }
  const hasExtras = subtotalOf(chosen) > chosen.price_cents
  return (
    <>
      <Comparison offer={chosen} onChoose={(term) => change({ term })} />
      {hasExtras && <FigureLines lines={lines} />}
    </>
  )
}

/** Compares financing terms as they are typed, with or without a connection, and saves one as a proposal. */
const Simulator = ({ navigation, route: { params = {} } }: ScreenProps<'Simulator'>): ReactElement => {
  const state = useSimulator(params)
  const { typed, change, chosen, car, lead, refusal } = state
  const [saving, setSaving] = useState(false)
  // With no customer chosen it is only a calculator, so leaving does not ask about unsaved figures.
  const allowLeaving = useLeaveGuard(state.touched && Boolean(lead))
  const title = lead ? t('proposals.proposalFor', { name: lead.name }) : t('common.simulator')
  if (saving && !chosen) {
    // Another car was picked in the sheet, at a price that the down payment does not fit.
    setSaving(false)
  }
  if (refusal) {
    return (
      <Screen title={t('common.simulator')}>
        <EmptyState icon="lock-outline" title={refusal.message} />
      </Screen>
    )
  }

  const footer = (
    <>
      <Disclaimer />
      <Button small label={t('proposals.saveAs')} disabled={!chosen} onPress={() => setSaving(true)} />
    </>
  )
  return (
    <Screen title={title} width="form" footer={footer}>
      <CarChoice car={car} onPick={state.pickCar} />
      <Choices
        layout="fill"
        label={t('proposals.payment')}
        options={PROPOSAL_KINDS.map((value) => ({ value, label: t(`proposals.${value}`) }))}
        value={typed.kind}
        onChange={(kind) => change({ kind })}
      />
      <Amounts {...state} />
      {typed.kind === 'financed' && <TermChips terms={typed.terms} onChange={(terms) => change({ terms })} />}
      <Result {...state} />
      <Extras state={state} />
      {saving && chosen && (
        <SaveProposalSheet
          state={state}
          offer={chosen}
          fixedLead={Boolean(params.leadId ?? params.proposalId)}
          revisesId={params.proposalId}
          onClose={() => setSaving(false)}
          onSaved={({ id, lead_id: leadId }) => {
            allowLeaving()
            // A revision goes back to the screen that it came from, which then shows the new proposal.
            navigation.dispatch(
              (params.proposalId ? StackActions.popTo : StackActions.replace)('Proposal', { leadId, id }),
            )
          }}
        />
      )}
    </Screen>
  )
}

export default Simulator
