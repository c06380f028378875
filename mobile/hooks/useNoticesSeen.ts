import { type NoticeTarget, notificationApi } from '@forecourt/contract'
import { useIsFocused } from '@react-navigation/native'
import { focusManager } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'
import { useRead, useWrite } from './useApi'

const NEWEST = { query: { limit: 50 } }

const useAppInFront = (): boolean => useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused())

/**
 * Marks the notices that lead to a screen as read while it is looked at, so that the bell counts
 * only what is still news.
 */
export const useNoticesSeen = (screen: NoticeTarget['screen'], id: string): void => {
  const inFront = useAppInFront()
  const looking = useIsFocused() && inFront
  const anyUnread = Boolean(useRead(notificationApi.list, { query: { limit: 1 } }).data?.unread)
  const notices =
    useRead(notificationApi.list, NEWEST, { enabled: looking && anyUnread, fleeting: true }).data?.items ?? []
  const { mutate } = useWrite(notificationApi.markRead, { background: true, onError: () => true })
  const seen = notices
    .filter(({ read, target }) => !read && target.screen === screen && target.id === id)
    .map((notice) => notice.id)
    .join()

  useEffect(() => {
    if (seen && looking) {
      mutate({ body: { ids: seen.split(',') } })
    }
  }, [seen, looking, mutate])
}
