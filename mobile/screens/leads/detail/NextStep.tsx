import type { Lead } from '@forecourt/contract'
import { isBeingWorked, isOverdue } from '@forecourt/rules'
import type { ReactElement, ReactNode } from 'react'
import { Card, IconButton, Row, Stack, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import type { FollowUpActions } from '../followUps/useFollowUpActions'
import type { ShownTask } from '../followUps/useTasks'
import LaterTasks from './LaterTasks'

/** About two lines of letters; a longer step takes the card's whole width. */
const FITS_BESIDE_BUTTONS = 50

interface Props {
  lead: Lead
  /** Earliest first. */
  tasks: ShownTask[]
  actions: FollowUpActions
  children?: ReactNode
}

/** A lead's earliest task, or the question of what comes next, with its other tasks a tap away. */
const NextStep = ({ lead, tasks: [next, ...later], actions, children }: Props): ReactElement => {
  const format = useFormat()
  const late = isOverdue({ ...lead, next_action_at: next?.at ?? null }, format.now)
  const what = next ? next.note || t('followUps.unnamed') : t('followUps.whenNext')
  const long = what.length > FITS_BESIDE_BUTTONS

  const headingOf = ({ at, pending }: ShownTask): string => {
    const isAfterSale = !isBeingWorked(lead) && lead.stage !== 'lost'
    const kind = t(isAfterSale ? 'followUps.after_sale' : 'followUps.nextStep')
    const when = late ? format.late(at) : format.when(at)
    return `${pending ? t('common.pending') : kind} · ${when}`
  }

  return (
    <Card tone={late ? 'danger' : undefined} testID="next-step">
      <Row>
        <Stack flex gap="none">
          <Text variant="label" color={late ? 'error' : 'accentText'}>
            {next ? headingOf(next) : t('followUps.none')}
          </Text>
          {!long && <Text variant="strong">{what}</Text>}
        </Stack>
        {next ? (
          <>
            <IconButton
              icon="alarm-snooze"
              label={t('followUps.snooze')}
              onPress={() => actions.schedule(lead, next)}
            />
            <IconButton
              variant="primary"
              icon="check"
              label={t('followUps.done')}
              onPress={() => actions.finish(lead, next)}
            />
          </>
        ) : (
          <IconButton
            variant="primary"
            icon="alarm-plus"
            label={t('followUps.schedule')}
            onPress={() => actions.schedule(lead)}
          />
        )}
      </Row>
      {long && <Text variant="strong">{what}</Text>}
      {later.length > 0 && <LaterTasks lead={lead} tasks={later} actions={actions} />}
      {children}
    </Card>
  )
}

export default NextStep
