import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const StoryForm = (): ReactElement => <Screen title="StoryForm" />

export default StoryForm
