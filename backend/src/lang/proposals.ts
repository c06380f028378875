import type { Phrases } from '@forecourt/contract'

export default {
  financed: {
    en: '%{car} for %{price}, %{term} × %{installment}',
    pt: '%{car} por %{price}, %{term} × %{installment}',
    es: '%{car} por %{price}, %{term} × %{installment}',
  },
  cash: { en: '%{car} for %{price} in cash', pt: '%{car} por %{price} à vista', es: '%{car} por %{price} al contado' },
  made: { en: 'Proposal: %{offer}', pt: 'Proposta: %{offer}', es: 'Propuesta: %{offer}' },
  revised: { en: 'Revised proposal: %{offer}', pt: 'Proposta revisada: %{offer}', es: 'Propuesta revisada: %{offer}' },
  accepted: { en: 'Proposal accepted: %{offer}', pt: 'Proposta aceita: %{offer}', es: 'Propuesta aceptada: %{offer}' },
  declined: {
    en: 'Proposal declined: %{offer}',
    pt: 'Proposta recusada: %{offer}',
    es: 'Propuesta rechazada: %{offer}',
  },
  sent: { en: 'Proposal open again: %{offer}', pt: 'Proposta reaberta: %{offer}', es: 'Propuesta reabierta: %{offer}' },
  withdrawn: {
    en: 'Proposal withdrawn: %{offer}',
    pt: 'Proposta retirada: %{offer}',
    es: 'Propuesta retirada: %{offer}',
  },
  shared: {
    en: 'Proposal shared: %{offer}',
    pt: 'Proposta compartilhada: %{offer}',
    es: 'Propuesta compartida: %{offer}',
  },
  with_options: {
    en: '%{car} for %{price}, %{options} options',
    pt: '%{car} por %{price}, %{options} opções',
    es: '%{car} por %{price}, %{options} opciones',
  },
  opened: { en: 'Opened the proposal: %{offer}', pt: 'Abriu a proposta: %{offer}', es: 'Abrió la propuesta: %{offer}' },
  preferred: { en: 'Prefers %{offer}', pt: 'Prefere %{offer}', es: 'Prefiere %{offer}' },
  asked: {
    en: 'Asked about the proposal for the %{car}',
    pt: 'Perguntou sobre a proposta do %{car}',
    es: 'Preguntó por la propuesta del %{car}',
  },
  notice: { en: '%{name} · %{what}', pt: '%{name} · %{what}', es: '%{name} · %{what}' },
  answer_reply: {
    en: 'Answer about the proposal',
    pt: 'Responder sobre a proposta',
    es: 'Responder sobre la propuesta',
  },
  expiring: {
    en: 'The proposal for the %{car} ends on %{day}',
    pt: 'A proposta do %{car} vence em %{day}',
    es: 'La propuesta del %{car} vence el %{day}',
  },
  link_closed: {
    en: 'This proposal is no longer open.',
    pt: 'Esta proposta não está mais aberta.',
    es: 'Esta propuesta ya no está abierta.',
  },
  too_many_replies: {
    en: 'That is a lot for one day. Please call the dealer.',
    pt: 'São muitos envios para um dia. Ligue para a loja.',
    es: 'Son muchos envíos para un día. Llama a la tienda.',
  },
  no_such_option: {
    en: "Choose one of the proposal's options.",
    pt: 'Escolha uma das opções da proposta.',
    es: 'Elige una de las opciones de la propuesta.',
  },
  already_accepted: {
    en: 'An option was already agreed. Ask the dealer to change it.',
    pt: 'Uma opção já foi combinada. Peça à loja para mudar.',
    es: 'Ya se acordó una opción. Pide a la tienda que la cambie.',
  },
  car_deleted: {
    en: 'This car was deleted from stock.',
    pt: 'Este carro foi excluído do estoque.',
    es: 'Este coche se eliminó del inventario.',
  },
  already_expired: {
    en: 'Choose today or a later date.',
    pt: 'Escolha hoje ou um dia futuro.',
    es: 'Elige hoy o una fecha posterior.',
  },
  replaced: {
    en: 'Another proposal has replaced this one.',
    pt: 'Outra proposta substituiu esta.',
    es: 'Otra propuesta ha sustituido a esta.',
  },
  not_this_leads: {
    en: "The proposal to revise is not one of this lead's.",
    pt: 'A proposta a revisar não é deste lead.',
    es: 'La propuesta que se revisa no es de este contacto.',
  },
} satisfies Phrases
