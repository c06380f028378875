import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const StorefrontPreview = (): ReactElement => <Screen title="StorefrontPreview" />

export default StorefrontPreview
