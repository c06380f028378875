import type { ReactElement } from 'react'
import { View, type ViewProps, type ViewStyle } from 'react-native'
import { space, type Space } from '@/config/theme'

export interface StackProps extends ViewProps {
  gap?: Space
  padding?: Space
  /** Takes the room that is left in its parent. */
  flex?: boolean
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
}

/** Children one under another. */
const Stack = ({ gap = 'md', padding, flex, align, justify, style, ...props }: StackProps): ReactElement => (
  <View
    {...props}
    style={[
      { gap: space[gap], padding: padding && space[padding], alignItems: align, justifyContent: justify },
      flex && { flex: 1, minWidth: 0 },
      style,
    ]}
  />
)

export default Stack
