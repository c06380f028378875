import { t } from '@/lang/i18n'

/** Some minutes, in the unit that suits them. */
export const duration = (minutes: number): string => {
  if (minutes < 90) {
    return t('report.minutes', { count: Math.max(1, Math.round(minutes)) })
  }
  const hours = Math.round(minutes / 60)
  return hours < 48 ? t('report.hours', { count: hours }) : t('report.days', { count: Math.round(hours / 24) })
}
