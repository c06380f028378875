import type { Phrases } from '@forecourt/contract'

export default {
  title: { en: 'Appraisal', pt: 'Avaliação', es: 'Tasación' },
  state: { en: 'Status', pt: 'Situação', es: 'Estado' },
  new: { en: 'New', pt: 'Nova', es: 'Nueva' },
  reviewing: { en: 'Reviewing', pt: 'Em análise', es: 'En revisión' },
  offered: { en: 'Offered', pt: 'Com oferta', es: 'Con oferta' },
  closed: { en: 'Closed', pt: 'Encerrada', es: 'Cerrada' },
  sell: { en: 'Wants to sell', pt: 'Quer vender', es: 'Quiere vender' },
  trade_in: { en: 'Wants to trade in', pt: 'Quer dar na troca', es: 'Lo entrega como parte de pago' },
  empty: {
    en: 'No appraisal requests yet',
    pt: 'Nenhum pedido de avaliação ainda',
    es: 'Aún no hay solicitudes de tasación',
  },
  emptyHint: {
    en: 'Customers send their cars through "Sell my car" on your storefront.',
    pt: 'Os clientes enviam seus carros por "Vender meu carro", na sua vitrine.',
    es: 'Los clientes envían sus coches desde «Vender mi coche», en tu escaparate.',
  },
  shareStorefront: { en: 'Share storefront', pt: 'Compartilhar vitrine', es: 'Compartir escaparate' },
  photo: { en: 'Photo %{number} of %{total}', pt: 'Foto %{number} de %{total}', es: 'Foto %{number} de %{total}' },
  fullSize: {
    en: 'Open the photo at full size',
    pt: 'Abrir a foto em tamanho real',
    es: 'Abrir la foto a tamaño completo',
  },
  noPhotos: { en: 'No photos were sent.', pt: 'Nenhuma foto foi enviada.', es: 'No se enviaron fotos.' },
  offer: { en: 'Offered value', pt: 'Valor oferecido', es: 'Valor ofrecido' },
  offerHint: {
    en: "It goes on the lead's timeline. The customer hears of it only from you.",
    pt: 'Fica no histórico do lead. O cliente só fica sabendo por você.',
    es: 'Queda en el historial del contacto. El cliente solo se entera por ti.',
  },
  saveOffer: { en: 'Save offer', pt: 'Salvar oferta', es: 'Guardar oferta' },
  offerText: {
    en: '%{business}: we can offer %{amount} for your %{car}, once we have seen it.',
    pt: '%{business}: podemos oferecer %{amount} pelo seu %{car}, sujeito a vistoria.',
    es: '%{business}: podemos ofrecer %{amount} por tu %{car}, sujeto a revisión.',
  },

  appraise: { en: 'Appraise their car', pt: 'Avaliar o carro do cliente', es: 'Tasar su coche' },
  intent: { en: 'The customer', pt: 'O cliente', es: 'El cliente' },
  addToStock: { en: 'Add to stock', pt: 'Pôr no estoque', es: 'Añadir al inventario' },
  taken: { en: 'Trade-in', pt: 'Carro da troca', es: 'Coche entregado' },
  takenCar: { en: 'Trade-in: %{car}', pt: 'Carro da troca: %{car}', es: 'Coche entregado: %{car}' },
  stockHint: {
    en: 'Nothing is public until you save. The photos then show on the storefront.',
    pt: 'Nada fica público antes de salvar. Depois, as fotos aparecem na vitrine.',
    es: 'Nada es público hasta que guardes. Después, las fotos se ven en el escaparate.',
  },
  nothingToStock: {
    en: 'This trade-in is not waiting',
    pt: 'Este carro da troca não está pendente',
    es: 'Este coche ya no está pendiente',
  },
  nothingToStockHint: {
    en: 'It is in stock already, or its sale was undone.',
    pt: 'Ele já está no estoque, ou a venda foi desfeita.',
    es: 'Ya está en el inventario, o se deshizo su venta.',
  },
} satisfies Phrases
