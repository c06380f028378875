import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Proposal = (): ReactElement => <Screen title="Proposal" />

export default Proposal
