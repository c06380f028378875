import { FINANCING_DISCLAIMER } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Icon, Row, Text } from '@/components/kit'
import { useLanguage } from '@/stores/session'

/** Says that the figures are no bank's offer. */
const Disclaimer = (): ReactElement => (
  <Row align="flex-start">
    <Icon name="information-outline" size={18} />
    <Text variant="caption" flex>
      {FINANCING_DISCLAIMER[useLanguage()]}
    </Text>
  </Row>
)

export default Disclaimer
