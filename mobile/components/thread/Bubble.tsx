import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Row, Stack, Text } from '@/components/kit'
import { colors, radius, space } from '@/config/theme'

interface Props {
  /** Written by this business. */
  ours: boolean
  body: string
  /** Who and when, or how its sending stands. */
  caption: string
  failed?: boolean
  /** Buttons under it. */
  children?: ReactNode
}

/** One message of a thread. */
const Bubble = ({ ours, body, caption, failed, children }: Props): ReactElement => (
  <Stack gap="none" align={ours ? 'flex-end' : 'flex-start'} style={styles.line}>
    <View style={[styles.bubble, ours ? styles.ours : styles.theirs, failed && styles.failed]}>
      <Text selectable>{body}</Text>
    </View>
    <Text variant="caption" color={failed ? 'error' : 'muted'} style={[styles.caption, ours && styles.right]}>
      {caption}
    </Text>
    {Boolean(children) && <Row>{children}</Row>}
  </Stack>
)

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  ours: { backgroundColor: colors.tint, borderColor: colors.brand, borderBottomRightRadius: radius.sm },
  theirs: { backgroundColor: colors.card, borderColor: colors.border, borderBottomLeftRadius: radius.sm },
  failed: { borderColor: colors.error, borderStyle: 'dashed' },
  caption: { maxWidth: '85%', marginTop: 2, paddingHorizontal: space.xs },
  right: { textAlign: 'right' },
})

export default Bubble
