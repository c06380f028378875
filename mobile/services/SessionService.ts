import { authApi, businessApi, type Member, teamApi } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import { currentMemberId, setSignedIn, useSession } from '@/stores/session'
import { confirm } from '@/utils/confirm'
import { clearReminders } from '@/utils/reminders'
import { readToken } from '@/utils/tokenVault'
import { call } from './api'
import { queryClient } from './cache'
import * as OutboxService from './OutboxService'
import * as RemovalService from './RemovalService'
import { clearCache } from './storedCache'
import * as TokenService from './TokenService'

/** Reads the member and the business again. Failing is harmless: the next reconnection repeats it. */
export const sync = async (): Promise<void> => {
  const [member, business] = await Promise.all([call(teamApi.me), call(businessApi.read)]).catch(() => [])
  if (member && business && member.id === currentMemberId()) {
    setSignedIn(member, business)
  }
}

/** All that decides which leads a member sees. */
const sightOf = (member: Member | null): string => JSON.stringify([member?.role, member?.see_all, member?.covering_ids])

/** Keeps the device from holding what its user may no longer see, until the returned function is called. */
export const guardCache = (): (() => void) =>
  useSession.subscribe((now, before) => {
    if (!before.signedIn) {
      return
    }
    if (!now.signedIn || now.member?.id !== before.member?.id) {
      void clearCache()
      void clearReminders()
    } else if (sightOf(now.member) !== sightOf(before.member)) {
      void queryClient.resetQueries()
      RemovalService.markMissed()
      void RemovalService.catchUp()
    } else if (now.chosenLanguage !== before.chosenLanguage || now.business?.time_zone !== before.business?.time_zone) {
      void queryClient.invalidateQueries()
    }
  })

/** Signs out, after asking whether to drop any unsent work. */
export const signOut = async (): Promise<void> => {
  const count = OutboxService.unsent().length
  if (
    count > 0 &&
    !(await confirm({
      title: t('common.signOutUnsentTitle'),
      message: t('common.signOutUnsent', { count }),
      action: t('common.discardAndSignOut'),
      danger: true,
    }))
  ) {
    return
  }
  OutboxService.unsent().forEach(({ id }) => OutboxService.discard(id))
  const token = await readToken()
  await TokenService.end({ expired: false })
  if (token) {
    // Offline, the token is forgotten here and runs out on the server.
    await call(authApi.signOut, { body: { refresh_token: token } }).catch(() => {})
  }
}
