import { newNoteSchema } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { type Actions, IconButton, MenuSheet, MessageBox, Row } from '@/components/kit'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { t } from '@/lang/i18n'
import { addNote } from '@/services/noteOutbox'

const { body: noteText } = newNoteSchema.shape

/** The box in which a note is written, with all else that can be added to a lead behind its plus. */
const NoteBox = ({ leadId, extras }: { leadId: string; extras: Actions }): ReactElement => {
  const [typed, setTyped] = useState('')
  const [adding, setAdding] = useState(false)
  const { data: body } = noteText.safeParse(typed)
  useLeaveGuard(body !== undefined)

  const save = (): void => {
    if (body) {
      addNote(leadId, body)
      setTyped('')
    }
  }

  return (
    <Row align="flex-end">
      <IconButton icon="plus" label={t('leads.addToLead')} onPress={() => setAdding(true)} />
      <MessageBox
        label={t('leads.addNote')}
        sendLabel={t('leads.saveNote')}
        maxLength={noteText.maxLength ?? undefined}
        value={typed}
        onChange={setTyped}
        onSend={save}
      />
      <MenuSheet visible={adding} onClose={() => setAdding(false)} title={t('leads.addToLead')} items={extras} />
    </Row>
  )
}

export default NoteBox
