import fc from 'fast-check'
import { contrastRatio, readableOn, textColorOn } from '../src'
import { check } from './support/arbitraries'

const colors = fc.stringMatching(/^#[0-9A-F]{6}$/)

test("contrast is WCAG's", () => {
  expect(contrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21)
  expect(contrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54)
})

test('text can be read on any colour, and any colour can be made readable', () => {
  check(
    fc.property(colors, colors, (color, background) => {
      expect(contrastRatio(textColorOn(background), background)).toBeGreaterThanOrEqual(4.5)
      expect(contrastRatio(readableOn(color, background), background)).toBeGreaterThanOrEqual(4.5)
    }),
    500,
  )
})

test('a colour that can be read is left as it is', () => {
  expect(readableOn('#123A6B', '#FFFFFF')).toBe('#123a6b')
})
