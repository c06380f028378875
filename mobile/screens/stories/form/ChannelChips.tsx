import type { ReactElement } from 'react'
import { Chip, Row, Section, Text } from '@/components/kit'
import type { ChannelChoice } from '@/hooks/useChannels'
import { t } from '@/lang/i18n'

/** Ticks the channels of new Stories, when there is a choice. */
const ChannelChips = ({ choice: { offered, ticked, toggle } }: { choice: ChannelChoice }): ReactElement | null => {
  // A lone channel that is not ticked shows, since the dealer has yet to agree to it.
  if (offered.length <= 1 && ticked.length === offered.length) {
    return null
  }
  const byHand = ticked.filter(({ mode }) => mode === 'manual').map(({ label }) => label)
  return (
    <Section title={t('stories.postOn')}>
      <Row wrap role="group" aria-label={t('stories.postOn')}>
        {offered.map((channel) => {
          const selected = ticked.includes(channel)
          return (
            <Chip
              key={channel.id}
              icon={selected ? 'check' : 'plus'}
              label={channel.label}
              selected={selected}
              onPress={() => toggle(channel.id)}
            />
          )
        })}
      </Row>
      {ticked.length === 0 && (
        <Text variant="caption" color="error">
          {t('planning.pickChannel')}
        </Text>
      )}
      {byHand.length > 0 && <Text variant="caption">{`${byHand.join(' + ')} · ${t('channels.manualAbout')}`}</Text>}
    </Section>
  )
}

export default ChannelChips
