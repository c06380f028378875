import type { Story } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button, PagedList, QueryView, Row, Section, Stack } from '@/components/kit'
import type { EmptyStateProps } from '@/components/kit/EmptyState'
import { useFormat } from '@/hooks/useFormat'
import { useIsDesk } from '@/hooks/useIsDesk'
import { t } from '@/lang/i18n'
import { movableOf, type StoryGroup } from '../rows/storyGroup'
import StoryRow from '../rows/StoryRow'
import CalendarHeading from './CalendarHeading'
import CarriedStory from './CarriedStory'
import DraggableStory from './DraggableStory'
import MoveButton from './MoveButton'
import MoveSheet from './MoveSheet'
import { useCalendarDays } from './useCalendarDays'
import { useDayDrag } from './useDayDrag'
import { useMoveToDay } from './useMoveToDay'
import WaitingStories from './WaitingStories'
import WeekBoard from './WeekBoard'
import WeekStrip from './WeekStrip'

interface Props {
  date: string
  onDate: (date: string) => void
  header: ReactNode
}

/** The week's Stories: a strip over the chosen day's list, or at a desk all seven days. */
const StoryWeek = ({ date, onDate, header }: Props): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  const desk = useIsDesk()
  const weekStart = format.weekStart(date)
  const days = useCalendarDays(weekStart, 7)
  const moveToDay = useMoveToDay()
  const drag = useDayDrag(moveToDay)
  const [moving, setMoving] = useState<Story>()
  const items = days.groupsOn(date).map((group) => ({ id: group[0].id, group }))
  const weekIsOver = weekStart < format.weekStart(format.today)
  const fillWeek =
    !weekIsOver &&
    ({
      label: t('planning.fillWeek'),
      icon: 'auto-fix',
      onPress: () => navigation.navigate('FillWeek', { date: weekStart }),
    } as const)

  const emptyDay = (): EmptyStateProps => {
    if (days.isQuiet(date)) {
      return { icon: 'sleep', title: t('planning.quietDay'), message: t('planning.quietAbout') }
    }
    const icon = 'image-multiple-outline'
    return date < format.today
      ? { icon, title: t('stories.nonePast') }
      : { icon, title: t('stories.noneYet'), message: t('planning.fillWeekAbout'), action: fillWeek }
  }
  const empty = emptyDay()
  const row = ({ group }: { group: StoryGroup }): ReactElement => {
    const [story, ...others] = group
    const movable = movableOf(group)
    const right = movable && <MoveButton story={movable} variant="plain" onPress={setMoving} />
    const card = <StoryRow story={story} others={others} timeOnly right={right} onOpen={drag.open} />
    return movable ? (
      <DraggableStory story={movable} drag={drag}>
        {card}
      </DraggableStory>
    ) : (
      card
    )
  }

  return (
    <View ref={drag.frame} collapsable={false} style={styles.frame}>
      {desk ? (
        <ScrollView>
          <Stack padding="md">
            {header}
            <WaitingStories />
            <CalendarHeading unit="week" date={date} onChange={onDate}>
              <Row>
                {fillWeek && <Button small variant="secondary" {...fillWeek} />}
                <Button
                  small
                  icon="plus"
                  label={t('stories.schedule')}
                  onPress={() => navigation.navigate('StoryForm')}
                />
              </Row>
            </CalendarHeading>
            <QueryView query={days.query}>
              {() => <WeekBoard date={date} days={days} drag={drag} onMove={setMoving} />}
            </QueryView>
          </Stack>
        </ScrollView>
      ) : (
        <>
          {/* Outside the list, so that the days are in reach of a drag however far it has scrolled. */}
          <WeekStrip date={date} days={days} drag={drag} onChange={onDate} />
          <PagedList
            query={{ ...days.query, items }}
            columnWidth={400}
            header={
              <>
                {header}
                <WaitingStories exceptOn={date} />
                <Section
                  title={format.date(date, 'longDay')}
                  action={(items.length > 0 || !empty.action) && fillWeek}
                />
              </>
            }
            renderItem={row}
            empty={empty}
          />
        </>
      )}
      <CarriedStory drag={drag} />
      {moving && <MoveSheet story={moving} onMove={moveToDay} onClose={() => setMoving(undefined)} />}
    </View>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } })

export default StoryWeek
