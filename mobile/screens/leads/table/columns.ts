import type { LeadSort } from '@forecourt/contract'
import { StyleSheet } from 'react-native'
import { sizes, space } from '@/config/theme'

/** The table's order; none is the list's usual one. */
export interface Sorting {
  sort?: LeadSort
  descending?: 'true'
}

/** The widths that the table's head and rows share. */
export const columns = StyleSheet.create({
  control: { width: sizes.touch, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 3 },
  stage: { flex: 2 },
  car: { flex: 3 },
  value: { flex: 2 },
  due: { flex: 3 },
  quiet: { flex: 2.5 },
  seller: { flex: 2 },
})
