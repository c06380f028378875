import accountRoutes from './accountRoutes'
import channelRoutes from './channelRoutes'
import type { Endpoint } from './endpoint'
import publicationRoutes from './publicationRoutes'
import leadRoutes from './leadRoutes'
import stockRoutes from './stockRoutes'
import storyRoutes from './storyRoutes'
import storefrontRoutes from './storefrontRoutes'

const endpoints: Endpoint[] = [
  ...storefrontRoutes,
  ...leadRoutes,
  ...accountRoutes,
  ...stockRoutes,
  ...channelRoutes,
  ...storyRoutes,
  ...publicationRoutes,
]

export default endpoints
