import {
  fault,
  type NewVehicle,
  newVehicleSchema,
  type Photo,
  type TradeIn,
  type Vehicle,
  vehicleApi,
} from '@forecourt/contract'
import { latestModelYear, vehicleTitle, YEAR_AHEAD } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { nanoid } from 'nanoid'
import { type ReactElement, useState } from 'react'
import { Banner, Button, Screen } from '@/components/kit'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { Navigation } from '@/navigation/types'
import { setCached } from '@/services/cache'
import { type VehicleDraft, type VehicleEdits, type VehicleFields, vehicleOutbox } from '@/services/vehicleOutbox'
import type { OutboxEntry } from '@/stores/outbox'
import type { DraftPhoto } from '@/stores/uploads'
import { toast } from '@/utils/toast'
import PhotoEditor from './PhotoEditor'
import PriceChangeField, { priceChangeOf } from './PriceChangeField'
import { useDraftPhotos } from './useDraftPhotos'
import VehicleInputs from './VehicleInputs'

const fieldsSchema = newVehicleSchema.omit({ photo_keys: true })

/** A car that is stored with a year far ahead can still be edited. */
const schemaFor = (storedYear?: number): typeof fieldsSchema =>
  fieldsSchema.refine(
    ({ year }) => year === storedYear || year <= latestModelYear(new Date()),
    fault(YEAR_AHEAD, 'year'),
  )

const BLANK = {
  make: '',
  model: '',
  version: '',
  color: '',
  plate: '',
  vin: '',
  stock_number: '',
  body_style: null,
  description: '',
  partner_eligible: false,
}

type Start = Omit<VehicleDraft, 'title' | 'fields'> & { fields: Partial<VehicleFields> }

const fieldsOf = (vehicle: Vehicle): VehicleFields => ({
  ...fieldsSchema.parse(vehicle),
  plate: vehicle.plate ?? '',
  vin: vehicle.vin ?? '',
  stock_number: vehicle.stock_number ?? '',
})

const draftPhotosOf = (photos: Photo[]): DraftPhoto[] =>
  photos.map(({ storage_key, thumb_url }) => ({ id: storage_key, name: '', uploaded: { storage_key, thumb_url } }))

const startFromTradeIn = ({ id, car, photos, cost_cents }: TradeIn): Start => ({
  key: nanoid(),
  fields: { ...BLANK, ...car, cost_cents },
  photos: draftPhotosOf(photos),
  tradeInId: id,
})

const startFrom = (vehicle?: Vehicle): Start => ({
  key: nanoid(),
  fields: vehicle ? fieldsOf(vehicle) : BLANK,
  photos: draftPhotosOf(vehicle?.photos ?? []),
  edits: vehicle && {
    id: vehicle.id,
    changed: [],
    priceBefore: { cents: vehicle.price_cents, since: vehicle.priced_at },
  },
})

const order = (photos: DraftPhoto[]): string => photos.map(({ id }) => id).join()

const storageKeys = (photos: DraftPhoto[]): string[] => photos.flatMap(({ uploaded }) => uploaded?.storage_key ?? [])

/** The photo part of an edit, added to what an unsent edit of the same car had changed. */
const photoEdits = (start: Start, photos: DraftPhoto[]): VehicleEdits['photos'] => {
  const { before = storageKeys(start.photos), withdrawn = [] } = start.edits?.photos ?? {}
  const kept = storageKeys(photos)
  const takenOut = storageKeys(start.photos).filter((key) => !kept.includes(key) && !before.includes(key))
  return { before, withdrawn: [...withdrawn, ...takenOut] }
}

interface Props {
  vehicle?: Vehicle
  tradeIn?: TradeIn
  entry?: OutboxEntry<VehicleDraft>
}

/** The form for a new car, a trade-in, a car's edit, or a draft that waits in the outbox. */
const VehicleEditor = ({ vehicle, tradeIn, entry }: Props): ReactElement => {
  const navigation = useNavigation<Navigation>()
  const [start] = useState<Start>(() => entry?.payload ?? (tradeIn ? startFromTradeIn(tradeIn) : startFrom(vehicle)))
  const form = useZodForm(schemaFor(start.edits && start.fields.year), { defaultValues: start.fields })
  const { isDirty, errors } = form.formState
  const priceBefore = start.edits?.priceBefore
  const [priceAnswer, setPriceAnswer] = useState(start.edits?.priceChange)
  const draftPhotos = useDraftPhotos(start.photos)
  const photosChanged = order(draftPhotos.photos) !== order(start.photos)
  const allowLeaving = useLeaveGuard(isDirty || photosChanged)

  const showPending = (): void => {
    toast(t('common.savedOnDevice'))
    allowLeaving()
    openTab('Stock')
  }

  const showSaved = (saved: Vehicle): void => {
    setCached(vehicleApi.read, { params: { id: saved.id } }, () => saved)
    allowLeaving()
    navigation.popTo('Vehicle', { id: saved.id })
  }

  const save = form.submit(async (fields, edited) => {
    const { photos } = draftPhotos
    const edits = start.edits && {
      id: start.edits.id,
      priceBefore,
      priceChange: priceBefore && priceChangeOf(priceBefore, fields.price_cents, priceAnswer),
      changed: [...start.edits.changed, ...(Object.keys(edited) as (keyof NewVehicle)[])],
      photos: photosChanged ? photoEdits(start, photos) : start.edits.photos,
    }
    const draft: VehicleDraft = { ...start, title: vehicleTitle(fields), fields, photos, edits }
    if (entry) {
      // The outbox sends it once this form has closed.
      vehicleOutbox.replace(entry.id, draft)
      return showPending()
    }
    const submitted = await vehicleOutbox.submit(draft)
    return submitted.sent ? showSaved(submitted.answer) : showPending()
  })

  const problem = errors.root?.message ?? (Object.keys(errors).length > 0 ? t('stock.checkFields') : null)
  const footer = (
    <>
      {problem && <Banner tone="danger" message={problem} />}
      <Button label={t('common.save')} disabled={draftPhotos.adding} onPress={save} />
    </>
  )
  return (
    <Screen title={t(start.edits ? 'stock.edit' : 'stock.add')} width="form" footer={footer}>
      {entry?.refusal && <Banner tone="danger" title={t('stock.notAccepted')} message={entry.refusal.message} />}
      {tradeIn && <Banner title={tradeIn.title} message={t('appraisals.stockHint')} />}
      <PhotoEditor draft={draftPhotos} />
      <VehicleInputs
        control={form.control}
        underPrice={
          priceBefore && (
            <PriceChangeField
              control={form.control}
              before={priceBefore}
              answer={priceAnswer}
              onAnswer={setPriceAnswer}
            />
          )
        }
      />
    </Screen>
  )
}

export default VehicleEditor
