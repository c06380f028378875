import type { ReactElement } from 'react'
import { t } from '@/lang/i18n'
import { Pill } from './kit'

/** For a row that names a customer marked Do not contact. */
const NoContactPill = (): ReactElement => <Pill tone="danger" icon="phone-off" label={t('teamwork.noContact')} />

export default NoContactPill
