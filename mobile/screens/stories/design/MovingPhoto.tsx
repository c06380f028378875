import { OVER_PHOTO_LAYER, type StoryPreview } from '@forecourt/contract'
import { type Framing, placePhoto } from '@forecourt/rules'
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { SvgXml } from 'react-native-svg'
import { colors } from '@/config/theme'

/** A preview with only what is drawn over its main photo. */
const overPhoto = (svg: string): string => {
  const opening = svg.slice(0, svg.indexOf('>') + 1)
  return opening + svg.slice(svg.indexOf(`<g id="${OVER_PHOTO_LAYER}">`))
}

interface Props {
  preview: StoryPreview
  framing: Framing
  /** Points on the screen for each pixel of the picture. */
  scale: number
  /** It stays mounted while hidden, so that the photo is ready when a finger first moves. */
  visible: boolean
}

/** Lies over a preview and shows its photo in another framing, until the server has drawn that. */
const MovingPhoto = ({ preview: { svg, photo }, framing, scale, visible }: Props): ReactElement => {
  const onScreen = ({ x, y, width, height }: typeof photo.frame): ViewStyle => ({
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  })
  return (
    <View aria-hidden style={[styles.cover, !visible && styles.hidden]}>
      <View style={[onScreen(photo.frame), styles.frame]}>
        <View style={onScreen(placePhoto(photo, photo.frame, framing))}>
          <Image
            source={{ uri: photo.url }}
            contentFit="fill"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
      <View style={styles.cover}>
        <SvgXml xml={overPhoto(svg)} width="100%" height="100%" />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  hidden: { opacity: 0 },
  frame: { overflow: 'hidden', backgroundColor: colors.inverse },
})

export default MovingPhoto
