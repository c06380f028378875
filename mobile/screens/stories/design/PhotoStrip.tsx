import type { Photo } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Picture, Row, Touchable } from '@/components/kit'
import { colors, radius } from '@/config/theme'
import { useSaving } from '@/hooks/useSaving'
import { t } from '@/lang/i18n'

interface Props {
  label: string
  photos: Photo[]
  /** The keys of the chosen photos. */
  chosen: string[]
  /** Several can be chosen. */
  multiple?: boolean
  onPress: (key: string) => void
}

/** A car's photos to choose from. */
const PhotoStrip = ({ label, photos, chosen, multiple, onPress }: Props): ReactElement => {
  const saving = useSaving()
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.strip}>
      <Row gap="xs" role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
        {photos.map(({ storage_key, thumb_url, position }) => (
          <Touchable
            key={storage_key}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={chosen.includes(storage_key)}
            label={t('design.photoNumber', { number: position + 1 })}
            disabled={saving}
            onPress={() => onPress(storage_key)}
            style={[styles.photo, chosen.includes(storage_key) && styles.chosen]}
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
