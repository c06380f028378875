import type { Lead } from '@forecourt/contract'
import { formatPhone } from '@forecourt/rules'

/** How a lead is reached: the phone, or else the e-mail. Empty for a partner's lead. */
export const contactOf = ({ phone, email }: Pick<Lead, 'phone' | 'email'>): string =>
  phone ? formatPhone(phone) : (email ?? '')
