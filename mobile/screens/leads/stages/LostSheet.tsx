import { stageChangeSchema } from '@forecourt/contract'
import { LOST_REASONS } from '@forecourt/rules'
import type { ReactElement, ReactNode } from 'react'
import { Button, Chip, FormError, Row, Sheet, TextField } from '@/components/kit'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'

interface Props {
  title: string
  onLose: (reason: string) => Promise<void>
  onClose: () => void
  /** What else the loss means. */
  children?: ReactNode
}

/** Asks why a lead was lost. One tap on a common reason answers it, with whatever was typed after it. */
const LostSheet = ({ title, onLose, onClose, children }: Props): ReactElement => {
  const language = useLanguage()
  const form = useZodForm(stageChangeSchema, { defaultValues: { stage: 'lost', reason: '' } })
  const { isSubmitting, isDirty } = form.formState
  const save = form.submit(({ reason = '' }) => onLose(reason))
  const choose = (reason: string): void => {
    const typed = form.getValues('reason')?.trim() ?? ''
    form.setValue('reason', typed.startsWith(reason) ? typed : [reason, typed].filter(Boolean).join(': '))
    void save()
  }

  return (
    <Sheet
      visible
      title={title}
      unsaved={isDirty}
      onClose={onClose}
      footer={<Button variant="danger" label={t('leads.markLost')} loading={isSubmitting} onPress={save} />}
    >
      {children}
      <Row wrap>
        {LOST_REASONS.map((reason) => (
          <Chip
            key={reason.en}
            label={reason[language]}
            disabled={isSubmitting}
            onPress={() => choose(reason[language])}
          />
        ))}
      </Row>
      <TextField
        control={form.control}
        name="reason"
        label={t('leads.otherReason')}
        maxLength={450}
        onSubmitEditing={save}
      />
      <FormError control={form.control} />
    </Sheet>
  )
}

export default LostSheet
