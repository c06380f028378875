import { LONGEST_MESSAGE } from '@forecourt/contract'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import OutlinedInput from '@mui/material/OutlinedInput'
import { type BaseSyntheticEvent, type KeyboardEvent, type ReactElement, useEffect, useState } from 'react'
import { colors } from '@/config/theme'
import { useSite } from '@/context/site'
import forms from '@/lang/forms'
import * as MemoryService from '@/services/MemoryService'
import { randomId } from '@/utils/randomId'
import Icon from './Icon'
import Problem from './Problem'

/** Each wording has an id of its own, so sending it again after a lost answer does not double it. */
const draftOf = (text: string): { text: string; id: string } => ({ text, id: randomId() })

/** Where a visitor writes. The text stays until the server has it, through a reload too. */
const Composer = ({
  name,
  onSend,
}: {
  name: string
  onSend: (body: string, clientId: string) => Promise<void>
}): ReactElement => {
  const site = useSite()
  const [draft, setDraft] = useState(() => MemoryService.recall<ReturnType<typeof draftOf>>(site, name) ?? draftOf(''))
  const [{ busy, failure }, setSending] = useState<{ busy?: boolean; failure?: string }>({})
  useEffect(() => MemoryService.keep(site, name, draft), [site, name, draft])

  const send = (event: BaseSyntheticEvent): void => {
    event.preventDefault()
    if (!busy && draft.text.trim()) {
      setSending({ busy: true })
      onSend(draft.text, draft.id).then(
        () => {
          // What was typed while it travelled is the start of the next message.
          setDraft(({ text }) => draftOf(text.startsWith(draft.text) ? text.slice(draft.text.length) : text))
          setSending({})
        },
        (error: Error) => setSending({ failure: error.message }),
      )
    }
  }

  const sendOnEnter = (event: KeyboardEvent): void => {
    if (event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing) {
      send(event)
    }
  }

  return (
    <Box
      component="form"
      onSubmit={send}
      sx={{
        position: 'sticky',
        bottom: 0,
        display: 'grid',
        gridTemplateColumns: '1fr auto',
        alignItems: 'end',
        gap: 1,
        py: 1.5,
        bgcolor: colors.page,
      }}
    >
      {failure && (
        <Box sx={{ gridColumn: '1 / -1' }}>
          <Problem>{failure}</Problem>
        </Box>
      )}
      <OutlinedInput
        multiline
        maxRows={5}
        value={draft.text}
        onChange={({ target }) => setDraft(draftOf(target.value))}
        onKeyDown={sendOnEnter}
        placeholder={site.t(forms.write)}
        slotProps={{ input: { 'aria-label': site.t(forms.write), maxLength: LONGEST_MESSAGE, enterKeyHint: 'send' } }}
      />
      <Button
        type="submit"
        variant="contained"
        size="large"
        aria-label={site.t(forms.send)}
        loading={busy}
        sx={{ minWidth: 56, px: 0 }}
      >
        <Icon name="send" size={22} />
      </Button>
    </Box>
  )
}

export default Composer
