import type { ActivityKind } from '@forecourt/contract'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName, Row, Stack, Text, Touchable } from '@/components/kit'
import { colors, radius, sizes, space } from '@/config/theme'
import { isSpoken } from './activityText'

const DISC = 30

/** `began` is the oldest entry of every timeline: the day that the lead was added. */
type Kind = ActivityKind | 'began'

const ICONS: Record<Kind, IconName> = {
  began: 'account-plus',
  note: 'pencil',
  call: 'phone',
  message: 'message-text',
  stage_change: 'arrow-right',
  assignment: 'account-switch',
  handoff: 'robot',
  follow_up: 'alarm-check',
  appointment: 'calendar',
  appraisal: 'car-search',
  proposal: 'file-document',
  stock: 'car',
  wanted: 'binoculars',
  reservation: 'bookmark',
}

interface Props {
  kind: Kind
  body: string
  /** Who and when. */
  byline: string
  badge?: ReactNode
  onPress?: () => void
  children?: ReactNode
}

/** One entry of a timeline, on the line that joins them. */
const Entry = ({ kind, body, byline, badge, onPress, children }: Props): ReactElement => {
  const spoken = isSpoken(kind)
  const look = [styles.content, spoken && styles.bubble]
  const content = (
    <>
      <Stack flex gap="none">
        <Text selectable={!onPress}>{body}</Text>
        <Row wrap>
          <Text variant="caption">{byline}</Text>
          {badge}
        </Row>
      </Stack>
      {onPress && <Icon name="chevron-right" />}
    </>
  )
  return (
    <Row align="stretch" testID="entry">
      <Stack gap="none" align="center">
        <View style={[styles.disc, spoken && styles.spokenDisc]}>
          <Icon name={ICONS[kind]} size={16} color={spoken ? 'accent' : 'muted'} />
        </View>
        {kind !== 'began' && <View style={styles.line} />}
      </Stack>
      <Stack flex gap="xs" style={styles.side}>
        {onPress ? (
          <Touchable onPress={onPress} style={look}>
            {content}
          </Touchable>
        ) : (
          <View style={look}>{content}</View>
        )}
        {children}
      </Stack>
    </Row>
  )
}

const styles = StyleSheet.create({
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  spokenDisc: { borderColor: colors.brand, backgroundColor: colors.tint },
  line: { flex: 1, width: 1, backgroundColor: colors.border },
  side: { paddingBottom: space.md },
  content: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  bubble: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
})

export default Entry
