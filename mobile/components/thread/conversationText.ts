import type { Conversation } from '@forecourt/contract'
import { formatPhone } from '@forecourt/rules'
import { t } from '@/lang/i18n'
import type { Format } from '@/utils/format'

/** Who reads a conversation, and where: "Ana Lima · Storefront chat". */
export const nameOf = ({ name, via }: Conversation): string => `${name} · ${t(`conversations.${via}`)}`

/** What tells it from the lead's others. */
export const detailOf = ({ via, phone, vehicle, created_at }: Conversation, format: Format): string =>
  via === 'messaging'
    ? formatPhone(phone)
    : [vehicle?.title, t('conversations.started', { when: format.when(created_at) })].filter(Boolean).join(' · ')
