import { type ReactElement, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import type Svg from 'react-native-svg'

/** Enough pixels to stay sharp on paper. */
const SIZE = 700

interface Props {
  link: string
  onDrawn: (dataUri: string) => void
}

/**
 * Turns a link into a picture of its QR code. Android only draws what is on screen, so place it under something else.
 */
const QrPicture = ({ link, onDrawn }: Props): ReactElement => {
  const svg = useRef<Svg>(null)
  const capture = (): void => svg.current?.toDataURL((png) => onDrawn(`data:image/png;base64,${png}`))
  return (
    <View key={link} aria-hidden style={styles.behind} onLayout={capture}>
      <QRCode value={link} size={SIZE} getRef={(drawn) => (svg.current = drawn)} />
    </View>
  )
}

const styles = StyleSheet.create({ behind: { position: 'absolute', width: SIZE, height: SIZE } })

export default QrPicture
