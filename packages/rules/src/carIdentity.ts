import { plainCode } from './carSearch'

/** What tells one car from all others, the surest first. */
export const CAR_CODES = ['vin', 'stock_number', 'plate'] as const
export type CarCode = (typeof CAR_CODES)[number]

type Codes = Partial<Record<CarCode, string | null>>

interface Likeness {
  make: string
  model: string
  year: number
  mileage: number
}

/** One of a car's codes as a key, without the zeros in front that a spreadsheet drops. Null when it has none. */
export const codeKey = (car: Codes, code: CarCode): string | null => {
  const plain = plainCode(car[code] ?? '').replace(/^0+/, '')
  return plain ? `${code} ${plain}` : null
}

/** The key that look-alikes share, by which a car without a code is recognised. */
export const likenessKey = ({ make, model, year, mileage }: Likeness): string =>
  `${plainCode(`${make} ${model}`)} ${year} ${mileage}`

/** Every key by which an import recognises a car. */
export const identityKeys = (car: Codes & Likeness): string[] => [
  ...CAR_CODES.flatMap((code) => codeKey(car, code) ?? []),
  likenessKey(car),
]
