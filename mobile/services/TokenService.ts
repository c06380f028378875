import { type Session, sessionRoutes } from '@forecourt/contract'
import { decodeJwt } from 'jose/jwt/decode'
import { t } from '@/lang/i18n'
import { currentMemberId, setSignedIn, useSession } from '@/stores/session'
import { readToken, writeToken } from '@/utils/tokenVault'
import { ApiError } from './ApiError'
import { http } from './http'

/** A token is renewed this long before it ends. */
const MARGIN = 30_000

let access: { token: string; renewAt: number } | undefined
let renewal: Promise<string> | undefined

// Whichever way the member changes, another tab's sign-in included, the old token must not be used again.
useSession.subscribe((now, before) => {
  if (!now.signedIn || now.member?.id !== before.member?.id) {
    access = undefined
  }
})

const signedOut = (): ApiError => new ApiError({ code: 'unauthorized', message: t('common.signInAgain') }, 401)

/**
 * Stops work that a member began once they are no longer the one signed in, so that it never goes on as someone else.
 */
export const requireMember = (memberId: string | undefined): void => {
  if (!memberId || memberId !== currentMemberId()) {
    throw signedOut()
  }
}

const takeSession = ({ access_token, member, business }: Session): void => {
  // Its lifetime, not its end, since the device's clock may differ from the server's.
  const { exp = Infinity, iat = 0 } = decodeJwt(access_token)
  setSignedIn(member, business)
  access = { token: access_token, renewAt: Date.now() + (exp - iat) * 1000 - MARGIN }
}

/** Signs the app in with the server's answer. */
export const begin = async (session: Session): Promise<void> => {
  await writeToken(session.refresh_token)
  takeSession(session)
}

/** Forgets the tokens and returns to Sign in. */
export const end = async ({ expired }: { expired: boolean }): Promise<void> => {
  if (useSession.getState().signedIn) {
    useSession.setState({ signedIn: false, expired })
    await writeToken(null)
  }
}

const refreshTokens = async (): Promise<string> => {
  const memberId = currentMemberId()
  const held = await readToken()
  try {
    if (!held) {
      throw signedOut()
    }
    const { data } = await http.post<Session>(sessionRoutes.refresh.path, { refresh_token: held })
    requireMember(memberId)
    await writeToken(data.refresh_token)
    requireMember(memberId)
    takeSession(data)
    return data.access_token
  } catch (thrown) {
    const error = ApiError.from(thrown)
    // Only the server's own refusal ends a sign-in: a dead network or a fault of the server does not.
    if (error.status === 401 && memberId === currentMemberId()) {
      await end({ expired: true })
    }
    throw error
  }
}

/** A valid access token, refreshed if the server has just `refused` this one. Concurrent callers share one refresh. */
export const accessToken = async (refused?: string): Promise<string> => {
  requireMember(currentMemberId())
  if (access && access.token !== refused && Date.now() < access.renewAt) {
    return access.token
  }
  renewal ??= refreshTokens().finally(() => {
    renewal = undefined
  })
  return renewal
}
