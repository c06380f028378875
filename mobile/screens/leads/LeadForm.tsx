import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const LeadForm = (): ReactElement => <Screen title="LeadForm" />

export default LeadForm
