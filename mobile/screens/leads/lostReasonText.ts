import { LOST_REASONS } from '@forecourt/rules'
import { currentLanguage } from '@/stores/session'

/** A reason that a colleague tapped, in the reader's language. Typed words stay as they were typed. */
export const lostReasonText = (reason: string | null): string | null => {
  const offered = LOST_REASONS.find((phrase) => Object.values(phrase).some((text) => text === reason))
  return offered ? offered[currentLanguage()] : reason
}
