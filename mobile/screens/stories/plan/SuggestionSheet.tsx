import { type StoryDesign, type Vehicle, vehicleApi } from '@forecourt/contract'
import { instantAt, latestStoryTime, type WallClock } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Button, DateField, IconButton, QueryView, Row, Sheet, Text, TimeField } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { designOf } from '../design/designOf'
import DesignPanel from '../design/DesignPanel'
import { faultOf } from './SuggestionRow'
import type { Plan, Suggestion } from './usePlan'

interface Props {
  suggestion: Suggestion
  /** Every suggestion that is not dropped, in order. */
  all: Suggestion[]
  plan: Plan
  channelId: string | undefined
  /** With none, the sheet closes. */
  onShow: (suggestion?: Suggestion) => void
  onSwap: () => void
}

/** Leafs through a plan as its audience will see it, and edits each Story's design and time in place. */
const SuggestionSheet = ({ suggestion, all, plan, channelId, onShow, onSwap }: Props): ReactElement => {
  const format = useFormat()
  const vehicle = useRead(vehicleApi.read, { params: { id: suggestion.vehicle.id } })
  const place = all.indexOf(suggestion)
  const previous = all[place - 1]
  const next = all[place + 1]
  const when = format.wallClock(suggestion.scheduled_at)

  const redesign = (car: Vehicle, part: Partial<StoryDesign>): void => {
    const design = designOf(car, suggestion.design, part)
    const photo = car.photos.find(({ storage_key }) => storage_key === design.photo_key) ?? car.photos[0]
    plan.edit({ ...suggestion, design, thumb_url: photo?.thumb_url ?? null })
    if (part.payment) {
      plan.setTerms(part.payment)
    }
  }
  const move = (part: Partial<WallClock>): void =>
    plan.edit({ ...suggestion, scheduled_at: instantAt({ ...when, ...part }, format.zone).toISOString() })
  const drop = (): void => {
    plan.edit({ ...suggestion, dropped: true })
    onShow(next ?? previous)
  }

  const footer = (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('stories.previous')}
        disabled={!previous}
        onPress={() => onShow(previous)}
      />
      <Button small flex variant="secondary" label={t('planning.swapCar')} onPress={onSwap} />
      <Button small flex variant="secondary" label={t('common.remove')} onPress={drop} />
      <IconButton icon="chevron-right" label={t('stories.next')} disabled={!next} onPress={() => onShow(next)} />
    </Row>
  )
  const title = `${format.when(suggestion.scheduled_at)} · ${place + 1}/${all.length}`
  return (
    <Sheet visible wide title={title} footer={footer} onClose={() => onShow()}>
      <QueryView query={vehicle}>
        {(car) => (
          <DesignPanel
            key={suggestion.slot}
            vehicle={car}
            at={new Date(suggestion.scheduled_at)}
            channelId={channelId}
            storyId={undefined}
            design={designOf(car, suggestion.design, {})}
            onChange={(part) => redesign(car, part)}
          >
            {suggestion.design.template === 'payment' && <Text variant="caption">{t('planning.termsShared')}</Text>}
            <Row gap="md" align="flex-start">
              <DateField
                flex
                label={t('common.date')}
                min={format.today}
                max={format.wallClock(latestStoryTime(format.now)).date}
                value={when.date}
                onChange={(date) => move({ date })}
              />
              <TimeField
                flex
                label={t('common.time')}
                value={when.time}
                error={faultOf(suggestion)}
                onChange={(time) => move({ time })}
              />
            </Row>
          </DesignPanel>
        )}
      </QueryView>
    </Sheet>
  )
}

export default SuggestionSheet
