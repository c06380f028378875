import { localDate, storyApi, type Vehicle, vehicleApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Card, EmptyState, ListRow, QueryView, Screen } from '@/components/kit'
import VehiclePicker from '@/components/VehiclePicker'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { setCached } from '@/services/cache'
import StoryEditor from './StoryEditor'

/** Schedule Story, and Edit Story: finds the car, asking for one when none was given, and opens the editor on it. */
const StoryForm = ({ route, navigation }: ScreenProps<'StoryForm'>): ReactElement => {
  const { storyId, likeId, vehicleId, ownPicture, date } = route.params ?? {}
  const sourceId = storyId ?? likeId
  const [picking, setPicking] = useState(!sourceId && !vehicleId && !ownPicture)
  const story = useRead(storyApi.read, { params: { id: sourceId ?? '' } }, { enabled: Boolean(sourceId) })
  const id = sourceId ? story.data?.vehicle_id : vehicleId
  const vehicle = useRead(vehicleApi.read, { params: { id: id ?? '' } }, { enabled: Boolean(id) })
  const hasNoCar = sourceId ? id === null : Boolean(ownPicture)

  const chooseCar = {
    icon: 'car-search-outline',
    label: t('stories.chooseCar'),
    onPress: () => setPicking(true),
  } as const
  const pick = (picked: Vehicle): void => {
    setCached(vehicleApi.read, { params: { id: picked.id } }, () => picked)
    navigation.setParams({ vehicleId: picked.id, likeId: undefined, ownPicture: undefined })
  }
  const pickOwnPicture = (): void => {
    setPicking(false)
    navigation.setParams({ vehicleId: undefined, likeId: undefined, ownPicture: true })
  }

  return (
    <>
      {vehicle.data || hasNoCar ? (
        <StoryEditor
          // A car's design means nothing to an own picture, so the editor starts again between the two.
          key={hasNoCar ? 'own picture' : 'car'}
          vehicle={vehicle.data ?? null}
          {...(storyId ? { story: story.data } : { like: story.data })}
          day={localDate.safeParse(date).data}
          actions={[!storyId && chooseCar]}
        />
      ) : (
        <Screen title={t(storyId ? 'stories.edit' : 'stories.schedule')}>
          {sourceId || vehicleId ? (
            <QueryView<unknown> query={id ? vehicle : story} />
          ) : (
            <EmptyState icon="car-side" title={t('stories.whichCar')} action={chooseCar} />
          )}
        </Screen>
      )}
      <VehiclePicker
        visible={picking}
        title={t('stories.whichCar')}
        other={
          <Card flush>
            <ListRow
              icon="image-plus"
              title={t('design.own_picture')}
              subtitle={t('planning.ownPictureAbout')}
              onPress={pickOwnPicture}
            />
          </Card>
        }
        onClose={() => setPicking(false)}
        onPick={pick}
      />
    </>
  )
}

export default StoryForm
