import type { Phrases } from '@forecourt/contract'

export default {
  too_many_openings: {
    en: 'A week can have at most %{limit} sets of hours. Remove one first.',
    pt: 'Uma semana pode ter no máximo %{limit} faixas de horário. Remova uma antes.',
    es: 'Una semana puede tener como máximo %{limit} franjas horarias. Quita una antes.',
  },
  slot_taken: {
    en: 'Slot taken. Choose another time.',
    pt: 'Horário ocupado. Escolha outro.',
    es: 'Horario ocupado. Elige otro.',
  },
  not_offered: {
    en: 'This time is not on offer. Choose one of the free slots, from %{hours} hours to %{days} days ahead.',
    pt: 'Este horário não está disponível. Escolha um dos horários livres, com %{hours} horas a %{days} dias de antecedência.',
    es: 'Este horario no está disponible. Elige uno de los libres, con %{hours} horas a %{days} días de antelación.',
  },
  passed: {
    en: 'This time has passed. Choose a later one.',
    pt: 'Este horário já passou. Escolha outro.',
    es: 'Esta hora ya pasó. Elige una posterior.',
  },
  car_gone: {
    en: 'This car is no longer for sale.',
    pt: 'Este carro não está mais à venda.',
    es: 'Este coche ya no está en venta.',
  },
  ended: {
    en: 'This appointment is cancelled or over. Put it back on the agenda first.',
    pt: 'Este agendamento foi cancelado ou já terminou. Volte-o para a agenda antes.',
    es: 'Esta cita está cancelada o terminada. Devuélvela antes a la agenda.',
  },

  what: { en: '%{kind} on %{at}', pt: '%{kind} em %{at}', es: '%{kind} el %{at}' },
  what_car: { en: '%{kind} (%{car}) on %{at}', pt: '%{kind} (%{car}) em %{at}', es: '%{kind} (%{car}) el %{at}' },
  booked: { en: 'Booked: %{what}', pt: 'Agendado: %{what}', es: 'Agendada: %{what}' },
  pending: { en: 'Pending again: %{what}', pt: 'Pendente de novo: %{what}', es: 'De nuevo pendiente: %{what}' },
  confirmed: { en: 'Confirmed: %{what}', pt: 'Confirmado: %{what}', es: 'Confirmada: %{what}' },
  cancelled: { en: 'Cancelled: %{what}', pt: 'Cancelado: %{what}', es: 'Cancelada: %{what}' },
  done: { en: 'Done: %{what}', pt: 'Realizado: %{what}', es: 'Realizada: %{what}' },
  no_show: { en: 'Did not come: %{what}', pt: 'Não compareceu: %{what}', es: 'No se presentó: %{what}' },
  moved: {
    en: 'Rescheduled: %{what} (was %{from})',
    pt: 'Reagendado: %{what} (era %{from})',
    es: 'Reprogramada: %{what} (antes %{from})',
  },

  step_confirm: { en: 'Confirm their booking', pt: 'Confirmar o agendamento', es: 'Confirmar su reserva' },
  step_after: {
    en: 'Follow up after the visit',
    pt: 'Dar retorno depois da visita',
    es: 'Hacer seguimiento tras la visita',
  },
  step_rebook: {
    en: 'Offer another time to visit',
    pt: 'Oferecer outro horário de visita',
    es: 'Ofrecer otro horario de visita',
  },

  notice: {
    en: 'New booking from %{name}: %{what}',
    pt: 'Novo agendamento de %{name}: %{what}',
    es: 'Nueva reserva de %{name}: %{what}',
  },
  mail: {
    en: 'A customer booked on the storefront of %{business}.\n\n%{what}\n%{contact}\n\nIt stays pending until you confirm it: %{url}',
    pt: 'Um cliente agendou na vitrine de %{business}.\n\n%{what}\n%{contact}\n\nFica pendente até você confirmar: %{url}',
    es: 'Un cliente reservó en el escaparate de %{business}.\n\n%{what}\n%{contact}\n\nQueda pendiente hasta que la confirmes: %{url}',
  },
} satisfies Phrases
