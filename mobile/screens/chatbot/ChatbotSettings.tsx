import { chatbotApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { QueryView, Screen } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import ChatbotForm from './ChatbotForm'

/** The chatbot's settings, once they have loaded. */
const ChatbotSettings = (): ReactElement => {
  const query = useRead(chatbotApi.read)
  return query.data ? (
    <ChatbotForm key={JSON.stringify(query.data)} saved={query.data} />
  ) : (
    <Screen title={t('chatbot.title')}>
      <QueryView query={query} />
    </Screen>
  )
}

export default ChatbotSettings
