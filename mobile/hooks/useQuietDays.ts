import { storyApi } from '@forecourt/contract'
import { useRead } from './useApi'

const NONE: string[] = []

/** The dates that repeats and plans skip; none until they are known. */
export const useQuietDays = (): { quietDays: string[]; isLoading: boolean } => {
  const { data, isLoading } = useRead(storyApi.quietDays)
  return { quietDays: data?.dates ?? NONE, isLoading }
}
