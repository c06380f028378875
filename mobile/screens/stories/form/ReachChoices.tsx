import type { Story } from '@forecourt/contract'
import type { StoryReach } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Choices, Section } from '@/components/kit'
import { t } from '@/lang/i18n'

interface Props {
  story: Story
  hasOtherChannels: boolean
  value: StoryReach
  onChange: (reach: StoryReach) => void
}

/**
 * How far a change reaches: along the Story's series, and across its channels. Nothing for a Story that stands alone.
 */
const ReachChoices = ({ story, hasOtherChannels, value, onChange }: Props): ReactElement | null =>
  story.series_id || hasOtherChannels ? (
    <Section title={t('stories.applyTo')}>
      {story.series_id !== null && (
        <Choices<StoryReach['scope']>
          label={t('stories.applyTo')}
          layout="fill"
          options={[
            { value: 'one', label: t('stories.onlyThis') },
            { value: 'following', label: t('stories.thisAndLater') },
          ]}
          value={value.scope}
          onChange={(scope) => onChange({ ...value, scope })}
        />
      )}
      {hasOtherChannels && (
        <Choices
          label={t('planning.onChannels')}
          layout="fill"
          options={[
            { value: true, label: t('planning.allChannels') },
            { value: false, label: t('planning.onlyOn', { channel: story.channel.label }) },
          ]}
          value={value.all_channels}
          onChange={(all_channels) => onChange({ ...value, all_channels })}
        />
      )}
    </Section>
  ) : null

export default ReachChoices
