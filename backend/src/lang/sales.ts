import type { Phrases } from '@forecourt/contract'

export default {
  former_member: { en: 'Former team member', pt: 'Ex-integrante da equipe', es: 'Antiguo miembro del equipo' },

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
