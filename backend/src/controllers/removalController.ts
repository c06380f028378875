import type { removalApi } from '@forecourt/contract'
import * as RemovalService from '@/services/removals/RemovalService'
import type { Handler } from './handler'

export const check: Handler<typeof removalApi.check> = ({ caller, body }) => RemovalService.check(caller, body.ids)
