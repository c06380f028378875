import type { ReactElement } from 'react'
import { t } from '@/lang/i18n'
import { Banner } from './kit'

/** For a screen from which a customer marked Do not contact could be reached. */
const NoContactBanner = (): ReactElement => (
  <Banner tone="danger" icon="phone-off" title={t('teamwork.noContact')} message={t('teamwork.noContactHint')} />
)

export default NoContactBanner
