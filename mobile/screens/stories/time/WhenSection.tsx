import { addDays } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Choices, Section, Stack } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import type { StoryTimes } from '@/hooks/useStoryTimes'
import { t } from '@/lang/i18n'
import OncePicker from './OncePicker'
import RepeatPicker from './RepeatPicker'

/** The time or times of a Story, under the name of the zone that they are in. */
const WhenSection = ({ times, canRepeat }: { times: StoryTimes; canRepeat: boolean }): ReactElement => {
  const { zoneName, today } = useFormat()
  const { once, repeat, setRepeat, repeatTime } = times
  const from = once.date > today ? once.date : today
  const fortnight = { weekdays: [1, 3, 5], times: [repeatTime], from, until: addDays(from, 13) }

  return (
    <Section title={`${t('stories.when')} · ${zoneName}`}>
      <Stack>
        {canRepeat && (
          <Choices
            label={t('stories.when')}
            layout="fill"
            options={[
              { value: false, label: t('stories.once'), icon: 'calendar-blank-outline' },
              { value: true, label: t('stories.repeat'), icon: 'repeat' },
            ]}
            value={repeat !== null}
            onChange={(repeats) => setRepeat(repeats ? (repeat ?? fortnight) : null)}
          />
        )}
        {repeat ? <RepeatPicker repeat={repeat} onChange={setRepeat} /> : <OncePicker times={times} />}
      </Stack>
    </Section>
  )
}

export default WhenSection
