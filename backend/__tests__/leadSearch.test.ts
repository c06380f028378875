import { wordsOf } from '@forecourt/rules'
import fc from 'fast-check'
import { readSearch, searchFields } from '@/services/leads/lists/leadSearch'

/** What the database does with a search, which is the same whichever of its keys is looked up. */
const finds = (search: string, name: string, phone: string): boolean => {
  const { terms, words } = searchFields([name], [phone])
  const { keys, pattern = '' } = readSearch(search, 'US')
  return (keys ?? terms).some((key) => terms.includes(key)) && new RegExp(pattern).test(words)
}

const word = fc.stringMatching(/^[abcÁçZ12]{1,14}$/)
const phone = fc.stringMatching(/^\+[1-9][0-9]{9,12}$/)

it('finds a lead by any part of its phone', () => {
  fc.assert(
    fc.property(phone, fc.nat(), fc.nat(), (number, start, length) => {
      const rest = number.slice(1 + (start % (number.length - 1)))
      expect(finds(rest.slice(0, 1 + (length % rest.length)), 'Casey', number)).toBe(true)
    }),
    { seed: 12, numRuns: 500 },
  )
})

it('finds a lead by words exactly when each starts a word of its name', () => {
  const letters = fc.stringMatching(/^[abÁ]{1,4}$/)
  fc.assert(
    fc.property(
      fc.array(fc.oneof(word, letters), { minLength: 1, maxLength: 6 }),
      fc.array(letters, { minLength: 1, maxLength: 3 }),
      (name, search) => {
        const expected = wordsOf(search.join(' ')).every((start) =>
          wordsOf(name.join(' ')).some((each) => each.startsWith(start)),
        )
        expect(finds(search.join(' '), name.join(' '), '+12025550143')).toBe(expected)
        expect(finds(`a ${name.toReversed().join(' ')}`, `${name.join(' ')} Ana`, '+12025550143')).toBe(true)
      },
    ),
    { seed: 12, numRuns: 1000 },
  )
})

it('finds a lead by two words, whether each is in its name or in a note', () => {
  const long = fc.stringMatching(/^[abc]{3,5}$/)
  const some = fc.array(long, { minLength: 1, maxLength: 3 })
  fc.assert(
    fc.property(some, some, fc.nat(), fc.nat(), (name, note, one, other) => {
      const all = [...name, ...note]
      const { terms } = searchFields([name.join(' ')], [], note)
      const { keys = [] } = readSearch(`${all[one % all.length]} ${all[other % all.length]}`, 'US')
      expect(keys.some((key) => terms.includes(key))).toBe(true)
    }),
    { seed: 12 },
  )
})
