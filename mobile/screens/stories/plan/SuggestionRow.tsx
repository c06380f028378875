import type { StorySuggestion } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, IconButton, ListRow, Picture, Pill, Row, Stack, Text, Touchable } from '@/components/kit'
import { space, type Tone } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

/** One time of the week, with the car that was proposed for it or put in its place. */
export interface Proposal extends Omit<StorySuggestion, 'reason'> {
  reason: StorySuggestion['reason'] | 'your_pick'
  dropped?: boolean
}

const REASON_TONES: Record<Proposal['reason'], Tone> = {
  new_arrival: 'success',
  price_drop: 'warning',
  longest_unshown: 'info',
  your_pick: 'neutral',
}

interface Props {
  proposal: Proposal
  /** The car shows again on the same day. */
  twice: boolean
  onShow: () => void
  onSwap: () => void
  onDrop: (dropped: boolean) => void
}

/** A proposed Story and the reason for it. A tap shows its artwork. */
const SuggestionRow = ({
  proposal: { vehicle, scheduled_at, reason, dropped },
  twice,
  onShow,
  onSwap,
  onDrop,
}: Props): ReactElement => {
  const format = useFormat()
  const time = format.instant(scheduled_at, 'time')
  const names = { car: vehicle.title, when: format.when(scheduled_at) }

  if (dropped) {
    return (
      <ListRow
        title={time}
        subtitle={t('stories.dropped')}
        right={<Button small variant="text" label={t('common.undo')} onPress={() => onDrop(false)} />}
      />
    )
  }
  return (
    <Row gap="none" testID="proposal">
      <Touchable onPress={onShow} style={styles.main}>
        <Picture uri={vehicle.thumb_url} width={76} />
        <Stack flex gap="xs">
          <Stack gap="none">
            <Text variant="heading">{time}</Text>
            <Text numberOfLines={2}>{vehicle.title}</Text>
          </Stack>
          <Pill label={t(`stories.${reason}`)} tone={REASON_TONES[reason]} />
          {twice && (
            <Text variant="caption" color="error">
              {t('stories.twice')}
            </Text>
          )}
        </Stack>
      </Touchable>
      <IconButton variant="plain" icon="swap-horizontal" label={t('stories.swap', names)} onPress={onSwap} />
      <IconButton variant="plain" icon="close" label={t('stories.drop', names)} onPress={() => onDrop(true)} />
    </Row>
  )
}

const styles = StyleSheet.create({
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm, paddingRight: 0 },
})

export default SuggestionRow
