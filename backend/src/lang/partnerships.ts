import type { Phrases } from '@forecourt/contract'

export default {
  own_car: {
    en: 'This car is in your own stock.',
    pt: 'Este carro é do seu próprio estoque.',
    es: 'Este coche es de tu propio inventario.',
  },
  already_requested: {
    en: 'Your business already has an open request or deal on this car.',
    pt: 'Sua loja já tem um pedido ou negócio em aberto para este carro.',
    es: 'Tu negocio ya tiene una solicitud o un trato abierto por este coche.',
  },
  not_your_car: {
    en: "Only the car's business can do this.",
    pt: 'Só a loja do carro pode fazer isso.',
    es: 'Solo el negocio del coche puede hacer esto.',
  },
  accept_first: {
    en: 'Accept this request before closing it.',
    pt: 'Aceite este pedido antes de fechá-lo.',
    es: 'Acepta esta solicitud antes de cerrarla.',
  },
  answered: {
    en: 'This request is already answered.',
    pt: 'Este pedido já foi respondido.',
    es: 'Esta solicitud ya fue respondida.',
  },
  over: {
    en: 'This partnership is already closed.',
    pt: 'Esta parceria já foi encerrada.',
    es: 'Esta alianza ya está cerrada.',
  },
  not_accepted: {
    en: 'This is not an accepted partnership on this car.',
    pt: 'Esta não é uma parceria aceita para este carro.',
    es: 'Esta no es una alianza aceptada para este coche.',
  },
  price_without_sale: {
    en: 'A sale price is given only when closing a deal as won.',
    pt: 'O preço de venda só é informado ao fechar um negócio como ganho.',
    es: 'El precio de venta solo se indica al cerrar un trato como ganado.',
  },
  nothing_due: {
    en: 'Only a deal that was won has a commission.',
    pt: 'Só um negócio ganho tem comissão.',
    es: 'Solo un trato ganado tiene comisión.',
  },
  paid_on_price: {
    en: "The partner's commission on this price is already paid. Mark it as due again to change the price.",
    pt: 'A comissão do parceiro sobre este preço já foi paga. Marque-a como devida de novo para mudar o preço.',
    es: 'La comisión del socio sobre este precio ya está pagada. Márcala de nuevo como pendiente para cambiar el precio.',
  },
  commission_paid: {
    en: "The partner's commission on this sale is already paid, so the sale cannot be undone.",
    pt: 'A comissão do parceiro nesta venda já foi paga, então a venda não pode ser desfeita.',
    es: 'La comisión del socio por esta venta ya está pagada, así que la venta no se puede deshacer.',
  },

  requested: {
    en: '%{seller} of %{requester} asked %{dealer} for a partnership on the %{car}',
    pt: '%{seller}, de %{requester}, pediu a %{dealer} parceria no %{car}',
    es: '%{seller}, de %{requester}, pidió a %{dealer} una alianza por el %{car}',
  },
  accepted: {
    en: '%{dealer} accepted the partnership on the %{car}, at %{percent}%',
    pt: '%{dealer} aceitou a parceria no %{car}, com %{percent}%',
    es: '%{dealer} aceptó la alianza por el %{car}, con un %{percent}%',
  },
  rejected: {
    en: '%{dealer} rejected the partnership on the %{car}',
    pt: '%{dealer} recusou a parceria no %{car}',
    es: '%{dealer} rechazó la alianza por el %{car}',
  },
  lost: {
    en: '%{dealer} closed the deal on the %{car} without a sale',
    pt: '%{dealer} encerrou o negócio do %{car} sem venda',
    es: '%{dealer} cerró el trato del %{car} sin venta',
  },
  sold_elsewhere: {
    en: '%{dealer} sold the %{car} to another buyer',
    pt: '%{dealer} vendeu o %{car} a outro comprador',
    es: '%{dealer} vendió el %{car} a otro comprador',
  },
  partner_gone: {
    en: '%{name} closed its account, so nobody would read this.',
    pt: '%{name} encerrou a conta, então ninguém leria isto.',
    es: '%{name} cerró su cuenta, así que nadie leería esto.',
  },
  dealer_left: {
    en: '%{dealer} closed its account, which ends the partnership on the %{car}',
    pt: '%{dealer} encerrou a conta, e com ela a parceria no %{car}',
    es: '%{dealer} cerró su cuenta, y con ella la alianza por el %{car}',
  },
  requester_left: {
    en: '%{requester} closed its account, which ends the partnership on the %{car}',
    pt: '%{requester} encerrou a conta, e com ela a parceria no %{car}',
    es: '%{requester} cerró su cuenta, y con ella la alianza por el %{car}',
  },
  car_gone: {
    en: '%{dealer} took the %{car} out of stock',
    pt: '%{dealer} tirou o %{car} do estoque',
    es: '%{dealer} retiró el %{car} del inventario',
  },
  due: {
    en: '%{dealer} owes a commission of %{amount} for the sale of the %{car}',
    pt: '%{dealer} deve %{amount} de comissão pela venda do %{car}',
    es: '%{dealer} debe %{amount} de comisión por la venta del %{car}',
  },
  paid: {
    en: '%{dealer} marked the commission of %{amount} for the %{car} as paid',
    pt: '%{dealer} marcou como paga a comissão de %{amount} pelo %{car}',
    es: '%{dealer} marcó como pagada la comisión de %{amount} por el %{car}',
  },
  repriced: {
    en: '%{dealer} corrected the sale price of the %{car}. The commission is now %{amount}',
    pt: '%{dealer} corrigiu o preço de venda do %{car}. A comissão agora é de %{amount}',
    es: '%{dealer} corrigió el precio de venta del %{car}. La comisión es ahora de %{amount}',
  },
  undone: {
    en: '%{dealer} undid the sale of the %{car}. The commission is withdrawn and the deal is open again',
    pt: '%{dealer} desfez a venda do %{car}. A comissão foi retirada e o negócio está aberto de novo',
    es: '%{dealer} deshizo la venta del %{car}. Se retiró la comisión y el trato vuelve a estar abierto',
  },

  step: {
    en: "Arrange the sale with the partner, in the partnership's chat",
    pt: 'Combinar a venda com o parceiro, na conversa da parceria',
    es: 'Coordinar la venta con el socio, en el chat de la alianza',
  },
  lead_lost: {
    en: 'The partnership closed without a sale',
    pt: 'A parceria terminou sem venda',
    es: 'La alianza terminó sin venta',
  },
  car_sold: {
    en: 'This car has just been sold.',
    pt: 'Este carro acabou de ser vendido.',
    es: 'Este coche se acaba de vender.',
  },
  not_your_request: {
    en: 'Only the business that asked can withdraw.',
    pt: 'Só a loja que pediu pode desistir.',
    es: 'Solo el negocio que la solicitó puede retirarse.',
  },
  accepted_otherwise: {
    en: '%{dealer} accepted the partnership on the %{car} at %{percent}%, not the %{asked}% that you saw. You can withdraw',
    pt: '%{dealer} aceitou a parceria no %{car} com %{percent}%, e não com os %{asked}% que você viu. Você pode desistir',
    es: '%{dealer} aceptó la alianza por el %{car} al %{percent}%, y no al %{asked}% que viste. Puedes retirarte',
  },
  withdrawn: {
    en: '%{requester} withdrew from the partnership on the %{car}',
    pt: '%{requester} desistiu da parceria no %{car}',
    es: '%{requester} se retiró de la alianza por el %{car}',
  },
} satisfies Phrases
