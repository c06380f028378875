import { type Lead, leadApi } from '@forecourt/contract'
import { isBeingWorked } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { Card, IconButton, ListRow, Section } from '@/components/kit'
import VehiclePicker from '@/components/VehiclePicker'
import VehicleRow from '@/components/VehicleRow'
import { useRead } from '@/hooks/useApi'
import { useLeadWrite } from '@/hooks/useLead'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'

const SIMILAR_SHOWN = 3

/** The cars that a lead wants and, once all of them have sold, those in stock that are like it. */
const Cars = ({ lead }: { lead: Lead }): ReactElement | null => {
  const navigation = useNavigation()
  const [picking, setPicking] = useState(false)
  const write = useLeadWrite(leadApi.change)
  const params = { id: lead.id }
  const worked = isBeingWorked(lead)
  const missedOut = worked && lead.vehicles.length > 0 && lead.vehicles.every(({ status }) => status === 'sold')
  const similar =
    useRead(leadApi.similarVehicles, { params }, { enabled: missedOut }).data?.items.filter(
      ({ id }) => !lead.vehicle_ids.includes(id),
    ) ?? []

  const add = (id: string): void => write.mutate({ params, body: { add_vehicle_ids: [id] } })
  const remove = (id: string, car: string): void => {
    const offerUndo = (): void =>
      toast(t('leads.carRemoved', { car }), { label: t('common.undo'), onPress: () => add(id) })
    write.mutate({ params, body: { remove_vehicle_ids: [id] } }, { onSuccess: offerUndo })
  }

  if (!worked && lead.vehicles.length === 0) {
    return null
  }
  return (
    <>
      <Section
        title={t('leads.cars')}
        action={worked && lead.vehicles.length > 0 && { label: t('common.add'), onPress: () => setPicking(true) }}
        testID="cars"
      >
        <Card flush>
          {lead.vehicles.map((car) => (
            <VehicleRow
              key={car.id}
              vehicle={car}
              onPress={() => navigation.navigate('Vehicle', { id: car.id })}
              right={
                worked && (
                  <IconButton
                    variant="plain"
                    icon="close"
                    label={t('leads.removeCar', { car: car.title })}
                    disabled={write.isPending}
                    onPress={() => remove(car.id, car.title)}
                  />
                )
              }
            />
          ))}
          {lead.vehicles.length === 0 && (
            <ListRow icon="car-search" title={t('leads.addCar')} onPress={() => setPicking(true)} />
          )}
        </Card>
      </Section>
      {missedOut && similar.length > 0 && (
        <Section title={t('leads.similar')} testID="similar-cars">
          <Card flush>
            {similar.slice(0, SIMILAR_SHOWN).map((car) => (
              <VehicleRow
                key={car.id}
                vehicle={car}
                onPress={() => navigation.navigate('Vehicle', { id: car.id })}
                right={
                  <IconButton
                    icon="plus"
                    label={t('leads.addThisCar', { car: car.title })}
                    disabled={write.isPending}
                    onPress={() => add(car.id)}
                  />
                }
              />
            ))}
          </Card>
        </Section>
      )}
      <VehiclePicker
        visible={picking}
        title={t('leads.addCar')}
        onClose={() => setPicking(false)}
        onPick={({ id }) => add(id)}
      />
    </>
  )
}

export default Cars
