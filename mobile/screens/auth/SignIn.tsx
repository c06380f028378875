import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const SignIn = (): ReactElement => <Screen title="SignIn" />

export default SignIn
