import type { ReactElement } from 'react'
import { useOnline } from '@/hooks/useOnline'
import Banner from './Banner'

/** While offline, says what cannot be done. It goes over the button that would do it. */
const NeedsConnection = ({ message }: { message: string }): ReactElement | false =>
  !useOnline() && <Banner tone="warning" icon="cloud-off-outline" message={message} />

export default NeedsConnection
