import type { Phrases } from '@forecourt/contract'

export default {
  former_member: { en: 'Former team member', pt: 'Ex-membro da equipe', es: 'Antiguo miembro del equipo' },
  has_buyer: {
    en: 'This sale has a buyer already. To change the buyer, undo the sale.',
    pt: 'Esta venda já tem comprador. Para trocar o comprador, desfaça a venda.',
    es: 'Esta venta ya tiene comprador. Para cambiarlo, deshaz la venta.',
  },
  partner_is_no_buyer: {
    en: "A partner's lead buys only through its deal. Undo the sale, and sell the car through that partner.",
    pt: 'O lead de um parceiro só compra pelo negócio da parceria. Desfaça a venda e venda o carro por esse parceiro.',
    es: 'El contacto de un socio solo compra mediante su trato. Deshaz la venta y vende el coche a través de ese socio.',
  },

  corrected: {
    en: 'Sale corrected (%{car}): %{what}',
    pt: 'Venda corrigida (%{car}): %{what}',
    es: 'Venta corregida (%{car}): %{what}',
  },
  undone: {
    en: '%{name} undid the sale of %{day} (%{car}, %{price})',
    pt: '%{name} desfez a venda de %{day} (%{car}, %{price})',
    es: '%{name} deshizo la venta del %{day} (%{car}, %{price})',
  },
  no_car: { en: 'a car not from stock', pt: 'carro fora do estoque', es: 'coche fuera del inventario' },
  seller_changed: {
    en: 'seller from %{from} to %{to}',
    pt: 'vendedor de %{from} para %{to}',
    es: 'vendedor de %{from} a %{to}',
  },
  price_changed: {
    en: 'price from %{from} to %{to}',
    pt: 'preço de %{from} para %{to}',
    es: 'precio de %{from} a %{to}',
  },
  date_changed: { en: 'date from %{from} to %{to}', pt: 'data de %{from} para %{to}', es: 'fecha de %{from} a %{to}' },
  cost_changed: { en: 'cost', pt: 'custo', es: 'coste' },

  date: { en: 'Date', pt: 'Data', es: 'Fecha' },
  car: { en: 'Car', pt: 'Carro', es: 'Coche' },
  buyer: { en: 'Buyer', pt: 'Comprador', es: 'Comprador' },
  seller: { en: 'Seller', pt: 'Vendedor', es: 'Vendedor' },
  source: { en: 'Source', pt: 'Origem', es: 'Origen' },
  price: { en: 'Price', pt: 'Preço', es: 'Precio' },
  cost: { en: 'Cost', pt: 'Custo', es: 'Coste' },
  profit: { en: 'Gross profit', pt: 'Lucro bruto', es: 'Beneficio bruto' },
  days_in_stock: { en: 'Days in stock', pt: 'Dias em estoque', es: 'Días en inventario' },
} satisfies Phrases
