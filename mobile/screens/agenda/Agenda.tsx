import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Agenda = (): ReactElement => <Screen title="Agenda" />

export default Agenda
