import accountRoutes from './accountRoutes'
import channelRoutes from './channelRoutes'
import type { Endpoint } from './endpoint'
import stockRoutes from './stockRoutes'
import storefrontRoutes from './storefrontRoutes'

const endpoints: Endpoint[] = [
  ...storefrontRoutes,
  ...accountRoutes,
  ...stockRoutes,
  ...channelRoutes,
]

export default endpoints
