import type { Phrases } from '@forecourt/contract'

export default {
  title: { en: 'Partnership', pt: 'Parceria', es: 'Alianza' },
  deals: { en: 'Requests and deals', pt: 'Pedidos e negócios', es: 'Solicitudes y tratos' },
  stock: { en: 'Partner stock', pt: 'Estoque de parceiros', es: 'Inventario de socios' },
  terms: { en: 'My terms', pt: 'Minhas condições', es: 'Mis condiciones' },

  enabled: {
    en: 'Share my cars with partners',
    pt: 'Compartilhar meus carros com parceiros',
    es: 'Compartir mis coches con socios',
  },
  enabledHint: {
    en: 'Other dealers find only the cars that you mark for partners, and never their plates.',
    pt: 'Outras lojas só encontram os carros que você marca para parceiros, e nunca as placas.',
    es: 'Otros negocios solo encuentran los coches que marcas para socios, y nunca sus matrículas.',
  },
  percent: {
    en: 'Commission, % of the sale price',
    pt: 'Comissão, % do preço de venda',
    es: 'Comisión, % del precio de venta',
  },
  percentHint: {
    en: 'A deal keeps the percentage that it was accepted with.',
    pt: 'Cada negócio mantém a porcentagem com que foi aceito.',
    es: 'Cada trato conserva el porcentaje con el que se aceptó.',
  },
  notes: { en: 'Notes for partners', pt: 'Observações para parceiros', es: 'Notas para socios' },

  search: { en: 'Search make, model or year', pt: 'Buscar marca, modelo ou ano', es: 'Buscar marca, modelo o año' },
  noStock: { en: 'No partner cars yet', pt: 'Nenhum carro de parceiros ainda', es: 'Aún no hay coches de socios' },
  noStockHint: {
    en: 'Cars appear here when other dealers on this server share them.',
    pt: 'Os carros aparecem aqui quando outras lojas deste servidor os compartilham.',
    es: 'Los coches aparecen aquí cuando otros negocios de este servidor los comparten.',
  },
  commission: { en: '%{percent}% commission', pt: '%{percent}% de comissão', es: '%{percent}% de comisión' },
  rateChanged: {
    en: 'This dealer has just changed the commission. Check it before you ask.',
    pt: 'Esta loja acabou de mudar a comissão. Confira antes de pedir.',
    es: 'Este negocio acaba de cambiar la comisión. Revísala antes de solicitar.',
  },
  atAskingPrice: {
    en: 'You earn %{amount} at the asking price',
    pt: 'Você ganha %{amount} no preço anunciado',
    es: 'Ganas %{amount} al precio anunciado',
  },
  request: { en: 'Request partnership', pt: 'Pedir parceria', es: 'Solicitar alianza' },
  sent: { en: 'Request sent', pt: 'Pedido enviado', es: 'Solicitud enviada' },
  asked: { en: 'Already requested', pt: 'Já pedido', es: 'Ya solicitado' },
  customer: { en: 'Your customer', pt: 'Seu cliente', es: 'Tu cliente' },
  customerHint: {
    en: 'The other dealer never sees who it is.',
    pt: 'A outra loja nunca vê quem é.',
    es: 'El otro negocio nunca ve quién es.',
  },
  seeAd: { en: 'See the full ad', pt: 'Ver o anúncio completo', es: 'Ver el anuncio completo' },

  noDeals: {
    en: 'No requests or deals yet',
    pt: 'Nenhum pedido ou negócio ainda',
    es: 'Aún no hay solicitudes ni tratos',
  },
  noDealsHint: {
    en: 'Have a customer but not the car? Find it at a partner and earn a commission.',
    pt: 'Tem o cliente, mas não o carro? Encontre-o em um parceiro e ganhe comissão.',
    es: '¿Tienes el cliente pero no el coche? Búscalo en un socio y gana una comisión.',
  },
  yourCar: {
    en: 'Your car · %{seller}, %{partner}',
    pt: 'Seu carro · %{seller}, %{partner}',
    es: 'Tu coche · %{seller}, %{partner}',
  },
  theirCar: { en: 'Car at %{partner}', pt: 'Carro de %{partner}', es: 'Coche de %{partner}' },
  requested: { en: 'Requested', pt: 'Pedida', es: 'Solicitada' },
  accepted: { en: 'Accepted', pt: 'Aceita', es: 'Aceptada' },
  rejected: { en: 'Rejected', pt: 'Recusada', es: 'Rechazada' },
  closed_won: { en: 'Won', pt: 'Ganha', es: 'Ganada' },
  closed_lost: { en: 'Lost', pt: 'Perdida', es: 'Perdida' },
  due: { en: '%{amount} due', pt: '%{amount} em aberto', es: '%{amount} pendiente' },
  paid: { en: '%{amount} paid', pt: '%{amount} pagos', es: '%{amount} pagado' },
  soldFor: { en: 'Sold for %{amount}', pt: 'Vendido por %{amount}', es: 'Vendido por %{amount}' },
  waitsForPartner: {
    en: 'Waiting for %{partner} to answer.',
    pt: 'Esperando a resposta de %{partner}.',
    es: 'Esperando la respuesta de %{partner}.',
  },
  waitsForOwner: {
    en: 'Waiting for an owner to answer.',
    pt: 'Esperando a resposta de um proprietário.',
    es: 'Esperando la respuesta de un propietario.',
  },

  accept: { en: 'Accept', pt: 'Aceitar', es: 'Aceptar' },
  reject: { en: 'Reject', pt: 'Recusar', es: 'Rechazar' },
  rejectTitle: { en: 'Reject this request?', pt: 'Recusar este pedido?', es: '¿Rechazar esta solicitud?' },
  win: { en: 'Close as won', pt: 'Fechar como ganha', es: 'Cerrar como ganada' },
  lose: { en: 'Close as lost', pt: 'Fechar como perdida', es: 'Cerrar como perdida' },
  loseTitle: {
    en: 'Close this deal as lost?',
    pt: 'Fechar este negócio como perdido?',
    es: '¿Cerrar este trato como perdido?',
  },
  final: {
    en: '%{partner} will be told, and would have to ask again.',
    pt: 'Vamos avisar %{partner}, que teria de pedir de novo.',
    es: 'Avisaremos a %{partner}, que tendría que solicitarlo de nuevo.',
  },
  owed: {
    en: 'You will owe %{partner} %{amount}.',
    pt: 'Você deverá %{amount} a %{partner}.',
    es: 'Deberás %{amount} a %{partner}.',
  },
  winHint: {
    en: 'This marks the car sold, takes down its ads and closes its other deals.',
    pt: 'Isto marca o carro como vendido, retira seus anúncios e encerra os outros negócios dele.',
    es: 'Esto marca el coche como vendido, retira sus anuncios y cierra sus otros tratos.',
  },
  sell: { en: 'Sell the car', pt: 'Vender o carro', es: 'Vender el coche' },
  markPaid: { en: 'Mark commission paid', pt: 'Marcar comissão como paga', es: 'Marcar comisión como pagada' },
  markUnpaid: {
    en: 'Mark commission unpaid',
    pt: 'Marcar comissão como não paga',
    es: 'Marcar comisión como no pagada',
  },
  openCar: { en: 'Open car', pt: 'Abrir carro', es: 'Abrir coche' },
  rateChangedBeforeAccept: {
    en: 'The commission has just changed. Check it before you accept.',
    pt: 'A comissão acabou de mudar. Confira antes de aceitar.',
    es: 'La comisión acaba de cambiar. Revísala antes de aceptar.',
  },
  fixedAtAcceptance: {
    en: 'The commission is fixed when they accept, at their rate on that day.',
    pt: 'A comissão é fixada no aceite, pela porcentagem daquele dia.',
    es: 'La comisión se fija cuando aceptan, con el porcentaje de ese día.',
  },
  rateDiffers: {
    en: 'You asked at %{asked}%. The commission is now %{percent}%.',
    pt: 'Você pediu com %{asked}%. A comissão agora é de %{percent}%.',
    es: 'La solicitaste al %{asked}%. La comisión es ahora del %{percent}%.',
  },
  withdraw: { en: 'Withdraw', pt: 'Desistir', es: 'Retirarse' },
  withdrawTitle: {
    en: 'Withdraw from this partnership?',
    pt: 'Desistir desta parceria?',
    es: '¿Retirarte de esta alianza?',
  },
  withdrawMessage: {
    en: '%{partner} will be told, and you will earn no commission.',
    pt: '%{partner} será avisado, e você não ganhará comissão.',
    es: 'Se avisará a %{partner}, y no ganarás comisión.',
  },
  noDealToWin: {
    en: "This partner's deal is closed, so it can book no sale. The partner would have to ask again.",
    pt: 'O negócio deste parceiro foi encerrado e não pode registrar uma venda. O parceiro teria de pedir de novo.',
    es: 'El trato de este socio está cerrado y no puede registrar una venta. El socio tendría que solicitarlo de nuevo.',
  },
  dealStaysOpen: {
    en: 'The deal with %{partner} stays open, and they are not told. Closing the deal as lost ends both.',
    pt: 'O negócio com %{partner} continua aberto, sem aviso ao parceiro. Fechá-lo como perdido encerra os dois.',
    es: 'El trato con %{partner} sigue abierto, y no se le avisa. Cerrarlo como perdido termina ambos.',
  },
  openDeal: { en: 'Open the deal', pt: 'Abrir o negócio', es: 'Abrir el trato' },
  winsDeal: {
    en: 'This wins the deal with %{partner}, and their commission becomes due.',
    pt: 'Isto fecha o negócio com %{partner} como ganho, e a comissão passa a ser devida.',
    es: 'Esto cierra el trato con %{partner} como ganado, y su comisión queda pendiente.',
  },
} satisfies Phrases
