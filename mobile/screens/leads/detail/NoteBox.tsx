import { newNoteSchema } from '@forecourt/contract'
import { createContext, type ReactElement, type RefObject, use, useEffect, useState } from 'react'
import { type Actions, IconButton, MenuSheet, MessageBox, Row } from '@/components/kit'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { t } from '@/lang/i18n'
import { addNote } from '@/services/noteOutbox'

const { body: noteText } = newNoteSchema.shape

/** Holds the note being typed, so that it outlives the box when the lead's page is replaced. */
export const TypedNote = createContext<RefObject<string>>({ current: '' })

/** The box in which a note is written, with all else that can be added to a lead behind its plus. */
const NoteBox = ({ leadId, extras }: { leadId: string; extras: Actions }): ReactElement => {
  const heldRef = use(TypedNote)
  const [typed, setTyped] = useState(() => heldRef.current)
  const [adding, setAdding] = useState(false)
  const { data: body } = noteText.safeParse(typed)
  useLeaveGuard(body !== undefined)

  useEffect(() => {
    heldRef.current = typed
  }, [heldRef, typed])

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
