import { type Lead, leadApi, wantedApi } from '@forecourt/contract'
import { isBeingWorked, lackedCar } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, IconButton, ListRow, Section, Text } from '@/components/kit'
import VehicleRow from '@/components/VehicleRow'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useLeadWrite } from '@/hooks/useLead'
import { t } from '@/lang/i18n'
import { limitsOf } from '@/utils/wantedText'

const CARS_SHOWN = 3

/**
 * What a customer is looking for, with the cars in stock that fit.
 * For one lost for want of a car, it offers to note it.
 */
const LookingFor = ({ lead, onEdit }: { lead: Lead; onEdit: () => void }): ReactElement | null => {
  const { id, wanted, lost_reason, vehicle_ids } = lead
  const navigation = useNavigation()
  const format = useFormat()
  const fitting = useRead(wantedApi.vehicles, { params: { id } }, { enabled: Boolean(wanted) }).data?.items
  const write = useLeadWrite(leadApi.change)
  const add = (carId: string): void => write.mutate({ params: { id }, body: { add_vehicle_ids: [carId] } })

  if (!wanted) {
    return lackedCar(lost_reason ?? '') && !lead.do_not_contact ? (
      <Card flush>
        <ListRow icon="binoculars" title={t('wanted.note')} subtitle={t('wanted.noteHint')} onPress={onEdit} />
      </Card>
    ) : null
  }
  const unlisted = fitting?.filter((car) => !vehicle_ids.includes(car.id)) ?? []
  return (
    <Section title={t('wanted.title')} testID="looking-for">
      <Card flush>
        <ListRow icon="binoculars" title={wanted.words} subtitle={limitsOf(wanted, format)} onPress={onEdit}>
          {fitting?.length === 0 && <Text variant="caption">{t('wanted.noneInStock')}</Text>}
        </ListRow>
        {unlisted.slice(0, CARS_SHOWN).map((car) => (
          <VehicleRow
            key={car.id}
            vehicle={car}
            footnote={t('wanted.fits')}
            right={
              isBeingWorked(lead) ? (
                <IconButton
                  icon="plus"
                  label={t('leads.addThisCar', { car: car.title })}
                  disabled={write.isPending}
                  onPress={() => add(car.id)}
                />
              ) : undefined
            }
            onPress={() => navigation.navigate('Vehicle', { id: car.id })}
          />
        ))}
      </Card>
    </Section>
  )
}

export default LookingFor
