import { useState } from 'react'

/** The props of a RefreshControl that spins only for a pull, not for reads in the background. */
export const usePullToRefresh = (reload?: () => unknown): { refreshing: boolean; onRefresh: () => void } => {
  const [refreshing, setRefreshing] = useState(false)
  const onRefresh = (): void => {
    setRefreshing(true)
    void Promise.resolve(reload?.()).finally(() => setRefreshing(false))
  }
  return { refreshing, onRefresh }
}
