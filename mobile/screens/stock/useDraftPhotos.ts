import { PHOTO_LIMITS } from '@forecourt/rules'
import { nanoid } from 'nanoid'
import { useCallback, useEffect, useRef, useState } from 'react'
import { reorderItems } from 'react-native-reorderable-list'
import { t } from '@/lang/i18n'
import * as PhotoService from '@/services/PhotoService'
import { isPhotoQueued } from '@/services/vehicleOutbox'
import type { DraftPhoto } from '@/stores/uploads'
import { dropPhoto, keepPhoto, type PickedPhoto } from '@/utils/keptPhotos'
import { toast, toastError } from '@/utils/toast'

export interface DraftPhotos {
  photos: DraftPhoto[]
  /** How many more may be added. */
  room: number
  /** Picked photos are still being copied. */
  adding: boolean
  add: (picked: PickedPhoto[]) => Promise<void>
  upload: (photo: DraftPhoto) => void
  move: (from: number, to: number) => void
  remove: (id: string) => void
}

/**
 * A form's photos. Each is kept on the device as it is added and uploads at once, so that saving has little left to do.
 */
export const useDraftPhotos = (initial: DraftPhoto[], use?: DraftPhoto['use']): DraftPhotos => {
  const limit = PHOTO_LIMITS[use ?? 'vehicle'].count
  const [photos, setPhotos] = useState(initial)
  const [adding, setAdding] = useState(false)
  const seen = useRef(initial.map(({ id }) => id))
  const room = limit - photos.length

  const upload = useCallback((photo: DraftPhoto): void => {
    // A failure shows on the photo, through the uploads store.
    PhotoService.send(photo).then(
      (sent) => setPhotos((held) => held.map((one) => (one.id === sent.id ? sent : one))),
      () => undefined,
    )
  }, [])

  useEffect(() => {
    initial.filter(({ uploaded }) => !uploaded).forEach(upload)
    const ids = seen.current
    return () => ids.filter((id) => !isPhotoQueued(id)).forEach((id) => void dropPhoto(id))
  }, [initial, upload])

  const add = async (picked: PickedPhoto[]): Promise<void> => {
    if (picked.length > room) {
      toastError(t('stock.tooManyPhotos', { limit }))
    }
    setAdding(true)
    for (const one of picked.slice(0, room)) {
      const photo = { id: nanoid(), name: one.name, use }
      try {
        await keepPhoto(photo.id, one)
        seen.current.push(photo.id)
        setPhotos((held) => [...held, photo])
        upload(photo)
      } catch {
        toastError(t('stock.unreadablePhoto', { file: one.name }))
      }
    }
    setAdding(false)
  }

  const remove = (id: string): void => {
    const place = photos.findIndex((photo) => photo.id === id)
    const removed = photos.slice(place, place + 1)
    setPhotos((held) => held.filter((photo) => photo.id !== id))
    const undo = (): void =>
      setPhotos((held) => (held.length < limit ? [...held.slice(0, place), ...removed, ...held.slice(place)] : held))
    toast(t('stock.photoRemoved'), { label: t('common.undo'), onPress: undo })
  }

  return {
    photos,
    room,
    adding,
    add,
    upload,
    move: (from, to) => setPhotos((held) => reorderItems(held, from, to)),
    remove,
  }
}
