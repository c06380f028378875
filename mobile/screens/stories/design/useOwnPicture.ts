import { launchImageLibraryAsync } from 'expo-image-picker'
import { nanoid } from 'nanoid'
import { useEffect, useState } from 'react'
import { t } from '@/lang/i18n'
import * as PhotoService from '@/services/PhotoService'
import { type DraftPhoto, useUploads } from '@/stores/uploads'
import { dropPhoto, keepPhoto } from '@/utils/keptPhotos'
import { toastError } from '@/utils/toast'

export interface OwnPicture {
  choose: () => Promise<void>
  uploading: boolean
  /** Why the last upload failed. */
  failure: string | undefined
  /** Given when the same file may get through on another try. */
  retry: (() => Promise<void>) | undefined
}

/** Picks and uploads a picture. A file that fails changes nothing, and is kept for another try. */
export const useOwnPicture = (onUploaded: (key: string) => void): OwnPicture => {
  const [pending, setPending] = useState<DraftPhoto>()
  const failure = useUploads((uploads) => pending && uploads[pending.id]?.failure)
  useEffect(() => () => void (pending && dropPhoto(pending.id)), [pending])

  const send = async (photo: DraftPhoto): Promise<void> => {
    // The failure is read from the store of uploads.
    const sent = await PhotoService.send(photo).catch(() => null)
    if (sent) {
      onUploaded(sent.uploaded.storage_key)
      setPending(undefined)
    }
  }

  const choose = async (): Promise<void> => {
    const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? []
    if (asset) {
      const photo = { id: nanoid(), name: asset.fileName ?? 'picture.jpg' }
      await keepPhoto(photo.id, { uri: asset.uri, name: photo.name })
      setPending(photo)
      await send(photo)
    }
  }

  return {
    choose: () => choose().catch(() => toastError(t('design.unreadablePicture'))),
    uploading: pending !== undefined && !failure,
    failure: failure?.message,
    retry: pending && failure?.passing ? () => send(pending) : undefined,
  }
}
