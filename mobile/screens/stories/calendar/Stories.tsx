import { localDate, reportApi, storyApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, PagedList, Screen } from '@/components/kit'
import Tabs from '@/components/Tabs'
import { usePages, useWrite } from '@/hooks/useApi'
import { useSocialChannels } from '@/hooks/useChannels'
import { useFormat } from '@/hooks/useFormat'
import { useIsDesk } from '@/hooks/useIsDesk'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import ChannelBanner from '@/screens/channels/ChannelBanner'
import { confirm } from '@/utils/confirm'
import StoryResults from '../results/StoryResults'
import StoryRow from '../rows/StoryRow'
import StoryMonth from './StoryMonth'
import StoryWeek from './StoryWeek'

type View = 'week' | 'month' | 'results' | 'failed'

/** The Stories tab: the week, the month, their results, and the failures that wait for someone. */
const Stories = ({ route, navigation }: ScreenProps<'Stories'>): ReactElement => {
  const { today } = useFormat()
  const desk = useIsDesk()
  const date = localDate.safeParse(route.params?.date).data ?? today
  const showsFailed = route.params?.filter === 'failed'
  const view: View = showsFailed ? 'failed' : (route.params?.view ?? 'week')
  const social = useSocialChannels()
  const failed = usePages(storyApi.list, { query: { state: 'failed', dismissed: 'false', limit: 50 } })
  const dismissAll = useWrite(storyApi.dismissAll, { refreshes: [reportApi] })

  const askToDismiss = async (): Promise<void> => {
    if (
      await confirm({
        title: t('stories.dismissAllTitle'),
        message: t('stories.dismissAllAbout'),
        action: t('stories.dismissAll'),
        danger: true,
      })
    ) {
      dismissAll.mutate({})
    }
  }

  const header = social?.map((channel) => <ChannelBanner key={channel.id} channel={channel} />)
  const setDate = (day: string): void => navigation.setParams({ date: day })
  const show = (next: View): void =>
    navigation.setParams({
      filter: next === 'failed' ? next : undefined,
      view: next === 'month' || next === 'results' ? next : undefined,
    })
  const failedCount = `${failed.items.length}${failed.hasNextPage ? '+' : ''}`
  const failedTab = { value: 'failed', label: t('stories.failedTab', { number: failedCount }) } as const
  const tabs = (
    <Tabs<View>
      options={[
        { value: 'week', label: t('stories.week') },
        { value: 'month', label: t('planning.month') },
        { value: 'results', label: t('planning.results') },
        ...(showsFailed || failed.items.length > 0 ? [failedTab] : []),
      ]}
      value={view}
      onChange={show}
    />
  )
  const schedule = { label: t('stories.schedule'), onPress: () => navigation.navigate('StoryForm', { date }) }

  return (
    <Screen title={t('common.stories')} scroll={false} tabs={tabs} fab={!desk && view === 'week' && schedule}>
      {view === 'month' && (
        <StoryMonth
          date={date}
          onDate={setDate}
          onOpenDay={(day) => navigation.setParams({ date: day, view: undefined })}
        />
      )}
      {view === 'results' && <StoryResults />}
      {showsFailed && (
        <PagedList
          query={failed}
          columnWidth={400}
          header={header}
          renderItem={(story) => <StoryRow story={story} fixable />}
          empty={{
            icon: 'check-circle-outline',
            title: t('stories.noneFailed'),
            action: { label: t('stories.seeWeek'), onPress: () => show('week') },
          }}
          footer={
            failed.items.length > 1 && (
              <Button
                small
                variant="text"
                label={t('stories.dismissAll')}
                loading={dismissAll.isPending}
                onPress={askToDismiss}
              />
            )
          }
        />
      )}
      {view === 'week' && <StoryWeek date={date} onDate={setDate} header={header} />}
    </Screen>
  )
}

export default Stories
