import { type Lead, leadApi } from '@forecourt/contract'
import { isOpenStage } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Button, Choices, NeedsConnection, Row, Sheet, Text, TextField } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { useLeadWrite } from '@/hooks/useLead'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { addNote } from '@/services/noteOutbox'
import { toast } from '@/utils/toast'
import { markContacted } from '../stages/markContacted'
import WhenChoices from './WhenChoices'

const CALL_RESULTS = ['talked', 'noAnswer', 'leftMessage'] as const

interface Props {
  lead: Lead
  kind: 'follow_up' | 'call'
  onClose: () => void
  /** Asks why, once this sheet has closed. */
  onLost: () => void
}

/** Records how a call or a follow-up went, and asks for the next step in the same breath. */
const OutcomeSheet = ({ lead, kind, onClose, onLost }: Props): ReactElement => {
  const format = useFormat()
  const online = useOnline()
  const write = useLeadWrite(leadApi.completeFollowUp)
  const [result, setResult] = useState<(typeof CALL_RESULTS)[number]>()
  const [typed, setTyped] = useState('')
  const [next, setNext] = useState('')

  const isCall = kind === 'call'
  const outcome = [result && t(`followUps.${result}`), typed.trim()].filter(Boolean).join(': ')
  // What the customer was not there to hear is still to be done.
  const carriedOver = result && result !== 'talked' ? (lead.next_action_note ?? undefined) : undefined
  const plans = online && isOpenStage(lead.stage)

  const leaveNew = (current: Lead): unknown => result === 'talked' && online && markContacted(current)
  const finish = (at?: string): void =>
    write.mutate(
      {
        params: { id: lead.id },
        body: { kind, outcome: outcome || undefined, next: at ? { at, note: next.trim() || carriedOver } : undefined },
      },
      {
        onSuccess: (saved) => {
          leaveNew(saved)
          onClose()
          toast(at ? t('followUps.scheduled', { when: format.when(at) }) : t('common.saved'))
        },
      },
    )
  const log = (): unknown =>
    addNote(
      lead.id,
      [outcome || t(isCall ? 'followUps.called' : 'followUps.done'), next.trim()].filter(Boolean).join('\n'),
      isCall ? 'call' : 'note',
    )
  const onlyLog = (): void => {
    log()
    leaveNew(lead)
    onClose()
  }
  const lose = (): void => {
    if (isCall || outcome || next.trim()) {
      log()
    }
    onClose()
    onLost()
  }

  return (
    <Sheet
      visible
      title={t(isCall ? 'followUps.howWasCall' : 'followUps.doneName', { name: lead.name })}
      unsaved={Boolean(typed || next)}
      onClose={onClose}
    >
      {isCall ? (
        <Choices
          layout="fill"
          label={t('followUps.outcome')}
          options={CALL_RESULTS.map((value) => ({ value, label: t(`followUps.${value}`) }))}
          value={result}
          onChange={setResult}
        />
      ) : (
        Boolean(lead.next_action_note) && (
          <Text color="muted" numberOfLines={2}>
            {lead.next_action_note}
          </Text>
        )
      )}
      <TextField optional label={t('followUps.outcome')} maxLength={1900} value={typed} onChange={setTyped} />
      {plans ? (
        <>
          <TextField
            optional
            label={t('followUps.nextStep')}
            placeholder={carriedOver ?? t('followUps.whatExample')}
            maxLength={500}
            value={next}
            onChange={setNext}
          />
          <WhenChoices busy={write.isPending} onChoose={finish} />
          <Row wrap justify="center">
            {isCall && lead.next_action_at !== null && new Date(lead.next_action_at) > format.now ? (
              <Button
                small
                variant="text"
                label={t('followUps.keepStep', { when: format.when(lead.next_action_at) })}
                onPress={onlyLog}
              />
            ) : (
              <Button
                small
                variant="text"
                label={t('followUps.none')}
                disabled={write.isPending}
                onPress={() => finish()}
              />
            )}
            <Button
              small
              variant="dangerText"
              label={t('followUps.notBuying')}
              disabled={write.isPending}
              onPress={lose}
            />
          </Row>
        </>
      ) : (
        <>
          <NeedsConnection message={t('followUps.offline')} />
          <Button label={t(isCall ? 'followUps.logCall' : 'followUps.keepAsNote')} onPress={onlyLog} />
        </>
      )}
    </Sheet>
  )
}

export default OutcomeSheet
