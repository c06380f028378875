import { id } from '@forecourt/contract'
import type { Request, RequestHandler } from 'express'
import { isbot } from 'isbot'
import * as VisitService from '@/services/stories/VisitService'
import { logFault } from '@/utils/logger'

/** A page is shown with these: fresh, from the browser's cache, or saying that the car has gone. */
const PAGE_STATUSES = [200, 304, 404, 410]

const isPersonArriving = (request: Request): boolean => {
  const agent = request.get('User-Agent')
  const isPrefetch = request.get('Sec-Purpose') !== undefined
  // Browsers send this when a page is reloaded.
  const isReload = request.get('Cache-Control') === 'max-age=0'
  return request.method === 'GET' && Boolean(agent) && !isbot(agent) && !isPrefetch && !isReload
}

/**
 * Counts a visit to the Story that a storefront link names.
 * It does so after the page is sent, and keeps nothing about the visitor.
 */
export const countStoryVisit: RequestHandler = (request, response, next) => {
  const storyId = request.query.story && id.safeParse(request.query.story).data
  if (storyId && isPersonArriving(request)) {
    response.once('finish', () => {
      if (PAGE_STATUSES.includes(response.statusCode)) {
        VisitService.count(storyId).catch((error) => logFault("Counting a Story's visit", error))
      }
    })
  }
  next()
}
