import { type NoticeTarget, type Notification, notificationApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Icon, type IconName, PagedList, Row, Screen, Stack, Text } from '@/components/kit'
import { colors, radius, space } from '@/config/theme'
import { usePages, useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { openTarget } from '@/navigation/navigate'

const ICONS: Record<NoticeTarget['screen'], IconName> = {
  lead: 'account',
  leads: 'account-multiple',
  waiting: 'timer-sand',
  follow_ups: 'alarm-check',
  conversation: 'message-text',
  story: 'image-multiple',
  failed_stories: 'alert-circle',
  fill_week: 'auto-fix',
  publications: 'bullhorn',
  integrations: 'power-plug',
  lead_sources: 'email-alert-outline',
  agenda: 'calendar-month',
  appraisal: 'car-search',
  partnership: 'handshake',
  vehicle: 'car',
  settings: 'email-alert-outline',
}

/** The inbox behind the bell. */
const Notifications = (): ReactElement => {
  const format = useFormat()
  const notices = usePages(notificationApi.list)
  const markAll = useWrite(notificationApi.markRead)
  // Opening a notice offline should not complain about a dot that stays.
  const markOne = useWrite(notificationApi.markRead, { onError: () => true })

  const open = ({ id, read, target }: Notification): void => {
    if (!read) {
      markOne.mutate({ body: { ids: [id] } })
    }
    openTarget(target)
  }
  const row = (notice: Notification): ReactElement => (
    <Card onPress={() => open(notice)}>
      <Row gap="md">
        <Icon name={ICONS[notice.target.screen]} color={notice.read ? 'muted' : 'accent'} />
        <Stack flex gap="none">
          <Text variant={notice.read ? 'body' : 'strong'}>{notice.body}</Text>
          <Text variant="caption">{format.ago(notice.created_at)}</Text>
        </Stack>
        {!notice.read && <View role="img" aria-label={t('settings.unread')} style={styles.dot} />}
      </Row>
    </Card>
  )

  return (
    <Screen
      title={t('common.notices')}
      width="form"
      scroll={false}
      actions={[
        notices.items.some(({ read }) => !read) && {
          icon: 'check-all',
          label: t('settings.markAllRead'),
          onPress: () => markAll.mutate({}),
        },
      ]}
    >
      <PagedList
        query={notices}
        renderItem={row}
        empty={{ icon: 'bell-outline', title: t('settings.noNotices'), message: t('settings.noNoticesHint') }}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill, backgroundColor: colors.accent },
})

export default Notifications
