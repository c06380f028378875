import { storyApi, type Vehicle, vehicleApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { EmptyState, QueryView, Screen } from '@/components/kit'
import VehiclePicker from '@/components/VehiclePicker'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { setCached } from '@/services/cache'
import StoryEditor from './StoryEditor'

/** Schedule Story, and Edit Story: finds the car, asking for one when none was given, and opens the editor on it. */
const StoryForm = ({ route, navigation }: ScreenProps<'StoryForm'>): ReactElement => {
  const { storyId, vehicleId } = route.params ?? {}
  const [picking, setPicking] = useState(!storyId && !vehicleId)
  const story = useRead(storyApi.read, { params: { id: storyId ?? '' } }, { enabled: Boolean(storyId) })
  const id = storyId ? story.data?.vehicle_id : vehicleId
  const vehicle = useRead(vehicleApi.read, { params: { id: id ?? '' } }, { enabled: Boolean(id) })

  const chooseCar = { icon: 'car-search-outline', label: t('stories.chooseCar'), onPress: () => setPicking(true) } as const
  const pick = (picked: Vehicle): void => {
    setCached(vehicleApi.read, { params: { id: picked.id } }, () => picked)
    navigation.setParams({ vehicleId: picked.id })
  }

  return (
    <>
      {vehicle.data ? <StoryEditor vehicle={vehicle.data} story={story.data} actions={[!storyId && chooseCar]} /> : (
        <Screen title={t(storyId ? 'stories.edit' : 'stories.schedule')}>
          {storyId || vehicleId
            ? <QueryView<unknown> query={id ? vehicle : story} />
            : <EmptyState icon="car-side" title={t('stories.whichCar')} action={chooseCar} />}
        </Screen>
      )}
      <VehiclePicker visible={picking} title={t('stories.whichCar')} onClose={() => setPicking(false)} onPick={pick} />
    </>
  )
}

export default StoryForm
