import type { Phrases } from '@forecourt/contract'

export default {
  needs_value: {
    en: 'Enter the value that you offer.',
    pt: 'Informe o valor oferecido.',
    es: 'Indica el valor que ofreces.',
  },

  sell: { en: 'Wants to sell a %{car}', pt: 'Quer vender um %{car}', es: 'Quiere vender un %{car}' },
  trade_in: {
    en: 'Wants to trade in a %{car}',
    pt: 'Quer dar um %{car} na troca',
    es: 'Quiere entregar un %{car} como parte de pago',
  },
  offered: {
    en: 'Offered %{value} for their %{car}',
    pt: 'Oferta de %{value} pelo %{car}',
    es: 'Oferta de %{value} por su %{car}',
  },
  withdrawn: {
    en: 'Withdrew the offer for their %{car}',
    pt: 'Oferta pelo %{car} retirada',
    es: 'Se retiró la oferta por su %{car}',
  },
  new: {
    en: 'Their %{car} waits for an appraisal',
    pt: 'O %{car} aguarda avaliação',
    es: 'Su %{car} espera una tasación',
  },
  reviewing: { en: 'Appraising their %{car}', pt: 'Avaliando o %{car}', es: 'Tasando su %{car}' },
  closed: {
    en: 'Closed the appraisal of their %{car}',
    pt: 'Avaliação do %{car} encerrada',
    es: 'Se cerró la tasación de su %{car}',
  },

  stocked: {
    en: 'Their trade-in is now in stock',
    pt: 'O carro da troca entrou no estoque',
    es: 'Su coche entregado ya está en el inventario',
  },
  already_stocked: {
    en: 'This trade-in is in stock already.',
    pt: 'Este carro da troca já está no estoque.',
    es: 'Este coche entregado ya está en el inventario.',
  },
  no_trade_in: {
    en: 'No recent sale has this trade-in. Its sale may have been undone.',
    pt: 'Nenhuma venda recente tem este carro na troca. A venda pode ter sido desfeita.',
    es: 'Ninguna venta reciente incluye este coche. Puede que se haya deshecho la venta.',
  },

  step: {
    en: 'Make an offer for their %{car}',
    pt: 'Fazer uma oferta pelo %{car}',
    es: 'Hacer una oferta por su %{car}',
  },
  step_after: {
    en: 'Discuss your offer for their %{car}',
    pt: 'Conversar sobre a oferta pelo %{car}',
    es: 'Hablar de la oferta por su %{car}',
  },
  notice: {
    en: '%{name} sent a %{car} for appraisal',
    pt: '%{name} enviou um %{car} para avaliação',
    es: '%{name} envió un %{car} para tasar',
  },
  amended: {
    en: 'Changed the details of their %{car}',
    pt: 'Alterou os dados do seu %{car}',
    es: 'Cambió los datos de su %{car}',
  },
} satisfies Phrases
