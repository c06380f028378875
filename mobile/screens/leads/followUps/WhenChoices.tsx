import { localDate, wallTime } from '@forecourt/contract'
import { instantAt, QUICK_FOLLOW_UP_NAMES, QUICK_FOLLOW_UPS, quickFollowUpTime, type WallClock } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Button, DateField, Row, Text, TimeField, Touchable } from '@/components/kit'
import { colors, radius, sizes, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { serverNow } from '@/stores/clock'
import { useLanguage } from '@/stores/session'

interface Props {
  /** Where the picker starts, if that is still to come. */
  current?: string | null
  busy: boolean
  onChoose: (at: string) => void
}

const Tile = ({
  title,
  detail,
  ...press
}: {
  title: string
  detail: string
  disabled: boolean
  onPress: () => void
}): ReactElement => (
  <Touchable {...press} style={styles.tile}>
    <Text variant="strong" color="accentText">
      {title}
    </Text>
    <Text variant="caption">{detail}</Text>
  </Touchable>
)

/** When the next step is, in the business's zone. A quick choice is also the save. */
const WhenChoices = ({ current, busy, onChoose }: Props): ReactElement => {
  const format = useFormat()
  const language = useLanguage()
  const [picked, setPicked] = useState<WallClock>()
  const [fault, setFault] = useState<string>()
  const zoneName = format.zoneName

  const startPicking = (): void =>
    setPicked(
      format.wallClock(
        current && new Date(current) > format.now
          ? current
          : quickFollowUpTime('tomorrow_morning', format.now, format.zone),
      ),
    )
  const savePicked = (wall: WallClock): void => {
    const at =
      localDate.safeParse(wall.date).success && wallTime.safeParse(wall.time).success
        ? instantAt(wall, format.zone)
        : null
    const isToCome = at !== null && at > serverNow()
    setFault(isToCome ? undefined : t('followUps.past'))
    if (isToCome) {
      onChoose(at.toISOString())
    }
  }

  return picked ? (
    <>
      <Row>
        <DateField
          flex
          label={t('common.date')}
          min={format.today}
          value={picked.date}
          onChange={(date) => setPicked({ ...picked, date })}
          error={fault}
        />
        <TimeField
          flex
          label={t('common.time')}
          hint={zoneName}
          value={picked.time}
          onChange={(time) => setPicked({ ...picked, time })}
        />
      </Row>
      <Row>
        <Button flex variant="secondary" label={t('common.back')} onPress={() => setPicked(undefined)} />
        <Button flex label={t('common.save')} loading={busy} onPress={() => savePicked(picked)} />
      </Row>
    </>
  ) : (
    <Row wrap align="stretch">
      {QUICK_FOLLOW_UPS.map((choice) => (
        <Tile
          key={choice}
          title={QUICK_FOLLOW_UP_NAMES[choice][language]}
          detail={format.when(quickFollowUpTime(choice, format.now, format.zone))}
          disabled={busy}
          onPress={() => onChoose(quickFollowUpTime(choice, serverNow(), format.zone).toISOString())}
        />
      ))}
      <Tile title={t('followUps.pick')} detail={zoneName} disabled={busy} onPress={startPicking} />
    </Row>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
})

export default WhenChoices
