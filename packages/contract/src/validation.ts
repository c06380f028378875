import type { Language, Phrase } from '@forecourt/rules'
import type { z } from 'zod'

/** The largest amount of money. */
export const MOST_CENTS = 1_000_000_000_000

const MESSAGES = {
  required: { en: 'Required', pt: 'Obrigatório', es: 'Obligatorio' },
  invalid: { en: 'Not a valid value', pt: 'Valor inválido', es: 'Valor no válido' },
  oneOf: { en: 'Choose one of: %', pt: 'Escolha entre: %', es: 'Elige entre: %' },
  number: { en: 'Enter a number', pt: 'Digite um número', es: 'Escribe un número' },
  int: { en: 'Enter a whole number', pt: 'Digite um número inteiro', es: 'Escribe un número entero' },
  email: { en: 'Enter a valid e-mail address', pt: 'Digite um e-mail válido', es: 'Escribe un correo válido' },
  uuid: { en: 'Not a valid id', pt: 'Identificador inválido', es: 'Identificador no válido' },
  date: {
    en: 'Enter a date as 2027-03-01',
    pt: 'Digite a data como 2027-03-01',
    es: 'Escribe la fecha como 2027-03-01',
  },
  time: { en: 'Enter a time as 18:00', pt: 'Digite a hora como 18:00', es: 'Escribe la hora como 18:00' },
  datetime: {
    en: 'Enter a date and time with an offset, as 2027-03-01T18:00:00-03:00',
    pt: 'Digite data e hora com fuso, como 2027-03-01T18:00:00-03:00',
    es: 'Escribe fecha y hora con zona, como 2027-03-01T18:00:00-03:00',
  },
  'min.string': { en: 'At least % characters', pt: 'No mínimo % caracteres', es: 'Al menos % caracteres' },
  'max.string': { en: 'At most % characters', pt: 'No máximo % caracteres', es: 'Como máximo % caracteres' },
  'min.array': { en: 'Choose at least %', pt: 'Escolha pelo menos %', es: 'Elige al menos %' },
  'max.array': { en: 'At most %', pt: 'No máximo %', es: 'Como máximo %' },
  min: { en: 'Must be % or more', pt: 'Deve ser % ou mais', es: 'Debe ser % o más' },
  max: { en: 'Must be % or less', pt: 'Deve ser % ou menos', es: 'Debe ser % o menos' },
  maxMoney: {
    en: 'Must be 10 billion or less',
    pt: 'Deve ser 10 bilhões ou menos',
    es: 'Debe ser 10 mil millones o menos',
  },
} satisfies Record<string, Phrase>

const phrase = (...keys: string[]): Phrase =>
  keys.map((key) => (MESSAGES as Record<string, Phrase>)[key]).find(Boolean) ?? MESSAGES.invalid

const describe = (issue: z.core.$ZodRawIssue): [Phrase, unknown?] => {
  if (issue.code === 'custom') {
    return [issue.params?.phrase ?? MESSAGES.invalid]
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return [MESSAGES.required]
  }
  switch (issue.code) {
    case 'invalid_type':
      return [phrase(issue.expected)]
    case 'invalid_format':
      return [phrase(issue.format)]
    case 'invalid_value':
      return [MESSAGES.oneOf, issue.values.join(', ')]
    case 'too_small':
      return [phrase(`min.${issue.origin}`, 'min'), issue.minimum]
    case 'too_big':
      if (issue.maximum === MOST_CENTS) {
        return [MESSAGES.maxMoney]
      }
      return [phrase(`max.${issue.origin}`, 'max'), issue.maximum]
    default:
      return [MESSAGES.invalid]
  }
}

/** Parse options that word each fault in `language`; forms and the server pass the same. */
export const inLanguage = (language: Language): { error: z.core.$ZodErrorMap } => ({
  error: (issue) => {
    const [text, detail] = describe(issue)
    return detail === undefined ? text[language] : text[language].replace('%', String(detail))
  },
})

/** Options for `refine` that give its fault a message in every language, and the field that it belongs to. */
export const fault = (text: Phrase, field?: string): { params: { phrase: Phrase }; path: string[] } => ({
  params: { phrase: text },
  path: field ? [field] : [],
})
