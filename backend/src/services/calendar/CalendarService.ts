import { calendarApi, pathOf } from '@forecourt/contract'
import { HOUR } from '@forecourt/rules'
import ical, { ICalAlarmType } from 'ical-generator'
import { word } from '@/lang/i18n'
import Member, { type MemberRow } from '@/models/Member'
import * as BusinessService from '@/services/accounts/BusinessService'
import type { Caller } from '@/services/core/scope'
import { found, notFound } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { appUrl, publicUrl } from '@/utils/links'
import Payload from '@/utils/Payload'
import { newToken, sameSecret, signature } from '@/utils/secrets'
import { entriesOf } from './calendarEntries'

interface Address {
  url: string | null
}

/** How often calendars are asked to read the address again. Most go by their own schedule. */
const REFRESH_SECONDS = HOUR / 4 / 1000

/** It is signed, so a copy of the database alone opens no calendar. */
const tokenOf = ({ _id, calendar_key }: MemberRow): string => `${_id}.${signature(`calendar ${_id} ${calendar_key}`)}`

/** The caller's address, which is made now if `make` is true and they have none. */
export const address = async ({ member: { _id } }: Caller, make: boolean): Promise<Address> => {
  if (make) {
    await Member.updateOne({ _id, calendar_key: null }, { calendar_key: newToken() })
  }
  const member = found(await Member.findById(_id).lean())
  return { url: member.calendar_key && publicUrl(pathOf(calendarApi.feed, { token: tokenOf(member) })) }
}

/** Ends the caller's address. */
export const end = async ({ member: { _id } }: Caller): Promise<void> => {
  await Member.updateOne({ _id }, { calendar_key: null })
}

/** Gives the caller a new address in place of the old one. */
export const renew = async (caller: Caller): Promise<Address> => {
  await end(caller)
  return address(caller, true)
}

const memberOf = async (token: string): Promise<MemberRow> => {
  const [id = ''] = token.split('.')
  const member = await Member.findById(id).lean()
  if (!member?.calendar_key || !sameSecret(token, tokenOf(member))) {
    throw notFound()
  }
  return member
}

/** What a calendar app reads. It is kept on other companies' servers, so it holds only kinds, times and links. */
export const feed = async (token: string): Promise<Payload> => {
  const member = await memberOf(token)
  const business = await BusinessService.byId(member.business_id)
  if (business.deleted) {
    throw notFound()
  }
  const calendar = ical({ name: 'Forecourt', prodId: '//Forecourt//Calendar//EN', ttl: REFRESH_SECONDS })
  for (const { id, title, start, end, path, secondsOfWarning } of await entriesOf(member)) {
    const summary = word({ language: member.language }, { key: title })
    const url = appUrl(path)
    // Google Calendar shows no URL field, so the description has the link too.
    calendar
      .createEvent({ id, summary, start, end, url, description: url, stamp: now() })
      .createAlarm({ type: ICalAlarmType.display, trigger: secondsOfWarning, description: summary })
  }
  return new Payload('text/calendar', Buffer.from(calendar.toString()))
}
