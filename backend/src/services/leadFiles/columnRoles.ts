import type { CustomerRole } from '@forecourt/contract'
import { readDateCell, readPhoneCells, saysFax, saysMobile } from '@forecourt/rules'
import type { SampledColumn } from '@/services/spreadsheets/layout'
import { customerHeaders, mentionsName, purchaseRoleOf } from './vocabulary'

type Column = SampledColumn<CustomerRole>
type Test = (text: string) => boolean

const PURCHASE_ROLES: CustomerRole[] = ['car_bought', 'purchase_date', 'purchase_price']

/** Whether a cell holds a valid phone. */
export const isPhone = (text: string, country: string): boolean =>
  readPhoneCells([{ text, label: '' }], country).phones.length > 0

/** Whether a cell looks like an e-mail address. */
export const isEmail: Test = (text) => /\S@\S/.test(text)

const isName: Test = (text) => /\p{L}{2}/u.test(text) && !/[@\d]/.test(text)
const isShortNumber: Test = (text) => /^\(?\d{1,4}\)?$/.test(text)
const isDate: Test = (text) =>
  (['day_first', 'month_first'] as const).some((order) => readDateCell(text, { order, zone: 'UTC', time: '12:00' }))

const mostly = ({ cells }: Column, test: Test): boolean =>
  cells.length > 0 && cells.filter(test).length * 2 >= cells.length

/** Settles by its cells what a header leaves open: "DDD Celular" can hold whole phones, and "Follow-up" a text. */
const settled = (column: Column, hasPurchases: boolean): CustomerRole => {
  const { header, role, cells } = column
  if (role === 'phone' && /\b(ddd|lada|area)\b/i.test(header) && mostly(column, isShortNumber)) {
    return 'area_code'
  }
  if (role === 'phone' && saysMobile(header.replace(/(?<=\p{Ll})(?=Phone)|_/gu, ' '))) {
    return 'mobile'
  }
  // Headers are read without a "No", which mostly means number, but "Contactar" alone says the opposite.
  if (role === 'do_not_contact' && /^\W*(contactar|llamar)/i.test(header)) {
    return 'ignore'
  }
  if ((role === 'next_step' || role === 'next_step_date') && cells.length > 0) {
    return mostly(column, isDate) ? 'next_step_date' : 'next_step'
  }
  return (hasPurchases && purchaseRoleOf(header)) || role
}

/** Every column's role. Where no header names the phone, the e-mail or the name, the column whose cells fit gets it. */
export const guessRoles = (named: Column[], country: string): CustomerRole[] => {
  const hasPurchases = named.some(({ role }) => PURCHASE_ROLES.includes(role))
  const columns = named.map((column) => ({ ...column, role: settled(column, hasPurchases) }))

  const guess = (role: CustomerRole, unless: CustomerRole[], fits: Test, isLikely: Test): void => {
    if (columns.some((column) => unless.includes(column.role))) {
      return
    }
    const fitting = columns.filter((each) => each.role === 'ignore' && !saysFax(each.header) && mostly(each, fits))
    const best = fitting.find(({ header }) => isLikely(header)) ?? fitting[0]
    if (best) {
      best.role = role
    }
  }
  const { isVague } = customerHeaders
  guess('phone', ['mobile', 'phone'], (text) => isPhone(text, country), isVague)
  guess('email', ['email'], isEmail, isVague)
  guess('name', ['name', 'first_name', 'last_name'], isName, (header) => isVague(header) || mentionsName(header))
  return columns.map(({ role }) => role)
}
