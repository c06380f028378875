import fc from 'fast-check'
import { undrawable } from '@/artwork'
import { fit } from '@/artwork/text/fit'
import { outlineOf } from '@/artwork/text/outlines'
import { wordsFor } from '@/artwork/words'
import { renderSvg, shows, story, usePictures } from './support/artwork'

usePictures()

describe('words', () => {
  test.each([
    ['Škoda Citroën Łódź İş', 'Škoda Citroën Łódź İş'],
    ['Citroe\u0308n', 'Citroën'],
    ['Лада Ωμέγα Việt', 'Лада Ωμέγα Việt'],
    ['トヨタ プリウス 🚗', 'トヨタ プリウス 🚗'],
    ['ﾌﾟﾘｳｽ', 'プリウス'],
    ['تويوتا Corolla', 'Corolla'],
    ['ＧＲ８６', 'GR86'],
    ['Two\nlines\u202E', 'Two lines'],
    ['تويوتا - 현대', 'For sale'],
  ])('%j is drawn as %j', (make, title) => {
    expect(wordsFor(story({ car: { make, model: '' } })).title).toBe(`${title} 2021`)
  })

  test.each(['🔥', '❤️', '🇧🇷', '👍🏽', '👨‍👩‍👧', '1️⃣', '🏳️‍🌈', '⭐', '特価'])('%s is drawn', async (typed) => {
    expect(undrawable(typed)).toBe('')
    const { path, emoji } = outlineOf(wordsFor(story({ design: { headline: typed } })).headline, 900)
    expect(path + emoji).not.toBe('')
    expect(await renderSvg(story({ design: { headline: `${typed} Hot` } }))).toContain(path + emoji)
  })

  test('characters that no font has are named, and leave no trace', async () => {
    expect(undrawable('Hot 현대 현 © é')).toBe('현대')
    expect(await renderSvg(story({ design: { headline: 'Hot 현대' } }))).toBe(
      await renderSvg(story({ design: { headline: 'Hot' } })),
    )
  })

  test('lines break only between words, and always fit', () => {
    const word = fc.string({ unit: fc.constantFrom(...'Wiae-'), minLength: 1, maxLength: 40 })
    fc.assert(
      fc.property(fc.array(word, { minLength: 1, maxLength: 12 }), fc.integer({ min: 1, max: 3 }), (words, most) => {
        const { lines } = fit(words.join(' '), { size: 80, least: 40, weight: 900, width: 600, lines: most })
        const shown = lines.flat().map((one) => one.replace('…', ''))
        expect(shown).toEqual(words.slice(0, shown.length))
        expect(lines.length).toBeLessThanOrEqual(most)
      }),
      { seed: 2027, numRuns: 50 },
    )
  })

  test.each([
    [{}, {}, 'JUST IN'],
    [{ template: 'price_drop' }, {}, ''],
    [{ template: 'sold' }, {}, ''],
    [{ template: 'price_drop' }, { reserved: true }, 'RESERVED'],
    [{ badge: '' }, { reserved: true }, ''],
    [{ badge: 'Low miles' }, {}, 'Low miles'],
  ] as const)('the badge of %j on a new car %j is %j', (design, car, badge) => {
    expect(wordsFor(story({ design, car })).badge).toBe(badge)
  })

  test('a monthly payment comes with its terms and the notice', async () => {
    const input = story({
      design: { template: 'payment', payment: { down_pct: 20, term_months: 48, monthly_rate_pct: 1.5 } },
    })
    const { amount, heading, terms, notice } = wordsFor(input).payment
    expect([heading, amount]).toEqual(['48 monthly payments of', '$514.65'])
    expect(terms.map(({ value }) => value)).toEqual(['$21,900', '$4,380', '1.5%', '$29,083.20'])
    expect(notice).toMatch(/^Estimate only/)
    expect(shows(await renderSvg(input), `${heading} ${amount} $4,380 1.5% $29,083.20 ${notice}`)).toBe(true)
  })

  test("are in the business's language, and a currency sign with no glyph becomes its code", () => {
    expect(
      wordsFor(
        story({
          car: { reserved: true },
          business: { language: 'pt', country: 'BR', currency: 'BRL', distanceUnit: 'km' },
        }),
      ),
    ).toMatchObject({
      badge: 'RESERVADO',
      price: 'R$ 21.900',
      drop: { was: 'R$ 23.900', saving: 'Economize R$ 2.000' },
    })
    expect(wordsFor(story({ business: { language: 'pt', country: 'BR', currency: 'THB' } })).price).toBe('THB 21.900')
  })

  test('never become markup', async () => {
    const svg = await renderSvg(
      story({
        design: { template: 'price_drop', headline: '"/><script>a</script>' },
        business: { name: '<b> & picture:0' },
      }),
    )
    expect(new Set(svg.match(/(?<=<)\w+/g))).toEqual(
      new Set(['svg', 'rect', 'polygon', 'defs', 'clipPath', 'g', 'image', 'path']),
    )
  })
})
