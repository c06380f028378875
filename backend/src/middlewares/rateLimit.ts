import type { Request, RequestHandler } from 'express'
import { ipKeyGenerator, rateLimit } from 'express-rate-limit'
import { scaled } from '@/services/core/LimitService'
import { AppError } from '@/utils/AppError'

/** Requests a minute from one address, to all the routes of a kind together, on one node. */
const RATES = {
  credentials: 30,
  /** A whole team may sign in from one address. Wrong passwords have limits of their own. */
  signIn: 300,
  visitorWrite: 60,
  visitorRead: 3000,
  /** Token refreshes of a whole showroom, and what a connector delivers. */
  program: 1200,
} as const

export type Rate = keyof typeof RATES

const create = (rate: Rate): RequestHandler =>
  rateLimit({
    windowMs: 60_000,
    limit: () => scaled(RATES[rate]),
    legacyHeaders: false,
    validate: false,
    handler: (_request, response, next) => {
      response.setHeader('Retry-After', 60)
      next(new AppError(429, 'rate_limited', { key: 'errors.rate_limited' }))
    },
  })

const limiters: Partial<Record<Rate, RequestHandler>> = {}

/** Refuses an address that is past a rate. */
export const limitRate = (rate: Rate): RequestHandler => (limiters[rate] ??= create(rate))

/** Where a request came from. An IPv6 subscriber has a whole range of addresses, which counts as one. */
export const addressOf = (request: Request): string => ipKeyGenerator(request.ip ?? '')
