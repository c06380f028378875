import type { Lead } from '@forecourt/contract'
import { isOverdue } from '@forecourt/rules'
import type { ReactElement, ReactNode } from 'react'
import { Card, IconButton, Row, Stack, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import type { FollowUpActions } from '../followUps/useFollowUpActions'

/** About two lines of letters; a longer step takes the card's whole width. */
const FITS_BESIDE_BUTTONS = 50

/** What is to be done next about an open lead, or the question of what. */
const NextStep = ({
  lead,
  actions,
  children,
}: {
  lead: Lead
  actions: FollowUpActions
  children?: ReactNode
}): ReactElement => {
  const format = useFormat()
  const at = lead.next_action_at
  const late = isOverdue(lead, format.now)
  const when = at && (late ? format.late(at) : format.when(at))
  const what = at ? lead.next_action_note || t('followUps.unnamed') : t('followUps.whenNext')
  const long = what.length > FITS_BESIDE_BUTTONS

  return (
    <Card tone={late ? 'danger' : undefined} testID="next-step">
      <Row>
        <Stack flex gap="none">
          <Text variant="label" color={late ? 'error' : 'accentText'}>
            {when ? `${t('followUps.nextStep')} · ${when}` : t('followUps.none')}
          </Text>
          {!long && <Text variant="strong">{what}</Text>}
        </Stack>
        {at ? (
          <>
            <IconButton icon="alarm-snooze" label={t('followUps.snooze')} onPress={() => actions.schedule(lead)} />
            <IconButton
              variant="primary"
              icon="check"
              label={t('followUps.done')}
              onPress={() => actions.finish(lead)}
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
      {children}
    </Card>
  )
}

export default NextStep
