import { type Page, type Publication, publicationApi } from '@forecourt/contract'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRead } from './useApi'

/** A car's latest ad on each channel, in `ads`; undefined until they are known. */
export const useVehicleAds = (
  vehicleId: string,
): UseQueryResult<Page<Publication>> & { ads: Publication[] | undefined } => {
  const query = useRead(publicationApi.list, { query: { vehicle_id: vehicleId, limit: 100 } })
  const ads = query.data?.items
    .filter((ad, place, all) => all.findIndex(({ channel_id }) => channel_id === ad.channel_id) === place)
    .sort((one, other) => one.channel.label.localeCompare(other.channel.label))
  return { ...query, ads }
}
