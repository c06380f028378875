import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const ResetPassword = (): ReactElement => <Screen title="ResetPassword" />

export default ResetPassword
