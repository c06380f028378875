import type { Story } from '@forecourt/contract'
import type { Tone } from '@/config/theme'
import { t } from '@/lang/i18n'

const TONES: Record<Story['state'], Tone> = {
  scheduled: 'info',
  posted: 'success',
  failed: 'danger',
  cancelled: 'neutral',
}

/** Whether a Story failed and nobody has dealt with it yet. */
export const needsFixing = ({ state, dismissed }: Story): boolean => state === 'failed' && !dismissed

/** Whether a Story posted by hand waits for "I posted it", in time or after its day has passed. */
export const awaitsConfirmation = ({ awaiting_confirmation, error_code, channel }: Story): boolean =>
  awaiting_confirmation || (error_code === 'missed' && channel.mode === 'manual')

/** Whether a Story's car, as it is now, allows its design. Only a sold car has the Sold design, and it has no other. */
export const canGoOutAgain = ({ vehicle, vehicle_deleted, design }: Story): boolean =>
  !vehicle_deleted && (vehicle?.status === 'sold') === (design.template === 'sold')

/** Whether a Story is scheduled, or waits to be tried again. */
export const canStillGoOut = (story: Story): boolean => story.state === 'scheduled' || needsFixing(story)

/** Whether a try went wrong and another is coming by itself. */
export const isRetrying = ({ state, error, next_attempt_at }: Story): boolean =>
  state === 'scheduled' && error !== null && next_attempt_at !== null

/** Why a Story failed. Once its channel is back, which outage it was no longer matters. */
export const failureOf = ({ error, error_code, channel }: Story): string | null =>
  channel.state === 'connected' && ['disconnected', 'access_lost', 'plan_locked'].includes(error_code ?? '')
    ? t('stories.wasStopped')
    : error

/** A Story's state as its pill shows it. */
export const storyStatus = (story: Story): { label: string; tone: Tone } => {
  if (story.awaiting_confirmation) {
    return { label: t('stories.yourTurn'), tone: 'warning' }
  }
  if (isRetrying(story)) {
    return { label: t('stories.retrying'), tone: 'warning' }
  }
  return {
    label: t(`stories.${story.state}`),
    tone: story.state === 'failed' && story.dismissed ? 'neutral' : TONES[story.state],
  }
}
