import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '@/config/theme'
import Button from './Button'
import Row from './Row'
import Stack from './Stack'
import Text from './Text'

interface Props {
  title: string
  /** A small text button beside the title, such as "See all". */
  action?: { label: string; onPress: () => unknown } | false
  children?: ReactNode
  testID?: string
}

/** A titled part of a screen. */
const Section = ({ title, action, children, testID }: Props): ReactElement => (
  <Stack gap="sm" testID={testID} style={styles.section}>
    <Row>
      <Text variant="overline" role="heading" aria-level={2} flex>
        {title}
      </Text>
      {action && <Button variant="text" small label={action.label} onPress={action.onPress} style={styles.action} />}
    </Row>
    {children}
  </Stack>
)

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  // It keeps its full size to the thumb without making the title's line taller.
  action: { maxWidth: '60%', marginVertical: -space.md, marginRight: -space.sm },
})

export default Section
