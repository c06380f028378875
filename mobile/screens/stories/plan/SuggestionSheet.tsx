import { storyApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, IconButton, Row } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import PreviewSheet from '../design/PreviewSheet'
import type { Proposal } from './SuggestionRow'

interface Props {
  proposal: Proposal
  /** Every proposal that is kept, in order. */
  week: Proposal[]
  channelId: string
  /** With none, the sheet closes. */
  onShow: (proposal?: Proposal) => void
  onSwap: () => void
  onDrop: () => void
}

/** Leafs through the proposed week as its audience will see it. */
const SuggestionSheet = ({ proposal, week, channelId, onShow, onSwap, onDrop }: Props): ReactElement => {
  const { vehicle, template, scheduled_at } = proposal
  const preview = useRead(storyApi.preview, {
    body: { vehicle_id: vehicle.id, channel_id: channelId, design: { template } },
  })
  const place = week.indexOf(proposal)
  const [previous, next] = [week[place - 1], week[place + 1]]
  const drop = (): void => {
    onDrop()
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
      <Button small flex variant="secondary" label={t('stories.swapCar')} onPress={onSwap} />
      <Button small flex variant="secondary" label={t('common.remove')} onPress={drop} />
      <IconButton icon="chevron-right" label={t('stories.next')} disabled={!next} onPress={() => onShow(next)} />
    </Row>
  )
  const title = `${useFormat().when(scheduled_at)} · ${place + 1}/${week.length}`
  return (
    <PreviewSheet
      title={title}
      svg={preview.data?.svg}
      problem={preview.error?.message}
      footer={footer}
      onClose={() => onShow()}
    />
  )
}

export default SuggestionSheet
