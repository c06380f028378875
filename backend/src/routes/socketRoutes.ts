import type { Server } from 'node:http'
import { messageApi } from '@forecourt/contract'
import { serveSockets } from '@/controllers/socketController'
import { perform } from '@/middlewares/perform'
import { found } from '@/utils/AppError'
import endpoints from './index'

/** A message sent on the socket is handled as POST /messages is. */
const mountSockets = (server: Server): (() => void) =>
  serveSockets(server, (input) => perform(found(endpoints.find(({ route }) => route === messageApi.send)), input))

export default mountSockets
