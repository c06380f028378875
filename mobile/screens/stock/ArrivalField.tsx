import type { ReactElement } from 'react'
import { type Control, useController } from 'react-hook-form'
import { Button, DateField, IconButton, Row } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import type { VehicleFields } from '@/services/vehicleOutbox'

/** The day on which a car came in. Most cars are entered on that day, so the field waits behind a button. */
const ArrivalField = ({ control }: { control: Control<VehicleFields, unknown, VehicleFields> }): ReactElement => {
  const { today } = useFormat()
  const { field } = useController({ control, name: 'arrived_on' })
  if (!field.value) {
    return (
      <Row>
        <Button
          small
          variant="text"
          icon="calendar-plus"
          label={t('stock.addArrival')}
          onPress={() => field.onChange(today)}
        />
      </Row>
    )
  }
  return (
    <Row align="flex-end">
      <DateField flex control={control} name="arrived_on" label={t('stock.arrivedOn')} max={today} />
      <IconButton variant="plain" icon="close" label={t('stock.clearArrival')} onPress={() => field.onChange(null)} />
    </Row>
  )
}

export default ArrivalField
