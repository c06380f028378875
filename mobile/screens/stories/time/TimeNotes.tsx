import { STORY_LIMITS } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Banner } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import type { StoryTimes } from '@/hooks/useStoryTimes'
import { t } from '@/lang/i18n'

/**
 * What the date rules have to say about the picked times: the one thing that stops them, or else what is worth knowing.
 */
const TimeNotes = ({ times }: { times: StoryTimes }): ReactElement => {
  const format = useFormat()
  const {
    fault,
    twin,
    nearby,
    leftOut,
    repeat,
    earliest,
    once,
    instants: [first],
  } = times
  const limits = { minutes: STORY_LIMITS.leadMinutes, most: STORY_LIMITS.series }

  if (fault) {
    const soonest = format.wallClock(earliest)
    const offer = fault === 'too_soon' &&
      !repeat && {
        label: t('stories.useTime', { time: format.time(soonest.time) }),
        onPress: () => times.setOnce(soonest),
      }
    return <Banner tone="danger" message={t(`stories.${fault}`, limits)} action={offer} />
  }
  if (twin) {
    return <Banner tone="danger" message={t('stories.twin', { when: format.when(twin.scheduled_at) })} />
  }
  const [neighbour] = nearby
  const shifted = !repeat && first && format.wallClock(first).time !== once.time
  return (
    <>
      {shifted && (
        <Banner
          icon="clock-alert-outline"
          message={t('stories.clockChange', { picked: format.time(once.time), time: format.instant(first, 'time') })}
        />
      )}
      {leftOut > 0 && (
        <Banner icon="clock-alert-outline" message={t('stories.leftOut', { count: leftOut, ...limits })} />
      )}
      {times.onQuietDays > 0 && (
        <Banner icon="sleep" message={t('planning.onQuietDays', { count: times.onQuietDays })} />
      )}
      {times.onQuietDay && <Banner icon="sleep" message={t('planning.quietKeeps')} />}
      {neighbour && (
        <Banner
          tone="warning"
          message={t('stories.nearby', {
            count: nearby.length,
            minutes: STORY_LIMITS.nearbyMinutes,
            car: neighbour.title,
            when: format.when(neighbour.scheduled_at),
          })}
        />
      )}
    </>
  )
}

export default TimeNotes
