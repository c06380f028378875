import type { ReactElement } from 'react'
import { Choices, Section, Text } from '@/components/kit'
import type { ChannelChoice } from '@/hooks/useChannels'
import { t } from '@/lang/i18n'

/** Chooses the channel of new Stories, when there is a choice. */
const ChannelChips = ({ choice: { connected, channel, choose } }: { choice: ChannelChoice }): ReactElement | null => {
  // With one left after the chosen one went down, the dealer still has to agree to it.
  if (connected.length === (channel ? 1 : 0)) {
    return null
  }
  return (
    <Section title={t('stories.postOn')}>
      <Choices
        label={t('stories.postOn')}
        options={connected.map(({ id, label }) => ({ value: id, label }))}
        value={channel?.id}
        onChange={choose}
      />
      {channel?.mode && <Text variant="caption">{t(`channels.${channel.mode}About`)}</Text>}
    </Section>
  )
}

export default ChannelChips
