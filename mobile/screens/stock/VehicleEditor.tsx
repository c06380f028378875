import { type NewVehicle, newVehicleSchema, type Vehicle, vehicleApi } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { nanoid } from 'nanoid'
import { type ReactElement, useRef, useState } from 'react'
import { Banner, Button, Screen } from '@/components/kit'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { Navigation } from '@/navigation/types'
import { ApiError } from '@/services/ApiError'
import { refresh, setCached } from '@/services/cache'
import * as OutboxService from '@/services/OutboxService'
import { sendDraft, type VehicleDraft, type VehicleFields, vehicleOutbox } from '@/services/vehicleOutbox'
import type { OutboxEntry } from '@/stores/outbox'
import type { DraftPhoto } from '@/stores/uploads'
import { toast } from '@/utils/toast'
import PhotoEditor from './PhotoEditor'
import { useDraftPhotos } from './useDraftPhotos'
import VehicleInputs from './VehicleInputs'

const fieldsSchema = newVehicleSchema.omit({ photo_keys: true })

const BLANK = { make: '', model: '', version: '', color: '', plate: '', description: '', partner_eligible: false }

type Start = Omit<VehicleDraft, 'title' | 'fields'> & { fields: Partial<VehicleFields> }

const startFrom = (vehicle?: Vehicle): Start => ({
  key: nanoid(),
  fields: vehicle ? { ...fieldsSchema.parse(vehicle), plate: vehicle.plate ?? '' } : BLANK,
  photos:
    vehicle?.photos.map(({ storage_key, thumb_url }) => ({
      id: storage_key,
      name: '',
      uploaded: { storage_key, thumb_url },
    })) ?? [],
  edits: vehicle && { id: vehicle.id, changed: [] },
})

const order = (photos: DraftPhoto[]): string => photos.map(({ id }) => id).join()

/** The form for a new car, a car's edit, or a draft that waits in the outbox. */
const VehicleEditor = ({ vehicle, entry }: { vehicle?: Vehicle; entry?: OutboxEntry<VehicleDraft> }): ReactElement => {
  const navigation = useNavigation<Navigation>()
  const [start] = useState<Start>(() => entry?.payload ?? startFrom(vehicle))
  const firstSent = useRef(start.firstSent)
  const form = useZodForm(fieldsSchema, { defaultValues: start.fields })
  const { isDirty, dirtyFields, errors } = form.formState
  const draftPhotos = useDraftPhotos(start.photos)
  const photosChanged = order(draftPhotos.photos) !== order(start.photos)
  const allowLeaving = useLeaveGuard(isDirty || photosChanged)

  const arrived = (saved: Vehicle): void => {
    if (entry) {
      OutboxService.discard(entry.id)
    }
    setCached(vehicleApi.read, { params: { id: saved.id } }, () => saved)
    void refresh(vehicleApi)
    allowLeaving()
    navigation.popTo('Vehicle', { id: saved.id })
  }

  const keep = (draft: VehicleDraft): void => {
    if (entry) {
      vehicleOutbox.replace(entry.id, draft)
    } else {
      vehicleOutbox.add(draft)
    }
    toast(t('stock.savedOnDevice'))
    allowLeaving()
    openTab('Stock')
  }

  const save = form.submit(async (fields) => {
    const touched = [...Object.keys(dirtyFields), ...(photosChanged ? ['photo_keys'] : [])] as (keyof NewVehicle)[]
    const edits = start.edits && { id: start.edits.id, changed: [...start.edits.changed, ...touched] }
    let draft: VehicleDraft = {
      key: start.key,
      title: vehicleTitle(fields),
      fields,
      photos: draftPhotos.photos,
      edits,
      firstSent: firstSent.current,
    }
    await sendDraft(draft, (progress) => {
      draft = progress
      firstSent.current = progress.firstSent
    }).then(arrived, (error: unknown) => (ApiError.from(error).isPassing ? keep(draft) : Promise.reject(error)))
  })

  const fault = errors.root?.message ?? (Object.keys(errors).length > 0 ? t('stock.checkFields') : null)
  const footer = (
    <>
      {fault && <Banner tone="danger" message={fault} />}
      <Button label={t('common.save')} disabled={draftPhotos.adding} onPress={save} />
    </>
  )
  return (
    <Screen title={t(start.edits ? 'stock.edit' : 'stock.add')} width="form" footer={footer}>
      {entry?.refusal && <Banner tone="danger" title={t('stock.notAccepted')} message={entry.refusal.message} />}
      <PhotoEditor draft={draftPhotos} />
      <VehicleInputs control={form.control} />
    </Screen>
  )
}

export default VehicleEditor
