import { STORY_LIMITS } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, IconButton, ListRow, Picture, Pill, Row, Stack, Text, Touchable } from '@/components/kit'
import { space, type Tone } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import type { Suggestion } from './usePlan'

const REASON_TONES: Record<Suggestion['reason'], Tone> = {
  new_arrival: 'success',
  price_drop: 'warning',
  longest_unshown: 'info',
  your_pick: 'neutral',
}

interface Props {
  suggestion: Suggestion
  /** The car shows again on the same day. */
  twice: boolean
  onEdit: () => void
  onSwap: () => void
  onDrop: (dropped: boolean) => void
}

/** Why a suggestion's time cannot be scheduled. */
export const faultOf = ({ fault }: Suggestion): string | undefined =>
  fault ? t(`stories.${fault}`, { minutes: STORY_LIMITS.leadMinutes }) : undefined

/** A suggested Story and the reason for it. A tap opens it for editing. */
const SuggestionRow = ({ suggestion, twice, onEdit, onSwap, onDrop }: Props): ReactElement => {
  const format = useFormat()
  const { vehicle, scheduled_at, reason, design, thumb_url, dropped } = suggestion
  const time = format.instant(scheduled_at, 'time')
  const names = { car: vehicle.title, when: format.when(scheduled_at) }
  const warning = faultOf(suggestion) ?? (twice ? t('planning.twice') : undefined)
  const { down_pct, term_months, monthly_rate_pct } = design.payment
  const terms = {
    down: format.number(down_pct),
    months: term_months,
    rate: format.number(Number(monthly_rate_pct.toFixed(4))),
  }

  if (dropped) {
    return (
      <ListRow
        title={time}
        subtitle={t('planning.dropped')}
        right={<Button small variant="text" label={t('common.undo')} onPress={() => onDrop(false)} />}
      />
    )
  }
  return (
    <Row gap="none" testID="suggestion">
      <Touchable onPress={onEdit} style={styles.main}>
        <Picture uri={thumb_url} width={76} />
        <Stack flex gap="xs">
          <Stack gap="none">
            <Text variant="heading">{time}</Text>
            <Text numberOfLines={2}>{vehicle.title}</Text>
            <Text variant="caption">{t(`design.${design.template}`)}</Text>
            {design.template === 'payment' && <Text variant="caption">{t('planning.terms', terms)}</Text>}
          </Stack>
          <Pill label={t(`planning.${reason}`)} tone={REASON_TONES[reason]} />
          {warning !== undefined && (
            <Text variant="caption" color="error">
              {warning}
            </Text>
          )}
        </Stack>
      </Touchable>
      <IconButton variant="plain" icon="swap-horizontal" label={t('planning.swap', names)} onPress={onSwap} />
      <IconButton variant="plain" icon="close" label={t('planning.drop', names)} onPress={() => onDrop(true)} />
    </Row>
  )
}

const styles = StyleSheet.create({
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm, paddingRight: 0 },
})

export default SuggestionRow
