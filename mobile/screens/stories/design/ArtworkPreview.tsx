import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native'
import { SvgXml } from 'react-native-svg'
import { Text } from '@/components/kit'
import { colors, radius, space } from '@/config/theme'
import { t } from '@/lang/i18n'

export const STORY_SHAPE = 9 / 16
/** In the picture's own pixels. */
export const STORY_WIDTH = 1080
/** Separates a pale design from the page. */
export const STORY_EDGE = `0 0 0 1px ${colors.border}`

interface Props {
  svg: string | undefined
  width: number
  /** `svg` is of an earlier design, and the next is on its way. */
  loading?: boolean
  /** Why there is no picture, or why the one that shows is out of date. */
  problem?: string
  /** Drawn over the artwork. */
  children?: ReactNode
}

/** Holds the last drawing until the photos of the next have arrived, so that no change shows an empty frame. */
const useOnceLoaded = (svg: string | undefined): string | undefined => {
  const [loaded, setLoaded] = useState<string>()
  useEffect(() => {
    let wanted = true
    if (svg) {
      const photos = svg.match(/(?<=href=")http[^"]+/g) ?? []
      void Promise.allSettled(photos.map((url) => Image.prefetch(url))).then(() => wanted && setLoaded(svg))
    }
    return () => {
      wanted = false
    }
  }, [svg])
  return loaded
}

/** A Story's artwork, drawn from the same source as the picture that is posted. */
const ArtworkPreview = ({ svg, width, loading, problem, children }: Props): ReactElement => {
  const shown = useOnceLoaded(svg)
  const height = width / STORY_SHAPE

  return (
    <View
      role="img"
      aria-label={problem ?? t('design.preview')}
      aria-busy={!problem && (loading || !shown || shown !== svg)}
      testID="story-preview"
      style={[styles.frame, { width, height }]}
    >
      {shown ? (
        <SvgXml xml={shown} width={width} height={height} />
      ) : (
        !problem && <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      {children}
      {Boolean(problem) && (
        <View style={styles.veil}>
          <Text center color="onAccent">
            {problem}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.divider,
    boxShadow: STORY_EDGE,
  },
  veil: { position: 'absolute', left: 0, right: 0, padding: space.md, backgroundColor: colors.inverse },
})

export default ArtworkPreview
