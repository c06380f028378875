import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Lead = (): ReactElement => <Screen title="Lead" />

export default Lead
