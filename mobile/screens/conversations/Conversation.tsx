import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const Conversation = (): ReactElement => <Screen title="Conversation" />

export default Conversation
