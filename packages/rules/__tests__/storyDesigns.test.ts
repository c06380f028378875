import fc from 'fast-check'
import { type DesignCar, designsFor, drawnTemplate, galleryPhotosOf, limitFraming, placePhoto } from '../src'
import { check } from './support/arbitraries'

const CAR: DesignCar = { status: 'available', price_cents: 2_190_000, previous_price_cents: null, photo_count: 1 }

test.each<[Partial<DesignCar>, string[]]>([
  [{}, ['showroom', 'full_photo', 'payment']],
  [{ status: 'reserved', photo_count: 3 }, ['showroom', 'full_photo', 'gallery', 'payment']],
  [{ previous_price_cents: 2_390_000 }, ['showroom', 'full_photo', 'payment', 'price_drop']],
  [{ status: 'sold', photo_count: 5, previous_price_cents: 2_390_000 }, ['sold']],
  [{ photo_count: 0 }, []],
])('a car with %j can have %j', (facts, designs) => {
  expect(designsFor({ ...CAR, ...facts })).toEqual(designs)
})

test('with no car there is only Own picture', () => {
  expect(designsFor(null)).toEqual(['own_picture'])
})

test.each([null, 2_190_000, 1_000_000])('a price drop from %s is drawn as Showroom', (previous_price_cents) => {
  expect(drawnTemplate('price_drop', { ...CAR, previous_price_cents })).toBe('showroom')
})

test("a gallery always has two or three of the car's other photos, none twice", () => {
  const key = fc.constantFrom(...'abcdefgh')
  check(
    fc.property(fc.uniqueArray(key, { minLength: 3 }), fc.array(key, { maxLength: 3 }), (photos, chosen) => {
      const smaller = galleryPhotosOf(photos, photos[0], chosen)
      expect([2, 3]).toContain(new Set(smaller).size)
      expect(new Set(smaller).size).toBe(smaller.length)
      expect(photos.slice(1)).toEqual(expect.arrayContaining(smaller))
    }),
    200,
  )
})

test('a framed photo keeps its shape, and along each side either covers its frame or lies inside it', () => {
  const side = fc.integer({ min: 100, max: 1920 })
  const size = fc.record({ width: side, height: side })
  const number = (max: number) => fc.double({ min: 0, max, noNaN: true })
  check(
    fc.property(size, size, fc.record({ zoom: number(5), x: number(1), y: number(1) }), (photo, frame, framing) => {
      const placed = placePhoto(photo, frame, framing)
      expect(placed.width / placed.height).toBeCloseTo(photo.width / photo.height)
      const gapsAcross = placed.x * (frame.width - placed.x - placed.width)
      const gapsDown = placed.y * (frame.height - placed.y - placed.height)
      expect(Math.min(gapsAcross, gapsDown)).toBeGreaterThan(-0.001)
      const limited = limitFraming(photo, frame, framing)
      expect(limitFraming(photo, frame, limited)).toEqual(limited)
    }),
    300,
  )
})
