import type { Connection } from '@/models/Channel'
import { linksArePublic } from '@/utils/links'
import { isAllowed } from './addressGuard'
import connectorDriver from './connectorDriver'
import type { Capabilities, Driver } from './driver'
import feedDriver from './feedDriver'
import manualDriver from './manualDriver'

export * from './driver'

const NO_CAPABILITIES: Capabilities = { callsProvider: false, byHand: false }

/** The driver for a connection. */
export const driverOf = (connection: Connection): Driver => {
  switch (connection.mode) {
    case 'connector':
      return connectorDriver(connection)
    case 'feed':
      return feedDriver
    case 'manual':
      return manualDriver
  }
}

/** How a connection's driver works. A channel that is not connected can do nothing. */
export const capabilitiesOf = (connection: Connection | null | undefined): Capabilities =>
  connection ? driverOf(connection).capabilities : NO_CAPABILITIES

/** The address that a connection calls, if it calls one. */
export const addressOf = (connection: Connection | null): string | null =>
  connection && 'url' in connection ? connection.url : null

/** Whether two connections lead to the same place, whatever their secrets. */
export const samePlace = (one: Connection, other: Connection): boolean =>
  one.mode === other.mode && addressOf(one) === addressOf(other)

/** Whether this server's links would open for those who see what goes out through a connection. */
export const carriesLinks = (connection: Connection | null): boolean => {
  const address = addressOf(connection)
  return linksArePublic() || (address !== null && isAllowed(address))
}
