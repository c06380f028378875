import type { Phrases } from '@forecourt/contract'

export default {
  unauthorized: { en: 'Sign in to continue.', pt: 'Entre para continuar.', es: 'Entra para continuar.' },
  not_assigned: {
    en: 'This lead is not assigned to you.',
    pt: 'Este lead não está atribuído a você.',
    es: 'Este contacto no está asignado a ti.',
  },
  owner_only: {
    en: 'Only an owner can do this.',
    pt: 'Só um proprietário pode fazer isso.',
    es: 'Solo un propietario puede hacer esto.',
  },
  plan_locked: {
    en: 'Your plan does not include this channel.',
    pt: 'Seu plano não inclui este canal.',
    es: 'Tu plan no incluye este canal.',
  },
  not_found: {
    en: 'This does not exist, or no longer does.',
    pt: 'Isto não existe, ou não existe mais.',
    es: 'Esto no existe, o ya no existe.',
  },
  conflict: {
    en: 'Someone else changed this first. Try again.',
    pt: 'Outra pessoa mudou isto antes. Tente de novo.',
    es: 'Otra persona cambió esto antes. Inténtalo de nuevo.',
  },
  invalid: {
    en: 'Check these fields. %{faults}',
    pt: 'Confira estes campos. %{faults}',
    es: 'Revisa estos campos. %{faults}',
  },
  unreadable: {
    en: 'The request could not be read: %{cause}',
    pt: 'Não foi possível ler o pedido: %{cause}',
    es: 'No se pudo leer la solicitud: %{cause}',
  },
  bad_cursor: {
    en: 'This is not a cursor that the list gave.',
    pt: 'Este cursor não veio da lista.',
    es: 'Este cursor no viene de la lista.',
  },
  body_too_large: {
    en: 'The request is over %{limit} MB.',
    pt: 'O pedido passa de %{limit} MB.',
    es: 'La solicitud supera los %{limit} MB.',
  },
  list_too_long: {
    en: 'This list has too many items.',
    pt: 'Esta lista tem itens demais.',
    es: 'Esta lista tiene demasiados elementos.',
  },
  file_too_large: {
    en: 'The file is over %{limit} MB.',
    pt: 'O arquivo passa de %{limit} MB.',
    es: 'El archivo supera los %{limit} MB.',
  },
  no_file: {
    en: 'Send one file, in a multipart field named "file".',
    pt: 'Envie um arquivo, em um campo multipart chamado "file".',
    es: 'Envía un archivo, en un campo multipart llamado "file".',
  },
  stale: {
    en: 'This has changed since you opened it. Check it, then try again.',
    pt: 'Isto mudou desde que você abriu. Confira e tente de novo.',
    es: 'Esto ha cambiado desde que lo abriste. Revísalo y vuelve a intentarlo.',
  },
  key_reused: {
    en: 'This Idempotency-Key was already used for a different request.',
    pt: 'Esta Idempotency-Key já foi usada em outro pedido.',
    es: 'Esta Idempotency-Key ya se usó en otra solicitud.',
  },
  rate_limited: {
    en: 'Too many requests. Wait a minute and try again.',
    pt: 'Muitas tentativas. Espere um minuto e tente de novo.',
    es: 'Demasiados intentos. Espera un minuto y vuelve a intentarlo.',
  },
  database_down: {
    en: 'The server cannot reach its database. Try again in a moment.',
    pt: 'O servidor não alcança o banco de dados. Tente de novo em instantes.',
    es: 'El servidor no alcanza su base de datos. Inténtalo de nuevo en un momento.',
  },
  storage_down: {
    en: 'The server cannot store files right now. Try again later.',
    pt: 'O servidor não consegue guardar arquivos agora. Tente mais tarde.',
    es: 'El servidor no puede guardar archivos ahora. Inténtalo más tarde.',
  },
  secret_changed: {
    en: "This was already done, but its answer cannot be shown because the server's secret has changed.",
    pt: 'Isto já foi feito, mas a resposta não pode ser mostrada porque o segredo do servidor mudou.',
    es: 'Esto ya se hizo, pero su respuesta no se puede mostrar porque cambió el secreto del servidor.',
  },
  internal: {
    en: 'Something went wrong on the server. Try again.',
    pt: 'Algo deu errado no servidor. Tente de novo.',
    es: 'Algo falló en el servidor. Inténtalo de nuevo.',
  },
} satisfies Phrases
