import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const FillWeek = (): ReactElement => <Screen title="FillWeek" />

export default FillWeek
