import accountRoutes from './accountRoutes'
import type { Endpoint } from './endpoint'
import stockRoutes from './stockRoutes'

const endpoints: Endpoint[] = [
  ...accountRoutes,
  ...stockRoutes,
]

export default endpoints
