import { type NewVehicle, type Vehicle, vehicleApi } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import { useOutboxStore } from '@/stores/outbox'
import type { DraftPhoto } from '@/stores/uploads'
import { dropPhoto } from '@/utils/keptPhotos'
import { call } from './api'
import { ApiError } from './ApiError'
import * as OutboxService from './OutboxService'
import * as PhotoService from './PhotoService'

export type VehicleFields = Omit<NewVehicle, 'photo_keys'>

/** A new car, or an edit of one, on its way to the server. */
export interface VehicleDraft {
  /** The Idempotency-Key of its creation, whether the form or the outbox sends it. */
  key: string
  title: string
  fields: VehicleFields
  photos: DraftPhoto[]
  /** An edit sends only what was changed, so that it undoes nothing of a colleague's. */
  edits?: { id: string; changed: (keyof NewVehicle)[] }
  /** A creation that may have arrived. It is repeated as it was, and later changes follow as an edit. */
  firstSent?: NewVehicle
}

const create = async (draft: VehicleDraft, body: NewVehicle, save: (draft: VehicleDraft) => void): Promise<Vehicle> => {
  const firstSent = draft.firstSent ?? body
  save({ ...draft, firstSent })
  const vehicle = await call(vehicleApi.create, { body: firstSent }, { key: draft.key }).catch((error: ApiError) => {
    if (!error.isPassing) {
      save({ ...draft, firstSent: undefined })
    }
    throw error
  })
  return JSON.stringify(firstSent) === JSON.stringify(body)
    ? vehicle
    : call(vehicleApi.change, { params: { id: vehicle.id }, body })
}

/** Uploads a draft's photos and writes the car. `save` hears each step, so that another try goes on from there. */
export const sendDraft = async (original: VehicleDraft, save: (draft: VehicleDraft) => void): Promise<Vehicle> => {
  let draft = original
  const photo_keys: string[] = []
  for (const [place, photo] of original.photos.entries()) {
    const sent = await PhotoService.send(photo)
    photo_keys.push(sent.uploaded.storage_key)
    draft = { ...draft, photos: draft.photos.map((held, at) => (at === place ? sent : held)) }
    save(draft)
  }
  const body = { ...draft.fields, photo_keys }
  if (!draft.edits) {
    return create(draft, body, save)
  }
  const { id, changed } = draft.edits
  return call(vehicleApi.change, {
    params: { id },
    body: Object.fromEntries(changed.map((field) => [field, body[field]])),
  })
}

/** Whether any member's unsent work needs a kept photo. */
export const isPhotoQueued = (photoId: string): boolean =>
  useOutboxStore
    .getState()
    .entries.some(
      ({ kind, payload }) =>
        kind === vehicleOutbox.name && (payload as VehicleDraft).photos.some(({ id }) => id === photoId),
    )

/** The entries that the form or the outbox has in hand. Neither may take the other's. */
const inHand = new Set<string>()

/** Takes an entry in hand and answers how to let it go; null when it is taken. */
export const takeDraft = (entryId: string): (() => void) | null => {
  if (inHand.has(entryId)) {
    return null
  }
  inHand.add(entryId)
  return () => inHand.delete(entryId)
}

export const vehicleOutbox = OutboxService.define<VehicleDraft>('vehicle', {
  describe: ({ title }) => title,
  send: async (draft, { id, save }) => {
    const letGo = takeDraft(id)
    if (!letGo) {
      // It is open in the form, so it waits as it would for a connection.
      throw new ApiError({ code: 'offline', message: t('common.pending') })
    }
    await sendDraft(draft, save).catch((error: unknown) => {
      letGo()
      throw error
    })
  },
  release: ({ photos }) => Promise.all(photos.map(({ id }) => dropPhoto(id))),
  refreshes: [vehicleApi],
})
