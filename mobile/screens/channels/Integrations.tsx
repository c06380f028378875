import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Integrations = (): ReactElement => <Screen title="Integrations" />

export default Integrations
