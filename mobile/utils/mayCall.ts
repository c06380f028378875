import type { Lead } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import { confirm } from './confirm'

/** Whether to go on with a call. It asks first when the customer is marked Do not contact. */
export const mayCall = async ({ name, do_not_contact }: Pick<Lead, 'name' | 'do_not_contact'>): Promise<boolean> =>
  !do_not_contact ||
  confirm({
    title: t('teamwork.noContactQuestion', { name }),
    message: t('teamwork.noContactHint'),
    action: t('teamwork.callAnyway'),
  })
