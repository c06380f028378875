import { type Publication, publicationApi, type Story, storyApi } from '@forecourt/contract'
import { addDays, dayRange } from '@forecourt/rules'
import type { ComponentProps, ReactElement } from 'react'
import { Button, Choices, PagedList, Screen, Section } from '@/components/kit'
import { usePages, useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import StoryRow from '@/screens/stories/rows/StoryRow'
import AdRow from './AdRow'

type Filter = 'all' | 'published' | 'failed'

/** A heading, a row or a button: the lists scroll as one. */
interface Line {
  id: string
  element: ReactElement
}

const FAILED_ADS = { needs_attention: 'true' } as const
const FAILED_STORIES = { state: 'failed', dismissed: 'false' } as const
/** How many ads, and how many Stories, head the whole list for needing attention. The Failed tab has the rest. */
const MOST_URGENT = 5

const adLine = (ad: Publication): Line => ({ id: ad.id, element: <AdRow ad={ad} /> })

const storyLine = (story: Story): Line => ({ id: story.id, element: <StoryRow story={story} fixable /> })

const buttonLine = (label: string, onPress: () => unknown): Line => ({
  id: label,
  element: <Button small variant="text" label={label} onPress={onPress} />,
})

const section = (title: string, lines: Line[]): Line[] =>
  lines.length > 0 ? [{ id: title, element: <Section title={title} /> }, ...lines] : []

/** Every ad and Story with its state. What needs attention comes first, however old it is. */
const Publications = ({ route, navigation }: ScreenProps<'Publications'>): ReactElement => {
  const { today, zone } = useFormat()
  const filter: Filter = (['published', 'failed'] as const).find((known) => known === route.params?.state) ?? 'all'
  const choose = (chosen: Filter): void => navigation.setParams({ state: chosen === 'all' ? undefined : chosen })

  const adQuery = { all: {}, published: { state: 'published' }, failed: FAILED_ADS } as const
  const storyQuery = {
    all: { from: dayRange(addDays(today, -1), zone).from.toISOString() },
    published: { state: 'posted', order: 'latest' },
    failed: FAILED_STORIES,
  } as const
  const ads = usePages(publicationApi.list, { query: { ...adQuery[filter], limit: 10 } })
  const stories = usePages(storyApi.list, { query: storyQuery[filter] })
  const failedAds = useRead(publicationApi.list, { query: { ...FAILED_ADS, limit: MOST_URGENT } })
  const failedStories = useRead(storyApi.list, { query: { ...FAILED_STORIES, limit: MOST_URGENT } })
  const reads = [ads, stories, failedAds, failedStories]

  const failures = [...(failedAds.data?.items ?? []).map(adLine), ...(failedStories.data?.items ?? []).map(storyLine)]
  const moreFailures = Boolean(failedAds.data?.next_cursor ?? failedStories.data?.next_cursor)
  const seeFailures = { label: t('channels.seeFailed'), onPress: () => choose('failed') }
  const urgent = filter === 'all' ? failures : []
  const isNotUrgent = ({ id }: { id: string }): boolean => !urgent.some((line) => line.id === id)

  const items = [
    ...section(t('channels.needsAttention'), urgent),
    ...(urgent.length > 0 && moreFailures ? [buttonLine(seeFailures.label, seeFailures.onPress)] : []),
    ...section(t('ads.ads'), ads.items.filter(isNotUrgent).map(adLine)),
    ...(ads.hasNextPage ? [buttonLine(t('ads.moreAds'), () => ads.fetchNextPage())] : []),
    ...section(
      t(filter === 'all' ? 'ads.recentStories' : 'common.stories'),
      stories.items.filter(isNotUrgent).map(storyLine),
    ),
  ]

  const refetch: typeof stories.refetch = async () => {
    const [answer] = await Promise.all([stories.refetch(), ads.refetch(), failedAds.refetch(), failedStories.refetch()])
    return answer
  }
  const data = reads.every((read) => read.data) ? stories.data : undefined
  const error = reads.find((read) => read.error)?.error ?? null

  const emptyState = (): ComponentProps<typeof PagedList>['empty'] => {
    if (filter === 'failed') {
      return { icon: 'check-circle-outline', title: t('ads.noneFailed') }
    }
    if (failures.length > 0) {
      return { icon: 'alert-circle-outline', title: t('channels.onlyFailures'), action: seeFailures }
    }
    return {
      icon: 'bullhorn-outline',
      title: t('ads.noneYet'),
      message: t('ads.noneYetAbout'),
      action: { label: t('stories.seeStock'), onPress: () => openTab('Stock') },
    }
  }

  return (
    <Screen title={t('common.publications')} width="form" scroll={false}>
      <PagedList
        query={{ ...stories, items, refetch, data, error }}
        header={
          <Choices<Filter>
            label={t('common.publications')}
            layout="fill"
            options={[
              { value: 'all', label: t('common.all') },
              { value: 'published', label: t('ads.publishedTab') },
              { value: 'failed', label: t('ads.failedTab') },
            ]}
            value={filter}
            onChange={choose}
          />
        }
        renderItem={({ element }) => element}
        empty={emptyState()}
      />
    </Screen>
  )
}

export default Publications
