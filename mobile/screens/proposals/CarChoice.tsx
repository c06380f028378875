import type { VehicleSummary } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Card, PickerBox } from '@/components/kit'
import VehiclePicker from '@/components/VehiclePicker'
import VehicleRow from '@/components/VehicleRow'
import { t } from '@/lang/i18n'
import { summaryOf } from '@/utils/vehicleText'

/** The car that an offer is for, and the way to another. */
const CarChoice = ({
  car,
  invalid,
  onPick,
}: {
  car?: VehicleSummary
  invalid?: boolean
  onPick: (car: VehicleSummary) => void
}): ReactElement => {
  const [open, setOpen] = useState(false)
  return (
    <>
      {car ? (
        <Card flush>
          <VehicleRow vehicle={car} pictureWidth={56} onPress={() => setOpen(true)} />
        </Card>
      ) : (
        <PickerBox
          label={t('proposals.car')}
          placeholder={t('proposals.chooseCar')}
          icon="car-search-outline"
          invalid={invalid}
          onPress={() => setOpen(true)}
        />
      )}
      <VehiclePicker visible={open} onClose={() => setOpen(false)} onPick={(vehicle) => onPick(summaryOf(vehicle))} />
    </>
  )
}

export default CarChoice
