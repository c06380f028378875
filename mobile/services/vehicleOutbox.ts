import { type NewVehicle, tradeInApi, type Vehicle, vehicleApi, type VehicleChange } from '@forecourt/contract'
import { photoChangesBetween, type PriceChange } from '@forecourt/rules'
import { t } from '@/lang/i18n'
import { useOutboxStore } from '@/stores/outbox'
import type { DraftPhoto } from '@/stores/uploads'
import { dropPhoto } from '@/utils/keptPhotos'
import { call } from './api'
import { ApiError } from './ApiError'
import * as OutboxService from './OutboxService'
import * as PhotoService from './PhotoService'

export type VehicleFields = Omit<NewVehicle, 'photo_keys'>

/** The car's price when an edit began, and since when it had had it. */
export interface PriceBefore {
  cents: number
  since: string
}

/** What an edit changed. Only that is sent, so that it undoes nothing of a colleague's. */
export interface VehicleEdits {
  id: string
  changed: (keyof NewVehicle)[]
  priceBefore?: PriceBefore
  /** Decided when the edit is saved, since it may be sent hours later. */
  priceChange?: PriceChange
  photos?: {
    /** The car's photos when the edit began. */
    before: string[]
    /** Those taken out of the draft since, which an unanswered try may have added already. */
    withdrawn: string[]
  }
}

/** A new car, or an edit of one, on its way to the server. */
export interface VehicleDraft {
  /** The Idempotency-Key of its creation. */
  key: string
  title: string
  fields: VehicleFields
  photos: DraftPhoto[]
  edits?: VehicleEdits
  /** The trade-in that this new car is. */
  tradeInId?: string
  /** A creation that may have arrived. It is repeated as it was, and later changes follow as an edit. */
  firstSent?: NewVehicle
}

const changeOf = ({ changed, priceChange, photos }: VehicleEdits, body: NewVehicle): VehicleChange => {
  const edited = Object.fromEntries(changed.map((field) => [field, body[field]]))
  const fields: VehicleChange = { ...edited, price_change: priceChange }
  if (!photos) {
    return fields
  }
  const { remove = [], ...others } = photoChangesBetween(photos.before, body.photo_keys ?? [])
  return { ...fields, photo_changes: { ...others, remove: [...remove, ...photos.withdrawn] } }
}

const sendEdits = (edits: VehicleEdits, body: NewVehicle): Promise<Vehicle> =>
  call(vehicleApi.change, { params: { id: edits.id }, body: changeOf(edits, body) })

const create = async (draft: VehicleDraft, body: NewVehicle, save: (draft: VehicleDraft) => void): Promise<Vehicle> => {
  const firstSent = draft.firstSent ?? body
  save({ ...draft, firstSent })
  const vehicle = await call(
    vehicleApi.create,
    { body: { ...firstSent, trade_in_id: draft.tradeInId } },
    { key: draft.key },
  ).catch((error: ApiError) => {
    if (!error.isPassing) {
      save({ ...draft, firstSent: undefined })
    }
    throw error
  })
  if (JSON.stringify(firstSent) === JSON.stringify(body)) {
    return vehicle
  }
  const fields = Object.keys(draft.fields) as (keyof VehicleFields)[]
  const changed = fields.filter((field) => body[field] !== firstSent[field])
  const photos = { before: firstSent.photo_keys ?? [], withdrawn: [] }
  return sendEdits({ id: vehicle.id, changed, priceChange: 'correction', photos }, body)
}

/** Uploads a draft's photos and writes the car. `save` hears each step, so that another try goes on from there. */
const sendDraft = async (original: VehicleDraft, save: (draft: VehicleDraft) => void): Promise<Vehicle> => {
  let draft = original
  const photo_keys: string[] = []
  for (const [place, photo] of original.photos.entries()) {
    const sent = await PhotoService.send(photo)
    photo_keys.push(sent.uploaded.storage_key)
    draft = { ...draft, photos: draft.photos.map((held, at) => (at === place ? sent : held)) }
    save(draft)
  }
  const body = { ...draft.fields, photo_keys }
  return draft.edits ? sendEdits(draft.edits, body) : create(draft, body, save)
}

/** Whether any member's unsent work needs a kept photo. */
export const isPhotoQueued = (photoId: string): boolean =>
  useOutboxStore
    .getState()
    .entries.some(
      ({ kind, payload }) =>
        kind === vehicleOutbox.name && (payload as VehicleDraft).photos.some(({ id }) => id === photoId),
    )

/** The entries that are open in the form or being sent. An entry is never both, or the form's changes would be lost. */
const locked = new Set<string>()

/** Locks an entry and answers how to unlock it; null when it is locked already. */
export const lockDraft = (entryId: string): (() => void) | null => {
  if (locked.has(entryId)) {
    return null
  }
  locked.add(entryId)
  return () => locked.delete(entryId)
}

export const vehicleOutbox = OutboxService.define<VehicleDraft, Vehicle>('vehicle', {
  describe: ({ title }) => title,
  send: async (draft, { id, save }) => {
    const unlock = lockDraft(id)
    if (!unlock) {
      // It is open in the form, so it waits as it would for a connection.
      throw new ApiError({ code: 'offline', message: t('common.pending') })
    }
    try {
      return await sendDraft(draft, save)
    } catch (error) {
      unlock()
      throw error
    }
  },
  release: ({ photos }) => Promise.all(photos.map(({ id }) => dropPhoto(id))),
  refreshes: [vehicleApi, tradeInApi],
})
