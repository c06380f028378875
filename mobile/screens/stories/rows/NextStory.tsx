import { storyApi } from '@forecourt/contract'
import { groupStories } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, ListRow, Section } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import StoryRow from './StoryRow'

/** For Home: the Story that goes out next, or the way to plan some. */
const NextStory = (): ReactElement | null => {
  const navigation = useNavigation()
  // Two, since the next Story may be on both social networks.
  const stories = useRead(storyApi.list, { query: { state: 'scheduled', limit: 2 } }).data?.items
  if (!stories) {
    return null
  }
  const [story, ...others] = groupStories(stories)[0] ?? []
  return (
    <Section title={t('stories.next')}>
      {story ? (
        <StoryRow story={story} others={others} />
      ) : (
        <Card flush>
          <ListRow
            icon="auto-fix"
            title={t('planning.fillWeek')}
            subtitle={t('stories.noneScheduled')}
            onPress={() => navigation.navigate('FillWeek')}
          />
        </Card>
      )}
    </Section>
  )
}

export default NextStory
