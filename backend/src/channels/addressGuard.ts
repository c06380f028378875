import { lookup } from 'node:dns/promises'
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

// Connections are not reused: if the provider closed one just then, nobody would know whether the post arrived.
const OPEN: Agents = { httpAgent: new http.Agent(), httpsAgent: new https.Agent() }
const PUBLIC_ONLY: Agents = { httpAgent: new RequestFilteringHttpAgent(), httpsAgent: new RequestFilteringHttpsAgent() }

/** Whether the operator has listed an address's host, with or without its port. */
export const isAllowed = (url: string): boolean => {
  const { hostname, port, protocol } = new URL(url)
  const names = [hostname, `${hostname}:${port || (protocol === 'https:' ? 443 : 80)}`]
  return settings.CONNECTOR_ALLOW_HOSTS.some((allowed) => names.includes(allowed))
}

/** Why an address is refused, judged by its text alone; null when it is not. */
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

/**
 * Where to connect for a host that is not reached by HTTP; null when it is private and the operator has not listed it.
 * A public host is reached at the address that was checked, so that its name cannot lead elsewhere a moment later.
 */
export const guardedHost = async (host: string, port: number): Promise<string | null> => {
  const url = `https://${host}:${port}`
  if (!URL.canParse(url)) {
    return null
  }
  if (isAllowed(url)) {
    return host
  }
  if (isPrivateUrl(url)) {
    return null
  }
  const { address, family } = await lookup(host, { verbatim: false })
  return isPrivateUrl(family === 6 ? `https://[${address}]` : `https://${address}`) ? null : address
}

/**
 * The HTTP agents for an address.
 * Unless the operator allows it, they refuse a host that resolves to a private address as they connect.
 */
export const agentsFor = (url: string): Agents => (isAllowed(url) ? OPEN : PUBLIC_ONLY)
