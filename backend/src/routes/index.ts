import accountRoutes from './accountRoutes'
import type { Endpoint } from './endpoint'
import stockRoutes from './stockRoutes'
import storefrontRoutes from './storefrontRoutes'

const endpoints: Endpoint[] = [
  ...storefrontRoutes,
  ...accountRoutes,
  ...stockRoutes,
]

export default endpoints
