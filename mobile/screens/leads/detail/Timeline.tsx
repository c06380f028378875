import { type Activity, activityApi, type Lead, leadApi, proposalApi } from '@forecourt/contract'
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react'
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native'
import { QueryView, Section, Spinner, Stack } from '@/components/kit'
import { colors, space } from '@/config/theme'
import { usePages } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { usePullToRefresh } from '@/hooks/usePullToRefresh'
import { useScrollPaging } from '@/hooks/useScrollPaging'
import { t } from '@/lang/i18n'
import { refresh } from '@/services/cache'
import { LEAD_AREAS } from '@/services/LeadService'
import ActivityEntry from './ActivityEntry'
import Entry from './Entry'
import UnsentEntry from './UnsentEntry'
import { useUnsentEntries } from './useUnsentEntries'

/** How much of the timeline is brought into view after a note is written. */
const NEWEST_HEIGHT = 220

/** A lead's history, newest first, under whatever `children` scroll with it. */
const Timeline = ({
  lead: { id: leadId, created_at: began },
  children,
}: {
  lead: Lead
  children?: ReactNode
}): ReactElement => {
  const format = useFormat()
  const activities = usePages(activityApi.list, { params: { id: leadId } })
  const paging = useScrollPaging(activities)
  const pull = usePullToRefresh(() => refresh(leadApi, proposalApi, ...LEAD_AREAS))
  const unsent = useUnsentEntries(leadId, activities.items)
  const list = useRef<FlatList<Activity>>(null)
  const heights = useRef({ above: 0, list: 0 })
  const newest = unsent.find(({ payload }) => payload.kind === 'note')?.id
  const shown = useRef(newest)
  useEffect(() => {
    if (newest && newest !== shown.current) {
      shown.current = newest
      list.current?.scrollToOffset({
        offset: Math.max(0, heights.current.above + NEWEST_HEIGHT - heights.current.list),
      })
    }
  }, [newest])

  return (
    <FlatList
      ref={list}
      testID="timeline"
      data={activities.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ActivityEntry activity={item} />}
      ListHeaderComponent={
        <View>
          <Stack
            onLayout={({ nativeEvent }) => (heights.current.above = nativeEvent.layout.height)}
            style={styles.above}
          >
            {children}
            <Section title={t('leads.timeline')} />
          </Stack>
          {unsent.map((entry) => (
            <UnsentEntry key={entry.id} entry={entry} />
          ))}
        </View>
      }
      ListFooterComponent={
        <QueryView query={activities}>
          {() =>
            activities.hasNextPage ? (
              !activities.error && <Spinner />
            ) : (
              <Entry kind="began" body={t('leads.began')} byline={format.ago(began)} />
            )
          }
        </QueryView>
      }
      onLayout={({ nativeEvent }) => (heights.current.list = nativeEvent.layout.height)}
      {...paging}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...pull} colors={[colors.brand]} tintColor={colors.brand} />}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { padding: space.md },
  above: { paddingBottom: space.sm },
})

export default Timeline
