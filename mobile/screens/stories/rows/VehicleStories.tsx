import { storyApi } from '@forecourt/contract'
import { dayRange, groupStories } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Section, ShowMore } from '@/components/kit'
import { usePages } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import StoryRow from './StoryRow'

/**
 * For Vehicle detail: the car's Stories from today on, then its earlier ones, a few at a time.
 * Nothing when it has none.
 */
const VehicleStories = ({ vehicleId }: { vehicleId: string }): ReactElement => {
  const { today, zone } = useFormat()
  const midnight = dayRange(today, zone).from.toISOString()
  const coming = usePages(storyApi.list, { query: { vehicle_id: vehicleId, from: midnight, limit: 4 } })
  const earlier = usePages(storyApi.list, { query: { vehicle_id: vehicleId, to: midnight, order: 'latest', limit: 4 } })

  return (
    <>
      {(
        [
          ['common.stories', coming],
          ['stories.earlier', earlier],
        ] as const
      ).map(
        ([title, stories]) =>
          stories.items.length > 0 && (
            <Section key={title} title={t(title)}>
              {groupStories(stories.items).map(([story, ...others]) => (
                <StoryRow key={story.id} story={story} others={others} ofCar />
              ))}
              <ShowMore query={stories} />
            </Section>
          ),
      )}
    </>
  )
}

export default VehicleStories
