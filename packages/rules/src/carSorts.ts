import type { Phrase } from './language'

/** The orders that a visitor can choose. */
export const PUBLIC_CAR_SORTS = ['newest', 'price_asc', 'price_desc', 'year_desc', 'year_asc', 'mileage_asc'] as const
export type PublicCarSort = (typeof PUBLIC_CAR_SORTS)[number]

export type CarSort = PublicCarSort | 'longest_in_stock'
export const CAR_SORTS: readonly CarSort[] = [...PUBLIC_CAR_SORTS, 'longest_in_stock']

export const CAR_SORT_NAMES: Record<CarSort, Phrase> = {
  newest: { en: 'Latest added', pt: 'Mais recentes', es: 'Más recientes' },
  price_asc: { en: 'Lowest price', pt: 'Menor preço', es: 'Menor precio' },
  price_desc: { en: 'Highest price', pt: 'Maior preço', es: 'Mayor precio' },
  year_desc: { en: 'Newest year', pt: 'Ano mais novo', es: 'Año más nuevo' },
  year_asc: { en: 'Oldest year', pt: 'Ano mais antigo', es: 'Año más antiguo' },
  mileage_asc: { en: 'Lowest mileage', pt: 'Menos rodados', es: 'Menor kilometraje' },
  longest_in_stock: { en: 'Longest in stock', pt: 'Mais tempo em estoque', es: 'Más tiempo en inventario' },
}
