import { t } from '@/lang/i18n'
import type { Format } from '@/utils/format'

/** "$900 profit", or "$100 loss". */
export const profitText = (cents: number, format: Format): string =>
  t(cents < 0 ? 'report.lossOf' : 'report.profitOf', { amount: format.money(Math.abs(cents)) })
