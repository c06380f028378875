import type { Vehicle } from '@forecourt/contract'

const VehiclePicker = (_props: { visible: boolean, onClose: () => void, onPick: (vehicle: Vehicle) => void, title?: string }): null => null

export default VehiclePicker
