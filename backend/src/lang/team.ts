import type { Phrases } from '@forecourt/contract'

export default {
  you_cover: {
    en: 'You cover the leads of %{name} until %{until}.',
    pt: 'Você cobre os leads de %{name} até %{until}.',
    es: 'Cubres los contactos de %{name} hasta el %{until}.',
  },
  day_passed: {
    en: 'Choose today or a later day.',
    pt: 'Escolha hoje ou um dia depois.',
    es: 'Elige hoy o un día posterior.',
  },
  cover_is_away: {
    en: 'Choose a colleague who is not away.',
    pt: 'Escolha um colega que não esteja ausente.',
    es: 'Elige a un compañero que no esté ausente.',
  },
  inherited: {
    en: 'The leads of %{former} are now yours: %{count}.',
    pt: 'Os leads de %{former} agora são seus: %{count}.',
    es: 'Los contactos de %{former} ahora son tuyos: %{count}.',
  },
  no_contact_on: { en: 'Marked Do not contact', pt: 'Marcado como Não contatar', es: 'Marcado como No contactar' },
  no_contact_off: { en: 'May be contacted again', pt: 'Pode ser contatado de novo', es: 'Se puede contactar de nuevo' },
} satisfies Phrases
