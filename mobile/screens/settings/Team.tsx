import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Team = (): ReactElement => <Screen title="Team" />

export default Team
