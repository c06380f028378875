import { accountApi, authApi, type BodyInput, type Session, teamApi } from '@forecourt/contract'
import type { Language } from '@forecourt/rules'
import { currentLanguage, serverUrl, useSession } from '@/stores/session'
import { openLink } from '@/utils/links'
import { readToken } from '@/utils/tokenVault'
import { call } from './api'
import { refresh } from './cache'
import { http } from './http'
import * as OutboxService from './OutboxService'
import * as TokenService from './TokenService'

type Way = 'signIn' | 'signUp' | 'acceptInvite' | 'reset'

let pickedOnSignIn: Language | undefined

/** Sets the language before signing in. It becomes the member's own when they do. */
export const pickLanguage = (language: Language): void => {
  pickedOnSignIn = language
  useSession.setState({ chosenLanguage: language })
}

/** Signs in by one of the routes that answer with a session. The app then speaks the member's language. */
export const enter = async <Name extends Way>(way: Name, body: BodyInput<(typeof authApi)[Name]>): Promise<void> => {
  const session: Session = await call(authApi[way as Way], { body: body as never })
  const language = pickedOnSignIn ?? session.member.language
  pickedOnSignIn = undefined
  useSession.setState({ chosenLanguage: language })
  await TokenService.begin(session)
  if (language !== session.member.language) {
    // If this fails, the device still speaks the language, and Settings can save it.
    call(teamApi.changeMe, { body: { language } }).catch(() => {})
  }
}

/** Changes the member's e-mail. */
export const changeEmail = async (body: BodyInput<typeof accountApi.changeEmail>): Promise<void> => {
  useSession.setState({ member: await call(accountApi.changeEmail, { body }) })
}

/** Changes the member's password. This device stays signed in. */
export const changePassword = async (body: BodyInput<typeof accountApi.changePassword>): Promise<void> => {
  const keep_refresh_token = (await readToken()) ?? undefined
  await call(accountApi.changePassword, { body: { ...body, keep_refresh_token } })
}

/** Deletes the member's account, and with it their unsent work on this device. */
export const deleteAccount = async (body: BodyInput<typeof accountApi.remove>): Promise<void> => {
  const unsent = OutboxService.unsent()
  try {
    await call(accountApi.remove, { body })
  } catch (error) {
    // The server may have refused because the team has changed, and the warning must then change too.
    void refresh(teamApi.list)
    throw error
  }
  unsent.forEach(({ id }) => OutboxService.discard(id))
  await TokenService.end({ expired: false })
}

/** Opens the server's privacy page. */
export const openPrivacy = (): Promise<void> => openLink(`${serverUrl()}/privacy?language=${currentLanguage()}`)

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
