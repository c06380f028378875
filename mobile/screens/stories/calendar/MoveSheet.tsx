import type { Story } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Sheet, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { monthOf, monthStart } from '@/utils/week'
import MonthGrid from './MonthGrid'
import { useCalendarDays } from './useCalendarDays'

interface Props {
  story: Story
  onMove: (story: Story, date: string) => void
  onClose: () => void
}

/** Picks a Story's new day on the month, where the gaps show. */
const MoveSheet = ({ story, onMove, onClose }: Props): ReactElement => {
  const format = useFormat()
  const ownDate = format.wallClock(story.scheduled_at).date
  const [date, setDate] = useState(ownDate)
  const days = useCalendarDays(monthStart(date), monthOf(date).length)
  const pick = (picked: string): void => {
    onClose()
    onMove(story, picked)
  }
  return (
    <Sheet visible title={t('planning.moveTitle')} onClose={onClose}>
      <Text color="muted">{`${story.title} · ${format.when(story.scheduled_at)}`}</Text>
      <MonthGrid date={date} days={days} chosen={ownDate} aheadOnly onMonth={setDate} onPick={pick} />
    </Sheet>
  )
}

export default MoveSheet
