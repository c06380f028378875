import { create } from 'zustand'
import type { TabName } from '@/navigation/types'

/** How often each tab was started afresh. */
export const useTabStarts = create<Partial<Record<TabName, number>>>(() => ({}))

/** Drops what a tab was left with: its search, its filters and its place. */
export const restartTab = (name: TabName): void =>
  useTabStarts.setState((starts) => ({ [name]: (starts[name] ?? 0) + 1 }))
