import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Partnerships = (): ReactElement => <Screen title="Partnerships" />

export default Partnerships
