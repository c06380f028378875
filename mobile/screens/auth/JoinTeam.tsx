import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const JoinTeam = (): ReactElement => <Screen title="JoinTeam" />

export default JoinTeam
