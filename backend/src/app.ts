import compression from 'compression'
import cors from 'cors'
import express, { type Express, type RequestHandler } from 'express'
import { settings } from '@/config/env.config'
import { answerError } from '@/middlewares/answerError'
import { securityHeaders } from '@/middlewares/securityHeaders'
import endpoints from '@/routes'
import { mount } from '@/routes/endpoint'
import mountSite from '@/routes/siteRoutes'
import { notFound } from '@/utils/AppError'
import { now } from '@/utils/clock'

const SERVER_TIME = 'X-Server-Time'

/** Assembles the server; `controls` are the stand-in's. */
const createApp = (controls?: RequestHandler): Express => {
  const app = express()
  app.set('trust proxy', settings.TRUST_PROXY)
  app.disable('etag').disable('x-powered-by')

  app.use(securityHeaders())
  // Credentials travel in a header and never in a cookie, so any origin may call.
  app.use(cors({ exposedHeaders: [SERVER_TIME, 'Content-Disposition'], maxAge: 7200 }))
  app.use(compression())
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME, now().toISOString())
    next()
  })
  if (controls) {
    app.use(controls)
  }

  mount(app, endpoints)
  mountSite(app)
  app.use((_request, _response, next) => next(notFound()))
  app.use(answerError)
  return app
}

export default createApp
