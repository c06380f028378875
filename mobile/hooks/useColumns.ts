import { useState } from 'react'
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native'
import { sizes } from '@/config/theme'
import { useIsDesk } from './useIsDesk'

/** How many columns of a width fit in the view that gets `onLayout`; until it is measured, a guess from the window. */
export const useColumns = (columnWidth: number): { columns: number; onLayout: (event: LayoutChangeEvent) => void } => {
  const guess = Math.min(useWindowDimensions().width - (useIsDesk() ? sizes.drawer : 0), sizes.page)
  const [measured, setMeasured] = useState<number>()
  return {
    columns: Math.max(1, Math.floor((measured ?? guess) / columnWidth)),
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen under another one measures 0 on the web.
      if (layout.width > 0) {
        setMeasured(layout.width)
      }
    },
  }
}
