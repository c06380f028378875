import type { CustomerSample } from '@forecourt/contract'
import { formatInstant, formatMoney, localeOf, STAGE_NAMES } from '@forecourt/rules'
import { word } from '@/lang/i18n'
import type { Caller } from '@/services/core/scope'
import type { Skip } from '@/services/spreadsheets/readTable'
import { type Contact, contactOf } from './contactOf'
import type { Entry } from './customerFile'
import { type History, historyOf, type Setting } from './historyOf'

/** A row that can become a lead, or add to one. */
export interface Customer extends Contact, History {
  row: number
}

/** Checks a row, and reads all that it says. */
export const customerOf = (entry: Entry, setting: Setting): Customer | Skip => {
  const contact = contactOf(entry, setting.business.country)
  if ('reason' in contact) {
    return contact
  }
  const history = historyOf(entry, setting)
  return {
    row: entry.row,
    ...contact,
    ...history,
    notes: [...contact.notes, ...history.notes],
    warnings: [...contact.warnings, ...history.warnings],
  }
}

const listed = (...parts: (string | null | undefined | false)[]): string => parts.filter(Boolean).join(' · ')

/**
 * A row as the preview shows it. Dates and prices are written out, so that a misread one is seen before it is saved.
 */
export const sampleOf = (caller: Caller, customer: Customer): Omit<CustomerSample, 'row' | 'outcome'> => {
  const { country, currency, time_zone } = caller.business
  const locale = localeOf(caller.language, country)
  const date = (at: Date | null): string | null => at && formatInstant(at, 'date', time_zone, locale)
  const { stage, seller, nextStep } = customer

  const stageName = stage && stage.value !== 'none' && STAGE_NAMES[stage.value][caller.language]
  const step = nextStep && listed(nextStep.value.note, date(nextStep.value.at))
  const purchases = customer.purchases.map(({ vehicle_title, bought_at, price_cents }) =>
    listed(vehicle_title, date(bought_at), price_cents !== null && formatMoney(price_cents, currency, locale)),
  )
  const details = [
    listed(stageName, seller?.value.name, customer.doNotContact && word(caller, { key: 'leadFiles.do_not_contact' })),
    step ? word(caller, { key: 'leadFiles.shown_next_step', values: { what: step } }) : '',
    ...purchases.map((what) => word(caller, { key: 'leadFiles.shown_purchase', values: { what } })),
  ]
  return {
    name: customer.name,
    phone: customer.phones[0] ?? '',
    email: customer.email,
    details: details.filter(Boolean),
  }
}
