import fc from 'fast-check'
import { createTranslator } from '../src/translate'

const inEvery = <Text>(text: Text) => ({ en: text, pt: text, es: text })
const translate = createTranslator({
  test: {
    plain: inEvery('%{name}: %{note}'),
    counted: inEvery({ one: '%{name} has one %{note}', other: '%{name} has %{count} %{note}' }),
  },
})

it('writes what a person typed as it is, even if it looks like a placeholder', () => {
  const typed = fc
    .array(fc.constantFrom('%{note}', '%{name}', '%{count}', '{{note}}', '$&', '$', '_#$#_', 'Ana'))
    .map((parts) => parts.join(''))
  fc.assert(
    fc.property(typed, typed, (name, note) => {
      expect(translate('en', 'test.plain', { name, note })).toBe(`${name}: ${note}`)
      expect(translate('pt', 'test.counted', { name, note, count: 2 })).toBe(`${name} has 2 ${note}`)
    }),
    { seed: 3 },
  )
})
