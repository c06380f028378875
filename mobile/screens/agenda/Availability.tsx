import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Availability = (): ReactElement => <Screen title="Availability" />

export default Availability
