import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const FollowUps = (): ReactElement => <Screen title="FollowUps" />

export default FollowUps
