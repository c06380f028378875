import type { StoryDesign, Vehicle } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Chip, Row, Stack, Text } from '@/components/kit'
import { space } from '@/config/theme'
import { useIsDesk } from '@/hooks/useIsDesk'
import { t } from '@/lang/i18n'
import { templatesFor, withTemplate } from './designOf'

const SWITCHES = {
  show_price: { icon: 'tag-outline', label: 'stock.price' },
  show_logo: { icon: 'storefront-outline', label: 'design.logo' },
  show_qr: { icon: 'qrcode', label: 'design.qr' },
} as const

interface Props {
  vehicle: Vehicle | null
  design: StoryDesign
  onChange: (part: Partial<StoryDesign>) => void
}

/** The designs that a car can have, and what the chosen one shows. */
const DesignChips = ({ vehicle, design, onChange }: Props): ReactElement => {
  const desk = useIsDesk()
  const isOwn = design.template === 'own_picture'
  const templates = isOwn ? [design.template] : templatesFor(vehicle)
  const isForSale = !isOwn && design.template !== 'sold'
  const switches = [isForSale && 'show_price', isOwn && 'show_logo', 'show_qr'] as const

  const group = (chips: (ReactElement | false)[], radioLabel?: string): ReactElement => {
    const role = radioLabel ? ({ role: 'radiogroup', 'aria-label': radioLabel } as const) : {}
    return desk ? (
      <Row wrap {...role}>
        {chips}
      </Row>
    ) : (
      <Stack gap="xs" {...role}>
        {chips}
      </Stack>
    )
  }

  return (
    <Stack gap="xs" flex={!desk}>
      {templates.length > 0 && <Text variant="overline">{t('design.design')}</Text>}
      {group(
        templates.map((name) => (
          <Chip
            key={name}
            radio
            label={t(`design.${name}`)}
            selected={name === design.template}
            onPress={() => name !== design.template && onChange(withTemplate(design, name))}
          />
        )),
        t('design.design'),
      )}
      {isForSale && templates.length > 0 && !templates.includes('price_drop') && (
        <Text variant="caption">{t('design.noPriceDrop')}</Text>
      )}
      <Text variant="overline" style={{ marginTop: space.xs }}>
        {t('design.show')}
      </Text>
      {group(
        switches.map(
          (name) =>
            name && (
              <Chip
                key={name}
                icon={design[name] ? 'check' : SWITCHES[name].icon}
                label={t(SWITCHES[name].label)}
                selected={design[name]}
                onPress={() => onChange({ [name]: !design[name] })}
              />
            ),
        ),
      )}
    </Stack>
  )
}

export default DesignChips
