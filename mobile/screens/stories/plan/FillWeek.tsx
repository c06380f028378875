import { storyApi, type Vehicle } from '@forecourt/contract'
import { hasPriceDrop, storyTimeFault } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Button, Card, EmptyState, Grid, QueryView, Screen, Section } from '@/components/kit'
import VehiclePicker from '@/components/VehiclePicker'
import { useRead, useWrite } from '@/hooks/useApi'
import { useChannelChoice } from '@/hooks/useChannels'
import { useFormat } from '@/hooks/useFormat'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import { toast, toastError } from '@/utils/toast'
import { summaryOf } from '@/utils/vehicleText'
import ChannelChips from '../form/ChannelChips'
import NeedsChannel from '../form/NeedsChannel'
import SuggestionRow, { type Proposal } from './SuggestionRow'
import SuggestionSheet from './SuggestionSheet'
import ScheduleFooter from '../form/ScheduleFooter'
import UsualTimes from './UsualTimes'

const withCar = (proposal: Proposal, car: Vehicle): Proposal => ({
  ...proposal,
  vehicle: summaryOf(car),
  reason: 'your_pick',
  template: hasPriceDrop(car.price_cents, car.previous_price_cents) ? 'price_drop' : 'showroom',
})

/** Fill my week: seven days of Stories proposed from the stock, to swap, drop and accept. */
const FillWeek = (): ReactElement => {
  const format = useFormat()
  const choice = useChannelChoice()
  const { channel } = choice
  const suggestions = useRead(
    storyApi.suggest,
    { query: { channel_id: channel?.id ?? '' } },
    { enabled: Boolean(channel), fleeting: true },
  )
  // Kept by time, so that the dealer's choices outlast a fresh proposal.
  const [edits, setEdits] = useState<Record<string, Proposal>>({})
  const [swapping, setSwapping] = useState<Proposal>()
  const [shownAt, setShownAt] = useState<string>()
  const allowLeaving = useLeaveGuard(Object.keys(edits).length > 0)
  const dateOf = ({ scheduled_at }: { scheduled_at: string }): string => format.wallClock(scheduled_at).date
  const accept = useWrite(storyApi.createMany, {
    onSuccess: ({ items }) => {
      toast(t('stories.scheduledCount', { count: items.length }))
      allowLeaving()
      openTab('Stories', { date: items.map(dateOf)[0] })
    },
  })

  const proposals = (suggestions.data?.items ?? [])
    .filter(({ scheduled_at }) => !storyTimeFault(new Date(scheduled_at), format.now))
    .map((suggestion): Proposal => edits[suggestion.scheduled_at] ?? suggestion)
  const kept = proposals.filter(({ dropped }) => !dropped)
  const shown = kept.find(({ scheduled_at }) => scheduled_at === shownAt)
  const show = (proposal?: Proposal): void => setShownAt(proposal?.scheduled_at)
  const edit = (proposal: Proposal): void => setEdits({ ...edits, [proposal.scheduled_at]: proposal })
  const swap = (car: Vehicle): void => {
    if (car.photos.length === 0) {
      toastError(t('stories.needsPhoto'))
    } else if (swapping) {
      edit(withCar(swapping, car))
    }
  }

  const footer = channel && proposals.length > 0 && (
    <ScheduleFooter
      instants={kept.map(({ scheduled_at }) => new Date(scheduled_at))}
      channel={channel}
      saving={accept.isPending}
      onSave={() =>
        accept.mutate({
          body: {
            channel_id: channel.id,
            items: kept.map(({ vehicle, scheduled_at, template }) => ({
              vehicle_id: vehicle.id,
              scheduled_at,
              design: { template },
            })),
          },
        })
      }
    />
  )
  const day = (date: string): ReactElement => {
    const ofDay = proposals.filter((proposal) => dateOf(proposal) === date)
    return (
      <Section key={date} title={format.day(date)}>
        <Card flush>
          {ofDay.map((proposal) => (
            <SuggestionRow
              key={proposal.scheduled_at}
              proposal={proposal}
              twice={ofDay.some(
                (other) => other !== proposal && !other.dropped && other.vehicle.id === proposal.vehicle.id,
              )}
              onShow={() => show(proposal)}
              onSwap={() => setSwapping(proposal)}
              onDrop={(dropped) => edit({ ...proposal, dropped })}
            />
          ))}
        </Card>
      </Section>
    )
  }

  return (
    <Screen title={t('stories.fillWeek')} footer={footer}>
      <NeedsChannel />
      <UsualTimes />
      <ChannelChips choice={choice} />
      {channel && (
        <QueryView query={suggestions}>
          {() =>
            proposals.length > 0 ? (
              <>
                <Button
                  small
                  variant="tonal"
                  icon="play-circle-outline"
                  label={t('stories.seeArtwork')}
                  disabled={kept.length === 0}
                  onPress={() => show(kept[0])}
                />
                <Grid minWidth={400}>{[...new Set(proposals.map(dateOf))].map(day)}</Grid>
              </>
            ) : (
              <EmptyState
                icon="calendar-check-outline"
                title={t('stories.nothingToPropose')}
                message={t('stories.nothingToProposeWhy')}
                action={{ label: t('stories.seeStock'), onPress: () => openTab('Stock') }}
              />
            )
          }
        </QueryView>
      )}
      {shown && channel && !swapping && (
        <SuggestionSheet
          proposal={shown}
          week={kept}
          channelId={channel.id}
          onShow={show}
          onSwap={() => setSwapping(shown)}
          onDrop={() => edit({ ...shown, dropped: true })}
        />
      )}
      <VehiclePicker
        visible={swapping !== undefined}
        title={t('stories.whichCar')}
        onClose={() => setSwapping(undefined)}
        onPick={swap}
      />
    </Screen>
  )
}

export default FillWeek
