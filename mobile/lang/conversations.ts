import type { Phrases } from '@forecourt/contract'

export default {
  title: { en: 'Messages', pt: 'Mensagens', es: 'Mensajes' },
  write: { en: 'Write a message', pt: 'Escreva uma mensagem', es: 'Escribe un mensaje' },
  send: { en: 'Send', pt: 'Enviar', es: 'Enviar' },
  openLead: { en: 'Open the lead', pt: 'Abrir o lead', es: 'Abrir el contacto' },
  empty: { en: 'No messages yet', pt: 'Nenhuma mensagem ainda', es: 'Aún no hay mensajes' },
  emptyLead: {
    en: 'They made contact without a message. What you write shows on their private page on your storefront.',
    pt: 'O cliente fez contato sem mensagem. O que você escrever aparece na página particular dele, no seu site.',
    es: 'Contactó sin dejar mensaje. Lo que escribas aparecerá en su página privada de tu sitio.',
  },
  emptyPartnership: { en: 'Both teams read what is written here.', pt: 'As duas equipes leem o que for escrito aqui.', es: 'Los dos equipos leen lo que se escriba aquí.' },
  none: { en: 'No conversation to write in', pt: 'Não há conversa para responder', es: 'No hay conversación donde escribir' },
  noneWhy: {
    en: 'A conversation starts when the customer uses Contact on your storefront, or writes to your messaging channel.',
    pt: 'A conversa começa quando o cliente usa o Contato do seu site ou escreve para o seu canal de mensagens.',
    es: 'La conversación empieza cuando el cliente usa Contactar en tu sitio o escribe a tu canal de mensajería.',
  },
  sendStorefront: { en: 'Share your storefront', pt: 'Compartilhar seu site', es: 'Compartir tu sitio' },
  storefront: { en: 'Storefront chat', pt: 'Chat do site', es: 'Chat del sitio' },
  messaging: { en: 'Messaging app', pt: 'App de mensagens', es: 'App de mensajería' },
  replyTo: { en: 'To %{where}', pt: 'Para %{where}', es: 'Para %{where}' },
  change: { en: 'Change', pt: 'Trocar', es: 'Cambiar' },
  chooseConversation: { en: 'Where should your reply go?', pt: 'Para onde vai sua resposta?', es: '¿Adónde va tu respuesta?' },
  started: { en: 'Started: %{when}', pt: 'Início: %{when}', es: 'Inicio: %{when}' },
  bot: { en: 'Chatbot', pt: 'Chatbot', es: 'Chatbot' },
  sending: { en: 'Sending…', pt: 'Enviando…', es: 'Enviando…' },
  willRetry: { en: 'Trying again soon. %{reason}', pt: 'Nova tentativa em breve. %{reason}', es: 'Se reintentará pronto. %{reason}' },
  notSent: { en: 'Not sent. %{reason}', pt: 'Não enviada. %{reason}', es: 'No se envió. %{reason}' },
  unsent: { en: 'Message: %{body}', pt: 'Mensagem: %{body}', es: 'Mensaje: %{body}' },
} satisfies Phrases
