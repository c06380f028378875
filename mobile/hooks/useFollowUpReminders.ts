import { leadApi } from '@forecourt/contract'
import { useEffect } from 'react'
import { IS_WEB } from '@/config/env.config'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'
import { replaceReminders } from '@/utils/reminders'
import { useRead } from './useApi'

const MOST_REMINDERS = 30

/** Keeps the phone's notifications set for the next follow-ups in the member's care. */
export const useFollowUpReminders = (): void => {
  const mine = { mine: 'true', limit: MOST_REMINDERS } as const
  const language = useLanguage()
  const today = useRead(leadApi.list, { query: { ...mine, due: 'today' } }, { enabled: !IS_WEB }).data
  const upcoming = useRead(leadApi.list, { query: { ...mine, due: 'upcoming' } }, { enabled: !IS_WEB }).data

  const afterSale = useRead(leadApi.list, { query: { ...mine, after_sale: 'true' } }, { enabled: !IS_WEB }).data

  useEffect(() => {
    if (today && upcoming && afterSale) {
      void replaceReminders(
        'followUps',
        [...today.items, ...upcoming.items, ...afterSale.items].flatMap(({ id, next_action_at: at }) =>
          at ? [{ id, at, title: t('followUps.reminder'), target: { screen: 'lead' as const, id } }] : [],
        ),
      )
    }
  }, [today, upcoming, afterSale, language])
}
