import os from 'node:os'

/** Lets phones on the same network in. */
export const DEFAULT_HOST = '0.0.0.0'
export const DEFAULT_PORT = 4000

const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|utun|tun)/

const networkAddress = (): string =>
  Object.entries(os.networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? os.hostname()

/** Where a phone on the same network finds a server that listens on a host and port. */
export const reachableUrl = (host = DEFAULT_HOST, port = DEFAULT_PORT): string => {
  const name = host === DEFAULT_HOST || host === '::' ? networkAddress() : host
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`
}
