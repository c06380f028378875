import type { VehicleSummary } from '@forecourt/contract'
import type { ReactNode } from 'react'

const VehicleRow = (_props: { vehicle: VehicleSummary, detail?: string, right?: ReactNode, onPress?: () => void }): null => null

export default VehicleRow
