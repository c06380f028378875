import type { Phrase } from '@forecourt/rules'

export default {
  title: { en: 'Your proposal', pt: 'Sua proposta', es: 'Tu propuesta' },
  byline: {
    en: 'From %{name} · Valid until %{date}',
    pt: 'De %{name} · Válida até %{date}',
    es: 'De %{name} · Válida hasta el %{date}',
  },
  prefer: { en: 'I prefer %{months} months', pt: 'Prefiro %{months} meses', es: 'Prefiero %{months} meses' },
  interested: { en: 'I am interested', pt: 'Tenho interesse', es: 'Me interesa' },
  yourChoice: {
    en: 'Your choice. We will be in touch.',
    pt: 'Sua escolha. Vamos entrar em contato.',
    es: 'Tu elección. Nos pondremos en contacto.',
  },
  agreed: { en: 'Agreed with %{name}', pt: 'Combinado com %{name}', es: 'Acordado con %{name}' },
  noContract: {
    en: 'This is no contract, and choosing commits you to nothing.',
    pt: 'Isto não é um contrato, e escolher não obriga você a nada.',
    es: 'Esto no es un contrato, y elegir no te compromete a nada.',
  },
  question: { en: 'Do you have a question?', pt: 'Tem alguma pergunta?', es: '¿Tienes alguna pregunta?' },
  ask: { en: 'Send question', pt: 'Enviar pergunta', es: 'Enviar pregunta' },
  asked: {
    en: 'Your question was sent. We will get back to you.',
    pt: 'Sua pergunta foi enviada. Vamos responder em breve.',
    es: 'Tu pregunta se envió. Te responderemos pronto.',
  },
  closed: {
    en: 'This proposal is no longer open',
    pt: 'Esta proposta não está mais aberta',
    es: 'Esta propuesta ya no está abierta',
  },
  closedNote: { en: 'Ask us for a new one.', pt: 'Peça uma nova para nós.', es: 'Pídenos una nueva.' },
} satisfies Record<string, Phrase>
