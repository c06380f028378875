import path from 'node:path'
import { describeApi } from '@forecourt/contract'
import express, { type RequestHandler } from 'express'
import mongoose from 'mongoose'
import { settings } from '@/config/env.config'
import { builtFiles, FOR_GOOD } from '@/middlewares/builtFiles'
import { DIST_DIR } from '@/paths'
import { isProven, mediaFolder } from '@/services/media/mediaFiles'
import { notFound } from '@/utils/AppError'
import { unlessDown } from '@/utils/outage'

const APP_DIR = path.join(DIST_DIR, 'app')

export const publicMedia = (): RequestHandler => express.static(mediaFolder('public'), FOR_GOOD)

export const requireProof: RequestHandler = ({ path: file, query }, _response, next) =>
  next(isProven(file, String(query.until), String(query.proof)) ? undefined : notFound())

export const privateMedia = (): RequestHandler =>
  express.static(mediaFolder('private'), {
    ...FOR_GOOD,
    setHeaders: (response) => response.setHeader('Cache-Control', 'private, max-age=86400'),
  })

export const appAssets = (): RequestHandler => builtFiles(path.join(APP_DIR, 'assets'))

/** The service worker, the manifest and its icons. Their names outlast a release, so a browser must ask each time. */
export const appFiles = (): RequestHandler =>
  express.static(APP_DIR, {
    index: false,
    redirect: false,
    setHeaders: (response) => {
      response.setHeader('Cache-Control', 'no-cache')
      // Home's address, /app, lies outside the worker's own folder, /app/.
      response.setHeader('Service-Worker-Allowed', '/app')
    },
  })

/** Every screen's address loads the one page; a missing file is not a screen. */
export const appPage: RequestHandler = (request, response, next) => {
  if (path.extname(request.path)) {
    next()
  } else {
    response.sendFile(
      'index.html',
      { root: APP_DIR, headers: { 'Cache-Control': 'no-cache' } },
      (error) => error && next(),
    )
  }
}

export const toApp: RequestHandler = (_request, response) => response.redirect('/app/')

export const health: RequestHandler = async (_request, response) => {
  await unlessDown(() => mongoose.connection.getClient().db().command({ ping: 1 }))
  response.json({ status: 'ok' })
}

let description: object | undefined

export const openApi: RequestHandler = (_request, response) => {
  response.json((description ??= describeApi(settings.PUBLIC_URL)))
}
