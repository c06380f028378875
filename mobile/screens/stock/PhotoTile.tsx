import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useReorderableDrag } from 'react-native-reorderable-list'
import { Picture, Pill, Touchable } from '@/components/kit'
import { colors, radius, space } from '@/config/theme'
import { t } from '@/lang/i18n'
import { type DraftPhoto, useUploads } from '@/stores/uploads'
import { usePhotoUri } from './usePhotoUri'

export const HOLD_MS = 250

/** One photo of the form: its upload's progress or failure, a tap for its menu, a hold to drag it. */
const PhotoTile = ({
  photo,
  place,
  onPress,
}: {
  photo: DraftPhoto
  place: number
  onPress: () => void
}): ReactElement => {
  const upload = useUploads((uploads) => uploads[photo.id])
  const percent = Math.round((upload?.share ?? 0) * 100)
  const mark = upload?.failure ? t('stock.notUploaded') : place === 0 && t('stock.cover')
  const label = [t('stock.photo', { place: place + 1 }), mark].filter(Boolean).join(', ')
  return (
    <Touchable
      label={label}
      onPress={onPress}
      onLongPress={useReorderableDrag()}
      delayLongPress={HOLD_MS}
      style={styles.tile}
    >
      <Picture uri={usePhotoUri(photo)} width={128} style={styles.picture} />
      <View style={styles.mark}>
        {mark && <Pill label={mark} {...(upload?.failure && { tone: 'danger', icon: 'alert-circle-outline' })} />}
      </View>
      {upload && !upload.failure && (
        <View role="progressbar" aria-label={t('stock.uploading')} aria-valuenow={percent} style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: { marginRight: space.sm },
  // A browser would drag the picture itself.
  picture: { pointerEvents: 'none' },
  mark: { position: 'absolute', top: space.xs, left: space.xs, right: space.xs },
  track: {
    position: 'absolute',
    bottom: space.sm,
    left: space.sm,
    right: space.sm,
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  done: { height: '100%', backgroundColor: colors.brand },
})

export default PhotoTile
