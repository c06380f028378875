import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Settings = (): ReactElement => <Screen title="Settings" />

export default Settings
