import type { Vehicle } from '@forecourt/contract'
import { hasPriceDrop } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Button, Card, Grid, Section } from '@/components/kit'
import VehiclePicker from '@/components/VehiclePicker'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { toastError } from '@/utils/toast'
import { summaryOf } from '@/utils/vehicleText'
import { designOf } from '../design/designOf'
import SuggestionRow from './SuggestionRow'
import SuggestionSheet from './SuggestionSheet'
import type { Plan, Suggestion } from './usePlan'

interface Props {
  plan: Plan
  suggestions: Suggestion[]
  channelId: string | undefined
}

/** The slot keeps its design where the new car can have it, unless that car has a price drop to announce. */
const withCar = (suggestion: Suggestion, car: Vehicle): Suggestion => {
  const dropped = hasPriceDrop(car.price_cents, car.previous_price_cents)
  const template = dropped ? 'price_drop' : suggestion.design.template
  const vehicle = summaryOf(car)
  const design = designOf(car, suggestion.design, { template, photo_key: null, framing: null })
  return { ...suggestion, vehicle, design, thumb_url: vehicle.thumb_url, reason: 'your_pick' }
}

/** A plan day by day, with the ways to edit, swap and drop each of its Stories. */
const SuggestionList = ({ plan, suggestions, channelId }: Props): ReactElement => {
  const format = useFormat()
  const [swapping, setSwapping] = useState<Suggestion>()
  const [shownSlot, setShownSlot] = useState<string>()
  const kept = suggestions.filter(({ dropped }) => !dropped)
  const shown = kept.find(({ slot }) => slot === shownSlot)
  const show = (suggestion?: Suggestion): void => setShownSlot(suggestion?.slot)
  const swap = (car: Vehicle): void => {
    if (car.photos.length === 0) {
      toastError(t('stories.needsPhoto'))
    } else if (swapping) {
      plan.edit(withCar(swapping, car))
    }
  }

  const byDate = new Map<string, Suggestion[]>()
  for (const suggestion of suggestions) {
    const { date } = format.wallClock(suggestion.scheduled_at)
    byDate.set(date, [...(byDate.get(date) ?? []), suggestion])
  }
  const day = ([date, ofDay]: [string, Suggestion[]]): ReactElement => (
    <Section key={date} title={format.day(date)}>
      <Card flush>
        {ofDay.map((suggestion) => (
          <SuggestionRow
            key={suggestion.slot}
            suggestion={suggestion}
            twice={ofDay.some(
              (other) => other !== suggestion && !other.dropped && other.vehicle.id === suggestion.vehicle.id,
            )}
            onEdit={() => show(suggestion)}
            onSwap={() => setSwapping(suggestion)}
            onDrop={(dropped) => plan.edit({ ...suggestion, dropped })}
          />
        ))}
      </Card>
    </Section>
  )

  return (
    <>
      <Button
        small
        variant="tonal"
        icon="play-circle-outline"
        label={t('planning.seeArtwork')}
        disabled={kept.length === 0}
        onPress={() => show(kept[0])}
      />
      <Grid minWidth={400}>{[...byDate].map(day)}</Grid>
      {shown && !swapping && (
        <SuggestionSheet
          suggestion={shown}
          all={kept}
          plan={plan}
          channelId={channelId}
          onShow={show}
          onSwap={() => setSwapping(shown)}
        />
      )}
      <VehiclePicker
        visible={swapping !== undefined}
        title={t('stories.whichCar')}
        onClose={() => setSwapping(undefined)}
        onPick={swap}
      />
    </>
  )
}

export default SuggestionList
