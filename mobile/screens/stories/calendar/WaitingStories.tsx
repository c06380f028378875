import { storyApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Banner } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

/** Points to Stories that wait to be posted by hand on a day other than the one in view, such as last night's. */
const WaitingStories = ({ exceptOn }: { exceptOn?: string }): ReactElement | null => {
  const navigation = useNavigation()
  const format = useFormat()
  const waiting = useRead(storyApi.list, { query: { state: 'scheduled', limit: 10 } }).data?.items.filter(
    (story) => story.awaiting_confirmation && format.wallClock(story.scheduled_at).date !== exceptOn,
  )
  const first = waiting?.[0]
  return first ? (
    <Banner
      tone="warning"
      icon="bell-ring-outline"
      message={t('stories.waiting', { count: waiting.length })}
      action={{ label: t('common.review'), onPress: () => navigation.navigate('Story', { id: first.id }) }}
    />
  ) : null
}

export default WaitingStories
