import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Row, Text } from '@/components/kit'
import { space } from '@/config/theme'
import { t } from '@/lang/i18n'
import type { WorkStep } from './useWorkStep'

/** Over a lead while a list is worked: how far along it is, and the way to the next. */
const WorkBar = ({ step: { place, count, goOn } }: { step: WorkStep }): ReactElement => (
  <Row style={styles.bar}>
    <Text variant="strong" flex>
      {t('teamwork.placeInList', { place, count })}
    </Text>
    <Button
      small
      variant="text"
      icon="skip-next"
      label={t(place < count ? 'teamwork.next' : 'teamwork.finish')}
      onPress={goOn}
    />
  </Row>
)

const styles = StyleSheet.create({ bar: { paddingLeft: space.lg, paddingRight: space.xs } })

export default WorkBar
