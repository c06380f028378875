import accountRoutes from './accountRoutes'
import channelRoutes from './channelRoutes'
import type { Endpoint } from './endpoint'
import publicationRoutes from './publicationRoutes'
import stockRoutes from './stockRoutes'
import storyRoutes from './storyRoutes'
import storefrontRoutes from './storefrontRoutes'

const endpoints: Endpoint[] = [
  ...storefrontRoutes,
  ...accountRoutes,
  ...stockRoutes,
  ...channelRoutes,
  ...storyRoutes,
  ...publicationRoutes,
]

export default endpoints
