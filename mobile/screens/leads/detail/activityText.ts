import type { Activity, Member } from '@forecourt/contract'
import { t } from '@/lang/i18n'

/** Whether an entry is something that a person said, as opposed to something that merely happened. */
export const isSpoken = (kind: string): boolean => ['note', 'call', 'message'].includes(kind)

/** Who wrote an entry, as `reader` would say it; nobody for Forecourt, or for the chatbot, which its origin names. */
export const authorOf = ({ author_member_id, author_name, from_customer }: Activity, reader: Member): string | null => {
  if (from_customer) {
    return t('chatbot.fromCustomer')
  }
  return author_member_id === reader.id ? t('common.you') : author_name
}
