import { Image } from 'expo-image'
import { type ReactElement, useState } from 'react'
import { type DimensionValue, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { colors, radius } from '@/config/theme'
import { useOnline } from '@/hooks/useOnline'
import Icon, { type IconName } from './Icon'

interface Props {
  uri: string | null | undefined
  /** A smaller copy that a list may have kept, for when `uri` cannot be reached. */
  smallUri?: string | null
  /** What it shows. Leave it out when the text beside it says so. */
  label?: string
  width?: DimensionValue
  height?: DimensionValue
  aspectRatio?: number
  fit?: 'cover' | 'contain'
  /** Shown when there is no picture. */
  icon?: IconName
  style?: StyleProp<ViewStyle>
}

/** A picture, kept on the device once seen. */
const Picture = ({
  uri,
  smallUri,
  label,
  width = '100%',
  height,
  aspectRatio = 4 / 3,
  fit = 'cover',
  icon = 'car-side',
  style,
}: Props): ReactElement => {
  // It is tried again when the connection comes back.
  const attempt = `${useOnline()} ${uri}`
  const [failed, setFailed] = useState<string>()
  const shown = failed === attempt ? smallUri : uri
  return (
    <View style={[styles.frame, height === undefined ? { width, aspectRatio } : { width, height }, style]}>
      {shown ? (
        <Image
          source={{ uri: shown }}
          recyclingKey={shown}
          accessibilityLabel={label ?? ''}
          accessible={Boolean(label)}
          contentFit={fit}
          // A browser's own dragging of the picture would break off the drag of its card.
          draggable={false}
          style={StyleSheet.absoluteFill}
          onError={() => setFailed(attempt)}
        />
      ) : (
        <Icon name={icon} size={28} color="inputBorder" />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.divider,
  },
})

export default Picture
