import type { VisitorMessage } from '@forecourt/contract'
import { useEffect, useEffectEvent, useState } from 'react'
import { useSite } from '@/context/site'
import type { ApiError } from '@/services/api'
import * as ConversationService from '@/services/ConversationService'

const POLL_MS = 2000

interface Messages {
  messages: VisitorMessage[] | undefined
  unreachable: boolean
  send: (body: string, clientId: string) => Promise<void>
}

/**
 * A conversation's messages, read again every two seconds while the page is in view.
 * `onGone` hears that its token opens nothing.
 */
export const useMessages = (token: string, onGone: () => void): Messages => {
  const site = useSite()
  const [read, setRead] = useState<VisitorMessage[]>()
  const [written, setWritten] = useState<VisitorMessage[]>([])
  const [unreachable, setUnreachable] = useState(false)
  const gone = useEffectEvent(onGone)

  useEffect(() => {
    let timer: number | undefined
    let stopped = false
    const poll = async (): Promise<void> => {
      if (!document.hidden) {
        await ConversationService.read(site, token).then(
          (items) => {
            setRead(items)
            setUnreachable(false)
          },
          (error: ApiError) => (error.status === 401 ? gone() : setUnreachable(true)),
        )
      }
      timer = stopped ? undefined : window.setTimeout(poll, POLL_MS)
    }
    void poll()
    return () => {
      stopped = true
      clearTimeout(timer)
    }
  }, [site, token])

  const send = async (body: string, clientId: string): Promise<void> => {
    const message = await ConversationService.write(site, token, body, clientId)
    setWritten((earlier) => [...earlier, message])
  }

  // A read that began before a write would otherwise take that message off the page for a moment.
  return {
    messages: read && [...read, ...written.filter(({ id }) => !read.some((message) => message.id === id))],
    unreachable,
    send,
  }
}
