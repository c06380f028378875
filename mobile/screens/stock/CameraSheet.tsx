import { PHOTO_LIMITS } from '@forecourt/rules'
import { CameraView } from 'expo-camera'
import { type ReactElement, useRef, useState } from 'react'
import { Button, Row, Sheet } from '@/components/kit'
import { t } from '@/lang/i18n'
import { toastError } from '@/utils/toast'
import type { DraftPhotos } from './useDraftPhotos'

/** Stays open for a whole walk around the car. */
const CameraSheet = ({ draft, onClose }: { draft: DraftPhotos; onClose: () => void }): ReactElement => {
  const camera = useRef<CameraView>(null)
  const [ready, setReady] = useState(false)
  const count = draft.photos.length
  const failed = (): void => toastError(t('stock.cameraFailed'))

  const shoot = async (): Promise<void> => {
    const picture = await camera.current?.takePictureAsync({ imageType: 'jpg' }).catch(failed)
    if (picture) {
      await draft.add([{ uri: picture.uri, name: `photo-${count + 1}.jpg` }])
    }
  }
  const footer = (
    <Row>
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
      <Button flex icon="camera" label={t('stock.takePhoto')} disabled={!ready || draft.room === 0} onPress={shoot} />
    </Row>
  )

  return (
    <Sheet
      visible
      scroll={false}
      title={t('stock.photos', { count, limit: PHOTO_LIMITS.vehicle.count })}
      onClose={onClose}
      footer={footer}
    >
      <CameraView
        ref={camera}
        facing="back"
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setReady(true)}
        onMountError={failed}
        style={{ flex: 1 }}
      />
    </Sheet>
  )
}

export default CameraSheet
