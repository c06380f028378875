import { useEffect, useState } from 'react'
import type { DraftPhoto } from '@/stores/uploads'
import { keptUri } from '@/utils/keptPhotos'

/** Where a draft's photo can be shown from: the server once it is there, else the device. */
export const usePhotoUri = (photo: DraftPhoto | undefined): string | null => {
  const [kept, setKept] = useState<string | null>(null)
  const keptId = photo?.uploaded ? undefined : photo?.id
  useEffect(() => {
    if (keptId) {
      void keptUri(keptId).then(setKept)
    }
  }, [keptId])
  return photo?.uploaded?.thumb_url ?? kept
}
