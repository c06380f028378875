import type { Phrases } from '@forecourt/contract'

export default {
  social_a: { en: 'Social network A', pt: 'Rede social A', es: 'Red social A' },
  social_b: { en: 'Social network B', pt: 'Rede social B', es: 'Red social B' },
  classified_a: { en: 'Marketplace A', pt: 'Classificados A', es: 'Portal de anuncios A' },
  classified_b: { en: 'Marketplace B', pt: 'Classificados B', es: 'Portal de anuncios B' },
  messaging: { en: 'Messaging app', pt: 'App de mensagens', es: 'App de mensajería' },

  wrong_mode: {
    en: 'This channel cannot be connected that way.',
    pt: 'Este canal não pode ser conectado dessa forma.',
    es: 'Este canal no se puede conectar de esa forma.',
  },
  bad_address: {
    en: "Enter the connector's address, starting with https:// and with no password, ? or # in it.",
    pt: 'Digite o endereço do conector, começando com https:// e sem senha, ? ou #.',
    es: 'Escribe la dirección del conector, empezando por https:// y sin contraseña, ? ni #.',
  },
  not_public: {
    en: 'The connector must be at a public https:// address. Whoever runs this server can allow others in CONNECTOR_ALLOW_HOSTS.',
    pt: 'O conector precisa de um endereço https:// público. Quem cuida deste servidor pode liberar outros em CONNECTOR_ALLOW_HOSTS.',
    es: 'El conector necesita una dirección https:// pública. Quien administra este servidor puede permitir otras en CONNECTOR_ALLOW_HOSTS.',
  },
  server_is_private: {
    en: 'This server opens only on its own network, so that provider could not load your pictures or links. Whoever runs it must first give it a public address (PUBLIC_URL).',
    pt: 'Este servidor só abre na própria rede, então o provedor não carregaria suas fotos nem seus links. Quem cuida dele precisa antes dar a ele um endereço público (PUBLIC_URL).',
    es: 'Este servidor solo se abre en su propia red, así que el proveedor no cargaría tus fotos ni tus enlaces. Quien lo administra debe darle antes una dirección pública (PUBLIC_URL).',
  },
  bad_secret: {
    en: 'Enter the secret that the provider gave you, on one line and with no accents.',
    pt: 'Digite a chave secreta que o provedor informou, em uma linha e sem acentos.',
    es: 'Escribe la clave secreta que te dio el proveedor, en una línea y sin acentos.',
  },
  wrong_secret: {
    en: 'This secret was not accepted.',
    pt: 'Esta chave secreta não foi aceita.',
    es: 'Esta clave secreta no fue aceptada.',
  },
  connect_first: {
    en: '%{channel} is not connected. Connect it in Integrations.',
    pt: '%{channel} está sem conexão. Conecte em Integrações.',
    es: '%{channel} está sin conectar. Conecta el canal en Integraciones.',
  },
  reconnect_first: {
    en: 'Access to %{channel} was lost. Reconnect it in Integrations.',
    pt: 'O acesso a %{channel} foi perdido. Reconecte em Integrações.',
    es: 'Se perdió el acceso a %{channel}. Reconecta el canal en Integraciones.',
  },

  denied: {
    en: 'The provider no longer accepts the secret.',
    pt: 'O provedor não aceita mais a chave secreta.',
    es: 'El proveedor ya no acepta la clave secreta.',
  },
  secret_lost: {
    en: 'The saved secret can no longer be read. Enter it again.',
    pt: 'A chave secreta salva não pode mais ser lida. Digite de novo.',
    es: 'La clave secreta guardada ya no se puede leer. Escríbela de nuevo.',
  },
  busy: {
    en: 'The provider is getting too many requests (error %{status}).',
    pt: 'O provedor está recebendo pedidos demais (erro %{status}).',
    es: 'El proveedor recibe demasiadas solicitudes (error %{status}).',
  },
  provider_down: {
    en: 'The provider is having trouble (error %{status}).',
    pt: 'O provedor está com problemas (erro %{status}).',
    es: 'El proveedor tiene problemas (error %{status}).',
  },
  it_says: {
    en: '%{fault} It says: %{message}',
    pt: '%{fault} Ele informa: %{message}',
    es: '%{fault} Dice: %{message}',
  },
  no_answer: {
    en: 'The provider did not answer in %{seconds} seconds.',
    pt: 'O provedor não respondeu em %{seconds} segundos.',
    es: 'El proveedor no respondió en %{seconds} segundos.',
  },
  no_connection: {
    en: 'The provider could not be reached at its address.',
    pt: 'Não foi possível falar com o provedor no endereço dele.',
    es: 'No se pudo contactar con el proveedor en su dirección.',
  },
  unreadable: {
    en: "The provider's answer was not a connector's.",
    pt: 'A resposta do provedor não é a de um conector.',
    es: 'La respuesta del proveedor no es la de un conector.',
  },
  server_fault: {
    en: 'A fault on the server stopped it. Try again, and tell whoever runs the server if it happens again.',
    pt: 'Uma falha no servidor impediu o envio. Tente de novo e, se repetir, avise quem cuida do servidor.',
    es: 'Un fallo del servidor impidió el envío. Reinténtalo y, si se repite, avisa a quien administra el servidor.',
  },
  check_failed: {
    en: 'A fault on the server stopped the last check.',
    pt: 'Uma falha no servidor impediu a última verificação.',
    es: 'Un fallo del servidor impidió la última comprobación.',
  },
  cannot_say: {
    en: 'The provider cannot say whether it arrived. Look in the messaging app before sending it again.',
    pt: 'O provedor não sabe dizer se chegou. Confira no app de mensagens antes de enviar de novo.',
    es: 'El proveedor no puede decir si llegó. Revisa la app de mensajería antes de enviarlo de nuevo.',
  },
  redirects: {
    en: "The connector's address leads to another one. Connect with the final address.",
    pt: 'O endereço do conector leva a outro. Conecte com o endereço final.',
    es: 'La dirección del conector lleva a otra. Conecta con la dirección final.',
  },
  refused: {
    en: 'The provider refused (error %{status}).',
    pt: 'O provedor recusou (erro %{status}).',
    es: 'El proveedor lo rechazó (error %{status}).',
  },
  refused_with: {
    en: 'The provider refused: %{message}',
    pt: 'O provedor recusou: %{message}',
    es: 'El proveedor lo rechazó: %{message}',
  },

  // These three stay on what they stopped, so they must still be true once the channel is back.
  disconnected: {
    en: '%{channel} was disconnected.',
    pt: 'O canal %{channel} foi desconectado.',
    es: 'Se desconectó el canal %{channel}.',
  },
  access_lost: {
    en: 'Access to %{channel} was lost.',
    pt: 'O acesso a %{channel} foi perdido.',
    es: 'Se perdió el acceso a %{channel}.',
  },
  plan_locked: {
    en: '%{channel} was locked by a change of plan.',
    pt: 'O canal %{channel} foi bloqueado por uma mudança de plano.',
    es: 'El canal %{channel} se bloqueó por un cambio de plan.',
  },
  stories_stopped: {
    en: {
      one: '%{cause} 1 Story will not go out until you restore it.',
      other: '%{cause} %{count} Stories will not go out until you restore them.',
    },
    pt: {
      one: '%{cause} 1 Story só sai depois de restaurado.',
      other: '%{cause} %{count} Stories só saem depois de restaurados.',
    },
    es: {
      one: '%{cause} 1 Story no saldrá hasta que la restaures.',
      other: '%{cause} %{count} Stories no saldrán hasta que las restaures.',
    },
  },
  open_app: { en: 'Open in Forecourt: %{url}', pt: 'Abrir no Forecourt: %{url}', es: 'Abrir en Forecourt: %{url}' },
} satisfies Phrases
