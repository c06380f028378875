import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { type DimensionValue, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { colors, radius } from '@/config/theme'
import Icon, { type IconName } from './Icon'

interface Props {
  uri: string | null | undefined
  /** What it shows. Leave it out when the text beside it says so. */
  label?: string
  width?: DimensionValue
  height?: DimensionValue
  aspectRatio?: number
  fit?: 'cover' | 'contain'
  /** Shown when there is no picture. */
  icon?: IconName
  style?: StyleProp<ViewStyle>
  testID?: string
}

/** A picture, kept on the device once seen. */
const Picture = ({ uri, label, width = '100%', height, aspectRatio = 4 / 3, fit = 'cover', icon = 'car-side', style, testID }: Props): ReactElement => (
  <View testID={testID} style={[styles.frame, height === undefined ? { width, aspectRatio } : { width, height }, style]}>
    {uri
      ? <Image source={{ uri }} recyclingKey={uri} accessibilityLabel={label ?? ''} accessible={Boolean(label)} contentFit={fit} style={StyleSheet.absoluteFill} />
      : <Icon name={icon} size={28} color="inputBorder" />}
  </View>
)

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.sm, backgroundColor: colors.divider },
})

export default Picture
