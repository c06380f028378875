import { type SavedReply, savedReplyApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, Card, EmptyState, ListRow, QueryView, Screen, Text } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { useIsOwner } from '@/stores/session'
import ReplySheet from './ReplySheet'

/** The team's saved replies, which an owner can change. */
const SavedReplies = (): ReactElement => {
  const query = useRead(savedReplyApi.list)
  const isOwner = useIsOwner()
  const [open, setOpen] = useState<{ reply?: SavedReply }>()

  const rowOf = (reply: SavedReply): ReactElement => (
    <ListRow
      key={reply.id}
      title={reply.title}
      subtitle={reply.body}
      onPress={isOwner ? () => setOpen({ reply }) : undefined}
    />
  )

  return (
    <Screen
      title={t('answers.savedReplies')}
      width="form"
      footer={isOwner && <Button icon="plus" label={t('answers.addReply')} onPress={() => setOpen({})} />}
    >
      <Text color="muted">{t('answers.savedRepliesHint')}</Text>
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <Card flush>{items.map(rowOf)}</Card>
          ) : (
            <EmptyState icon="message-text-outline" title={t('answers.noReplies')} />
          )
        }
      </QueryView>
      {open && <ReplySheet reply={open.reply} onClose={() => setOpen(undefined)} />}
    </Screen>
  )
}

export default SavedReplies
