import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Story = (): ReactElement => <Screen title="Story" />

export default Story
