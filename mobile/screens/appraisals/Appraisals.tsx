import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Appraisals = (): ReactElement => <Screen title="Appraisals" />

export default Appraisals
