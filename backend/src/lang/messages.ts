import type { Phrases } from '@forecourt/contract'

export default {
  asked: { en: 'Asked to be contacted', pt: 'Pediu contato', es: 'Pidió que le contacten' },
  asked_about: { en: 'Asked about the %{car}', pt: 'Perguntou sobre o %{car}', es: 'Preguntó por el %{car}' },
  asked_about_gone: {
    en: 'Asked about the %{car}, which is no longer for sale',
    pt: 'Perguntou sobre o %{car}, que não está mais à venda',
    es: 'Preguntó por el %{car}, que ya no está en venta',
  },
  saying: { en: '%{what}: “%{message}”', pt: '%{what}: “%{message}”', es: '%{what}: «%{message}»' },
  from_bot: { en: 'Chatbot', pt: 'Chatbot', es: 'Chatbot' },
  not_yours: {
    en: 'This conversation is not available. Contact us to start a new one.',
    pt: 'Esta conversa não está disponível. Entre em contato para começar outra.',
    es: 'Esta conversación no está disponible. Contáctanos para empezar otra.',
  },
  no_conversation: {
    en: 'The customer had not written to you, and could not be reached by a messaging channel. Call them instead.',
    pt: 'O cliente não tinha escrito para você e não pôde ser contatado por um canal de mensagens. Ligue para ele.',
    es: 'El cliente no te había escrito y no se le pudo contactar por un canal de mensajería. Llámale.',
  },
  not_sent_yet: { en: 'Not sent yet', pt: 'Ainda não enviada', es: 'Aún no enviado' },
  undelivered: { en: 'Not delivered', pt: 'Não entregue', es: 'No entregado' },
  other_conversation: {
    en: 'That conversation is not part of this thread.',
    pt: 'Essa conversa não faz parte deste histórico.',
    es: 'Esa conversación no es de este hilo.',
  },
  bad_after: {
    en: 'Give the id of a message of this thread, or a date and time.',
    pt: 'Informe o identificador de uma mensagem desta conversa, ou data e hora.',
    es: 'Indica el identificador de un mensaje de este hilo, o una fecha y hora.',
  },
  not_failed: {
    en: 'This message has not failed.',
    pt: 'Esta mensagem não falhou.',
    es: 'Este mensaje no ha fallado.',
  },
  not_delivered: {
    en: 'A message to %{name} was not delivered. %{reason}',
    pt: 'Uma mensagem para %{name} não foi entregue. %{reason}',
    es: 'Un mensaje para %{name} no se entregó. %{reason}',
  },
  partner_wrote: {
    en: '%{name} of %{business} sent a message',
    pt: '%{name}, de %{business}, enviou uma mensagem',
    es: '%{name}, de %{business}, envió un mensaje',
  },
  no_text: {
    en: '(A photo or other message without text)',
    pt: '(Uma foto ou outra mensagem sem texto)',
    es: '(Una foto u otro mensaje sin texto)',
  },
  other_phone: {
    en: '%{name} sent the form again with another phone: %{phone}',
    pt: '%{name} reenviou o formulário com outro telefone: %{phone}',
    es: '%{name} volvió a enviar el formulario con otro teléfono: %{phone}',
  },
} satisfies Phrases
