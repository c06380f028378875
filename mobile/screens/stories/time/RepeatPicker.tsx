import { addDays, daysBetween, latestStoryTime, type StoryRepeat, weekdayOf } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Chip, DateField, Field, Row } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'
import TimeChips from './TimeChips'
import { shortWeekday } from '@/utils/week'

const MOST_TIMES = 24

/** Weekdays and times between two dates. */
const RepeatPicker = ({
  repeat,
  onChange,
}: {
  repeat: StoryRepeat
  onChange: (repeat: StoryRepeat) => void
}): ReactElement => {
  const format = useFormat()
  const { story_times } = useBusiness()
  const change = (part: Partial<StoryRepeat>): void => onChange({ ...repeat, ...part })
  const max = format.wallClock(latestStoryTime(format.now)).date

  // A start past the end takes the end along, so that the series keeps its length.
  const startOn = (from: string): void =>
    change({
      from,
      until: from > repeat.until ? addDays(from, Math.max(0, daysBetween(repeat.from, repeat.until))) : repeat.until,
    })

  return (
    <>
      <Field label={t('common.days')}>
        <Row gap="xs" role="group" aria-label={t('common.days')}>
          {format.week(format.today).map((date) => {
            const weekday = weekdayOf(date)
            const chosen = repeat.weekdays.includes(weekday)
            const weekdays = chosen
              ? repeat.weekdays.filter((other) => other !== weekday)
              : [...repeat.weekdays, weekday]
            return (
              <Chip
                key={weekday}
                flex
                label={shortWeekday(date, format)}
                selected={chosen}
                onPress={() => change({ weekdays })}
              />
            )
          })}
        </Row>
      </Field>
      <Field label={t('stories.times')}>
        <TimeChips
          value={repeat.times}
          offered={story_times}
          most={MOST_TIMES}
          onChange={(times) => change({ times })}
        />
      </Field>
      <Row gap="md">
        <DateField flex label={t('common.from')} min={format.today} max={max} value={repeat.from} onChange={startOn} />
        <DateField
          flex
          label={t('common.until')}
          min={repeat.from}
          max={max}
          value={repeat.until}
          onChange={(until) => change({ until })}
        />
      </Row>
    </>
  )
}

export default RepeatPicker
