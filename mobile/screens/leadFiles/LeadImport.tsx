import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const LeadImport = (): ReactElement => <Screen title="LeadImport" />

export default LeadImport
