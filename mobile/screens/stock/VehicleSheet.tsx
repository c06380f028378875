import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const VehicleSheet = (): ReactElement => <Screen title="VehicleSheet" />

export default VehicleSheet
