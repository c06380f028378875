import type { Phrase } from '@forecourt/rules'

export default {
  name: { en: 'Your name', pt: 'Seu nome', es: 'Tu nombre' },
  phone: { en: 'Your phone', pt: 'Seu telefone', es: 'Tu teléfono' },
  phoneHint: { en: 'With the area code', pt: 'Com o DDD', es: 'Con el prefijo' },
  onlyDealer: {
    en: 'Your details go only to %{name}.',
    pt: 'Seus dados vão apenas para %{name}.',
    es: 'Tus datos solo llegan a %{name}.',
  },
  browse: { en: 'See the cars', pt: 'Ver os carros', es: 'Ver los coches' },

  contactTitle: { en: 'Contact us', pt: 'Fale com a gente', es: 'Contáctanos' },
  contactLead: {
    en: 'Leave your name and phone. We will answer here, or call you.',
    pt: 'Deixe seu nome e telefone. A gente responde por aqui ou liga para você.',
    es: 'Deja tu nombre y teléfono. Te responderemos aquí o te llamaremos.',
  },
  message: { en: 'Message (optional)', pt: 'Mensagem (opcional)', es: 'Mensaje (opcional)' },
  send: { en: 'Send', pt: 'Enviar', es: 'Enviar' },

  received: {
    en: 'Thank you, we have your enquiry. Our answer will show here. To come back, open “Your messages” on this site, in this browser.',
    pt: 'Obrigado, recebemos seu contato. A resposta aparece aqui. Para voltar, abra “Suas mensagens” neste site, neste navegador.',
    es: 'Gracias, recibimos tu consulta. La respuesta aparecerá aquí. Para volver, abre «Tus mensajes» en este sitio, en este navegador.',
  },
  conversations: { en: 'Conversations', pt: 'Conversas', es: 'Conversaciones' },
  general: { en: 'General enquiry', pt: 'Contato geral', es: 'Consulta general' },
  write: { en: 'Write a message', pt: 'Escreva uma mensagem', es: 'Escribe un mensaje' },
  you: { en: 'You', pt: 'Você', es: 'Tú' },
  reconnecting: {
    en: 'No connection. New answers will show once it is back.',
    pt: 'Sem conexão. Novas respostas aparecem quando ela voltar.',
    es: 'Sin conexión. Las respuestas nuevas aparecerán cuando vuelva.',
  },
  noConversation: {
    en: 'No conversation in this browser',
    pt: 'Nenhuma conversa neste navegador',
    es: 'No hay conversaciones en este navegador',
  },
  noConversationNote: {
    en: 'A conversation is private to the browser that started it. Contact us to start one here.',
    pt: 'Cada conversa fica só no navegador em que começou. Entre em contato para começar uma aqui.',
    es: 'Cada conversación es privada del navegador donde empezó. Contáctanos para empezar una aquí.',
  },

  bookTitle: {
    en: 'Book a visit or test drive',
    pt: 'Agende uma visita ou test drive',
    es: 'Reserva una visita o una prueba',
  },
  bookLead: {
    en: 'Pick a time and we will confirm it. Times are local to %{city}.',
    pt: 'Escolha um horário e a gente confirma. Os horários são de %{city}.',
    es: 'Elige una hora y te la confirmaremos. Las horas son las de %{city}.',
  },
  kind: { en: 'What would you like?', pt: 'O que você quer agendar?', es: '¿Qué quieres reservar?' },
  day: { en: 'Day', pt: 'Dia', es: 'Día' },
  time: { en: 'Time', pt: 'Horário', es: 'Hora' },
  pickTime: { en: 'Pick a time', pt: 'Escolha um horário', es: 'Elige una hora' },
  book: { en: 'Request this time', pt: 'Pedir este horário', es: 'Pedir esta hora' },
  slotTaken: {
    en: 'Slot taken: someone has just booked that time. Pick another.',
    pt: 'Horário ocupado: alguém acabou de reservar. Escolha outro.',
    es: 'Hora ocupada: alguien acaba de reservarla. Elige otra.',
  },
  noSlots: { en: 'No times are open for booking', pt: 'Não há horários disponíveis', es: 'No hay horas disponibles' },
  noSlotsNote: {
    en: 'Contact us and we will arrange one.',
    pt: 'Fale com a gente para combinar um.',
    es: 'Contáctanos y acordaremos una.',
  },
  booked: { en: 'Request sent', pt: 'Pedido enviado', es: 'Solicitud enviada' },
  bookedNote: {
    en: '%{kind}: %{day}, %{time}. We will get in touch to confirm it.',
    pt: '%{kind}: %{day}, %{time}. Vamos entrar em contato para confirmar.',
    es: '%{kind}: %{day}, %{time}. Te contactaremos para confirmarla.',
  },

  sellLead: {
    en: 'Tell us about your car, and we will come back with an offer.',
    pt: 'Conte sobre o seu carro e a gente retorna com uma oferta.',
    es: 'Cuéntanos cómo es tu coche y te haremos una oferta.',
  },
  intent: { en: 'I want to', pt: 'Eu quero', es: 'Quiero' },
  sellIt: { en: 'Sell it', pt: 'Vender', es: 'Venderlo' },
  tradeIn: { en: 'Trade it in', pt: 'Dar na troca', es: 'Darlo como parte de pago' },
  photoRules: {
    en: 'Up to %{count} photos, JPEG or PNG, %{size} MB each. Only our team sees them.',
    pt: 'Até %{count} fotos, JPEG ou PNG, de %{size} MB cada. Só a nossa equipe vê.',
    es: 'Hasta %{count} fotos, JPEG o PNG, de %{size} MB cada una. Solo las ve nuestro equipo.',
  },
  addPhotos: { en: 'Add photos', pt: 'Adicionar fotos', es: 'Añadir fotos' },
  removePhoto: { en: 'Remove %{file}', pt: 'Remover %{file}', es: 'Quitar %{file}' },
  retryPhoto: { en: 'Try again: %{file}', pt: 'Tentar de novo: %{file}', es: 'Reintentar: %{file}' },
  tooMany: {
    en: 'At most %{count} photos. Not added: %{files}.',
    pt: 'No máximo %{count} fotos. Ficou de fora: %{files}.',
    es: 'Como máximo %{count} fotos. No se añadió: %{files}.',
  },
  wrongType: {
    en: '"%{file}" is not a JPEG or PNG photo.',
    pt: '"%{file}" não é uma foto JPEG ou PNG.',
    es: '"%{file}" no es una foto JPEG o PNG.',
  },
  tooLarge: {
    en: '"%{file}" is over %{size} MB.',
    pt: '"%{file}" passa de %{size} MB.',
    es: '"%{file}" supera los %{size} MB.',
  },
  photosFailed: {
    en: 'Some photos were not sent. Try them again, or remove them.',
    pt: 'Algumas fotos não foram enviadas. Tente de novo ou remova.',
    es: 'Algunas fotos no se enviaron. Reinténtalo o quítalas.',
  },
  askOffer: { en: 'Ask for an offer', pt: 'Pedir avaliação', es: 'Pedir tasación' },
  offered: {
    en: 'We have your car’s details',
    pt: 'Recebemos os dados do seu carro',
    es: 'Recibimos los datos de tu coche',
  },
  offeredNote: {
    en: 'We will look at your %{car} and call you with an offer.',
    pt: 'Vamos avaliar o seu %{car} e ligar com uma oferta.',
    es: 'Tasaremos tu %{car} y te llamaremos con una oferta.',
  },
  dayFull: {
    en: 'The last time on %{day} was just taken. Choose another day.',
    pt: 'O último horário de %{day} acabou de ser reservado. Escolha outro dia.',
    es: 'Acaban de reservar la última hora del %{day}. Elige otro día.',
  },
} satisfies Record<string, Phrase>
