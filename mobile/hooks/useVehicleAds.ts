import { type Publication, publicationApi } from '@forecourt/contract'
import { useRead } from './useApi'

/** A car's latest ad on each channel; undefined until they are known. */
export const useVehicleAds = (vehicleId: string): Publication[] | undefined =>
  useRead(publicationApi.list, { query: { vehicle_id: vehicleId, limit: 100 } }).data?.items
    .filter((ad, place, all) => all.findIndex(({ channel_id }) => channel_id === ad.channel_id) === place)
    .sort((one, other) => one.channel.label.localeCompare(other.channel.label))
