import { type Conversation, type Lead, type Message, messageApi } from '@forecourt/contract'
import { type ReactElement, useRef } from 'react'
import { FlatList, ScrollView, StyleSheet, View } from 'react-native'
import { EmptyState, QueryView, Spinner, Text } from '@/components/kit'
import { space } from '@/config/theme'
import { usePages, useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useLead } from '@/hooks/useLead'
import { useLiveEvent } from '@/hooks/useLiveEvent'
import { useOutbox } from '@/hooks/useOutbox'
import { useScrollPaging } from '@/hooks/useScrollPaging'
import { t } from '@/lang/i18n'
import { refresh } from '@/services/cache'
import { messageOutbox } from '@/services/messageOutbox'
import Bubble from './thread/Bubble'
import ByHandThread from './thread/ByHandThread'
import Composer from './thread/Composer'
import { detailOf, nameOf } from './thread/conversationText'
import SentMessage from './thread/SentMessage'
import UnsentMessage from './thread/UnsentMessage'

interface Props {
  kind: Message['thread_kind']
  id: string
}

type Placed = Partial<Pick<Message, 'conversation_id'>>

/**
 * The messages, newest at the bottom, and the box to write in. They are read again on each live event and after a
 * reconnection, so none is missed.
 */
const Chat = ({
  kind,
  id,
  lead,
  conversations,
}: Props & { lead?: Lead; conversations: Conversation[] }): ReactElement => {
  const format = useFormat()
  const list = useRef<FlatList<Message>>(null)
  const query = usePages(messageApi.list, { query: { thread_kind: kind, thread_id: id, order: 'newest', limit: 40 } })
  const paging = useScrollPaging(query)
  const messages = query.items
  const unsent = useOutbox(messageOutbox).filter(
    (entry) => entry.payload.thread_id === id && !messages.some(({ client_id }) => client_id === entry.id),
  )

  /** Names a message's conversation, where it is not that of the message above. */
  const heading = (message: Placed, above: Placed | undefined): ReactElement | undefined => {
    const changes = conversations.length > 1 && message.conversation_id !== above?.conversation_id
    const opened = conversations.find((conversation) => changes && conversation.id === message.conversation_id)
    return (
      opened && (
        <Text variant="caption" center style={styles.divider}>{`${nameOf(opened)}\n${detailOf(opened, format)}`}</Text>
      )
    )
  }
  const waiting = unsent.map((entry, index) => (
    <View key={entry.id}>
      {heading(entry.payload, unsent[index - 1]?.payload ?? messages[0])}
      <UnsentMessage entry={entry} />
    </View>
  ))

  // An enquiry from a mailbox or a web form is in no conversation, and must still be read before it is answered.
  const lastWord = lead?.last_word
  const isElsewhere = query.isSuccess && lastWord?.from_customer && lastWord.at > (messages[0]?.sent_at ?? '')

  const emptyLead = conversations.length > 0 ? 'conversations.emptyLead' : 'conversations.writeFirst'
  const empty = (
    <EmptyState
      icon="message-text-outline"
      title={t('conversations.empty')}
      message={t(kind === 'lead' ? emptyLead : 'conversations.emptyPartnership')}
    />
  )
  return (
    <>
      {messages.length + unsent.length === 0 ? (
        <ScrollView style={styles.fill}>
          <QueryView query={query}>{() => empty}</QueryView>
        </ScrollView>
      ) : (
        <FlatList
          ref={list}
          inverted
          data={messages}
          keyExtractor={(message) => message.id}
          renderItem={({ item, index }) => (
            <View>
              {heading(item, messages[index + 1])}
              <SentMessage message={item} />
            </View>
          )}
          ListHeaderComponent={<View>{waiting}</View>}
          ListFooterComponent={
            <View>
              <QueryView query={query}>{() => query.isFetchingNextPage && <Spinner />}</QueryView>
            </View>
          }
          {...paging}
          onEndReachedThreshold={1}
          initialNumToRender={16}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.messages}
        />
      )}
      {isElsewhere && (
        <View style={styles.messages}>
          <Bubble ours={false} body={lastWord.body} caption={format.when(lastWord.at)} />
        </View>
      )}
      {!query.error?.isGone && (
        <Composer
          thread_kind={kind}
          thread_id={id}
          lead={lead}
          conversations={conversations}
          onSent={() => list.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </>
  )
}

const LeadChat = ({ id }: { id: string }): ReactElement => {
  const lead = useLead(id).data
  const query = useRead(messageApi.conversations, { params: { id } })
  // An enquiry without a message, or a merge, brings a conversation and no new message.
  useLiveEvent('lead.changed', (lead) => lead.id === id && refresh(messageApi))
  return (
    <QueryView query={query}>
      {({ items, reachable }) =>
        reachable ? (
          <Chat kind="lead" id={id} lead={lead} conversations={items} />
        ) : (
          <ByHandThread leadId={id} lead={lead} />
        )
      }
    </QueryView>
  )
}

/** A live chat that fills its parent, in a Screen with `scroll={false}`. */
const Thread = ({ kind, id }: Props): ReactElement =>
  kind === 'lead' ? <LeadChat key={id} id={id} /> : <Chat key={id} kind={kind} id={id} conversations={[]} />

const styles = StyleSheet.create({
  fill: { flex: 1 },
  messages: { padding: space.md },
  divider: { paddingVertical: space.md },
})

export default Thread
