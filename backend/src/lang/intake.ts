import type { Phrases } from '@forecourt/contract'

export default {
  walk_in: { en: 'Walk-in', pt: 'Na loja', es: 'En la tienda' },
  by_phone: { en: 'Phone', pt: 'Telefone', es: 'Teléfono' },
  referral: { en: 'Referral', pt: 'Indicação', es: 'Recomendación' },
  stories: { en: 'Stories', pt: 'Stories', es: 'Stories' },
  no_source: { en: 'none', pt: 'nenhuma', es: 'ninguno' },
  source_corrected: {
    en: 'Source corrected to: %{source}',
    pt: 'Origem corrigida para: %{source}',
    es: 'Origen corregido a: %{source}',
  },
  too_many_sources: {
    en: 'The form has room for %{limit} sources. Remove one first.',
    pt: 'O formulário comporta %{limit} origens. Remova uma antes.',
    es: 'El formulario admite %{limit} orígenes. Quita uno antes.',
  },
  web_form: { en: 'Web form', pt: 'Formulário do site', es: 'Formulario web' },
  e_mail: { en: 'E-mail', pt: 'E-mail', es: 'Correo' },
  asked: { en: 'Asked through %{source}', pt: 'Fez contato via %{source}', es: 'Contactó por %{source}' },
  asked_about: {
    en: 'Asked through %{source} about the %{car}',
    pt: 'Perguntou via %{source} sobre o %{car}',
    es: 'Preguntó a través de %{source} por el %{car}',
  },
  asked_about_gone: {
    en: 'Asked through %{source} about the %{car}, which is no longer for sale',
    pt: 'Perguntou via %{source} sobre o %{car}, que não está mais à venda',
    es: 'Preguntó a través de %{source} por el %{car}, que ya no está en venta',
  },
  with_trade_in: {
    en: '%{what}\nTrade-in: %{trade_in}',
    pt: '%{what}\nCarro na troca: %{trade_in}',
    es: '%{what}\nEntrega como parte de pago: %{trade_in}',
  },
  too_large: {
    en: 'A lead may be up to %{limit} KB.',
    pt: 'Um lead pode ter até %{limit} KB.',
    es: 'Un contacto puede ocupar hasta %{limit} KB.',
  },
  not_adf: {
    en: 'This is not a whole ADF document: it needs <adf> with a <prospect> inside.',
    pt: 'Este não é um documento ADF completo: precisa de <adf> com um <prospect> dentro.',
    es: 'No es un documento ADF completo: necesita <adf> con un <prospect> dentro.',
  },
  has_entities: {
    en: 'XML that declares entities is not accepted.',
    pt: 'XML que declara entidades não é aceito.',
    es: 'No se acepta XML que declare entidades.',
  },
  no_contact: {
    en: 'A prospect has no valid phone or e-mail under <customer><contact>.',
    pt: 'Um prospect não tem telefone ou e-mail válido em <customer><contact>.',
    es: 'Un prospect no tiene teléfono ni correo válido en <customer><contact>.',
  },
  too_many_prospects: {
    en: 'Send at most %{limit} prospects at a time.',
    pt: 'Envie no máximo %{limit} prospects por vez.',
    es: 'Envía como máximo %{limit} prospects cada vez.',
  },
  too_many_leads: {
    en: 'This address takes %{most} leads an hour. Try again in %{minutes} min.',
    pt: 'Este endereço aceita %{most} leads por hora. Tente de novo em %{minutes} min.',
    es: 'Esta dirección admite %{most} contactos por hora. Inténtalo de nuevo en %{minutes} min.',
  },
  too_many_sign_ins: {
    en: 'Too many tries to connect a mailbox. Try again in %{minutes} min.',
    pt: 'Muitas tentativas de conectar uma caixa de e-mail. Tente de novo em %{minutes} min.',
    es: 'Demasiados intentos de conectar un buzón. Inténtalo de nuevo en %{minutes} min.',
  },
  password_needed: {
    en: 'Enter the mailbox’s password.',
    pt: 'Digite a senha da caixa de e-mail.',
    es: 'Escribe la contraseña del buzón.',
  },
  not_public: {
    en: 'The mail server must be a public host. Whoever runs this server can allow others in CONNECTOR_ALLOW_HOSTS.',
    pt: 'O servidor de e-mail precisa ser público. Quem cuida deste servidor pode liberar outros em CONNECTOR_ALLOW_HOSTS.',
    es: 'El servidor de correo debe ser público. Quien administra este servidor puede permitir otros en CONNECTOR_ALLOW_HOSTS.',
  },
  unreachable: {
    en: 'The mail server did not answer. Check its name and port.',
    pt: 'O servidor de e-mail não respondeu. Confira o nome e a porta.',
    es: 'El servidor de correo no respondió. Revisa el nombre y el puerto.',
  },
  not_secure: {
    en: 'The mail server has no trusted certificate on this port, so the password was not sent.',
    pt: 'O servidor de e-mail não tem um certificado confiável nesta porta, então a senha não foi enviada.',
    es: 'El servidor de correo no tiene un certificado de confianza en este puerto, así que no se envió la contraseña.',
  },
  sign_in_refused: {
    en: 'The mail server refused the user or password. Many providers need an app password.',
    pt: 'O servidor de e-mail recusou o usuário ou a senha. Muitos provedores exigem uma senha de app.',
    es: 'El servidor de correo rechazó el usuario o la contraseña. Muchos proveedores piden una contraseña de aplicación.',
  },
  no_folder: {
    en: 'The mailbox has no folder of this name.',
    pt: 'A caixa de e-mail não tem uma pasta com este nome.',
    es: 'El buzón no tiene ninguna carpeta con este nombre.',
  },
  reading_failed: {
    en: 'Forecourt failed to read it, and keeps trying.',
    pt: 'O Forecourt não conseguiu lê-la e continua tentando.',
    es: 'Forecourt no pudo leerlo y sigue intentándolo.',
  },
  mailbox_stopped: {
    en: 'Leads are not being read from %{user}. %{cause}',
    pt: 'Os leads de %{user} não estão sendo lidos. %{cause}',
    es: 'No se están leyendo los contactos de %{user}. %{cause}',
  },
} satisfies Phrases
