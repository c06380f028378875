import type { ReactElement } from 'react'
import { View } from 'react-native'
import { colors } from '@/config/theme'

/** A thin line between rows. */
const Divider = (): ReactElement => <View style={{ height: 1, backgroundColor: colors.divider }} />

export default Divider
