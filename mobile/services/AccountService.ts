import { authApi, type BodyInput, type Session } from '@forecourt/contract'
import { useSession } from '@/stores/session'
import { call } from './api'
import { http } from './http'
import * as TokenService from './TokenService'

type Way = 'signIn' | 'signUp' | 'acceptInvite' | 'reset'

/** Signs in by one of the routes that answer with a session. */
export const enter = async <Name extends Way>(way: Name, body: BodyInput<(typeof authApi)[Name]>): Promise<void> => {
  const session: Session = await call(authApi[way as Way], { body: body as never })
  await TokenService.begin(session)
}

/** Makes a typed address the app's server, if one answers there. Without a scheme, HTTPS is tried before HTTP. */
export const chooseServer = async (typed: string): Promise<boolean> => {
  const [, scheme, host] = /^(https?:\/\/)?([^/]*)/i.exec(typed) ?? []
  for (const address of (scheme ? [scheme.toLowerCase()] : ['https://', 'http://']).map((start) => start + host)) {
    const answered = await http.get(`${address}/health`, { timeout: 5000, 'axios-retry': { retries: 0 } }).then(
      ({ headers }) => 'x-server-time' in headers,
      () => false,
    )
    if (answered) {
      useSession.setState({ typedServer: address })
      return true
    }
  }
  return false
}
