import type { Media } from '@forecourt/contract'
import { megabytes, PHOTO_LIMITS } from '@forecourt/rules'
import { useEffect, useState } from 'react'
import { useSite } from '@/context/site'
import forms from '@/lang/forms'
import type { ApiError } from '@/services/api'
import * as AppraisalService from '@/services/AppraisalService'
import * as MemoryService from '@/services/MemoryService'
import { randomId } from '@/utils/randomId'

export const PHOTO_TYPES = ['image/jpeg', 'image/png']

const DRAFT = 'photos'
const { count, bytes } = PHOTO_LIMITS.appraisal

export interface Photo {
  id: string
  name: string
  state: 'waiting' | 'sent' | 'failed'
  /** Until it is sent. */
  file?: File
  media?: Media
}

export interface Photos {
  photos: Photo[]
  /** Why some files were not taken. */
  refusals: string[]
  add: (files: File[]) => void
  retry: (id: string) => void
  remove: (id: string) => void
  clear: () => void
}

/**
 * The photos of a car on offer.
 * They go up one at a time as soon as they are picked, and those that did outlive a reload.
 */
export const usePhotos = (): Photos => {
  const site = useSite()
  const { t, store } = site
  const [photos, setPhotos] = useState(() => MemoryService.recall<Photo[]>(site, DRAFT) ?? [])
  const [refusals, setRefusals] = useState<string[]>([])

  useEffect(
    () =>
      MemoryService.keep(
        site,
        DRAFT,
        photos.filter(({ state }) => state === 'sent'),
      ),
    [site, photos],
  )

  const next = photos.find(({ state }) => state === 'waiting')
  useEffect(() => {
    if (next?.file) {
      const replaceWith = (...after: Photo[]): void =>
        setPhotos((all) => all.flatMap((photo) => (photo === next ? after : photo)))
      AppraisalService.uploadPhoto(store, next.file).then(
        (media) => replaceWith({ id: next.id, name: next.name, state: 'sent', media }),
        (error: ApiError) => {
          if (error.isPassing) {
            replaceWith({ ...next, state: 'failed' })
          } else {
            replaceWith()
            setRefusals((earlier) => [...new Set([...earlier, error.message])])
          }
        },
      )
    }
  }, [store, next])

  const faultOf = ({ name, type, size }: File): string | false =>
    PHOTO_TYPES.includes(type)
      ? size > bytes && t(forms.tooLarge, { file: name, size: megabytes(bytes) })
      : t(forms.wrongType, { file: name })

  const add = (files: File[]): void => {
    const fitting = files.filter((file) => !faultOf(file))
    const room = count - photos.length
    const tooMany = fitting.splice(room).map(({ name }) => name)
    const overLimit = tooMany.length > 0 && t(forms.tooMany, { count, files: tooMany.join(', ') })
    setRefusals([...files.map(faultOf), overLimit].filter((fault) => fault !== false))
    setPhotos((all) => [
      ...all,
      ...fitting.map((file): Photo => ({ id: randomId(), name: file.name, state: 'waiting', file })),
    ])
  }

  const remove = (id: string): void => {
    setRefusals([])
    setPhotos((all) => all.filter((photo) => photo.id !== id))
  }

  // To the back of the queue, so that it does not displace the photo that is on its way.
  const retry = (id: string): void =>
    setPhotos((all) => [
      ...all.filter((photo) => photo.id !== id),
      ...all.filter((photo) => photo.id === id).map((photo): Photo => ({ ...photo, state: 'waiting' })),
    ])

  return { photos, refusals, add, retry, remove, clear: () => setPhotos([]) }
}
