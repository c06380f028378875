import { businessApi, storyApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Section, Text } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useBusiness, useIsOwner, useSession } from '@/stores/session'
import { toastError } from '@/utils/toast'
import TimeChips from '../time/TimeChips'

const COMMON_TIMES = ['09:00', '12:00', '18:00']
const MOST_TIMES = 8

/** The times of day at which the business usually posts, which an owner changes in place. */
const UsualTimes = ({ onChanged }: { onChanged: () => Promise<void> }): ReactElement => {
  const { story_times } = useBusiness()
  const format = useFormat()
  const owner = useIsOwner()
  const change = useWrite(businessApi.change, {
    refreshes: [storyApi],
    onSuccess: (business) => {
      useSession.setState({ business })
      return onChanged()
    },
  })
  const times = (change.isPending && change.variables.body?.story_times) || story_times

  return (
    <Section title={`${t('planning.usualTimes')} · ${format.zoneName}`}>
      {owner ? (
        <TimeChips
          value={times}
          offered={COMMON_TIMES}
          most={MOST_TIMES}
          onChange={(chosen) =>
            chosen.length > 0 ? change.mutate({ body: { story_times: chosen } }) : toastError(t('planning.keepOneTime'))
          }
        />
      ) : (
        <Text>
          {times.map(format.time).join(' · ')}
          <Text variant="caption">{`\n${t('common.ownerOnly')}`}</Text>
        </Text>
      )}
    </Section>
  )
}

export default UsualTimes
