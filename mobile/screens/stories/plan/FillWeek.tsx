import { localDate, planQuerySchema, storyApi } from '@forecourt/contract'
import { addDays, groupStories } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Banner, Choices, QueryView, Screen, Section } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useChannelChoice } from '@/hooks/useChannels'
import { useFormat } from '@/hooks/useFormat'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import { toast, toastError } from '@/utils/toast'
import ChannelChips from '../form/ChannelChips'
import LostChannels from '../form/LostChannels'
import NeedsChannel from '../form/NeedsChannel'
import ScheduleFooter from '../form/ScheduleFooter'
import NothingToPlan from './NothingToPlan'
import SuggestionList from './SuggestionList'
import { usePlan } from './usePlan'
import UsualTimes from './UsualTimes'

const USUAL_LENGTHS = [7, 14, 28]

const nameOfLength = (days: number): string =>
  days % 7 === 0 ? t('planning.weeks', { count: days / 7 }) : t('planning.days', { count: days })

/** Fill my week: a week or more of Stories suggested from the stock, to edit, swap, drop and accept. */
const FillWeek = ({ route, navigation }: ScreenProps<'FillWeek'>): ReactElement => {
  const format = useFormat()
  // Left out, the server starts from its today, and the plan stays when midnight passes.
  const from = localDate.safeParse(route.params?.date).data
  const askedDays = planQuerySchema.shape.days.safeParse(route.params?.days).data ?? 7
  const [days, setDays] = useState(askedDays)
  const lengths = [...new Set([...USUAL_LENGTHS, askedDays])].sort((a, b) => a - b)
  const choice = useChannelChoice()
  const channelIds = choice.ticked.map(({ id }) => id)
  const plan = usePlan(channelIds, from, days)
  const allowLeaving = useLeaveGuard(plan.edited)

  const suggestions = plan.query.data ?? []
  const kept = suggestions
    .filter(({ dropped, fault }) => !dropped && !fault)
    .sort((a, b) => a.scheduled_at.localeCompare(b.scheduled_at))
  const accept = useWrite(storyApi.createMany, {
    once: true,
    onError: ({ fields = {} }) => {
      // A refused field is named "items.3.design.headline". Among dozens of Stories, the dealer needs to know which.
      const [field = '', reason] = Object.entries(fields)[0] ?? []
      const refused = kept[Number(field.split('.')[1])]
      if (refused) {
        toastError(`${format.when(refused.scheduled_at)}: ${reason}`)
      }
      return refused !== undefined
    },
    onSuccess: ({ items }) => {
      toast(t('stories.scheduledCount', { count: groupStories(items).length }))
      allowLeaving()
      openTab('Stories', { date: items[0] && format.wallClock(items[0].scheduled_at).date })
    },
  })
  const save = (): void => {
    const items = kept.map(({ vehicle, scheduled_at, design }) => ({ vehicle_id: vehicle.id, scheduled_at, design }))
    accept.mutate({ body: { channel_ids: channelIds, items } })
  }
  // The plan's own Stories change the calendar too, also when the answer to its acceptance was lost.
  const showsOutdated = plan.outdated && !accept.isPending && !accept.error?.isPassing

  const footer = (suggestions.length > 0 || showsOutdated) && (
    <>
      <LostChannels choice={choice} />
      {showsOutdated && (
        <Banner message={t('planning.outdated')} action={{ label: t('planning.planAgain'), onPress: plan.planAgain }} />
      )}
      <ScheduleFooter
        instants={kept.map(({ scheduled_at }) => new Date(scheduled_at))}
        channels={choice.ticked}
        saving={accept.isPending}
        onSave={save}
      />
    </>
  )
  const fillNext = (): void => navigation.setParams({ date: addDays(from ?? format.today, days) })

  return (
    <Screen title={t('planning.fillWeek')} footer={footer}>
      <NeedsChannel />
      <Section title={t('planning.length', { day: format.date(from ?? format.today) })}>
        <Choices
          label={t('planning.period')}
          layout="fill"
          options={lengths.map((value) => ({ value, label: nameOfLength(value) }))}
          value={days}
          onChange={setDays}
        />
      </Section>
      <UsualTimes onChanged={plan.planAgain} />
      <ChannelChips choice={choice} />
      {channelIds.length > 0 && (
        <QueryView query={plan.query}>
          {() =>
            suggestions.length > 0 ? (
              <SuggestionList plan={plan} suggestions={suggestions} channelId={channelIds[0]} />
            ) : (
              <NothingToPlan onFillNext={fillNext} />
            )
          }
        </QueryView>
      )}
    </Screen>
  )
}

export default FillWeek
