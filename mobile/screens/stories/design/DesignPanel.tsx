import { storyApi, type StoryDesign, storyDesignSchema, type Vehicle } from '@forecourt/contract'
import { hasPriceDrop, MINUTE } from '@forecourt/rules'
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { Banner, Chip, Row, Stack, Text, TextField, Touchable } from '@/components/kit'
import { IS_WEB } from '@/config/env.config'
import { space } from '@/config/theme'
import { readAhead, useRead } from '@/hooks/useApi'
import { useIsDesk } from '@/hooks/useIsDesk'
import { t } from '@/lang/i18n'
import ArtworkPreview from './ArtworkPreview'
import { isDesignReady } from './designOf'
import PhotoStrip from './PhotoStrip'
import PreviewSheet from './PreviewSheet'

/** Each is a multiple of 9, so that the picture ends on a whole pixel. */
const WIDTHS = { desk: 342, phone: 216, smallPhone: 189 }
const PHONE = 390
/** The header, the footer and the margins around the picture at a desk. */
const DESK_FRAME = 170
const HEADLINE_LENGTH = storyDesignSchema.shape.headline.maxLength ?? undefined
/** Only a browser has it. */
const STICKY = IS_WEB && { position: 'sticky' as 'relative', top: space.md }

interface Props {
  /** Null for an Own picture. */
  vehicle: Vehicle | null
  /** When the Story is to go out, which decides "Just in". */
  at?: Date
  channelId: string | undefined
  storyId: string | undefined
  design: StoryDesign
  onChange: (part: Partial<StoryDesign>) => void
  /** The rest of the form, which a desk has room for beside the picture. */
  children: ReactNode
}

/** The artwork, with the controls that change it kept in the same view. */
const DesignPanel = ({ vehicle, at, channelId, storyId, design, onChange, children }: Props): ReactElement => {
  const desk = useIsDesk()
  const { width, height } = useWindowDimensions()
  const phoneWidth = width < PHONE ? WIDTHS.smallPhone : WIDTHS.phone
  const deskWidth = Math.max(WIDTHS.phone, Math.min(WIDTHS.desk, 9 * Math.floor((height - DESK_FRAME) / 16)))
  const [enlarged, setEnlarged] = useState(false)
  const hasPhoto = isDesignReady(vehicle, design)
  const body = {
    vehicle_id: vehicle?.id,
    scheduled_at: at?.toISOString(),
    channel_id: channelId,
    story_id: storyId,
    design,
  }
  const preview = useRead(storyApi.preview, { body }, { enabled: hasPhoto, keepPrevious: true })
  const failure = preview.error
    ? t(preview.error.isOffline ? 'stories.previewOffline' : 'stories.previewFailed')
    : undefined
  const artwork = { svg: preview.data?.svg, problem: hasPhoto ? failure : t('stories.noPhoto') }
  const dropped = vehicle && hasPriceDrop(vehicle.price_cents, vehicle.previous_price_cents)
  const templates = (['showroom', 'full_photo', 'price_drop'] as const).filter(
    (name) => dropped || name !== 'price_drop',
  )
  const Group = desk ? Row : Stack

  // Trying the other designs is what comes first, so they are read as soon as one has arrived.
  const readDesigns = useEffectEvent(() =>
    templates.forEach(
      (template) => void readAhead(storyApi.preview, { body: { ...body, design: { ...design, template } } }, MINUTE),
    ),
  )
  const arrived = preview.data !== undefined
  useEffect(() => {
    if (arrived) {
      readDesigns()
    }
  }, [arrived, channelId])

  const picture = (
    <Touchable
      label={t(preview.isError ? 'common.retry' : 'stories.enlarge')}
      onPress={() => (preview.isError ? preview.refetch() : setEnlarged(true))}
      style={desk && STICKY}
    >
      <ArtworkPreview {...artwork} width={desk ? deskWidth : phoneWidth} />
    </Touchable>
  )
  const switches = (
    <Stack gap="sm" flex={!desk}>
      <Text variant="overline">{t('stories.design')}</Text>
      <Group gap="sm" role="radiogroup" aria-label={t('stories.design')}>
        {templates.map((name) => (
          <Chip
            key={name}
            radio
            label={t(`design.${name}`)}
            selected={name === design.template}
            onPress={() => onChange({ template: name })}
          />
        ))}
      </Group>
      {!dropped && <Text variant="caption">{t('stories.noPriceDrop')}</Text>}
      <Text variant="overline" style={{ marginTop: space.xs }}>
        {t('stories.show')}
      </Text>
      <Group gap="sm">
        <Chip
          icon={design.show_price ? 'check' : 'tag-outline'}
          label={t('stock.price')}
          selected={design.show_price}
          onPress={() => onChange({ show_price: !design.show_price })}
        />
        <Chip
          icon={design.show_qr ? 'check' : 'qrcode'}
          label={t('stories.qr')}
          selected={design.show_qr}
          onPress={() => onChange({ show_qr: !design.show_qr })}
        />
      </Group>
    </Stack>
  )
  const rest = (
    <>
      {design.show_qr && preview.data?.link === null && (
        <Banner tone="warning" title={t('stories.noQr')} message={t('common.privateLink')} />
      )}
      {vehicle && vehicle.photos.length > 1 && (
        <PhotoStrip
          photos={vehicle.photos}
          value={design.photo_key}
          onChange={(photo_key) => onChange({ photo_key })}
        />
      )}
      <TextField
        optional
        label={t('stories.headline')}
        placeholder={t('stories.headlineExample')}
        maxLength={HEADLINE_LENGTH}
        suffix={
          design.headline !== '' && <Text variant="caption">{`${design.headline.length}/${HEADLINE_LENGTH}`}</Text>
        }
        value={design.headline}
        onChange={(headline) => onChange({ headline })}
      />
      {children}
      {enlarged && <PreviewSheet {...artwork} title={t('stories.preview')} onClose={() => setEnlarged(false)} />}
    </>
  )

  return desk ? (
    <Row align="flex-start" gap="xl">
      {picture}
      <Stack flex>
        {switches}
        {rest}
      </Stack>
    </Row>
  ) : (
    <>
      <Row align="flex-start" gap="md">
        {picture}
        {switches}
      </Row>
      {rest}
    </>
  )
}

export default DesignPanel
