import type { Story } from '@forecourt/contract'
import type { StoryReach } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { type Actions, MenuSheet } from '@/components/kit'
import { t } from '@/lang/i18n'

interface Props {
  story: Story
  /** The Story is also to go out on another channel. */
  shared: boolean
  onCancel: (reach: StoryReach) => void
  onClose: () => void
}

/** Asks how far a cancellation reaches: along the Story's series, and across its channels. */
const CancelMenu = ({ story, shared, onCancel, onClose }: Props): ReactElement => {
  const itemsFor = (all_channels: boolean, where?: string): Actions => {
    const item = (scope: StoryReach['scope'], which?: string): Actions[number] => ({
      icon: scope === 'one' ? 'close-circle-outline' : 'repeat-off',
      label: [which, where].filter(Boolean).join(' · '),
      danger: true,
      onPress: () => onCancel({ scope, all_channels }),
    })
    return story.series_id
      ? [item('one', t('stories.onlyThis')), item('following', t('stories.thisAndLater'))]
      : [item('one')]
  }
  const items = shared
    ? [
        ...itemsFor(true, t('planning.allChannels')),
        ...itemsFor(false, t('planning.onlyOn', { channel: story.channel.label })),
      ]
    : itemsFor(false)
  return (
    <MenuSheet
      visible
      title={t(story.series_id ? 'stories.cancelWhich' : 'stories.cancelTitle')}
      items={items}
      onClose={onClose}
    />
  )
}

export default CancelMenu
