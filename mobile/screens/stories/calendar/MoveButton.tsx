import type { Story } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { IconButton } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

interface Props {
  story: Story
  variant: 'plain' | 'onPicture'
  onPress: (story: Story) => void
}

/** The way to another day that needs no drag. */
const MoveButton = ({ story, variant, onPress }: Props): ReactElement => (
  <IconButton
    variant={variant}
    icon="calendar-arrow-right"
    label={t('planning.move', { title: story.title, when: useFormat().when(story.scheduled_at) })}
    onPress={() => onPress(story)}
  />
)

export default MoveButton
