import type { teamApi } from '@forecourt/contract'
import * as InviteService from '@/services/accounts/InviteService'
import * as MemberService from '@/services/accounts/MemberService'
import * as TeamService from '@/services/accounts/TeamService'
import type { Handler } from './handler'

export const list: Handler<typeof teamApi.list> = ({ caller, query }) => MemberService.list(caller, query)

export const me: Handler<typeof teamApi.me> = ({ caller }) => MemberService.present(caller.member)

export const changeMe: Handler<typeof teamApi.changeMe> = ({ caller, body }) =>
  TeamService.change(caller, caller.member._id, body)

export const change: Handler<typeof teamApi.change> = ({ caller, params, body }) =>
  TeamService.change(caller, params.id, body)

export const remove: Handler<typeof teamApi.remove> = ({ caller, params, query }) =>
  TeamService.remove(caller, params.id, query.successor_id)

export const invite: Handler<typeof teamApi.invite> = ({ caller, body }) => InviteService.create(caller, body)

export const invites: Handler<typeof teamApi.invites> = ({ caller, query }) => InviteService.list(caller, query)

export const withdrawInvite: Handler<typeof teamApi.withdrawInvite> = ({ caller, params }) =>
  InviteService.withdraw(caller, params.id)
