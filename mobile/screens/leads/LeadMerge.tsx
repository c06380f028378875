import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const LeadMerge = (): ReactElement => <Screen title="LeadMerge" />

export default LeadMerge
