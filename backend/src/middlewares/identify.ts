import { type Language, LANGUAGES } from '@forecourt/rules'
import type { Request, RequestHandler } from 'express'
import * as TokenService from '@/services/accounts/TokenService'
import { requireOwner } from '@/services/core/scope'
import { unlessDown } from '@/utils/outage'

/** A request's Bearer token, or ''. */
export const bearerOf = (request: Request): string =>
  /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''

/** The language that a request asks for, if it names one of ours. */
export const languageOf = (request: Request): Language | undefined => {
  const asked = request.headers['accept-language']
  return asked && asked !== '*'
    ? ((request.acceptsLanguages(...LANGUAGES) || undefined) as Language | undefined)
    : undefined
}

/** Lets only a member, or only an owner, through, and leaves them in `response.locals.caller`. */
export const identify =
  (access: 'member' | 'owner'): RequestHandler =>
  async (request, response, next) => {
    const caller = await unlessDown(() => TokenService.identify(bearerOf(request), languageOf(request)))
    response.locals.caller = caller
    if (access === 'owner') {
      requireOwner(caller)
    }
    next()
  }
