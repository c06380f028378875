import { latestStoryTime } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Choices, DateField, Row, TimeField } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import type { StoryTimes } from '@/hooks/useStoryTimes'
import { t } from '@/lang/i18n'

/** One date and time: the earliest and the next free usual ones in a tap, or any other. */
const OncePicker = ({ times }: { times: StoryTimes }): ReactElement => {
  const { once, setOnce, typeTime, earliest, usual, instants } = times
  const format = useFormat()
  const offers = [...new Set([earliest, ...usual].map((at) => at.toISOString()))]

  return (
    <>
      <Choices
        label={t('stories.goodTimes')}
        layout="scroll"
        options={offers.map((value, place) => ({
          value,
          label: format.when(value),
          icon: place === 0 ? 'lightning-bolt' : undefined,
        }))}
        value={instants[0]?.toISOString()}
        onChange={(at) => setOnce(format.wallClock(at))}
      />
      <Row gap="md">
        <DateField
          flex
          label={t('common.date')}
          min={format.today}
          max={format.wallClock(latestStoryTime(format.now)).date}
          value={once.date}
          onChange={(date) => setOnce({ ...once, date })}
        />
        <TimeField flex label={t('common.time')} value={once.time} onChange={typeTime} />
      </Row>
    </>
  )
}

export default OncePicker
