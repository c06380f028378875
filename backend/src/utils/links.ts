import ipaddr from 'ipaddr.js'
import { LRUCache } from 'lru-cache'
import { settings } from '@/config/env.config'

/** The absolute address of a path on this server. */
export const publicUrl = (path: string): string => settings.PUBLIC_URL + path

/** A business's storefront. */
export const storefrontUrl = (slug: string): string => publicUrl(`/s/${slug}`)

/** A car's page on its storefront. */
export const vehicleUrl = (slug: string, vehicleId: string): string => `${storefrontUrl(slug)}/vehicles/${vehicleId}`

/** A screen of the app's web build. */
export const appUrl = (path: string): string => publicUrl(`/app/${path}`)

/** Whether a URL's host is, by its spelling alone, one that only a local network can reach. */
export const isPrivateUrl = (url: string): boolean => {
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '')
  return ipaddr.isValid(host)
    ? ipaddr.process(host).range() !== 'unicast'
    : /^[^.]+$|\.(localhost|local|lan|internal|home\.arpa)$/.test(host)
}

// Speed target: signed-in lists. Each row of Stories or ads asks this.
const privateUrls = new LRUCache<string, boolean>({ max: 1, memoMethod: isPrivateUrl })

/** Whether this server's links open from anywhere. */
export const linksArePublic = (): boolean => !privateUrls.memo(settings.PUBLIC_URL)
