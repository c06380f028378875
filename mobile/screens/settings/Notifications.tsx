import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Notifications = (): ReactElement => <Screen title="Notifications" />

export default Notifications
