import { storyApi } from '@forecourt/contract'
import { useEffect } from 'react'
import { t } from '@/lang/i18n'
import { useLanguage, useMember } from '@/stores/session'
import { replaceReminders } from '@/utils/reminders'
import { useRead } from './useApi'
import { useSocialChannels } from './useChannels'

/** Keeps a local notification set for each Story that this member scheduled and has to post by hand. */
export const useStoryReminders = (): void => {
  const memberId = useMember().id
  const language = useLanguage()
  const byHand = useSocialChannels()?.filter(({ mode, state }) => mode === 'manual' && state === 'connected')
  const wanted = byHand && byHand.length > 0
  const query = {
    state: 'scheduled',
    channel_id: byHand?.length === 1 ? byHand[0]?.id : undefined,
    limit: 100,
  } as const
  const stories = useRead(storyApi.list, { query }, { enabled: wanted === true }).data?.items

  useEffect(() => {
    // Until the answers are in, the reminders from last time stand.
    if (wanted === undefined || (wanted && !stories)) {
      return
    }
    const mine = wanted ? stories?.filter((story) => story.created_by_member_id === memberId) : []
    void replaceReminders(
      'stories',
      (mine ?? []).map(({ id, scheduled_at }) => ({
        id,
        at: scheduled_at,
        title: t('stories.reminder'),
        target: { screen: 'story', id },
      })),
    )
  }, [wanted, stories, memberId, language])
}
