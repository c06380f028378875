import { type BodyInput, type Route, type sessionSchema, teamApi } from '@forecourt/contract'
import type { Language } from '@forecourt/rules'
import { useSession } from '@/stores/session'
import { call } from './api'
import { http } from './http'
import * as TokenService from './TokenService'

type SessionRoute = Route & { response: typeof sessionSchema }

let pickedOnSignIn: Language | undefined

/** Sets the language before signing in. It becomes the member's own when they do. */
export const pickLanguage = (language: Language): void => {
  pickedOnSignIn = language
  useSession.setState({ chosenLanguage: language })
}

/** Signs in by one of the routes that answer with a session. The app then speaks the member's language. */
export const enter = async <R extends SessionRoute>(route: R, body: BodyInput<R>): Promise<void> => {
  const session = await call<SessionRoute>(route, { body } as never)
  const language = pickedOnSignIn ?? session.member.language
  pickedOnSignIn = undefined
  useSession.setState({ chosenLanguage: language })
  await TokenService.begin(session)
  if (language !== session.member.language) {
    // If this fails, the device still speaks the language, and Settings can save it.
    call(teamApi.changeMe, { body: { language } }).catch(() => {})
  }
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
