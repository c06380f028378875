import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { type ColorName, colors, radius } from '@/config/theme'

interface Props {
  /** From 0 to 1. */
  share: number
  color?: ColorName
  /** A second share of the same whole, drawn over the first. */
  wonShare?: number
  height?: number
}

/** A bar that shows a share. Screen readers skip it, so the figure must be in a text beside it. */
const Meter = ({ share, color = 'brand', wonShare = 0, height = 8 }: Props): ReactElement => (
  <View aria-hidden style={[styles.track, { height }]}>
    <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors[color] }]} />
    <View style={[styles.bar, { width: `${wonShare * 100}%`, backgroundColor: colors.success }]} />
  </View>
)

const styles = StyleSheet.create({
  track: { borderRadius: radius.sm, overflow: 'hidden', backgroundColor: colors.divider },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: radius.sm },
})

export default Meter
