import type { Phrases } from '@forecourt/contract'

export default {
  by_messaging: { en: 'Messaging app', pt: 'App de mensagens', es: 'App de mensajería' },
  by_sms: { en: 'SMS', pt: 'SMS', es: 'SMS' },
  by_email: { en: 'E-mail', pt: 'E-mail', es: 'Correo' },
  wrote_to_them: { en: 'Wrote to the customer', pt: 'Escreveu ao cliente', es: 'Escribió al cliente' },
  dismissed: { en: 'No answer needed', pt: 'Não precisa de resposta', es: 'No necesita respuesta' },
  wrote_again: {
    en: '%{name} has written again. Read that first.',
    pt: '%{name} escreveu de novo. Leia antes.',
    es: '%{name} ha vuelto a escribir. Léelo primero.',
  },

  mail_subject: { en: 'New enquiry from %{name}', pt: 'Novo contato de %{name}', es: 'Nueva consulta de %{name}' },
  mail_answer: { en: 'Answer them: %{url}', pt: 'Responda: %{url}', es: 'Responde: %{url}' },
  mail_footer: {
    en: 'A reply to this e-mail does not reach the customer. You can turn these e-mails off in Settings.',
    pt: 'Uma resposta a este e-mail não chega ao cliente. Você pode desativar estes e-mails nas configurações.',
    es: 'Una respuesta a este correo no llega al cliente. Puedes desactivar estos correos en los ajustes.',
  },

  one_too_long: {
    en: '%{name} is still waiting for an answer',
    pt: '%{name} ainda espera uma resposta',
    es: '%{name} sigue esperando una respuesta',
  },
  many_too_long: {
    en: '%{count} customers are still waiting for an answer',
    pt: '%{count} clientes ainda esperam uma resposta',
    es: '%{count} clientes siguen esperando una respuesta',
  },
  waiting_since: { en: '%{name}, since %{since}', pt: '%{name}, desde %{since}', es: '%{name}, desde %{since}' },
  see_waiting: {
    en: 'Everyone who is waiting: %{url}',
    pt: 'Todos que estão esperando: %{url}',
    es: 'Todos los que esperan: %{url}',
  },

  calendar_follow_up: { en: 'Follow-up', pt: 'Retorno', es: 'Seguimiento' },
  calendar_visit: { en: 'Customer visit', pt: 'Visita de cliente', es: 'Visita de un cliente' },
  calendar_test_drive: { en: 'Test drive', pt: 'Test drive', es: 'Prueba de conducción' },
  calendar_story: { en: 'Post a Story', pt: 'Publicar um Story', es: 'Publicar una Story' },
} satisfies Phrases
