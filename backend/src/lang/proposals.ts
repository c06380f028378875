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
  already_expired: {
    en: 'Choose today or a later date.',
    pt: 'Escolha hoje ou uma data futura.',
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
