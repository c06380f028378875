import { fold, wordsOf } from './search'

const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})`

const DISTANCE = anyOf('kms? mi miles mileage odometer milhas millas (?:quilo|kilo)met\\w+ rodados')
const OTHER_FIGURE = anyOf(`
  down downpayment deposit upfront month monthly mo week payments? instal+ments? trade owe cc phone call zip
  entrada sinal parcelas? prestac\\w+ mes mensa\\w+ troca telefone celular cep cilindradas
  enganche anticipo inicial pie cuotas? mensual\\w* permuta telefono movil`)
const CURRENCY = anyOf('dollars? bucks usd pounds? quid gbp euros? eur reais brl contos? dolares pesos')
const BUDGET = anyOf('budget spend price afford orcamento gastar preco presupuesto precio')
const LIMIT = anyOf(`
  to under below about around roughly max maximum most than between have pay is of
  ate uns maximo entre tenho pagar de por hasta unos sobre tengo es`)

/** A figure: whole thousands with any separator, or plain digits; then decimals; then a word that multiplies it. */
const FIGURE =
  /(?<![\p{L}\d])(\d{1,3}(?:[., ]\d{3})+(?!\d)|\d+)(?:[.,](\d{1,2}))?(?:\s*(?:(k|mil|thousand|grand)|(million|milhao|milhoes|millon|millones))\b)?/gu
const YEAR = /^(19|20)\d[1-9]$|^(19\d|20[1-9])0$/
const CLAUSE_END = /[;!?\n]|[.,](?!\d)|\b(?:with|but|plus|com|mas|con|pero)\b/
const LOW_MILEAGE = new RegExp(`\\b(?:low|baix[ao]|pouc[ao]s?|poc[ao]s?|bajo) ${DISTANCE}\\b`, 'g')

const SAYS_MONEY_BEFORE = /[$€£]\s*$/
const SAYS_MONEY_AFTER = new RegExp(`^\\s*(?:[$€£]|${CURRENCY}\\b)`)
const SAYS_LIMIT_BEFORE = new RegExp(`\\b(?:${LIMIT}|${BUDGET})\\W*$`)
const SAYS_RANGE = /^\s*(?:-|and|[aey])\s*$/
const SAYS_DISTANCE = new RegExp(`\\b${DISTANCE}\\b`)
const SAYS_OTHER_FIGURE = new RegExp(`\\b${OTHER_FIGURE}\\b`)
const SAYS_BUDGET = new RegExp(`\\b${BUDGET}\\b`)
const LINK = anyOf('a as for per of in de da na no ao por al en para como')
const NAMED_AFTERWARDS = new RegExp(`^\\W*(?:(?:${CURRENCY}|${LINK})\\s+)*(?:${DISTANCE}|${OTHER_FIGURE})\\b`)

/** A folded text without its phones: eight digits or more that, unlike a price, do not end in a round thousand. */
export const withoutPhones = (text: string): string =>
  text.replace(/\d[\d ().-]{6,}\d/g, (run) => (/^\d{8,}(?<!000)$/.test(run.replace(/\D/g, '')) ? ' ' : run))

/** Whether one of the dealer's questions is about a down payment, a mileage, a phone or a trade-in. */
export const asksOtherFigure = (question: string): boolean => {
  const text = fold(question)
  return !SAYS_BUDGET.test(text) && (SAYS_OTHER_FIGURE.test(text) || SAYS_DISTANCE.test(text))
}

/** A figure, with the words between it and the figures on either side. */
interface Figure {
  digits: string
  amount: number
  before: string
  after: string
  followsAnother: boolean
}

const figuresIn = (clause: string): Figure[] => {
  const matches = [...clause.matchAll(FIGURE)]
  const endOf = (match?: RegExpExecArray): number => (match ? match.index + match[0].length : 0)
  return matches.map((match, place) => {
    const [, digits = '', decimals = '0', thousands, millions] = match
    const factor = (thousands ? 1000 : 1) * (millions ? 1_000_000 : 1)
    // What names the figure before this one, as in "5000 down", says nothing about this one.
    const since = clause.slice(endOf(matches[place - 1]), match.index)
    return {
      digits,
      amount: Number(`${digits.replace(/\D/g, '')}.${decimals}`) * factor,
      before: place > 0 ? since.replace(NAMED_AFTERWARDS, '') : since,
      after: clause.slice(endOf(match), matches[place + 1]?.index),
      followsAnother: place > 0,
    }
  })
}

const isPrice = ({ digits, amount, before, after, followsAnother }: Figure, modelWords: Set<string>): boolean => {
  if (amount < 1000 || NAMED_AFTERWARDS.test(after) || SAYS_OTHER_FIGURE.test(before)) {
    return false
  }
  if (SAYS_MONEY_BEFORE.test(before) || SAYS_MONEY_AFTER.test(after)) {
    return true
  }
  if (SAYS_DISTANCE.test(before) || YEAR.test(digits)) {
    return false
  }
  if (!/^\d{4}$/.test(digits)) {
    return true
  }
  // Four bare digits are as likely a model, such as a Ram 1500 or a 3008, so the words around them decide.
  const isLimit = SAYS_LIMIT_BEFORE.test(before) || (followsAnother && SAYS_RANGE.test(before))
  const isModel = modelWords.has(digits) || /^\d00[1-9]$/.test(digits)
  const standsAlone = wordsOf(before).length === 0 && !isModel
  return isLimit || standsAlone
}

/** The most that a customer says they would pay, in cents; null when that is not clear. `models` are those in stock. */
export const budgetOf = (answers: string[], models: string[] = []): number | null => {
  const modelWords = new Set(models.flatMap(wordsOf))
  const clauses = answers.flatMap((answer) => withoutPhones(fold(answer)).replace(LOW_MILEAGE, ' ').split(CLAUSE_END))
  const prices = clauses.flatMap(figuresIn).filter((figure) => isPrice(figure, modelWords))
  return prices.length > 0 ? Math.round(Math.max(...prices.map(({ amount }) => amount)) * 100) : null
}
