import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const SignUp = (): ReactElement => <Screen title="SignUp" />

export default SignUp
