import type { Phrases } from '@forecourt/contract'

export default {
  waiting: { en: 'Waiting', pt: 'Esperando', es: 'Esperando' },
  waitingForAnswer: { en: 'Waiting for an answer', pt: 'Esperando resposta', es: 'Esperando respuesta' },
  moreWaiting: {
    en: 'Others have waited longer',
    pt: 'Outros esperam há mais tempo',
    es: 'Otros llevan más tiempo esperando',
  },
  nobodyWaiting: { en: 'Nobody is waiting', pt: 'Ninguém está esperando', es: 'Nadie está esperando' },
  nobodyWaitingHint: {
    en: 'A customer who writes shows here until a message goes out to them, or a call reaches them.',
    pt: 'Quem escrever aparece aqui até receber uma mensagem ou atender uma ligação.',
    es: 'Quien escriba aparecerá aquí hasta que se le envíe un mensaje o atienda una llamada.',
  },
  minutes: { en: '%{count} min', pt: '%{count} min', es: '%{count} min' },
  hours: { en: '%{count} h', pt: '%{count} h', es: '%{count} h' },
  days: {
    en: { one: '1 day', other: '%{count} days' },
    pt: { one: '1 dia', other: '%{count} dias' },
    es: { one: '1 día', other: '%{count} días' },
  },
  answerPending: { en: 'Your answer is pending', pt: 'Sua resposta está pendente', es: 'Tu respuesta está pendiente' },
  noAnswerNeeded: { en: 'No answer needed', pt: 'Não precisa de resposta', es: 'No necesita respuesta' },
  noAnswerNeededName: {
    en: 'No answer needed for %{name}',
    pt: '%{name} não precisa de resposta',
    es: '%{name} no necesita respuesta',
  },
  leaveUnanswered: {
    en: '%{name} leaves this list until they write again. Nothing is sent.',
    pt: '%{name} sai desta lista até escrever de novo. Nada é enviado.',
    es: '%{name} sale de esta lista hasta que vuelva a escribir. No se envía nada.',
  },

  sendCar: { en: 'Send a car', pt: 'Enviar um carro', es: 'Enviar un coche' },
  sms: { en: 'SMS', pt: 'SMS', es: 'SMS' },
  email: { en: 'E-mail', pt: 'E-mail', es: 'Correo' },
  sendBy: { en: 'Send by %{way}', pt: 'Enviar por %{way}', es: 'Enviar por %{way}' },
  didYouSend: { en: 'Did you send it?', pt: 'Você enviou?', es: '¿Lo has enviado?' },
  didYouSendHint: {
    en: 'Forecourt cannot see the other app. If you did, it goes on the timeline and counts as your answer.',
    pt: 'O Forecourt não vê o outro app. Se você enviou, fica no histórico e conta como resposta.',
    es: 'Forecourt no ve la otra app. Si lo enviaste, queda en el historial y cuenta como respuesta.',
  },
  sentIt: { en: 'Yes, I sent it', pt: 'Sim, enviei', es: 'Sí, lo envié' },
  notSent: { en: 'Not sent', pt: 'Não enviei', es: 'No lo envié' },
  recorded: { en: 'Noted as sent', pt: 'Anotado como enviado', es: 'Anotado como enviado' },
  unsent: {
    en: 'Message sent by hand: %{body}',
    pt: 'Mensagem enviada à mão: %{body}',
    es: 'Mensaje enviado a mano: %{body}',
  },
  byHandOnly: {
    en: 'By %{way}: your text opens there, for you to send.',
    pt: 'Por %{way}: seu texto abre lá, para você enviar.',
    es: 'Por %{way}: tu texto se abre allí, para que lo envíes.',
  },
  noContactTitle: {
    en: 'They asked not to be contacted',
    pt: 'O cliente pediu para não ser contatado',
    es: 'Pidió que no le contacten',
  },
  writeAnyway: { en: 'Write anyway', pt: 'Escrever mesmo assim', es: 'Escribir de todos modos' },

  section: { en: 'Answering customers', pt: 'Respostas aos clientes', es: 'Respuestas a clientes' },
  savedReplies: { en: 'Saved replies', pt: 'Respostas prontas', es: 'Respuestas guardadas' },
  savedRepliesHint: {
    en: 'The whole team finds these above the message box.',
    pt: 'Toda a equipe as encontra acima da caixa de mensagem.',
    es: 'Todo el equipo las encuentra sobre el cuadro de mensaje.',
  },
  noReplies: { en: 'No saved replies', pt: 'Nenhuma resposta pronta', es: 'No hay respuestas guardadas' },
  addReply: { en: 'Add a reply', pt: 'Adicionar resposta', es: 'Añadir respuesta' },
  editReply: { en: 'Edit the reply', pt: 'Editar a resposta', es: 'Editar la respuesta' },
  replyTitle: { en: 'Short name', pt: 'Nome curto', es: 'Nombre corto' },
  replyText: { en: 'Text', pt: 'Texto', es: 'Texto' },
  blanksHint: {
    en: 'Tap one to have it filled in for each customer:',
    pt: 'Toque para que seja preenchido para cada cliente:',
    es: 'Toca uno para que se rellene con cada cliente:',
  },
  blank_name: { en: "Customer's name", pt: 'Nome do cliente', es: 'Nombre del cliente' },
  blank_car: { en: 'Car', pt: 'Carro', es: 'Coche' },
  blank_seller: { en: "Seller's name", pt: 'Nome do vendedor', es: 'Nombre del vendedor' },
  blank_business: { en: 'Business', pt: 'Loja', es: 'Negocio' },
  deleteReply: { en: 'Delete this reply?', pt: 'Excluir esta resposta?', es: '¿Eliminar esta respuesta?' },

  chatApp: { en: 'Messaging app', pt: 'App de mensagens', es: 'App de mensajería' },
  chatAppHint: {
    en: 'Sellers open it with the text ready, and send from their own account. It needs no connection to Forecourt.',
    pt: 'Os vendedores abrem o app com o texto pronto e enviam pela própria conta. Não precisa de conexão com o Forecourt.',
    es: 'Los vendedores la abren con el texto listo y lo envían desde su cuenta. No necesita conexión con Forecourt.',
  },
  noChatApp: { en: 'None', pt: 'Nenhum', es: 'Ninguna' },
  otherChatApp: { en: 'Another', pt: 'Outro', es: 'Otra' },
  chatLink: { en: 'Click-to-chat link', pt: 'Link de conversa', es: 'Enlace de chat' },
  chatLinkHint: {
    en: 'Write {phone} where the number goes, and {text} for the message.',
    pt: 'Escreva {phone} no lugar do número e {text} no da mensagem.',
    es: 'Escribe {phone} donde va el número y {text} para el mensaje.',
  },

  longWait: {
    en: 'Tell owners of a long wait',
    pt: 'Avisar os proprietários de uma espera longa',
    es: 'Avisar a los propietarios de una espera larga',
  },
  never: { en: 'Never', pt: 'Nunca', es: 'Nunca' },
  afterOpenTime: {
    en: 'After %{time} within opening hours',
    pt: 'Após %{time} no horário de atendimento',
    es: 'Tras %{time} en horario de atención',
  },

  enquiryEmail: {
    en: 'E-mail me new enquiries',
    pt: 'Receber novos contatos por e-mail',
    es: 'Recibir nuevas consultas por correo',
  },
  enquiryEmailHint: {
    en: 'At once, so that you hear of them while the app is closed.',
    pt: 'Na hora, para você saber mesmo com o app fechado.',
    es: 'Al momento, para enterarte aunque la app esté cerrada.',
  },
  calendar: { en: 'My calendar', pt: 'Meu calendário', es: 'Mi calendario' },
  calendarHint: {
    en: "Shows your follow-ups, visits and by-hand Stories in your phone's calendar, with alarms. Each links into the app, and none holds a name or a note.",
    pt: 'Mostra seus retornos, visitas e Stories manuais no calendário do celular, com alarmes. Cada um leva ao app, e nenhum traz nomes ou notas.',
    es: 'Muestra tus seguimientos, visitas y Stories manuales en el calendario del móvil, con alarmas. Cada uno lleva a la app, y ninguno incluye nombres ni notas.',
  },
  calendarLateTitle: {
    en: 'A calendar can be late',
    pt: 'O calendário pode atrasar',
    es: 'El calendario puede ir con retraso',
  },
  calendarLate: {
    en: "Your calendar decides when to look again: Google's and Outlook's can take a day or more, and may ignore the alarms. On an iPhone, keep the calendar's alerts on. For today, trust Forecourt.",
    pt: 'É o calendário que decide quando atualizar: o do Google e o do Outlook podem levar um dia ou mais e ignorar os alarmes. No iPhone, mantenha os alertas do calendário ativos. Para hoje, confie no Forecourt.',
    es: 'Tu calendario decide cuándo actualizarse: los de Google y Outlook pueden tardar un día o más e ignorar las alarmas. En un iPhone, deja activados los avisos del calendario. Para hoy, confía en Forecourt.',
  },
  makeAddress: { en: 'Get my calendar address', pt: 'Gerar meu endereço', es: 'Obtener mi dirección' },
  address: { en: 'Calendar address', pt: 'Endereço do calendário', es: 'Dirección del calendario' },
  addressHint: {
    en: 'In your calendar, subscribe to this address. Anyone who has it sees your times. It ends when your password changes.',
    pt: 'No seu calendário, assine este endereço. Quem o tiver vê seus horários. Ele deixa de valer quando sua senha muda.',
    es: 'En tu calendario, suscríbete a esta dirección. Quien la tenga verá tus horarios. Deja de valer si cambia tu contraseña.',
  },
  renewAddress: { en: 'New address', pt: 'Novo endereço', es: 'Nueva dirección' },
  endAddress: { en: 'Turn off', pt: 'Desativar', es: 'Desactivar' },
  addressEnds: {
    en: 'Calendars that use the present address stop following it.',
    pt: 'Os calendários que usam o endereço atual deixam de ser atualizados.',
    es: 'Los calendarios que usan la dirección actual dejarán de actualizarse.',
  },
} satisfies Phrases
