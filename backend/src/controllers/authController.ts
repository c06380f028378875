import type { authApi } from '@forecourt/contract'
import * as AuthService from '@/services/accounts/AuthService'
import * as PasswordService from '@/services/accounts/PasswordService'
import * as TokenService from '@/services/accounts/TokenService'
import type { Handler } from './handler'

export const signUp: Handler<typeof authApi.signUp> = ({ body }) => AuthService.signUp(body)

export const signIn: Handler<typeof authApi.signIn> = ({ body, address }) => AuthService.signIn(body, address)

export const acceptInvite: Handler<typeof authApi.acceptInvite> = ({ body }) => AuthService.acceptInvite(body)

export const refresh: Handler<typeof authApi.refresh> = ({ body }) => TokenService.refresh(body.refresh_token)

export const signOut: Handler<typeof authApi.signOut> = ({ body }) => TokenService.revoke(body.refresh_token)

export const forgot: Handler<typeof authApi.forgot> = ({ body }) => PasswordService.requestReset(body.email)

export const reset: Handler<typeof authApi.reset> = ({ body }) => PasswordService.reset(body.token, body.password)
