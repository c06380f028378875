import { storyApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Banner, Button, Card, QueryView, Row, Stack, Text } from '@/components/kit'
import { space } from '@/config/theme'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { setCached } from '@/services/cache'
import { useIsOwner } from '@/stores/session'
import { toast } from '@/utils/toast'
import { monthOf, monthStart } from '@/utils/week'
import MonthGrid from './MonthGrid'
import { useCalendarDays } from './useCalendarDays'

interface Props {
  date: string
  onDate: (date: string) => void
  onOpenDay: (date: string) => void
}

/** The month at a glance: where its gaps are, the way to fill them, and an owner's way to mark quiet days. */
const StoryMonth = ({ date, onDate, onOpenDay }: Props): ReactElement => {
  const navigation = useNavigation()
  const { today } = useFormat()
  const owner = useIsOwner()
  const dates = monthOf(date)
  const days = useCalendarDays(monthStart(date), dates.length)
  const [marking, setMarking] = useState(false)
  const setQuiet = useWrite(storyApi.setQuietDay, {
    onSuccess: (saved) => setCached(storyApi.quietDays, {}, () => saved),
  })
  const ahead = dates.filter((day) => day >= today)
  const gaps = dates.filter(days.isGap)

  const toggleQuiet = (day: string): void => {
    const quiet = !days.isQuiet(day)
    const hasStories = days
      .groupsOn(day)
      .flat()
      .some(({ state }) => state === 'scheduled')
    const seeDay = { label: t('planning.seeDay'), onPress: () => onOpenDay(day) }
    setQuiet.mutate(
      { body: { date: day, quiet } },
      { onSuccess: () => quiet && hasStories && toast(t('planning.quietHasStories'), seeDay) },
    )
  }
  const fill = (): void => navigation.navigate('FillWeek', { date: ahead[0], days: ahead.length })

  return (
    <ScrollView>
      <Stack padding="md">
        <Card style={styles.card}>
          <MonthGrid
            date={date}
            days={days}
            aheadOnly={marking}
            onMonth={onDate}
            onPick={marking ? toggleQuiet : onOpenDay}
          />
        </Card>
        {marking ? (
          <Banner
            icon="sleep"
            message={t('planning.markQuietAbout')}
            action={{ label: t('planning.done'), onPress: () => setMarking(false) }}
          />
        ) : (
          <QueryView query={days.query}>
            {() => (
              <>
                {gaps.length > 0 && (
                  <Row wrap justify="space-between">
                    <Text variant="strong">{t('planning.gaps', { count: gaps.length })}</Text>
                    <Button small icon="auto-fix" label={t('planning.fillMonth')} onPress={fill} />
                  </Row>
                )}
                {owner && ahead.length > 0 && (
                  <Button
                    small
                    variant="secondary"
                    icon="sleep"
                    label={t('planning.markQuiet')}
                    onPress={() => setMarking(true)}
                  />
                )}
              </>
            )}
          </QueryView>
        )}
      </Stack>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ card: { padding: space.xs } })

export default StoryMonth
