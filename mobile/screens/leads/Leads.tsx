import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Leads = (): ReactElement => <Screen title="Leads" />

export default Leads
