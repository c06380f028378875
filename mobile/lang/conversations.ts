import type { Phrases } from '@forecourt/contract'

export default {
  title: { en: 'Messages', pt: 'Mensagens', es: 'Mensajes' },
  write: { en: 'Write a message', pt: 'Escreva uma mensagem', es: 'Escribe un mensaje' },
  send: { en: 'Send', pt: 'Enviar', es: 'Enviar' },
  openLead: { en: 'Open the lead', pt: 'Abrir o lead', es: 'Abrir el contacto' },
  empty: { en: 'No messages yet', pt: 'Nenhuma mensagem ainda', es: 'Aún no hay mensajes' },
  writeFirst: {
    en: 'What you write goes to their phone, through your messaging channel.',
    pt: 'O que você escrever vai para o telefone do cliente, pelo seu canal de mensagens.',
    es: 'Lo que escribas llegará a su teléfono por tu canal de mensajería.',
  },
  emptyLead: {
    en: 'They made contact without a message. What you write shows on their private page on your storefront.',
    pt: 'O cliente fez contato sem mensagem. O que você escrever aparece na página particular dele, na sua vitrine.',
    es: 'Contactó sin dejar mensaje. Lo que escribas aparecerá en su página privada de tu escaparate.',
  },
  emptyPartnership: {
    en: 'Both teams read what is written here.',
    pt: 'As duas equipes leem o que for escrito aqui.',
    es: 'Los dos equipos leen lo que se escriba aquí.',
  },
  none: { en: 'They have not written yet', pt: 'O cliente ainda não escreveu', es: 'El cliente aún no ha escrito' },
  noneWhy: {
    en: 'Their messages from your storefront or your messaging channel will appear here, and you can answer them.',
    pt: 'As mensagens que vierem da sua vitrine ou do seu canal de mensagens aparecem aqui, e você responde por aqui.',
    es: 'Los mensajes que lleguen de tu escaparate o de tu canal de mensajería aparecerán aquí, y podrás responderlos.',
  },
  sendInChat: { en: 'Send in the chat', pt: 'Enviar no chat', es: 'Enviar por el chat' },
  sendSms: { en: 'Send an SMS', pt: 'Enviar SMS', es: 'Enviar un SMS' },
  shareText: { en: 'Share as text', pt: 'Compartilhar como texto', es: 'Compartir como texto' },
  tell: { en: 'Tell the customer', pt: 'Avisar o cliente', es: 'Avisar al cliente' },
  storefront: { en: 'Storefront chat', pt: 'Chat da vitrine', es: 'Chat del escaparate' },
  messaging: { en: 'Messaging app', pt: 'App de mensagens', es: 'App de mensajería' },
  replyTo: { en: 'To %{where}', pt: 'Para %{where}', es: 'Para %{where}' },
  change: { en: 'Change', pt: 'Trocar', es: 'Cambiar' },
  chooseConversation: {
    en: 'Where should your reply go?',
    pt: 'Para onde vai sua resposta?',
    es: '¿Adónde va tu respuesta?',
  },
  started: { en: 'Started: %{when}', pt: 'Início: %{when}', es: 'Inicio: %{when}' },
  bot: { en: 'Chatbot', pt: 'Chatbot', es: 'Chatbot' },
  sending: { en: 'Sending…', pt: 'Enviando…', es: 'Enviando…' },
  willRetry: {
    en: 'Trying again soon. %{reason}',
    pt: 'Nova tentativa em breve. %{reason}',
    es: 'Se reintentará pronto. %{reason}',
  },
  notSent: { en: 'Not sent. %{reason}', pt: 'Não enviada. %{reason}', es: 'No se envió. %{reason}' },
  unsent: { en: 'Message: %{body}', pt: 'Mensagem: %{body}', es: 'Mensaje: %{body}' },
  sendEmail: { en: 'Send an e-mail', pt: 'Enviar e-mail', es: 'Enviar un correo' },
} satisfies Phrases
