import type { Phrases } from '@forecourt/contract'

export default {
  showroom: { en: 'Showroom', pt: 'Showroom', es: 'Vitrina' },
  full_photo: { en: 'Full photo', pt: 'Foto inteira', es: 'Foto entera' },
  gallery: { en: 'Gallery', pt: 'Galeria', es: 'Galería' },
  payment: { en: 'Monthly payment', pt: 'Parcela mensal', es: 'Cuota mensual' },
  price_drop: { en: 'Price drop', pt: 'Baixou', es: 'Rebaja' },
  sold: { en: 'Sold', pt: 'Vendido', es: 'Vendido' },
  own_picture: { en: 'Own picture', pt: 'Imagem própria', es: 'Imagen propia' },
} satisfies Phrases
