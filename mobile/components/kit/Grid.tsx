import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useColumns } from '@/hooks/useColumns'
import { space, type Space } from '@/config/theme'

interface Props {
  /**
   * As many equal columns as fit at this width, which grows with the text size, and no more than there are children.
   */
  minWidth: number
  gap?: Space
  children: ReactNode
}

/** Children in equal columns. */
const Grid = ({ minWidth, gap = 'md', children }: Props): ReactElement => {
  const cells = Children.toArray(children)
  const { fontScale } = useWindowDimensions()
  const { columns, onLayout } = useColumns(minWidth * fontScale + space[gap])
  const half = space[gap] / 2
  const width = `${Math.floor(10_000 / Math.min(columns, cells.length)) / 100}%` as const
  return (
    <View onLayout={onLayout} style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -half }}>
      {cells.map((cell, place) => (
        <View key={isValidElement(cell) ? cell.key : place} style={{ width, padding: half }}>
          {cell}
        </View>
      ))}
    </View>
  )
}

export default Grid
