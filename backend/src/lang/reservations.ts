import type { Phrases } from '@forecourt/contract'

export default {
  day_passed: {
    en: 'Choose today or a later day.',
    pt: 'Escolha hoje ou um dia futuro.',
    es: 'Elige hoy o un día posterior.',
  },
  taken: {
    en: 'This car is reserved for another customer until %{day}.',
    pt: 'Este carro está reservado para outro cliente até %{day}.',
    es: 'Este coche está reservado para otro cliente hasta el %{day}.',
  },
  held: {
    en: 'This car is reserved for a customer until %{day}. Check the reservation, then try again.',
    pt: 'Este carro está reservado para um cliente até %{day}. Confira a reserva e tente de novo.',
    es: 'Este coche está reservado para un cliente hasta el %{day}. Revisa la reserva y vuelve a intentarlo.',
  },

  made: {
    en: 'Reserved the %{car} until %{day}',
    pt: '%{car} reservado até %{day}',
    es: '%{car} reservado hasta el %{day}',
  },
  changed: {
    en: 'Changed the reservation of the %{car}: until %{day}',
    pt: 'Reserva do %{car} alterada: até %{day}',
    es: 'Reserva del %{car} cambiada: hasta el %{day}',
  },
  released: { en: 'Released the %{car}', pt: 'Reserva do %{car} liberada', es: 'Reserva del %{car} liberada' },
  bought: { en: 'Bought the reserved %{car}', pt: 'Comprou o %{car} reservado', es: 'Compró el %{car} reservado' },
  sold_to_other: {
    en: 'Their reserved %{car} was sold',
    pt: 'O %{car} reservado foi vendido',
    es: 'Se vendió su %{car} reservado',
  },
  deleted: {
    en: 'Their reserved %{car} was removed from stock',
    pt: 'O %{car} reservado saiu do estoque',
    es: 'Su %{car} reservado salió del inventario',
  },
  with_deposit: {
    en: '%{what} · deposit %{deposit}',
    pt: '%{what} · sinal de %{deposit}',
    es: '%{what} · señal de %{deposit}',
  },

  last_day: {
    en: 'Last day of their reservation of the %{car}: sell, extend or release it',
    pt: 'Último dia da reserva do %{car}: venda, prorrogue ou libere',
    es: 'Último día de su reserva del %{car}: véndelo, amplíala o libéralo',
  },
  settle: {
    en: '%{why}. Tell them, and settle their deposit of %{deposit}',
    pt: '%{why}. Avise o cliente e acerte o sinal de %{deposit}',
    es: '%{why}. Avísale y resuelve su señal de %{deposit}',
  },
} satisfies Phrases
