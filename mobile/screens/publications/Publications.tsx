import { type Publication, publicationApi, type Story, storyApi } from '@forecourt/contract'
import { addDays, dayRange } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Button, Choices, PagedList, Screen, Section } from '@/components/kit'
import { usePages } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import StoryRow from '@/screens/stories/rows/StoryRow'
import AdRow from './AdRow'

type Filter = 'all' | 'published' | 'failed'

/** A heading, a row or a button: the two lists scroll as one. */
interface Line {
  id: string
  element: ReactElement
}

const section = <Item extends Publication | Story>(
  title: string,
  items: Item[],
  draw: (item: Item) => ReactElement,
): Line[] =>
  items.length > 0
    ? [
        { id: title, element: <Section title={title} /> },
        ...items.map((item) => ({ id: item.id, element: draw(item) })),
      ]
    : []

/** Every ad and Story with its state, and Retry on those that failed. */
const Publications = ({ route, navigation }: ScreenProps<'Publications'>): ReactElement => {
  const { today, zone } = useFormat()
  const state = (['published', 'failed'] as const).find((known) => known === route.params?.state)
  const filter: Filter = state ?? 'all'
  const storyQuery = {
    all: { from: dayRange(addDays(today, -1), zone).from.toISOString() },
    published: { state: 'posted', order: 'latest' },
    failed: { state: 'failed', dismissed: 'false' },
  } as const
  const ads = usePages(publicationApi.list, { query: { state, limit: 10 } })
  const stories = usePages(storyApi.list, { query: storyQuery[filter] })

  const moreAds = {
    id: 'more',
    element: <Button small variant="text" label={t('channels.moreAds')} onPress={() => ads.fetchNextPage()} />,
  }
  const items = [
    ...section(t('channels.ads'), ads.items, (ad) => <AdRow ad={ad} />),
    ...(ads.hasNextPage ? [moreAds] : []),
    ...section(t(state ? 'common.stories' : 'channels.recentStories'), stories.items, (story) => (
      <StoryRow story={story} fixable />
    )),
  ]
  const refetch: typeof stories.refetch = async () => (await Promise.all([stories.refetch(), ads.refetch()]))[0]

  return (
    <Screen title={t('common.publications')} width="form" scroll={false}>
      <PagedList
        query={{ ...stories, items, refetch, data: ads.data && stories.data, error: ads.error ?? stories.error }}
        header={
          <Choices<Filter>
            label={t('common.publications')}
            layout="fill"
            options={[
              { value: 'all', label: t('common.all') },
              { value: 'published', label: t('channels.publishedTab') },
              { value: 'failed', label: t('channels.failedTab') },
            ]}
            value={filter}
            onChange={(chosen) => navigation.setParams({ state: chosen === 'all' ? undefined : chosen })}
          />
        }
        renderItem={({ element }) => element}
        empty={
          filter === 'failed'
            ? { icon: 'check-circle-outline', title: t('channels.noneFailed') }
            : {
                icon: 'bullhorn-outline',
                title: t('channels.noneYet'),
                message: t('channels.noneYetAbout'),
                action: { label: t('stories.seeStock'), onPress: () => openTab('Stock') },
              }
        }
      />
    </Screen>
  )
}

export default Publications
