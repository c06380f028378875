import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { colors, space } from '@/config/theme'
import { t } from '@/lang/i18n'

/** Shows that something is on its way. */
const Spinner = (): ReactElement => (
  <ActivityIndicator aria-label={t('common.loading')} size={28} color={colors.brand} style={{ padding: space.xl }} />
)

export default Spinner
