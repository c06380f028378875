import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Appraisal = (): ReactElement => <Screen title="Appraisal" />

export default Appraisal
