import { wordsOf } from './search'

const PERSON_WORDS = new Set([
  'human',
  'person',
  'agent',
  'someone',
  'somebody',
  'seller',
  'salesperson',
  'salesman',
  'saleswoman',
  'representative',
  'operator',
  'manager',
  'humano',
  'pessoa',
  'atendente',
  'alguem',
  'vendedor',
  'vendedora',
  'consultor',
  'consultora',
  'gerente',
  'persona',
  'agente',
  'alguien',
  'asesor',
  'asesora',
  'operador',
])

/** Whether a customer's message asks for a person, in any of the three languages. A "5 person" car does not. */
export const asksForPerson = (message: string): boolean =>
  wordsOf(message).some((word, place, words) => PERSON_WORDS.has(word) && !/^\d+$/.test(words[place - 1] ?? ''))

const GREETING_WORDS = wordsOf(`
    hi hello hey heya hiya yo there good morning afternoon evening day how are you is it going guys all
    oi ola opa alo ei bom boa dia tarde noite tudo td bem e ai como vai voce vc pessoal
    hola buen buenos buenas dias tardes noches que tal estas esta estan saludos`)

/** A word without the letters that were typed twice, so that "Hiii" is "hi". */
const unstretched = (word: string): string => word.replace(/(.)\1+/g, '$1')

const GREETINGS = new Set(GREETING_WORDS.map(unstretched))

/** Whether a message answers no question: it only greets, or has no words, like a photo or a wave. */
export const onlyGreets = (message: string): boolean =>
  wordsOf(message).every((word) => GREETINGS.has(unstretched(word)))
