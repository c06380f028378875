import type { businessApi } from '@forecourt/contract'
import * as BusinessService from '@/services/accounts/BusinessService'
import type { Handler } from './handler'

export const read: Handler<typeof businessApi.read> = ({ caller }) => BusinessService.present(caller.business)

export const change: Handler<typeof businessApi.change> = ({ caller, body }) => BusinessService.change(caller, body)
