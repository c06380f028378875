import { type ReactElement, useMemo, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import ReorderableList from 'react-native-reorderable-list'
import { useShallow } from 'zustand/react/shallow'
import { Banner, MenuSheet, Section, Stack, Text } from '@/components/kit'
import { useSaving } from '@/hooks/useSaving'
import { useScrollLock } from '@/hooks/useScrollLock'
import { t } from '@/lang/i18n'
import { useUploads } from '@/stores/uploads'
import PhotoSources from './PhotoSources'
import PhotoTile, { HOLD_MS } from './PhotoTile'
import { stripPan } from './stripPan'
import type { DraftPhotos } from './useDraftPhotos'

/**
 * The share of the strip, at each end, in which a dragged photo scrolls it. The usual tenth is narrower than a thumb.
 */
const SCROLLING_EDGE = 0.25
/** In a browser, a photo that is dragged past the end would lengthen the strip for ever. */
const ENDS_AT_LAST_PHOTO = { overflow: 'hidden' } as const

/** The form's photos: add, reorder, retry and remove. */
const PhotoEditor = ({ draft }: { draft: DraftPhotos }): ReactElement => {
  const { photos, move, remove, upload } = draft
  const failures = useUploads(useShallow((uploads) => photos.map(({ id }) => uploads[id]?.failure)))
  const waiting = photos.filter((_, place) => failures[place]?.passing)
  const cause = failures.find((failure) => failure?.passing)?.message
  const saving = useSaving()
  const [place, setPlace] = useState(-1)
  const chosen = photos[place]
  // It starts just after the hold, so that until then the strip and the page scroll.
  const pan = useMemo(() => stripPan().activateAfterLongPress(HOLD_MS + 20), [])
  const dragging = useSharedValue(false)
  useScrollLock(() => dragging.get())
  const markDragging = (under: boolean) => (): void => {
    'worklet'
    dragging.set(under)
  }

  return (
    <Section title={t('stock.photos', { count: photos.length, limit: photos.length + draft.room })}>
      <Stack gap="sm" style={saving && { pointerEvents: 'none' }}>
        {photos.length > 0 && (
          <ReorderableList
            contentContainerStyle={ENDS_AT_LAST_PHOTO}
            horizontal
            data={photos}
            keyExtractor={({ id }) => id}
            autoscrollThreshold={SCROLLING_EDGE}
            autoscrollActivationDelta={0}
            panGesture={pan}
            onDragStart={markDragging(true)}
            onDragEnd={markDragging(false)}
            onReorder={({ from, to }) => move(from, to)}
            renderItem={({ item, index }) => <PhotoTile photo={item} place={index} onPress={() => setPlace(index)} />}
          />
        )}
        {photos.length > 1 && <Text variant="caption">{t('stock.reorderHint')}</Text>}
        {photos.map(
          ({ id }, at) =>
            failures[at]?.passing === false && (
              <Banner
                key={id}
                tone="danger"
                message={failures[at].message}
                action={{ label: t('common.remove'), onPress: () => remove(id) }}
              />
            ),
        )}
        {waiting.length > 0 && (
          <Banner
            tone="warning"
            title={t('stock.photosWaiting', { count: waiting.length })}
            message={cause}
            action={{ label: t('common.retry'), onPress: () => waiting.forEach(upload) }}
          />
        )}
        <PhotoSources draft={draft} />
      </Stack>
      <MenuSheet
        visible={Boolean(chosen)}
        title={t('stock.photo', { place: place + 1 })}
        onClose={() => setPlace(-1)}
        items={[
          place > 0 && { icon: 'star-outline', label: t('stock.makeCover'), onPress: () => move(place, 0) },
          place > 1 && { icon: 'arrow-left', label: t('stock.moveEarlier'), onPress: () => move(place, place - 1) },
          place < photos.length - 1 && {
            icon: 'arrow-right',
            label: t('stock.moveLater'),
            onPress: () => move(place, place + 1),
          },
          chosen && {
            icon: 'trash-can-outline',
            label: t('common.remove'),
            danger: true,
            onPress: () => remove(chosen.id),
          },
        ]}
      />
    </Section>
  )
}

export default PhotoEditor
