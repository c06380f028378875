import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Simulator = (): ReactElement => <Screen title="Simulator" />

export default Simulator
