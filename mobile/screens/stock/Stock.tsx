import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Stock = (): ReactElement => <Screen title="Stock" />

export default Stock
