import type { Lead } from '@forecourt/contract'
import { isBeingWorked } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Button, Choices, Row, Sheet, Text, TextField } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { type NewTask, newTask, type TaskChange } from '@/services/followUpOutbox'
import { addNote } from '@/services/noteOutbox'
import { serverNow } from '@/stores/clock'
import { useTaskChange } from './useTaskChange'
import type { ShownTask } from './useTasks'
import WhenChoices from './WhenChoices'

const CALL_RESULTS = ['talked', 'noAnswer', 'leftMessage'] as const

interface Props {
  lead: Lead
  /** The task that is being finished, or that the call was for. */
  task?: ShownTask
  kind: 'follow_up' | 'call'
  onClose: () => void
  /** Called after a save, once the sheet has closed. */
  onSaved?: () => void
  /** Asks why the lead was lost, once this sheet has closed. */
  onLost: () => void
}

/** Records how a call or a task went, and asks for the next step. */
const OutcomeSheet = ({ lead, task, kind, onClose, onLost, onSaved }: Props): ReactElement => {
  const format = useFormat()
  const { saving, save } = useTaskChange(lead, onClose, onSaved)
  const [result, setResult] = useState<(typeof CALL_RESULTS)[number]>()
  const [typed, setTyped] = useState('')
  const [typedNext, setTypedNext] = useState('')
  const isCall = kind === 'call'
  const worked = isBeingWorked(lead)
  const outcome = [result && t(`followUps.${result}`), typed.trim()].filter(Boolean).join(': ')
  const nextNote = typedNext.trim() || undefined
  // A next step that was typed but given no time is kept with the outcome.
  const allTyped = [outcome, nextNote].filter(Boolean).join('\n')
  const unanswered = result === 'noAnswer' || result === 'leftMessage'
  const canKeep = isCall && task !== undefined && new Date(task.at) > format.now

  const record = (said: string, finished?: ShownTask, next?: NewTask): TaskChange => ({
    action: 'finish',
    body: {
      kind,
      task_id: finished?.id ?? null,
      outcome: said || undefined,
      reached: result === 'talked',
      written_at: serverNow().toISOString(),
      next,
    },
  })

  const planNext = (at: string): Promise<void> => {
    const next = newTask(at, nextNote)
    // Nobody answered, so the task is still to be done: it moves, and keeps its cause.
    if (task && unanswered) {
      return save([record(outcome), { action: 'snooze', body: { ...next, task_id: task.id } }], at)
    }
    return save([record(outcome, task, next)], at)
  }

  const lose = (): void => {
    if (isCall) {
      addNote(lead.id, allTyped || t('followUps.called'), 'call')
    } else if (allTyped) {
      addNote(lead.id, allTyped)
    }
    onClose()
    onLost()
  }

  const withoutNextStep = canKeep
    ? { label: t('followUps.keepStep', { when: format.when(task.at) }), onPress: () => save([record(allTyped)]) }
    : { label: t(worked ? 'followUps.none' : 'followUps.nothingMore'), onPress: () => save([record(allTyped, task)]) }

  return (
    <Sheet
      visible
      title={t(isCall ? 'followUps.howWasCall' : 'followUps.doneName', { name: lead.name })}
      unsaved={Boolean(typed || typedNext)}
      onClose={onClose}
    >
      {isCall && (
        <Choices
          layout="fill"
          label={t('followUps.outcome')}
          options={CALL_RESULTS.map((value) => ({ value, label: t(`followUps.${value}`) }))}
          value={result}
          onChange={setResult}
        />
      )}
      {!isCall && Boolean(task?.note) && (
        <Text color="muted" numberOfLines={2}>
          {task?.note}
        </Text>
      )}
      <TextField optional label={t('followUps.outcome')} maxLength={1400} value={typed} onChange={setTyped} />
      <TextField
        optional
        label={t('followUps.nextStep')}
        placeholder={(unanswered && task?.note) || t('followUps.whatExample')}
        maxLength={500}
        value={typedNext}
        onChange={setTypedNext}
      />
      <WhenChoices busy={saving} onChoose={planNext} />
      {worked ? (
        <Row wrap justify="center">
          <Button small variant="text" disabled={saving} {...withoutNextStep} />
          <Button small variant="dangerText" label={t('followUps.notBuying')} disabled={saving} onPress={lose} />
        </Row>
      ) : (
        <Button disabled={saving} {...withoutNextStep} />
      )}
    </Sheet>
  )
}

export default OutcomeSheet
