import { createTranslator, type PhraseKey } from '@forecourt/contract'
import { type DateStyle, formatInstant, formatMoney, type Language, localeOf, type Phrase } from '@forecourt/rules'
import accounts from './accounts'
import agenda from './agenda'
import appraisals from './appraisals'
import artwork from './artwork'
import channels from './channels'
import chatbot from './chatbot'
import errors from './errors'
import inbox from './inbox'
import intake from './intake'
import leadFiles from './leadFiles'
import leads from './leads'
import limits from './limits'
import messages from './messages'
import partnerships from './partnerships'
import privacy from './privacy'
import proposals from './proposals'
import publications from './publications'
import replies from './replies'
import reservations from './reservations'
import sales from './sales'
import spreadsheets from './spreadsheets'
import stock from './stock'
import stockFiles from './stockFiles'
import stories from './stories'
import team from './team'
import wanted from './wanted'

const catalogue = {
  accounts,
  agenda,
  appraisals,
  artwork,
  channels,
  chatbot,
  errors,
  inbox,
  intake,
  leadFiles,
  leads,
  limits,
  messages,
  partnerships,
  privacy,
  proposals,
  publications,
  replies,
  reservations,
  sales,
  spreadsheets,
  stock,
  stockFiles,
  stories,
  team,
  wanted,
}

const translate = createTranslator(catalogue)

export type Key = PhraseKey<typeof catalogue>

/** Amounts, instants and phrases are kept raw, to be written in the way of whoever reads them. */
export type Value =
  string | number | { cents: number; currency?: string } | { instant: Date; style?: DateStyle } | Phrase | Wording
export type Values = Record<string, Value>

/** A text of Forecourt's own that can be stored, and worded later for each reader. */
export interface Wording {
  key: Key
  values?: Values
}

export interface Reader {
  language: Language
  business?: { country: string; currency: string; time_zone: string }
}

const NOWHERE = { country: '001', currency: 'XXX', time_zone: 'UTC' }

const write = (reader: Reader, value: Value): string | number => {
  if (typeof value !== 'object') {
    return value
  }
  const { country, currency, time_zone } = reader.business ?? NOWHERE
  const locale = localeOf(reader.language, country)
  if ('cents' in value) {
    return formatMoney(value.cents, value.currency ?? currency, locale)
  }
  if ('instant' in value) {
    return formatInstant(value.instant, value.style ?? 'dayTime', time_zone, locale)
  }
  return 'key' in value ? word(reader, value) : value[reader.language]
}

/** Words a text for a reader, such as the caller. What a person typed is passed through as it is. */
export const word = (reader: Reader, text: Wording | string): string => {
  if (typeof text === 'string') {
    return text
  }
  const values = Object.entries(text.values ?? {}).map(([name, value]) => [name, write(reader, value)])
  return translate(reader.language, text.key, Object.fromEntries(values))
}
