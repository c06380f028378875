import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const AppointmentForm = (): ReactElement => <Screen title="AppointmentForm" />

export default AppointmentForm
