import { type RefObject, useEffect, useEffectEvent } from 'react'
import type { FlatList } from 'react-native'

/** The share of the strip, at each end, in which the list itself expects it to scroll. */
const EDGE = 0.1
const PIXELS_A_STEP = 7
const MILLISECONDS_A_STEP = 16

/** Scrolls a strip while one of its items is dragged to an end. The list's own way of doing so has no effect in a browser. */
export const useEdgeScroll = <Item>(strip: RefObject<FlatList<Item> | null>, isDragging: () => boolean): void => {
  const scrollToward = useEffectEvent((pointerX: number): boolean => {
    const element = strip.current?.getScrollableNode() as HTMLElement | undefined
    if (!element || !isDragging()) {
      return false
    }
    const { left, width } = element.getBoundingClientRect()
    const share = (pointerX - left) / width
    const isAtEdge = share < EDGE || share > 1 - EDGE
    if (isAtEdge) {
      element.scrollLeft += share < EDGE ? -PIXELS_A_STEP : PIXELS_A_STEP
    }
    return isAtEdge
  })

  useEffect(() => {
    let pointerX = 0
    let timer: ReturnType<typeof setTimeout> | undefined
    const step = (): void => {
      timer = scrollToward(pointerX) ? setTimeout(step, MILLISECONDS_A_STEP) : undefined
    }
    const follow = ({ clientX }: PointerEvent): void => {
      pointerX = clientX
      if (!timer) {
        step()
      }
    }
    document.addEventListener('pointermove', follow)
    return () => {
      clearTimeout(timer)
      document.removeEventListener('pointermove', follow)
    }
  }, [])
}
