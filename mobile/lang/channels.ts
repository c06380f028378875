import type { Phrases } from '@forecourt/contract'

export default {
  connected: { en: 'Connected', pt: 'Conectado', es: 'Conectado' },
  disconnected: { en: 'Not connected', pt: 'Não conectado', es: 'Sin conectar' },
  error: { en: 'Needs reconnecting', pt: 'Precisa reconectar', es: 'Hay que reconectar' },
  unavailable: { en: 'Not on your plan', pt: 'Fora do seu plano', es: 'Fuera de tu plan' },
  socialAbout: {
    en: 'For Stories and ads. Post by hand when reminded, or let a connector do it.',
    pt: 'Para Stories e anúncios. Publique você, com um lembrete, ou deixe com um conector.',
    es: 'Para Stories y anuncios. Publica a mano con un recordatorio, o deja que lo haga un conector.',
  },
  classifiedAbout: {
    en: 'For ads. It reads your cars from a feed, or a connector sends them.',
    pt: 'Para anúncios. O site lê os seus carros em um feed, ou um conector os envia.',
    es: 'Para anuncios. El portal lee tus coches de un feed, o un conector los envía.',
  },
  messagingAbout: {
    en: 'For the chatbot, and for your replies to customers.',
    pt: 'Para o chatbot e as suas respostas aos clientes.',
    es: 'Para el chatbot y tus respuestas a los clientes.',
  },
  lockedAbout: {
    en: 'It comes with the Pro plan. Ask whoever runs your server.',
    pt: 'Faz parte do plano Pro. Fale com quem cuida do servidor.',
    es: 'Viene con el plan Pro. Habla con quien administra el servidor.',
  },
  ownersConnect: {
    en: 'Only an owner can connect or disconnect a channel.',
    pt: 'Só um proprietário pode conectar ou desconectar um canal.',
    es: 'Solo un propietario puede conectar o desconectar un canal.',
  },
  askOwner: {
    en: 'Ask an owner to connect it in Integrations.',
    pt: 'Peça a um proprietário que conecte em Integrações.',
    es: 'Pide a un propietario que lo conecte en Integraciones.',
  },
  seeChannels: { en: 'See channels', pt: 'Ver canais', es: 'Ver canales' },
  chatbotSettings: { en: 'Chatbot settings', pt: 'Configurar o chatbot', es: 'Ajustes del chatbot' },

  manual: { en: 'By hand', pt: 'Manual', es: 'A mano' },
  feed: { en: 'Feed', pt: 'Feed', es: 'Feed' },
  connector: { en: 'Automatic', pt: 'Automático', es: 'Automático' },
  manualConnect: { en: 'Post by hand', pt: 'Modo manual', es: 'Publicar a mano' },
  feedConnect: { en: 'Use a feed', pt: 'Usar um feed', es: 'Usar un feed' },
  connectorConnect: { en: 'Use a connector', pt: 'Usar conector', es: 'Usar conector' },
  manualAbout: {
    en: 'By hand: you get a reminder, share the picture in a tap, and confirm.',
    pt: 'Manual: você recebe um lembrete, compartilha a imagem com um toque e confirma.',
    es: 'A mano: recibes un recordatorio, compartes la imagen con un toque y confirmas.',
  },
  feedAbout: {
    en: 'The marketplace reads your published cars from an address that you give it.',
    pt: 'O site lê os seus carros publicados em um endereço que você informa a ele.',
    es: 'El portal lee tus coches publicados desde una dirección que tú le das.',
  },
  connectorAbout: {
    en: 'Posts go out by themselves, through a connector.',
    pt: 'As publicações saem sozinhas, por um conector.',
    es: 'Las publicaciones salen solas, mediante un conector.',
  },
  connect: { en: 'Connect', pt: 'Conectar', es: 'Conectar' },
  reconnect: { en: 'Reconnect', pt: 'Reconectar', es: 'Reconectar' },
  how: { en: 'How it posts', pt: 'Como publica', es: 'Cómo publica' },
  name: { en: 'Name', pt: 'Nome', es: 'Nombre' },
  nameHint: {
    en: 'What your team calls this channel.',
    pt: 'Como a sua equipe chama este canal.',
    es: 'Cómo llama tu equipo a este canal.',
  },
  address: { en: 'Connector address', pt: 'Endereço do conector', es: 'Dirección del conector' },
  addressHint: {
    en: 'Your provider gives you the address and the secret.',
    pt: 'O seu provedor informa o endereço e a chave.',
    es: 'Tu proveedor te da la dirección y la clave.',
  },
  secret: { en: 'Secret', pt: 'Chave secreta', es: 'Clave secreta' },
  secretHint: {
    en: 'It is stored encrypted, and never shown again.',
    pt: 'Fica guardada com criptografia e não aparece mais.',
    es: 'Se guarda cifrada y no se vuelve a mostrar.',
  },
  secretKept: {
    en: 'Leave it empty to keep the present one, unless the address changes.',
    pt: 'Deixe em branco para manter a atual, a menos que o endereço mude.',
    es: 'Déjala vacía para conservar la actual, salvo que cambie la dirección.',
  },
  feedAddress: {
    en: 'Address for the marketplace',
    pt: 'Endereço para o site de classificados',
    es: 'Dirección para el portal',
  },
  inboundAddress: {
    en: 'Address for incoming messages',
    pt: 'Endereço para mensagens recebidas',
    es: 'Dirección para mensajes entrantes',
  },
  copy: { en: 'Copy: %{what}', pt: 'Copiar: %{what}', es: 'Copiar: %{what}' },
  addressCopied: { en: 'Address copied', pt: 'Endereço copiado', es: 'Dirección copiada' },
  check: { en: 'Check', pt: 'Testar', es: 'Probar' },
  checked: { en: 'Checked: %{when}', pt: 'Testado: %{when}', es: 'Probado: %{when}' },
  works: { en: '%{channel} is working', pt: '%{channel} está funcionando', es: '%{channel} funciona' },
  disconnect: { en: 'Disconnect', pt: 'Desconectar', es: 'Desconectar' },
  disconnectTitle: { en: 'Disconnect %{channel}?', pt: 'Desconectar %{channel}?', es: '¿Desconectar %{channel}?' },
  disconnectAbout: {
    en: 'Nothing more goes out on it until you connect it again.',
    pt: 'Nada mais sai por ele até você conectar de novo.',
    es: 'No saldrá nada más por él hasta que lo conectes de nuevo.',
  },
  disconnectFeed: {
    en: 'Its address stops working and its ads are removed. Connecting again gives a new address.',
    pt: 'O endereço deixa de funcionar e os anúncios são removidos. Ao conectar de novo, o endereço será outro.',
    es: 'Su dirección deja de funcionar y se retiran sus anuncios. Al conectar de nuevo, la dirección será otra.',
  },
  disconnectStops: {
    en: {
      one: 'This stops 1 scheduled Story. You can restore it after reconnecting.',
      other: 'This stops %{count} scheduled Stories. You can restore them after reconnecting.',
    },
    pt: {
      one: 'Isso interrompe 1 Story agendado. Você pode restaurá-lo ao reconectar.',
      other: 'Isso interrompe %{count} Stories agendados. Você pode restaurá-los ao reconectar.',
    },
    es: {
      one: 'Esto detiene 1 Story programada. Podrás restaurarla al reconectar.',
      other: 'Esto detiene %{count} Stories programadas. Podrás restaurarlas al reconectar.',
    },
  },

  disconnectedTitle: {
    en: '%{channel} is disconnected.',
    pt: 'O canal %{channel} foi desconectado.',
    es: 'El canal %{channel} está desconectado.',
  },
  errorTitle: {
    en: '%{channel} needs reconnecting.',
    pt: 'Reconecte %{channel}.',
    es: 'Hay que reconectar %{channel}.',
  },
  unavailableTitle: {
    en: '%{channel} is not on your plan.',
    pt: '%{channel} está fora do seu plano.',
    es: '%{channel} está fuera de tu plan.',
  },
  willNotGoOut: {
    en: { one: '1 Story will not go out.', other: '%{count} Stories will not go out.' },
    pt: { one: '1 Story não será publicado.', other: '%{count} Stories não serão publicados.' },
    es: { one: '1 Story no se publicará.', other: '%{count} Stories no se publicarán.' },
  },
  backTitle: { en: '%{channel} is back.', pt: '%{channel} voltou.', es: '%{channel} ya funciona.' },
  stopped: {
    en: { one: '1 Story is still stopped.', other: '%{count} Stories are still stopped.' },
    pt: { one: '1 Story continua parado.', other: '%{count} Stories continuam parados.' },
    es: { one: '1 Story sigue detenida.', other: '%{count} Stories siguen detenidas.' },
  },
  restore: { en: 'Restore', pt: 'Restaurar', es: 'Restaurar' },
  restored: {
    en: { one: '1 Story restored', other: '%{count} Stories restored' },
    pt: { one: '1 Story restaurado', other: '%{count} Stories restaurados' },
    es: { one: '1 Story restaurada', other: '%{count} Stories restauradas' },
  },
  zoneChangedTitle: {
    en: '%{channel}: the time zone changed',
    pt: '%{channel}: o fuso mudou',
    es: '%{channel}: cambió la zona horaria',
  },
  saleUndoneTitle: {
    en: '%{channel}: a sale was undone',
    pt: '%{channel}: uma venda foi desfeita',
    es: '%{channel}: se deshizo una venta',
  },
  stoppedTitle: {
    en: '%{channel} has Stories to restore',
    pt: '%{channel} tem Stories para restaurar',
    es: '%{channel} tiene Stories por restaurar',
  },
  leavingFeed: {
    en: 'The feed address stops working, and its ads are sent through the connector instead.',
    pt: 'O endereço do feed deixa de funcionar, e seus anúncios passam a sair pelo conector.',
    es: 'La dirección del feed deja de funcionar, y sus anuncios pasan a enviarse por el conector.',
  },
  editedMeanwhile: {
    en: 'This channel changed while you had it open. Saving replaces that change.',
    pt: 'Este canal mudou enquanto estava aberto. Salvar substitui essa mudança.',
    es: 'Este canal cambió mientras lo tenías abierto. Al guardar se reemplaza ese cambio.',
  },
  changedMeanwhile: {
    en: 'It was just connected or changed. Tick it to publish there.',
    pt: 'Acabou de ser conectado ou alterado. Marque para publicar nele.',
    es: 'Se acaba de conectar o cambiar. Márcalo para publicar ahí.',
  },
  oldPrice: {
    en: 'Still up, with the old price',
    pt: 'No ar, com o preço antigo',
    es: 'Publicado, con el precio anterior',
  },
  oldDetails: { en: 'Still up, not updated', pt: 'No ar, sem atualizar', es: 'Publicado, sin actualizar' },
  needsAttention: { en: 'Needs attention', pt: 'Precisa de atenção', es: 'Necesita atención' },
  seeFailed: { en: 'See what failed', pt: 'Ver o que falhou', es: 'Ver lo que falló' },
  onlyFailures: {
    en: 'Some posts did not go out',
    pt: 'Algumas publicações não saíram',
    es: 'Algunas publicaciones no salieron',
  },
  wasItPosted: { en: 'Did you post it?', pt: 'Você publicou?', es: '¿La publicaste?' },
  lateTitle: {
    en: { one: '1 Story needs a new time', other: '%{count} Stories need a new time' },
    pt: { one: '1 Story precisa de novo horário', other: '%{count} Stories precisam de novo horário' },
    es: { one: '1 Story necesita otra hora', other: '%{count} Stories necesitan otra hora' },
  },
  wasFor: { en: 'Was: %{when}', pt: 'Era: %{when}', es: 'Era: %{when}' },
  useNewTimes: {
    en: { one: 'Use this time', other: 'Use these %{count} times' },
    pt: { one: 'Usar este horário', other: 'Usar estes %{count} horários' },
    es: { one: 'Usar esta hora', other: 'Usar estas %{count} horas' },
  },

  features: { en: 'What is available', pt: 'O que está disponível', es: 'Qué está disponible' },
  available: { en: 'Available: %{why}', pt: 'Disponível: %{why}', es: 'Disponible: %{why}' },
  notAvailable: { en: 'Not available. %{why}', pt: 'Indisponível. %{why}', es: 'No disponible. %{why}' },
  socialFeature: {
    en: 'Stories and social ads',
    pt: 'Stories e anúncios em redes sociais',
    es: 'Stories y anuncios en redes',
  },
  classifiedFeature: { en: 'Marketplace ads', pt: 'Anúncios em classificados', es: 'Anuncios en portales' },
  linksFeature: {
    en: 'Links and QR codes for customers',
    pt: 'Links e QR codes para clientes',
    es: 'Enlaces y códigos QR para clientes',
  },
  mailFeature: { en: 'Notices by e-mail', pt: 'Avisos por e-mail', es: 'Avisos por correo' },
  needsSocial: {
    en: 'No social network is connected.',
    pt: 'Nenhuma rede social está conectada.',
    es: 'No hay ninguna red social conectada.',
  },
  needsClassified: {
    en: 'No marketplace is connected.',
    pt: 'Nenhum site de classificados está conectado.',
    es: 'No hay ningún portal conectado.',
  },
  needsMessaging: {
    en: 'The messaging app is not connected.',
    pt: 'O app de mensagens não está conectado.',
    es: 'La app de mensajería no está conectada.',
  },
  chatbotOff: {
    en: 'It is switched off in its settings.',
    pt: 'Ele está desligado nas configurações.',
    es: 'Está apagado en sus ajustes.',
  },
  linksPublic: { en: 'they open from anywhere', pt: 'abrem de qualquer lugar', es: 'se abren desde cualquier lugar' },
  linksPrivate: {
    en: 'They open only on your network, so Stories go out without them. Ask whoever runs your server for an internet address.',
    pt: 'Eles só abrem na sua rede, então os Stories saem sem eles. Peça a quem cuida do servidor um endereço na internet.',
    es: 'Solo se abren en tu red, así que las Stories salen sin ellos. Pide a quien administra el servidor una dirección de internet.',
  },
  mailSent: {
    en: "sent to each member's address",
    pt: 'enviados ao e-mail de cada membro',
    es: 'se envían al correo de cada miembro',
  },
  mailKept: {
    en: 'The server has no mail service, so notices reach only the app. Ask whoever runs it.',
    pt: 'O servidor não tem serviço de e-mail, então os avisos chegam só ao app. Fale com quem cuida dele.',
    es: 'El servidor no tiene servicio de correo, así que los avisos solo llegan a la app. Habla con quien lo administra.',
  },
} satisfies Phrases
