import { del, get, set } from 'idb-keyval'
import type { UploadFile } from '@/services/api'
import type { PickedPhoto } from './keptPhotos'

const keyOf = (id: string): string => `draft-photo.${id}`
const shown = new Map<string, string>()

/** Keeps the file as it is: a canvas would paint half of a damaged photo, where the server names the fault. */
export const keepPhoto = async (id: string, { uri }: PickedPhoto): Promise<void> =>
  set(keyOf(id), await (await fetch(uri)).blob())

/** A kept photo, to upload; null when it is gone. */
export const keptFile = async (id: string, name: string): Promise<UploadFile | null> => {
  const blob = await get<Blob>(keyOf(id))
  return blob ? new File([blob], name, { type: blob.type }) : null
}

/** A kept photo, to show. */
export const keptUri = async (id: string): Promise<string | null> => {
  const blob = await get<Blob>(keyOf(id))
  if (blob && !shown.has(id)) {
    shown.set(id, URL.createObjectURL(blob))
  }
  return shown.get(id) ?? null
}

/** Another tab may have a form open, so a browser sweeps nothing. */
export const sweepPhotos = (_isWanted: (id: string) => boolean): void => {}

/** Deletes a kept photo. */
export const dropPhoto = (id: string): Promise<void> => {
  URL.revokeObjectURL(shown.get(id) ?? '')
  shown.delete(id)
  return del(keyOf(id))
}
