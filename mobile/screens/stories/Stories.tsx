import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Stories = (): ReactElement => <Screen title="Stories" />

export default Stories
