import type { accountApi } from '@forecourt/contract'
import * as AccountService from '@/services/accounts/AccountService'
import type { Handler } from './handler'

export const changePassword: Handler<typeof accountApi.changePassword> = ({ caller, address, body }) =>
  AccountService.changePassword(caller, address, body)

export const changeEmail: Handler<typeof accountApi.changeEmail> = ({ caller, address, body }) =>
  AccountService.changeEmail(caller, address, body)

export const remove: Handler<typeof accountApi.remove> = ({ caller, address, body }) =>
  AccountService.remove(caller, address, body)
