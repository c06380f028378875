import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const StorefrontSettings = (): ReactElement => <Screen title="StorefrontSettings" />

export default StorefrontSettings
