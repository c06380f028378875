import type { Story } from '@forecourt/contract'
import { wallClockOf } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useMemo } from 'react'
import { ScrollView } from 'react-native'
import { Button, PagedList, QueryView, Row, Section, Stack } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { useIsDesk } from '@/hooks/useIsDesk'
import { useStoriesBetween } from '@/hooks/useStoriesBetween'
import { t } from '@/lang/i18n'
import StoryRow from '../rows/StoryRow'
import WaitingStories from './WaitingStories'
import WeekBoard from './WeekBoard'
import WeekHeading from './WeekHeading'
import WeekStrip from './WeekStrip'

const byDate = (stories: Story[], zone: string): Map<string, Story[]> => {
  const days = new Map<string, Story[]>()
  for (const story of stories) {
    const { date } = wallClockOf(new Date(story.scheduled_at), zone)
    days.set(date, [...(days.get(date) ?? []), story])
  }
  return days
}

/** The week's Stories: a strip over the chosen day's list, or at a desk all seven days. */
const StoryWeek = ({
  date,
  onDate,
  header,
}: {
  date: string
  onDate: (date: string) => void
  header: ReactNode
}): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  const week = useStoriesBetween(format.weekStart(date), 7)
  const days = useMemo(() => byDate(week.items, format.zone), [week.items, format.zone])
  const desk = useIsDesk()
  const storiesOn = (day: string): Story[] => days.get(day) ?? []
  const items = storiesOn(date)
  const fillWeek = {
    label: t('stories.fillWeek'),
    icon: 'auto-fix',
    onPress: () => navigation.navigate('FillWeek'),
  } as const

  if (desk) {
    return (
      <ScrollView>
        <Stack padding="md">
          {header}
          <WaitingStories />
          <WeekHeading date={date} onChange={onDate}>
            <Row>
              <Button small variant="secondary" {...fillWeek} />
              <Button
                small
                icon="plus"
                label={t('stories.schedule')}
                onPress={() => navigation.navigate('StoryForm')}
              />
            </Row>
          </WeekHeading>
          <QueryView query={week}>{() => <WeekBoard date={date} storiesOn={storiesOn} />}</QueryView>
        </Stack>
      </ScrollView>
    )
  }
  return (
    <PagedList
      query={{ ...week, items }}
      columnWidth={400}
      header={
        <>
          {header}
          <WaitingStories exceptOn={date} />
          <WeekStrip date={date} onChange={onDate} storiesOn={storiesOn} />
          <Section
            title={format.date(date, 'longDay')}
            action={(items.length > 0 || date < format.today) && fillWeek}
          />
        </>
      }
      renderItem={(story) => <StoryRow story={story} timeOnly />}
      empty={
        date < format.today
          ? { icon: 'image-multiple-outline', title: t('stories.nonePast') }
          : {
              icon: 'image-multiple-outline',
              title: t('stories.noneYet'),
              message: t('stories.fillWeekAbout'),
              action: fillWeek,
            }
      }
    />
  )
}

export default StoryWeek
