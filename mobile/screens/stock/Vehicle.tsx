import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Vehicle = (): ReactElement => <Screen title="Vehicle" />

export default Vehicle
