import type { RequestHandler } from 'express'
import { rateLimit } from 'express-rate-limit'
import { settings } from '@/config/env.config'
import { AppError } from '@/utils/AppError'

/** Requests a minute from one address, to all the routes of a kind together, on one node. */
export const RATES = {
  credentials: 30,
  visitorWrite: 60,
  visitorRead: 3000,
  /** Token refreshes of a whole showroom, and what a connector delivers. */
  program: 1200,
} as const

export type Rate = keyof typeof RATES

const create = (rate: Rate): RequestHandler =>
  rateLimit({
    windowMs: 60_000,
    limit: () => Math.ceil(RATES[rate] * settings.RATE_LIMIT_FACTOR),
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
