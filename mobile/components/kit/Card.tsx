import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { colors, radius, space, type Space, type Tone, tones } from '@/config/theme'
import Divider from './Divider'
import Touchable from './Touchable'

interface Props {
  children: ReactNode
  /**
   * Makes the whole card one button, so it must hold no other: for that, put a ListRow with `right` in a flush card.
   */
  onPress?: () => void
  label?: string
  /** Colours the edge, for the one card that needs attention. */
  tone?: Tone
  /** No padding, and a line between children: for ListRows. */
  flush?: boolean
  gap?: Space
  style?: StyleProp<ViewStyle>
  testID?: string
}

/** A white panel on the page. */
const Card = ({ children, onPress, label, tone, flush, gap = 'sm', style, testID }: Props): ReactElement => {
  const look = [
    styles.card,
    flush ? styles.flush : { padding: space.md, gap: space[gap] },
    tone && { borderColor: tones[tone].text },
    style,
  ]
  const content = flush
    ? Children.toArray(children).map((child, place) => (
        <Fragment key={isValidElement(child) ? child.key : place}>
          {place > 0 && <Divider />}
          {child}
        </Fragment>
      ))
    : children
  return onPress ? (
    <Touchable label={label} testID={testID} onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={look}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1, borderRadius: radius.md },
  flush: { overflow: 'hidden' },
})

export default Card
