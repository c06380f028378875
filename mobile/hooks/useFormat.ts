import { useBusiness, useLanguage } from '@/stores/session'
import { createFormat, type Format } from '@/utils/format'
import { useServerNow } from './useServerNow'

/** Every row of a list shares one. */
let shared: { inputs: unknown[]; format: Format } | undefined

/** Writes money, distances and times for the signed-in member. */
export const useFormat = (): Format => {
  const inputs = [useBusiness(), useLanguage(), useServerNow()] as const
  if (!shared?.inputs.every((input, place) => input === inputs[place])) {
    shared = { inputs: [...inputs], format: createFormat(...inputs) }
  }
  return shared.format
}
