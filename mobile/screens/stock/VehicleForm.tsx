import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const VehicleForm = (): ReactElement => <Screen title="VehicleForm" />

export default VehicleForm
