import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const ForgotPassword = (): ReactElement => <Screen title="ForgotPassword" />

export default ForgotPassword
