import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, Touchable } from '@/components/kit'
import { sizes, space } from '@/config/theme'

/** A row that is ticked or not; all of it is the control. */
const CheckRow = ({
  checked,
  onChange,
  children,
}: {
  checked: boolean
  onChange: (checked: boolean) => void
  children: ReactNode
}): ReactElement => (
  <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
    <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={checked ? 'accent' : 'muted'} />
    {children}
  </Touchable>
)

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
})

export default CheckRow
