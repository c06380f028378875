import type { Publication } from '@forecourt/contract'
import type { Tone } from '@/config/theme'
import { t } from '@/lang/i18n'

const TONES: Record<Publication['state'], Tone> = {
  queued: 'info',
  publishing: 'info',
  published: 'success',
  failed: 'danger',
  removed: 'neutral',
}

/** Whether an ad, its update or its removal has failed. */
export const hasFailed = ({ state, failed_update }: Publication): boolean =>
  state === 'failed' || failed_update !== null

/** An ad's state as its pill shows it. */
export const adStatus = (ad: Publication): { label: string; tone: Tone } => {
  if (ad.awaiting_confirmation) {
    return { label: t('stories.yourTurn'), tone: 'warning' }
  }
  if (ad.removing) {
    return ad.state === 'failed'
      ? { label: t('ads.stillUp'), tone: 'danger' }
      : { label: t('ads.comingDown'), tone: 'warning' }
  }
  if (ad.failed_update) {
    return { label: t(ad.failed_update === 'price' ? 'channels.oldPrice' : 'channels.oldDetails'), tone: 'warning' }
  }
  if (ad.error && ad.next_attempt_at) {
    return { label: t('stories.retrying'), tone: 'warning' }
  }
  return { label: t(`ads.${ad.state}`), tone: TONES[ad.state] }
}
