import type { RefObject } from 'react'
import type { FlatList } from 'react-native'

/** Scrolls a strip while one of its items is dragged to an end. On a phone, the list does so itself. */
export const useEdgeScroll = <Item>(_strip: RefObject<FlatList<Item> | null>, _isDragging: () => boolean): void => {}
