import type { Express } from 'express'
import * as pageController from '@/controllers/pageController'
import * as privacyController from '@/controllers/privacyController'
import * as siteController from '@/controllers/siteController'
import { countStoryVisit } from '@/middlewares/countStoryVisit'
import { limitRate } from '@/middlewares/rateLimit'

/** What is served beside the API: storefronts, pictures, the app's web build, and the server's own pages. */
const mountSite = (app: Express): void => {
  const limit = limitRate('visitorRead')
  app.get('/s/:slug{/*page}', limit, countStoryVisit, pageController.page)
  app.use('/storefront/assets', limit, pageController.assets())
  app.use('/media', limit, siteController.publicMedia())
  app.use('/private-media', limit, siteController.requireProof, siteController.privateMedia())
  app.use('/app/assets', limit, siteController.appAssets())
  app.use('/app', limit, siteController.appFiles())
  app.get('/app{/*screen}', siteController.appPage)
  app.get('/', siteController.toApp)
  app.get('/privacy', limit, privacyController.page)
  app.get('/health', limit, siteController.health)
  app.get('/openapi.json', limit, siteController.openApi)
}

export default mountSite
