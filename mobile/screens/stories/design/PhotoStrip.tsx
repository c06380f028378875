import type { Vehicle } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Picture, Row, Touchable } from '@/components/kit'
import { colors, radius } from '@/config/theme'
import { t } from '@/lang/i18n'

interface Props {
  photos: Vehicle['photos']
  /** With null, or a photo that is gone, the first one is used. */
  value: string | null
  onChange: (key: string) => void
}

/** The car's photos, of which a Story shows one. */
const PhotoStrip = ({ photos, value, onChange }: Props): ReactElement => {
  const chosen = Math.max(
    0,
    photos.findIndex(({ storage_key }) => storage_key === value),
  )
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.strip}>
      <Row gap="xs" role="radiogroup" aria-label={t('stories.photo')}>
        {photos.map(({ storage_key, thumb_url }, place) => (
          <Touchable
            key={storage_key}
            role="radio"
            aria-checked={place === chosen}
            label={t('stories.photoNumber', { number: place + 1 })}
            onPress={() => onChange(storage_key)}
            style={[styles.photo, place === chosen && styles.chosen]}
          >
            <Picture uri={thumb_url} width={72} />
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  photo: { padding: 2, borderWidth: 2, borderColor: colors.clear, borderRadius: radius.md },
  chosen: { borderColor: colors.accent },
})

export default PhotoStrip
