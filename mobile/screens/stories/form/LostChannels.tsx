import type { ReactElement } from 'react'
import { Banner } from '@/components/kit'
import type { ChannelChoice } from '@/hooks/useChannels'
import { t } from '@/lang/i18n'

/** Says that a ticked channel has stopped, where the dealer is about to save. */
const LostChannels = ({ choice: { lost, offered, toggle } }: { choice: ChannelChoice }): ReactElement => (
  <>
    {lost.map(({ id, label }) => (
      <Banner
        key={id}
        tone="danger"
        message={t('planning.channelLost', { channel: label })}
        action={offered.length > lost.length && { label: t('planning.untick'), onPress: () => toggle(id) }}
      />
    ))}
  </>
)

export default LostChannels
