import type { ReactElement } from 'react'
import { toastError } from '@/utils/toast'
import type { Actions } from './IconButton'
import ListRow from './ListRow'
import Sheet from './Sheet'

interface Props {
  visible: boolean
  onClose: () => void
  title: string
  items: Actions
}

/** A list of things to do, within the thumb's reach. It closes on a choice. */
const MenuSheet = ({ items, ...sheet }: Props): ReactElement => (
  <Sheet {...sheet} flush>
    {items
      .filter((item) => !!item)
      .map(({ label, onPress, ...row }) => (
        <ListRow
          key={label}
          {...row}
          title={label}
          right={null}
          onPress={() => {
            sheet.onClose()
            Promise.resolve(onPress()).catch(toastError)
          }}
        />
      ))}
  </Sheet>
)

export default MenuSheet
