import { type Activity, activityApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Button, Divider, Row, Stack, Text } from '@/components/kit'
import { usePages } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useMember } from '@/stores/session'
import { authorOf, isSpoken } from './activityText'

const isOutcome = ({ kind, author_member_id }: Activity): boolean => kind === 'follow_up' && author_member_id !== null

/**
 * The last thing that anyone said, so that a seller can call or answer without scrolling to the timeline.
 * A reply that has not gone out does not count: the customer is still waiting.
 */
const LastWord = ({ leadId }: { leadId: string }): ReactElement | null => {
  const navigation = useNavigation()
  const format = useFormat()
  const me = useMember()
  const last = usePages(activityApi.list, { params: { id: leadId } }).items.find(
    (activity) => !activity.unsent && (isSpoken(activity.kind) || isOutcome(activity)),
  )
  return last ? (
    <>
      <Divider />
      <Row testID="last-word">
        <Stack flex gap="none">
          <Text numberOfLines={4}>{last.body}</Text>
          <Text variant="caption">
            {[authorOf(last, me) ?? last.origin, format.ago(last.created_at)].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        {last.kind === 'message' && last.author_member_id === null && (
          <Button
            small
            variant="tonal"
            label={t('leads.reply')}
            onPress={() => navigation.navigate('Conversation', { leadId })}
          />
        )}
      </Row>
    </>
  ) : null
}

export default LastWord
