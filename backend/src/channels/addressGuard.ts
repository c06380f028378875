import http from 'node:http'
import https from 'node:https'
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent'
import { settings } from '@/config/env.config'
import type { Key } from '@/lang/i18n'
import { isPrivateUrl, linksArePublic } from '@/utils/links'

interface Agents {
  httpAgent: http.Agent
  httpsAgent: https.Agent
}

// No connection is kept: one that the provider closes just as it is reused would leave a post in doubt.
const OPEN: Agents = { httpAgent: new http.Agent(), httpsAgent: new https.Agent() }
const PUBLIC_ONLY: Agents = { httpAgent: new RequestFilteringHttpAgent(), httpsAgent: new RequestFilteringHttpsAgent() }

/** Whether the operator has listed an address's host, with or without its port. */
export const isAllowed = (url: string): boolean => {
  const { hostname, port, protocol } = new URL(url)
  const names = [hostname, `${hostname}:${port || (protocol === 'https:' ? 443 : 80)}`]
  return settings.CONNECTOR_ALLOW_HOSTS.some((allowed) => names.includes(allowed))
}

/** Why a connector cannot be at an address, as far as its spelling shows; null when it can. */
export const addressFault = (url: string): Key | null => {
  if (!URL.canParse(url) || !/^https?:\/\/[^/@?#]+(\/[^?#]*)?$/i.test(url)) {
    return 'channels.bad_address'
  }
  if (isAllowed(url)) {
    return null
  }
  if (new URL(url).protocol !== 'https:' || isPrivateUrl(url)) {
    return 'channels.not_public'
  }
  return linksArePublic() ? null : 'channels.server_is_private'
}

/** The agents for an address. Unless it is allowed, they refuse a private host on the very look-up that they connect by. */
export const agentsFor = (url: string): Agents => (isAllowed(url) ? OPEN : PUBLIC_ONLY)
