import { VEHICLE_STATUS_NAMES, type VehicleStatus } from '@forecourt/rules'
import type { ReactElement } from 'react'
import type { Tone } from '@/config/theme'
import { useLanguage } from '@/stores/session'
import { Pill } from './kit'

const TONES: Record<VehicleStatus, Tone> = { available: 'success', reserved: 'warning', sold: 'neutral' }

/** Available, reserved or sold. */
const VehicleStatusPill = ({ status }: { status: VehicleStatus }): ReactElement => (
  <Pill tone={TONES[status]} label={VEHICLE_STATUS_NAMES[status][useLanguage()]} />
)

export default VehicleStatusPill
