import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Partnership = (): ReactElement => <Screen title="Partnership" />

export default Partnership
