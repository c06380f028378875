import { activityApi, type Lead } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { FlatList, ScrollView, StyleSheet, View } from 'react-native'
import { EmptyState, QueryView } from '@/components/kit'
import { space } from '@/config/theme'
import { usePages } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useOutbox } from '@/hooks/useOutbox'
import { t } from '@/lang/i18n'
import { sentByHandOutbox } from '@/services/sentByHandOutbox'
import Bubble from './Bubble'
import Composer from './Composer'

/** For a customer who has no chat with the business: the messages on their timeline, and a box that sends by hand. */
const ByHandThread = ({ leadId, lead }: { leadId: string; lead?: Lead }): ReactElement => {
  const format = useFormat()
  const timeline = usePages(activityApi.list, { params: { id: leadId } })
  const messages = timeline.items.filter(({ kind }) => kind === 'message')
  const pending = useOutbox(sentByHandOutbox).filter(
    ({ payload }) => payload.leadId === leadId && !messages.some(({ created_at }) => created_at === payload.written_at),
  )
  const empty = (
    <EmptyState icon="message-text-outline" title={t('conversations.none')} message={t('conversations.noneWhy')} />
  )

  return (
    <>
      {messages.length + pending.length === 0 ? (
        <ScrollView style={styles.fill}>
          <QueryView query={timeline}>{() => empty}</QueryView>
        </ScrollView>
      ) : (
        <FlatList
          inverted
          data={messages}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <Bubble
              ours={item.author_member_id !== null}
              body={item.body}
              caption={[item.author_name, item.origin, format.when(item.created_at)].filter(Boolean).join(' · ')}
              failed={item.unsent}
            />
          )}
          ListHeaderComponent={
            <View>
              {pending.map(({ id, payload }) => (
                <Bubble key={id} ours body={payload.body} caption={t('common.pending')} />
              ))}
            </View>
          }
          onEndReached={() => timeline.hasNextPage && !timeline.isFetching && void timeline.fetchNextPage()}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.messages}
        />
      )}
      <Composer byHand lead={lead} thread_kind="lead" thread_id={leadId} conversations={[]} />
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  messages: { padding: space.md },
})

export default ByHandThread
