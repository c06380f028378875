import { newNoteSchema } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { StyleSheet, type TextInputKeyPressEvent } from 'react-native'
import { type Actions, IconButton, InputBox, MenuSheet, Row, Stack } from '@/components/kit'
import { IS_WEB } from '@/config/env.config'
import { useIsDesk } from '@/hooks/useIsDesk'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { t } from '@/lang/i18n'
import { addNote } from '@/services/noteOutbox'

const { body: noteText } = newNoteSchema.shape

/** A phone's box grows with its text; a browser's must be told how tall to be. */
const rowsFor = (text: string, perRow: number): number => text.split('\n').reduce((rows, line) => rows + Math.max(1, Math.ceil(line.length / perRow)), 0)

/** The box in which a note is written, with all else that can be added to a lead behind its plus. */
const NoteBox = ({ leadId, extras }: { leadId: string, extras: Actions }): ReactElement => {
  const [typed, setTyped] = useState('')
  const [adding, setAdding] = useState(false)
  const desk = useIsDesk()
  const { data: body } = noteText.safeParse(typed)
  useLeaveGuard(body !== undefined)

  const save = (): void => {
    if (body) {
      addNote(leadId, body)
      setTyped('')
    }
  }
  const saveOnEnter = (event: TextInputKeyPressEvent): void => {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>
    if (desk && key === 'Enter' && shiftKey === false && !isComposing) {
      event.preventDefault()
      save()
    }
  }

  return (
    <Row align="flex-end">
      <IconButton icon="plus" label={t('leads.addToLead')} onPress={() => setAdding(true)} />
      <Stack flex>
        <InputBox
          small
          multiline
          {...IS_WEB && { rows: rowsFor(typed, desk ? 100 : 26) }}
          label={t('leads.addNote')}
          placeholder={t('leads.addNote')}
          maxLength={noteText.maxLength ?? undefined}
          value={typed}
          onChangeText={setTyped}
          onKeyPress={saveOnEnter}
          style={styles.input}
        />
      </Stack>
      <IconButton variant={body ? 'primary' : 'tonal'} icon="send" label={t('leads.saveNote')} disabled={!body} onPress={save} />
      <MenuSheet visible={adding} onClose={() => setAdding(false)} title={t('leads.addToLead')} items={extras} />
    </Row>
  )
}

const styles = StyleSheet.create({ input: { maxHeight: 120, lineHeight: 22, paddingVertical: 11 } })

export default NoteBox
