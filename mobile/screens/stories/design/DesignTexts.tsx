import { DESIGN_TEXT_LIMITS, type StoryDesign, type StoryPreview } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, Choices, Field, Text, TextField } from '@/components/kit'
import { space } from '@/config/theme'
import { t, type TextKey } from '@/lang/i18n'

type TextName = keyof typeof DESIGN_TEXT_LIMITS
type BadgeChoice = 'automatic' | 'own' | 'none'

const EXAMPLES: Partial<Record<StoryDesign['template'], TextKey>> = {
  own_picture: 'design.ownExample',
  sold: 'design.soldExample',
}
/** It keeps its full size to the thumb without pushing the time further down. */
const FOLD = { alignSelf: 'flex-start', marginVertical: -space.sm } as const

interface Props {
  design: StoryDesign
  undrawable: StoryPreview['undrawable'] | undefined
  onChange: (part: Partial<StoryDesign>) => void
}

/** The words that a member puts on a picture. Those that few Stories need stay folded until they are asked for. */
const DesignTexts = ({ design, undrawable, onChange }: Props): ReactElement => {
  const [unfolded, setUnfolded] = useState(design.call_to_action !== '' || design.badge !== null)
  // An empty text means "no badge", so the design alone cannot tell that one is about to be typed.
  const [typingBadge, setTypingBadge] = useState(Boolean(design.badge))
  const hasAutomaticBadge = design.template !== 'sold' && design.template !== 'own_picture'
  const unwrittenBadge = design.badge === null && hasAutomaticBadge ? 'automatic' : 'none'
  const badgeChoice: BadgeChoice = typingBadge || design.badge ? 'own' : unwrittenBadge

  const chooseBadge = (choice: BadgeChoice): void => {
    if (choice !== badgeChoice) {
      setTypingBadge(choice === 'own')
      onChange({ badge: choice === 'automatic' ? null : '' })
    }
  }

  const field = (name: TextName, label: string, placeholder: string): ReactElement => {
    const value = design[name] ?? ''
    const characters = undrawable?.[name]
    return (
      <TextField
        optional={name !== 'badge'}
        label={label}
        placeholder={placeholder}
        maxLength={DESIGN_TEXT_LIMITS[name]}
        suffix={value !== '' && <Text variant="caption">{`${value.length}/${DESIGN_TEXT_LIMITS[name]}`}</Text>}
        value={value}
        error={characters ? t('design.cannotDraw', { characters }) : undefined}
        onChange={(typed) => onChange({ [name]: typed })}
      />
    )
  }
  const badgeChoices: BadgeChoice[] = hasAutomaticBadge ? ['automatic', 'own', 'none'] : ['own', 'none']

  return (
    <>
      {field('headline', t('design.headline'), t(EXAMPLES[design.template] ?? 'design.headlineExample'))}
      {unfolded ? (
        <>
          {field('call_to_action', t('design.callToAction'), t('design.callToActionExample'))}
          <Field label={t('design.badge')} hint={badgeChoice === 'automatic' ? t('design.badgeHint') : undefined}>
            <Choices
              label={t('design.badge')}
              layout="fill"
              options={badgeChoices.map((value) => ({ value, label: t(`design.badge_${value}`) }))}
              value={badgeChoice}
              onChange={chooseBadge}
            />
          </Field>
          {badgeChoice === 'own' && field('badge', t('design.badgeText'), t('design.badgeExample'))}
        </>
      ) : (
        <Button
          small
          variant="text"
          icon="plus"
          label={t('design.moreWords')}
          onPress={() => setUnfolded(true)}
          style={FOLD}
        />
      )}
    </>
  )
}

export default DesignTexts
