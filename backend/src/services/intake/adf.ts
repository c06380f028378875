import { email as emailSchema, LONGEST_ENQUIRY, LONGEST_SOURCE_LABEL } from '@forecourt/contract'
import { formatPhone, normalizePhone } from '@forecourt/rules'
import { XMLParser } from 'fast-xml-parser'
import { invalid } from '@/utils/AppError'
import { clipped, clippedLine, type Enquiry, type NamedCar } from './enquiry'

/* Reads the Auto-lead Data Format, version 1.0. */

const MOST_PROSPECTS = 10
const LONGEST_NAME = 120

/** An element: its text under `#text`, its attributes under `@name`, and a list for each kind of child. */
type Element = Record<string, unknown>

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  alwaysCreateTextNode: true,
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  transformTagName: (name) => name.toLowerCase(),
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
})

/** The elements at a path under one. */
const all = (element: Element, ...path: string[]): Element[] =>
  path.reduce((parents, name) => parents.flatMap((parent) => (parent[name] ?? []) as Element[]), [element])

const wordsOf = (element: Element): string => String(element['#text'] ?? '').trim()
const attribute = (element: Element, name: string): string => String(element[`@${name}`] ?? '')
const hasAttribute = (element: Element, name: string, value: string): boolean =>
  attribute(element, name).toLowerCase() === value

/** The first text at a path, on one line. */
const line = (element: Element, ...path: string[]): string =>
  clippedLine(
    all(element, ...path)
      .map(wordsOf)
      .find(Boolean) ?? '',
    LONGEST_NAME,
  )

const joined = (parts: string[], separator: string): string => parts.filter(Boolean).join(separator)

const carOf = (vehicle: Element): NamedCar => ({
  vin: line(vehicle, 'vin'),
  stock_number: line(vehicle, 'stock'),
  words: joined([line(vehicle, 'year'), line(vehicle, 'make'), line(vehicle, 'model')], ' '),
  trim: line(vehicle, 'trim'),
})

const describeTradeIn = (vehicle: Element): string => {
  const { words, trim, vin } = carOf(vehicle)
  const odometer = all(vehicle, 'odometer').find(wordsOf)
  const distance = odometer ? joined([wordsOf(odometer), attribute(odometer, 'units')], ' ') : ''
  return joined([joined([words, trim], ' '), distance, vin, line(vehicle, 'comments')], ', ')
}

const nameOf = (contact: Element): string => {
  const names = all(contact, 'name').filter(wordsOf)
  const part = (wanted: string): string[] => names.filter((name) => hasAttribute(name, 'part', wanted)).map(wordsOf)
  const inParts = ['first', 'middle', 'last', 'suffix'].flatMap(part).join(' ')
  return clippedLine(part('full')[0] ?? (inParts || line(contact, 'name')), LONGEST_NAME)
}

/** The phones as written, never a fax: the preferred one, then mobiles, then the rest. */
const phonesOf = (contact: Element): string[] => {
  const phones = all(contact, 'phone').filter((phone) => wordsOf(phone) && !hasAttribute(phone, 'type', 'fax'))
  const preferred = phones.filter((phone) => hasAttribute(phone, 'preferredcontact', '1'))
  const mobiles = phones.filter((phone) => hasAttribute(phone, 'type', 'cellphone'))
  return [...new Set([...preferred, ...mobiles, ...phones].map(wordsOf))]
}

const sourceOf = (prospect: Element): string => {
  const ofId = all(prospect, 'id')
    .map((id) => attribute(id, 'source'))
    .find(Boolean)
  const source = line(prospect, 'provider', 'name') || line(prospect, 'provider', 'service') || ofId
  return clippedLine(source ?? '', LONGEST_SOURCE_LABEL)
}

const enquiryOf = (prospect: Element, country: string): Enquiry => {
  const [contact = {}] = all(prospect, 'customer', 'contact')
  const writtenPhones = phonesOf(contact)
  const phone = writtenPhones.map((written) => normalizePhone(written, country)).find(Boolean) ?? ''
  const email = emailSchema.safeParse(line(contact, 'email')).data ?? null
  if (!phone && !email) {
    throw invalid('adf', 'intake.no_contact')
  }

  const vehicles = all(prospect, 'vehicle')
  const ownCars = vehicles.filter((vehicle) =>
    ['trade-in', 'sell'].some((interest) => hasAttribute(vehicle, 'interest', interest)),
  )
  const wanted = vehicles.find((vehicle) => !ownCars.includes(vehicle))
  const comments = [...all(prospect, 'customer', 'comments'), ...all(wanted ?? {}, 'comments')].map(wordsOf)
  // A second or unreadable phone may still be the one that reaches them.
  const otherPhones = writtenPhones.filter((written) => normalizePhone(written, country) !== phone)
  return {
    name: nameOf(contact) || email || formatPhone(phone),
    phone,
    email,
    message: clipped(joined([...new Set(comments), ...otherPhones], '\n'), LONGEST_ENQUIRY),
    source: sourceOf(prospect),
    car: wanted ? carOf(wanted) : null,
    trade_in: clippedLine(joined(ownCars.map(describeTradeIn), '; '), 500),
    reference: joined([line(prospect, 'requestdate'), line(prospect, 'id')], ' '),
  }
}

const parse = (xml: string): Element => {
  try {
    return parser.parse(xml)
  } catch (error) {
    throw invalid('adf', 'errors.unreadable', { cause: (error as Error).message.slice(0, 200) })
  }
}

/** The enquiries of the ADF document in a text, or 422. Whatever surrounds the document is passed over. */
export const readAdf = (text: string, country: string): Enquiry[] => {
  if (/<!ENTITY/i.test(text)) {
    throw invalid('adf', 'intake.has_entities')
  }
  const start = text.search(/<adf[\s>]/i)
  const closing = /<\/adf\s*>/i.exec(text)
  const xml = start >= 0 && closing ? text.slice(start, closing.index + closing[0].length) : ''
  const prospects = all(parse(xml), 'adf', 'prospect')
  if (prospects.length === 0) {
    throw invalid('adf', 'intake.not_adf')
  }
  if (prospects.length > MOST_PROSPECTS) {
    throw invalid('adf', 'intake.too_many_prospects', { limit: MOST_PROSPECTS })
  }
  return prospects.map((prospect) => enquiryOf(prospect, country))
}
