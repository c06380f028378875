import type { intakeApi, leadSourceApi, mailboxApi } from '@forecourt/contract'
import * as AddressService from '@/services/intake/AddressService'
import * as MailboxService from '@/services/intake/MailboxService'
import * as OtherMailService from '@/services/intake/OtherMailService'
import * as SourceService from '@/services/leads/customers/SourceService'
import type { Handler } from './handler'

export const sources: Handler<typeof leadSourceApi.list> = ({ caller }) => SourceService.list(caller)

export const changeSources: Handler<typeof leadSourceApi.change> = ({ caller, body }) =>
  SourceService.change(caller, body)

export const address: Handler<typeof intakeApi.address> = ({ caller }) => AddressService.read(caller)

export const renew: Handler<typeof intakeApi.renew> = ({ caller }) => AddressService.renew(caller)

export const receive: Handler<typeof intakeApi.receive> = ({ params, body }) =>
  AddressService.receive(params.token, body)

export const mailbox: Handler<typeof mailboxApi.read> = ({ caller }) => MailboxService.read(caller)

export const connect: Handler<typeof mailboxApi.connect> = ({ caller, body, commit }) =>
  MailboxService.connect(caller, body, commit)

export const check: Handler<typeof mailboxApi.check> = ({ caller }) => MailboxService.check(caller)

export const disconnect: Handler<typeof mailboxApi.disconnect> = ({ caller }) => MailboxService.disconnect(caller)

export const otherMail: Handler<typeof mailboxApi.otherMail> = ({ caller, query }) =>
  OtherMailService.list(caller, query)

export const makeLead: Handler<typeof mailboxApi.makeLead> = ({ caller, params, body }) =>
  OtherMailService.makeLead(caller, params.id, body)

export const dismiss: Handler<typeof mailboxApi.dismiss> = ({ caller, params }) =>
  OtherMailService.dismiss(caller, params.id)
