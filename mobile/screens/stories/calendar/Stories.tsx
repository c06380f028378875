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
import StoryRow from '../rows/StoryRow'
import StoryWeek from './StoryWeek'

/** The Stories tab: the week, or the failures that wait for someone, under any trouble with a channel. */
const Stories = ({ route, navigation }: ScreenProps<'Stories'>): ReactElement => {
  const { today } = useFormat()
  const desk = useIsDesk()
  const date = localDate.safeParse(route.params?.date).data ?? today
  const showsFailed = route.params?.filter === 'failed'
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
  const tabs = (showsFailed || failed.items.length > 0) && (
    <Tabs
      options={[
        { value: 'week', label: t('stories.week') },
        {
          value: 'failed',
          label: t('stories.failedTab', { number: `${failed.items.length}${failed.hasNextPage ? '+' : ''}` }),
        },
      ]}
      value={showsFailed ? 'failed' : 'week'}
      onChange={(tab) => navigation.setParams({ filter: tab === 'failed' ? tab : undefined })}
    />
  )
  const schedule = { label: t('stories.schedule'), onPress: () => navigation.navigate('StoryForm', { date }) }

  return (
    <Screen title={t('common.stories')} scroll={false} tabs={tabs} fab={!desk && !showsFailed && schedule}>
      {showsFailed ? (
        <PagedList
          query={failed}
          columnWidth={400}
          header={header}
          renderItem={(story) => <StoryRow story={story} fixable />}
          empty={{
            icon: 'check-circle-outline',
            title: t('stories.noneFailed'),
            action: { label: t('stories.seeWeek'), onPress: () => navigation.setParams({ filter: undefined }) },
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
      ) : (
        <StoryWeek date={date} onDate={(day) => navigation.setParams({ date: day })} header={header} />
      )}
    </Screen>
  )
}

export default Stories
