import type { Phrases } from '@forecourt/contract'

export default {
  count: {
    en: { one: '1 car', other: '%{total} cars' },
    pt: { one: '1 carro', other: '%{total} carros' },
    es: { one: '1 coche', other: '%{total} coches' },
  },
  sortBy: { en: 'Sort by', pt: 'Ordenar por', es: 'Ordenar por' },
  withoutPhotos: { en: 'No photos', pt: 'Sem fotos', es: 'Sin fotos' },
  allHavePhotos: {
    en: 'Every car in stock has a photo',
    pt: 'Todos os carros em estoque têm foto',
    es: 'Todos los coches en inventario tienen foto',
  },
  arrivedToday: { en: 'Arrived today', pt: 'Chegou hoje', es: 'Llegó hoy' },
  daysInStock: {
    en: { one: '1 day in stock', other: '%{count} days in stock' },
    pt: { one: '1 dia em estoque', other: '%{count} dias em estoque' },
    es: { one: '1 día en inventario', other: '%{count} días en inventario' },
  },
} satisfies Phrases
