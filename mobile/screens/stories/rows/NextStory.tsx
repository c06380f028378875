import { storyApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, ListRow, Section } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import StoryRow from './StoryRow'

/** For Home: the Story that goes out next, or the way to plan some. */
const NextStory = (): ReactElement | null => {
  const navigation = useNavigation()
  const stories = useRead(storyApi.list, { query: { state: 'scheduled', limit: 1 } }).data?.items
  if (!stories) {
    return null
  }
  return (
    <Section title={t('stories.next')}>
      {stories[0] ? (
        <StoryRow story={stories[0]} />
      ) : (
        <Card flush>
          <ListRow
            icon="auto-fix"
            title={t('stories.fillWeek')}
            subtitle={t('stories.noneScheduled')}
            onPress={() => navigation.navigate('FillWeek')}
          />
        </Card>
      )}
    </Section>
  )
}

export default NextStory
