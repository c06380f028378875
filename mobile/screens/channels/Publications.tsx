import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Publications = (): ReactElement => <Screen title="Publications" />

export default Publications
