import type { ReactElement } from 'react'
import { Screen } from '@/components/kit'

const ChatbotSettings = (): ReactElement => <Screen title="ChatbotSettings" />

export default ChatbotSettings
