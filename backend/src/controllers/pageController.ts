import path from 'node:path'
import { stockSearchOf, WHOLE_STOCK } from '@forecourt/rules'
import type { Request, RequestHandler, Response } from 'express'
import { builtFiles } from '@/middlewares/builtFiles'
import { languageOf } from '@/middlewares/identify'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as ProposalLinkService from '@/services/proposals/ProposalLinkService'
import * as PageService from '@/services/storefront/PageService'
import { AppError } from '@/utils/AppError'
import { unlessDown } from '@/utils/outage'

const ADDRESS = /^\/s\/[^/?]+([^?]*)(\??.*)$/i
const PROPOSAL_PAGE = /^\/proposal\/([^/]+)\/?$/

const nullIfRefused = (error: unknown): Promise<null> =>
  error instanceof AppError ? Promise.resolve(null) : Promise.reject(error)

export const assets = (): RequestHandler => builtFiles(path.join(PageService.STOREFRONT_DIR, 'assets'))

/**
 * Every proposal's address gets the same empty page, whose script then asks for the figures.
 * So a link preview learns nothing.
 */
const sendProposalPage = async (businessId: string, token: string, response: Response): Promise<void> => {
  const status = await ProposalLinkService.statusOf(businessId, token)
  const html = await PageService.page(businessId, { path: '/proposal', search: WHOLE_STOCK })
  response.status(status).set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex, nofollow' }).send(html.body)
}

const sendPage = async (request: Request<{ slug: string }>, response: Response): Promise<void> => {
  const [, rest = '', search = ''] = ADDRESS.exec(request.url) ?? []
  // Browsers ask again each time, redirects included: a dealer may go back to a slug that they once had.
  response.type('html').setHeader('Cache-Control', 'no-cache')
  const business = await BusinessService.bySlug(request.params.slug).catch(nullIfRefused)
  if (!business) {
    response.status(404).send(await PageService.noStore(languageOf(request) ?? 'en'))
    return
  }
  if (!request.url.startsWith('/s/') || business.slug !== request.params.slug) {
    response.redirect(301, `/s/${business.slug}${rest}${search}`)
    return
  }
  const proposalToken = PROPOSAL_PAGE.exec(rest)?.[1]
  if (proposalToken) {
    await sendProposalPage(business._id, proposalToken, response)
    return
  }

  const address = {
    path: rest.replace(/\/$/, '') || '/',
    search: stockSearchOf(new URLSearchParams(search)),
  }
  const html = await PageService.page(business._id, address).catch(nullIfRefused)
  if (!html) {
    // A search or a cursor that cannot be read leads to the whole stock.
    response.redirect(`/s/${business.slug}`)
  } else {
    response.status(html.status).send(html.body)
  }
}

export const page: RequestHandler<{ slug: string }> = (request, response) =>
  unlessDown(() => sendPage(request, response))
