import type { Activity, Member } from '@forecourt/contract'
import { t } from '@/lang/i18n'

/** Whether an entry is something that a person said, as opposed to something that merely happened. */
export const isSpoken = (kind: string): boolean => ['note', 'call', 'message'].includes(kind)

/** Who wrote an entry, as `reader` would say it; nobody for a customer or Forecourt. */
export const authorOf = ({ author_member_id, author_name }: Activity, reader: Member): string | null =>
  author_member_id === reader.id ? t('common.you') : author_name
