import type { Phrases } from '@forecourt/contract'

export default {
  noted: { en: 'Looking for: %{what}', pt: 'Procura: %{what}', es: 'Busca: %{what}' },
  up_to: { en: '%{what}, up to %{price}', pt: '%{what}, até %{price}', es: '%{what}, hasta %{price}' },
  from_year: {
    en: '%{what}, %{year} or newer',
    pt: '%{what}, de %{year} em diante',
    es: '%{what}, de %{year} en adelante',
  },
  cleared: { en: 'No longer looking for: %{what}', pt: 'Não procura mais: %{what}', es: 'Ya no busca: %{what}' },

  arrived: {
    en: 'The %{car} has arrived, at %{price}. They are looking for one',
    pt: 'O %{car} chegou, por %{price}. É o que o cliente procura',
    es: 'Llegó el %{car}, a %{price}. Es lo que busca',
  },
  back: {
    en: 'The %{car} is available again, at %{price}. They are looking for one',
    pt: 'O %{car} voltou a ficar disponível, por %{price}. É o que o cliente procura',
    es: 'El %{car} vuelve a estar disponible, a %{price}. Es lo que busca',
  },
  cheaper: {
    en: 'The %{car} is now within their budget, at %{price}',
    pt: 'O %{car} agora cabe no orçamento do cliente, por %{price}',
    es: 'El %{car} ya entra en su presupuesto, a %{price}',
  },
  several: {
    en: 'Cars that they are looking for have arrived: %{cars}',
    pt: 'Chegaram carros que o cliente procura: %{cars}',
    es: 'Llegaron coches de los que busca: %{cars}',
  },
  and_more: { en: '%{cars} and more', pt: '%{cars} e outros', es: '%{cars} y más' },
} satisfies Phrases
