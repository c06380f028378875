import { formatInstant } from '@forecourt/rules'
import Box from '@mui/material/Box'
import Typography from '@mui/material/Typography'
import { type ReactElement, useEffect } from 'react'
import { card } from '@/config/theme'
import { useSite } from '@/context/site'
import { useMessages } from '@/hooks/useMessages'
import forms from '@/lang/forms'
import type { KeptConversation } from '@/services/MemoryService'
import Composer from './Composer'
import Problem from './Problem'
import Spinner from './Spinner'

const bubble = { ...card, px: 1.75, py: 1.25, whiteSpace: 'pre-wrap' }
const myBubble = { ...bubble, bgcolor: 'primary.main', color: 'primary.contrastText' }

/** One conversation, with times on the visitor's own clock. */
const Chat = ({ conversation, onGone }: { conversation: KeptConversation; onGone: () => void }): ReactElement => {
  const { t, locale } = useSite()
  const { messages, unreachable, send } = useMessages(conversation.token, onGone)
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
  const latest = messages?.at(-1)?.id
  useEffect(() => {
    window.scrollTo(0, document.body.scrollHeight)
  }, [latest])

  return (
    <>
      <Typography variant="body2" sx={{ p: 2, borderRadius: 1, bgcolor: 'primary.light' }}>
        {t(forms.received)}
      </Typography>
      <Box
        role="log"
        aria-label={t(forms.conversations)}
        sx={{ flex: 1, display: 'grid', alignContent: 'start', gap: 1.5, py: 2 }}
      >
        {messages?.map(({ id, mine, sender, body, sent_at }) => (
          <Box
            key={id}
            sx={{
              display: 'grid',
              gap: 0.25,
              maxWidth: '85%',
              justifySelf: mine ? 'end' : 'start',
              justifyItems: mine ? 'end' : 'start',
            }}
          >
            <Typography sx={mine ? myBubble : bubble}>{body}</Typography>
            <Typography
              variant="caption"
              color="textSecondary"
            >{`${mine ? t(forms.you) : sender} · ${formatInstant(sent_at, 'dayTime', timeZone, locale)}`}</Typography>
          </Box>
        ))}
        {!messages && !unreachable && <Spinner />}
      </Box>
      {unreachable && <Problem>{t(forms.reconnecting)}</Problem>}
      <Composer name={`reply ${conversation.started_at}`} onSend={send} />
    </>
  )
}

export default Chat
