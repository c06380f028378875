import { replyFieldsSchema, type SavedReply, savedReplyApi } from '@forecourt/contract'
import { REPLY_BLANKS } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Button, Chip, Row, Sheet, Text, TextField } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { confirm } from '@/utils/confirm'

/** Adds a saved reply, or changes or deletes the one given. */
const ReplySheet = ({ reply, onClose }: { reply?: SavedReply; onClose: () => void }): ReactElement => {
  const form = useZodForm(replyFieldsSchema, { defaultValues: { title: reply?.title ?? '', body: reply?.body ?? '' } })
  const create = useWrite(savedReplyApi.create, { once: true })
  const change = useWrite(savedReplyApi.change)
  const removal = useWrite(savedReplyApi.remove, { onSuccess: onClose })

  const save = form.submit(async (all, edited) => {
    await (reply ? change.mutateAsync({ params: { id: reply.id }, body: edited }) : create.mutateAsync({ body: all }))
    onClose()
  })
  const remove = async (id: string): Promise<void> => {
    if (await confirm({ title: t('answers.deleteReply'), action: t('common.delete'), danger: true })) {
      removal.mutate({ params: { id } })
    }
  }
  const addBlank = (blank: string): void =>
    form.setValue('body', `${form.getValues('body').trimEnd()} {${blank}}`.trimStart(), { shouldDirty: true })

  return (
    <Sheet
      visible
      title={t(reply ? 'answers.editReply' : 'answers.addReply')}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField control={form.control} name="title" label={t('answers.replyTitle')} />
      <TextField control={form.control} name="body" label={t('answers.replyText')} multiline />
      <Text variant="caption">{t('answers.blanksHint')}</Text>
      <Row wrap>
        {REPLY_BLANKS.map((blank) => (
          <Chip key={blank} icon="plus" label={t(`answers.blank_${blank}`)} onPress={() => addBlank(blank)} />
        ))}
      </Row>
      {reply && <Button small variant="dangerText" label={t('common.delete')} onPress={() => remove(reply.id)} />}
    </Sheet>
  )
}

export default ReplySheet
