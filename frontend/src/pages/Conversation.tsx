import { formatInstant } from '@forecourt/rules'
import Box from '@mui/material/Box'
import Container from '@mui/material/Container'
import Typography from '@mui/material/Typography'
import { type ReactElement, useState } from 'react'
import Announcement from '@/components/Announcement'
import BackLink from '@/components/BackLink'
import Chat from '@/components/Chat'
import Choices from '@/components/Choices'
import Layout from '@/components/Layout'
import { useSite } from '@/context/site'
import forms from '@/lang/forms'
import pages from '@/lang/pages'
import * as MemoryService from '@/services/MemoryService'

/** The conversations that this browser started. Their tokens stay in its storage, and travel only in a header. */
const Conversation = (): ReactElement => {
  const site = useSite()
  const { t, store, locale } = site
  const [kept, setKept] = useState(() => MemoryService.conversations(site))
  const [picked, setPicked] = useState<string>()
  const open = kept.find(({ token }) => token === picked) ?? kept[0]
  if (!open) {
    return (
      <Layout title={t(pages.myMessages)}>
        <Announcement
          icon="chat"
          level={1}
          title={t(forms.noConversation)}
          note={t(forms.noConversationNote)}
          action={{ to: '/contact', label: t(pages.contact) }}
        />
      </Layout>
    )
  }

  const drop = (): void => {
    MemoryService.dropConversation(site, open.token)
    setKept(MemoryService.conversations(site))
  }
  const options = kept.map(({ token, subject, started_at }) => ({
    value: token,
    label: `${subject || t(forms.general)} · ${formatInstant(started_at, 'day', store.time_zone, locale)}`,
  }))

  return (
    <Layout title={t(pages.myMessages)} kind="chat">
      <Container maxWidth="sm" sx={{ flex: 1, display: 'flex', flexDirection: 'column' }}>
        <BackLink to="/" label={t(pages.allCars)} />
        <Typography variant="h1">{t(pages.myMessages)}</Typography>
        <Box sx={{ mt: 1, mb: 2 }}>
          {kept.length > 1 ? (
            <Choices
              label={t(forms.conversations)}
              hideLabel
              layout="scroll"
              options={options}
              value={open.token}
              onChange={setPicked}
            />
          ) : (
            <Typography color="textSecondary">{open.subject || t(forms.general)}</Typography>
          )}
        </Box>
        <Chat key={open.token} conversation={open} onGone={drop} />
      </Container>
    </Layout>
  )
}

export default Conversation
