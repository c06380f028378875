import type { Photo, StoryDesign } from '@forecourt/contract'
import { GALLERY_PHOTOS, galleryPhotosOf, mainPhotoOf } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Field } from '@/components/kit'
import { t } from '@/lang/i18n'
import PhotoStrip from './PhotoStrip'

interface Props {
  photos: Photo[]
  design: StoryDesign
  onChange: (part: Partial<StoryDesign>) => void
}

/** Which of a car's photos a Story shows: its main one, and the Gallery's smaller ones. */
const CarPhotos = ({ photos, design, onChange }: Props): ReactElement | null => {
  const keys = photos.map(({ storage_key }) => storage_key)
  const main = mainPhotoOf(keys, design.photo_key)
  const smaller = galleryPhotosOf(keys, main, design.gallery_keys)
  if (!main || photos.length < 2) {
    return null
  }

  // One too many takes the place of the earliest, and the last two cannot be taken away.
  const toggle = (key: string): void => {
    const toggled = smaller.includes(key) ? smaller.filter((other) => other !== key) : [...smaller, key]
    if (toggled.length >= GALLERY_PHOTOS.fewest - 1) {
      onChange({ gallery_keys: toggled.slice(-(GALLERY_PHOTOS.most - 1)) })
    }
  }

  return (
    <>
      <PhotoStrip
        label={t('design.photo')}
        photos={photos}
        chosen={[main]}
        onPress={(photo_key) => photo_key !== main && onChange({ photo_key, framing: null })}
      />
      {design.template === 'gallery' && photos.length > GALLERY_PHOTOS.fewest && (
        <Field label={t('design.smallerPhotos')}>
          <PhotoStrip
            multiple
            label={t('design.smallerPhotos')}
            photos={photos.filter(({ storage_key }) => storage_key !== main)}
            chosen={smaller}
            onPress={toggle}
          />
        </Field>
      )}
    </>
  )
}

export default CarPhotos
