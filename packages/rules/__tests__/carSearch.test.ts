import fc from 'fast-check'
import { carCodeKeys, carMatches, carQueryKeys, type FindableCar } from '../src'
import { check } from './support/arbitraries'

const car = (make: string, model: string, rest: Partial<FindableCar> = {}): FindableCar => ({
  make,
  model,
  version: '',
  year: 2008,
  color: '',
  fuel: 'gasoline',
  transmission: 'manual',
  body_style: null,
  ...rest,
})

const LOT = {
  c200: car('Mercedes-Benz', 'C Class', { version: 'C 200 Sport' }),
  c220: car('Mercedes', 'C-Class', { version: '220d' }),
  a180: car('Mercedes-Benz', 'A Class', { version: 'A180 Coupe C' }),
  cla: car('Mercedes-Benz', 'CLA Class'),
  gl: car('Mercedes-Benz', 'GL Class'),
  rav4: car('Toyota', 'RAV4', { fuel: 'hybrid', transmission: 'cvt', body_style: 'suv' }),
  golfDiesel: car('Volkswagen', 'Golf', { version: '2.0 TDI', fuel: 'diesel', transmission: 'automatic' }),
  golf: car('VW', 'Golf', { version: '1,4 TSI', color: 'Azul' }),
  bmw2: car('BMW', '2 Series'),
  bmw3: car('BMW', 'Série 3', { version: '320d 2.0' }),
  crv: car('Honda', 'CRV'),
  hrv: car('Honda', 'HR-V', { body_style: 'minivan' }),
  mini: car('Mini', 'Cooper'),
}

const found = (search: string) =>
  Object.entries(LOT)
    .filter(([, one]) => carMatches(one, search))
    .map(([name]) => name)
    .join(' ')

test.each([
  [['c class', 'C-Class', 'classe c', 'mercedes clase C'], 'c200 c220'],
  [['c200', 'c 200', 'C-200', 'merc c200'], 'c200'],
  [['c220', 'c220d', '220 d'], 'c220'],
  [['cla', 'cla class'], 'cla'],
  [['rav 4', 'rav4', 'RAV-4', 'toy ra', 'híbrido', 'suv', 't'], 'rav4'],
  [['golf diesel', 'golf diésel', 'gasóleo', 'golf 2.0', 'golf 2,0', 'vw auto'], 'golfDiesel'],
  [['golf petrol', 'golf gasolina', 'golf 1.4', 'azul'], 'golf'],
  [['automatic', 'automático', 'automática'], 'rav4 golfDiesel'],
  [['vw', 'volkswagen', 'golf 2008'], 'golfDiesel golf'],
  [['2 series', 'serie 2'], 'bmw2'],
  [['3 series', 'bmw serie 3', '320'], 'bmw3'],
  [['cr-v', 'crv'], 'crv'],
  [['hr-v', 'hrv', 'hr v', 'monovolumen'], 'hrv'],
  [['mini'], 'mini'],
  [['glc', 'golf electric', '', '.*'], ''],
])('%j finds "%s"', (searches, names) => {
  expect(searches.map(found)).toEqual(searches.map(() => names))
})

test.each(['ab12cde', 'AB12 CDE', 'ab1', 'cde', 'wvwzzz1kz8w123456', '123456', 'S-1042', '1042'])(
  'the team finds a car by the code %s',
  (search) => {
    const keys = carCodeKeys({ plate: 'AB12 CDE', vin: 'WVWZZZ1KZ8W123456', stock_number: 'S-1042' })
    expect(keys).toEqual(expect.arrayContaining(carQueryKeys(search)))
  },
)

test('a car is found by its own make, model and year, in any case', () => {
  const names = fc.string({ unit: fc.constantFrom(..."abcÁéß120 -.'"), minLength: 1, maxLength: 12 })
  check(
    fc.property(names, names, (make, model) => {
      expect(carMatches(car(make, model), `${make} ${model} 2008`.toUpperCase())).toBe(true)
    }),
    500,
  )
})
