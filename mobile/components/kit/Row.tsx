import type { ReactElement } from 'react'
import Stack, { type StackProps } from './Stack'

/** Children side by side, centred on the line. */
const Row = ({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactElement => (
  <Stack
    gap="sm"
    align="center"
    {...props}
    style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
  />
)

export default Row
