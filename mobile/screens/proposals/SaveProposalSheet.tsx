import { type BodyInput, type Figures, leadApi, type Proposal, PROPOSAL_DAYS, proposalApi } from '@forecourt/contract'
import { addDays, withOption } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import {
  Banner,
  Button,
  Chip,
  DateField,
  Field,
  NeedsConnection,
  PickerBox,
  Row,
  Sheet,
  Text,
  TextField,
} from '@/components/kit'
import LeadPicker from '@/components/LeadPicker'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { setCached } from '@/services/cache'
import { LEAD_AREAS } from '@/services/LeadService'
import CarChoice from './CarChoice'
import Disclaimer from './Disclaimer'
import { installmentsOf, summaryOfOffer } from './offerText'
import type { SimulatorState } from './useSimulator'

interface Props {
  state: SimulatorState
  offer: Figures
  /** The simulator was opened for one lead, so there is none to choose. */
  fixedLead: boolean
  revisesId?: string
  onClose: () => void
  onSaved: (proposal: Proposal) => void
}

/** Asks for what a simulation lacks to be a proposal: its customer, its car and how long it holds. */
const SaveProposalSheet = ({ state, offer, fixedLead, revisesId, onClose, onSaved }: Props): ReactElement => {
  const { lead, car, typed } = state
  const format = useFormat()
  const online = useOnline()
  const [validUntil, setValidUntil] = useState(() => addDays(format.today, PROPOSAL_DAYS))
  const [pickingLead, setPickingLead] = useState(false)
  const [tried, setTried] = useState(false)
  const [offered, setOffered] = useState(state.offeredTerms)
  const otherTerms = offer.options.map(({ term_months }) => term_months).filter((term) => term !== offer.term_months)
  const toggle = (term: number): void =>
    setOffered(offered.includes(term) ? offered.filter((each) => each !== term) : [...offered, term])
  const create = useWrite(proposalApi.create, {
    once: true,
    refreshes: [leadApi, ...LEAD_AREAS],
    success: t('proposals.saved'),
    onError: () => true,
    onSuccess: (proposal) => {
      setCached(proposalApi.read, { params: { id: proposal.id } }, () => proposal)
      onSaved(proposal)
    },
  })
  const dateFault = create.error?.fields?.valid_until
  // While offline, NeedsConnection already says why.
  const refusal = !online || dateFault ? undefined : create.error?.message

  const save = (): void => {
    setTried(true)
    if (lead && car) {
      const { installment_cents, last_installment_cents, interest_cents, total_cents, options, ...terms } = offer
      const particulars = {
        other_terms: otherTerms.filter((term) => offered.includes(term)),
        vehicle_id: car.id,
        trade_in_title: typed.tradeInTitle,
        valid_until: validUntil,
        revises_id: revisesId,
      }
      create.mutate({
        params: { id: lead.id },
        body: { ...terms, ...particulars } as BodyInput<typeof proposalApi.create>,
      })
    }
  }
  const footer = (
    <>
      <NeedsConnection message={t('proposals.saveOffline')} />
      {Boolean(refusal) && <Banner tone="danger" message={refusal} />}
      <Disclaimer />
      <Button label={t('proposals.save')} loading={create.isPending} onPress={save} />
    </>
  )

  return (
    <Sheet visible onClose={onClose} title={t('proposals.saveAs')} footer={footer}>
      <Text variant="title" color="accentText">
        {summaryOfOffer(offer, format)}
      </Text>
      {otherTerms.length > 0 && (
        <Field label={t('proposals.alsoOffer')}>
          <Row wrap gap="xs">
            {otherTerms.map((term) => (
              <Chip
                key={term}
                label={installmentsOf(withOption(offer, term), format)}
                accessibilityLabel={t('proposals.alsoOfferTerm', { months: term })}
                selected={offered.includes(term)}
                onPress={() => toggle(term)}
              />
            ))}
          </Row>
        </Field>
      )}
      {!(fixedLead && lead) && (
        <Field label={t('proposals.customer')} error={tried && !lead ? t('proposals.pickCustomer') : undefined}>
          <PickerBox
            label={t('proposals.customer')}
            text={lead?.name}
            invalid={tried && !lead}
            onPress={() => setPickingLead(true)}
          />
        </Field>
      )}
      <Field label={t('proposals.car')} error={tried && !car ? t('proposals.pickCar') : undefined}>
        <CarChoice car={car} invalid={tried} onPick={state.pickCar} />
      </Field>
      {offer.trade_in_cents > 0 && (
        <TextField
          optional
          label={t('proposals.tradeInCar')}
          kind="name"
          maxLength={160}
          value={typed.tradeInTitle}
          onChange={(tradeInTitle) => state.change({ tradeInTitle })}
        />
      )}
      <DateField
        label={t('proposals.validUntil')}
        min={format.today}
        value={validUntil}
        onChange={setValidUntil}
        error={dateFault}
      />
      <LeadPicker
        visible={pickingLead}
        title={t('proposals.customer')}
        onClose={() => setPickingLead(false)}
        onPick={state.pickLead}
      />
    </Sheet>
  )
}

export default SaveProposalSheet
