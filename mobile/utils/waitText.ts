import { t } from '@/lang/i18n'

/** A length of time in its largest whole unit: "5 min", "3 h", "2 days". */
export const waitText = (minutes: number): string => {
  if (minutes < 60) {
    return t('answers.minutes', { count: Math.max(1, minutes) })
  }
  const hours = Math.floor(minutes / 60)
  return hours < 24 ? t('answers.hours', { count: hours }) : t('answers.days', { count: Math.floor(hours / 24) })
}
