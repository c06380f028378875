import { accountApi, type BodyInput, teamApi } from '@forecourt/contract'
import { currentLanguage, serverUrl, useSession } from '@/stores/session'
import { openLink } from '@/utils/links'
import { readToken } from '@/utils/tokenVault'
import { call } from './api'
import { refresh } from './cache'
import * as OutboxService from './OutboxService'
import * as TokenService from './TokenService'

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
