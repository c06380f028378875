import { type Media, mediaApi } from '@forecourt/contract'
import { textColorOn } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, Field, Picture, Row, Text, Touchable } from '@/components/kit'
import { brandColors, colors, radius, sizes, space } from '@/config/theme'
import { t } from '@/lang/i18n'
import { upload } from '@/services/api'
import { pickLogo } from '@/utils/pickLogo'

interface Props {
  name: string
  /** A valid colour, even while another is half typed. */
  color: string
  logoUrl: string | null
  onColor: (color: string) => void
  onLogo: (logo: Media | null) => void
}

/** The logo and the colour, with a sample of how they look together. */
const BrandEditor = ({ name, color, logoUrl, onColor, onLogo }: Props): ReactElement => {
  const chooseLogo = async (): Promise<void> => {
    const file = await pickLogo()
    if (file) {
      onLogo(await upload(mediaApi.upload, file, { query: { use: 'logo' } }))
    }
  }
  return (
    <>
      <Row gap="md" padding="md" style={[styles.sample, { backgroundColor: color }]}>
        <Picture
          uri={logoUrl}
          label={t('settings.logo')}
          icon="storefront-outline"
          fit="contain"
          width={64}
          height={64}
          style={styles.logo}
        />
        <Text variant="title" flex numberOfLines={2} style={{ color: textColorOn(color) }}>
          {name}
        </Text>
      </Row>
      <Row>
        <Button
          small
          flex
          variant="secondary"
          icon="image-outline"
          label={t(logoUrl ? 'settings.changeLogo' : 'settings.addLogo')}
          onPress={chooseLogo}
        />
        {logoUrl && (
          <Button small flex variant="dangerText" label={t('settings.removeLogo')} onPress={() => onLogo(null)} />
        )}
      </Row>
      <Field label={t('settings.color')}>
        <Row wrap gap="xs" role="radiogroup" aria-label={t('settings.color')}>
          {Object.entries(brandColors).map(([key, swatch]) => (
            <Touchable
              key={key}
              role="radio"
              aria-checked={swatch === color}
              label={t(`settings.${key as keyof typeof brandColors}`)}
              onPress={() => onColor(swatch)}
              style={[styles.ring, swatch === color && styles.chosen]}
            >
              <View style={[styles.swatch, { backgroundColor: swatch }]} />
            </Touchable>
          ))}
        </Row>
      </Field>
    </>
  )
}

const styles = StyleSheet.create({
  sample: { borderRadius: radius.md },
  logo: { backgroundColor: colors.card },
  ring: {
    width: sizes.touch,
    height: sizes.touch,
    padding: space.xs - 1,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.text },
  swatch: { flex: 1, borderRadius: radius.pill },
})

export default BrandEditor
