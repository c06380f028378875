import type { ReactElement } from 'react'
import { t } from '@/lang/i18n'
import Icon, { type IconName } from './Icon'
import { boxStyles } from './InputBox'
import Text from './Text'
import Touchable from './Touchable'

interface Props {
  label: string
  /** What is chosen, in words. */
  text?: string
  placeholder?: string
  icon?: IconName
  invalid?: boolean
  disabled?: boolean
  onPress: () => void
  testID?: string
}

/** Looks like a field, and opens a picker. */
const PickerBox = ({
  label,
  text,
  placeholder = t('common.choose'),
  icon = 'chevron-down',
  invalid,
  ...press
}: Props): ReactElement => (
  <Touchable
    {...press}
    label={`${label}: ${text ?? placeholder}`}
    style={[boxStyles.box, invalid && boxStyles.invalid]}
  >
    <Text flex numberOfLines={2} color={text ? 'text' : 'muted'} style={{ fontSize: 16 }}>
      {text ?? placeholder}
    </Text>
    <Icon name={icon} />
  </Touchable>
)

export default PickerBox
