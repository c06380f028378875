import type { Phrases } from '@forecourt/contract'

export default {
  wrong_passwords: {
    en: 'Too many wrong passwords. Try again in %{minutes} min, or reset your password.',
    pt: 'Muitas senhas erradas. Tente de novo em %{minutes} min ou redefina sua senha.',
    es: 'Demasiadas contraseñas incorrectas. Inténtalo en %{minutes} min o restablece tu contraseña.',
  },
  invites: {
    en: 'A business can send %{most} invites and e-mail changes a day. Try again tomorrow.',
    pt: 'Uma loja pode enviar %{most} convites e trocas de e-mail por dia. Tente de novo amanhã.',
    es: 'Un negocio puede enviar %{most} invitaciones y cambios de correo al día. Inténtalo mañana.',
  },
  pending_bookings: {
    en: 'You already have several bookings waiting to be confirmed. Contact the store to book another.',
    pt: 'Você já tem vários agendamentos aguardando confirmação. Fale com a loja para marcar outro.',
    es: 'Ya tienes varias citas por confirmar. Contacta con la tienda para reservar otra.',
  },
  bookings: {
    en: 'Too many bookings were made from your connection today. Contact the store to book.',
    pt: 'Muitos agendamentos foram feitos da sua conexão hoje. Fale com a loja para marcar.',
    es: 'Hoy se hicieron demasiadas reservas desde tu conexión. Contacta con la tienda para reservar.',
  },
  uploads: {
    en: 'No more photos can be sent today. Send the form without them, or try again tomorrow.',
    pt: 'Não é possível receber mais fotos hoje. Envie o formulário sem elas ou tente amanhã.',
    es: 'Hoy no se pueden recibir más fotos. Envía el formulario sin ellas o inténtalo mañana.',
  },
} satisfies Phrases
