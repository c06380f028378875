import { Camera } from 'expo-camera'
import * as ImagePicker from 'expo-image-picker'
import { type ReactElement, useState } from 'react'
import { Linking } from 'react-native'
import { Banner, Button, Row } from '@/components/kit'
import { IS_WEB } from '@/config/env.config'
import { t } from '@/lang/i18n'
import CameraSheet from './CameraSheet'
import type { DraftPhotos } from './useDraftPhotos'

/** The camera and the library, with the reason and the way to settings when either is denied. */
const PhotoSources = ({ draft }: { draft: DraftPhotos }): ReactElement => {
  const [shooting, setShooting] = useState(false)
  const [denied, setDenied] = useState<'stock.cameraDenied' | 'stock.libraryDenied' | null>(null)

  const openCamera = async (): Promise<void> => {
    const { granted } = await Camera.requestCameraPermissionsAsync()
    setDenied(granted ? null : 'stock.cameraDenied')
    setShooting(granted)
  }

  // The system's picker needs no permission, so a denial is only explained once the picker has failed.
  const explainFailure = async (error: unknown): Promise<null> => {
    const { granted } = await ImagePicker.getMediaLibraryPermissionsAsync()
    if (granted) {
      throw error
    }
    setDenied('stock.libraryDenied')
    return null
  }

  const openLibrary = async (): Promise<void> => {
    setDenied(null)
    const picked = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: draft.room,
    }).catch(explainFailure)
    await draft.add((picked?.assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? 'photo.jpg' })))
  }

  return (
    <>
      <Row>
        <Button
          flex
          small
          variant="secondary"
          icon="camera-outline"
          label={t('stock.camera')}
          disabled={draft.room === 0 || draft.adding}
          onPress={openCamera}
        />
        <Button
          flex
          small
          variant="secondary"
          icon="image-multiple-outline"
          label={t('stock.library')}
          disabled={draft.room === 0}
          onPress={openLibrary}
        />
      </Row>
      {denied && (
        <Banner
          tone="warning"
          message={t(denied)}
          action={!IS_WEB && { label: t('stock.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      {shooting && <CameraSheet draft={draft} onClose={() => setShooting(false)} />}
    </>
  )
}

export default PhotoSources
