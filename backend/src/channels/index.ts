import type { Connection } from '@/models/Channel'
import { linksArePublic } from '@/utils/links'
import { isAllowed } from './addressGuard'
import connectorDriver from './connectorDriver'
import type { Driver } from './driver'
import feedDriver from './feedDriver'
import manualDriver from './manualDriver'

export * from './driver'

/** The driver for a connection. */
export const driverOf = (connection: Connection): Driver =>
  connection.mode === 'connector'
    ? connectorDriver(connection)
    : { manual: manualDriver, feed: feedDriver }[connection.mode]

/** Whether two connections lead to the same place, whatever their secrets. */
export const samePlace = (one: Connection, other: Connection): boolean =>
  one.mode === 'connector' && other.mode === 'connector' ? one.url === other.url : one.mode === other.mode

/** Whether this server's links would open for those who see what goes out through a connection. */
export const carriesLinks = (connection: Connection | null): boolean =>
  linksArePublic() || (connection?.mode === 'connector' && isAllowed(connection.url))
