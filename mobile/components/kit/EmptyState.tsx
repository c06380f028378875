import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '@/config/theme'
import Button from './Button'
import Icon, { type IconName } from './Icon'
import Stack from './Stack'
import Text from './Text'

export interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  action?: { label: string; onPress: () => unknown; icon?: IconName } | false
}

/** Fills the place of what is not there, and says what to do next. */
const EmptyState = ({ icon, title, message, action }: EmptyStateProps): ReactElement => (
  <Stack align="center" gap="sm" style={styles.state}>
    <View style={styles.disc}>
      <Icon name={icon} size={34} color="accent" />
    </View>
    <Text variant="heading" center>
      {title}
    </Text>
    {Boolean(message) && (
      <Text color="muted" center>
        {message}
      </Text>
    )}
    {action && <Button small {...action} style={styles.action} />}
  </Stack>
)

const styles = StyleSheet.create({
  state: { alignSelf: 'center', width: '100%', maxWidth: 400, paddingHorizontal: space.xl, paddingVertical: space.xxl },
  disc: {
    width: 72,
    height: 72,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
  },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
})

export default EmptyState
