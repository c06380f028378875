import type { StoryDesign } from '@forecourt/contract'
import { type ReactElement, type ReactNode, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Banner, Button, IconButton, Row, Stack, Touchable } from '@/components/kit'
import { IS_WEB } from '@/config/env.config'
import { space } from '@/config/theme'
import { useIsDesk } from '@/hooks/useIsDesk'
import { useSaving } from '@/hooks/useSaving'
import { t } from '@/lang/i18n'
import ArtworkPreview from './ArtworkPreview'
import CarPhotos from './CarPhotos'
import DesignChips from './DesignChips'
import DesignTexts from './DesignTexts'
import FramingSheet from './FramingSheet'
import PaymentFields from './PaymentFields'
import PreviewSheet from './PreviewSheet'
import { useOwnPicture } from './useOwnPicture'
import { type PreviewSubject, usePreview } from './usePreview'

/** Each is a multiple of 9, so that the picture ends on a whole pixel. */
const WIDTHS = { desk: 342, phone: 216, smallPhone: 189 }
const PHONE = 390
/** The header, the footer and the margins around the picture at a desk. */
const AROUND_DESK_PICTURE = 170
/** Only a browser has it. */
const STICKY = IS_WEB && { position: 'sticky' as 'relative', top: space.md }

const usePictureWidth = (desk: boolean): number => {
  const { width, height } = useWindowDimensions()
  if (!desk) {
    return width < PHONE ? WIDTHS.smallPhone : WIDTHS.phone
  }
  const fitting = 9 * Math.floor((height - AROUND_DESK_PICTURE) / 16)
  return Math.max(WIDTHS.phone, Math.min(WIDTHS.desk, fitting))
}

interface Props extends PreviewSubject {
  onChange: (part: Partial<StoryDesign>) => void
  /** The rest of the form, which a desk has room for beside the picture. */
  children?: ReactNode
}

/** The artwork, with the controls that change it kept in the same view. */
const DesignPanel = ({ onChange, children, ...subject }: Props): ReactElement => {
  const { vehicle, design } = subject
  const desk = useIsDesk()
  const saving = useSaving()
  const width = usePictureWidth(desk)
  const [sheet, setSheet] = useState<'enlarged' | 'framing'>()
  const closeSheet = (): void => setSheet(undefined)
  const { data, loading, problem, retry } = usePreview(subject)
  const ownPicture = useOwnPicture((photo_key) => onChange({ photo_key, framing: null }))
  const isOwn = design.template === 'own_picture'

  const pictureAction = (): { label: string; onPress: () => unknown } => {
    if (isOwn && !design.photo_key) {
      return { label: t('design.addPicture'), onPress: () => !ownPicture.uploading && ownPicture.choose() }
    }
    return retry
      ? { label: t('common.retry'), onPress: retry }
      : { label: t('design.enlarge'), onPress: () => setSheet('enlarged') }
  }
  const picture = (
    <View style={desk && STICKY}>
      <Touchable {...pictureAction()}>
        <ArtworkPreview svg={data?.svg} loading={loading} problem={problem} width={width} />
      </Touchable>
      {data && !problem && (
        <View testID="frame-photo" style={styles.corner}>
          <IconButton
            variant="onPicture"
            icon="crop"
            label={t('design.framePhoto')}
            disabled={saving}
            onPress={() => setSheet('framing')}
          />
        </View>
      )}
    </View>
  )
  const chips = <DesignChips vehicle={vehicle} design={design} onChange={onChange} />
  const { vehicle: inVehicle, business: inBusiness } = data?.undrawable ?? {}

  const rest = (
    <>
      {design.show_qr && data?.link === null && (
        <Banner tone="warning" title={t('design.noQr')} message={t('common.privateLink')} />
      )}
      {inVehicle ? <Banner tone="warning" message={t('design.cannotDrawCar', { characters: inVehicle })} /> : null}
      {inBusiness ? (
        <Banner tone="warning" message={t('design.cannotDrawBusiness', { characters: inBusiness })} />
      ) : null}
      {ownPicture.failure ? (
        <Banner
          tone="danger"
          message={ownPicture.failure}
          action={ownPicture.retry && { label: t('common.retry'), onPress: ownPicture.retry }}
        />
      ) : null}
      {design.template === 'payment' && (
        <PaymentFields terms={design.payment} onChange={(payment) => onChange({ payment })} />
      )}
      {isOwn ? (
        <Button
          small
          variant="secondary"
          icon="image-outline"
          label={t(design.photo_key ? 'design.changePicture' : 'design.choosePicture')}
          loading={ownPicture.uploading}
          disabled={saving}
          onPress={ownPicture.choose}
        />
      ) : (
        <CarPhotos photos={vehicle?.photos ?? []} design={design} onChange={onChange} />
      )}
      <DesignTexts design={design} undrawable={data?.undrawable} onChange={onChange} />
      {children}
      {sheet === 'enlarged' && (
        <PreviewSheet svg={data?.svg} problem={problem} title={t('design.preview')} onClose={closeSheet} />
      )}
      {sheet === 'framing' && data && (
        <FramingSheet
          preview={data}
          framing={design.framing}
          onChange={(framing) => onChange({ framing })}
          onClose={closeSheet}
        />
      )}
    </>
  )

  return desk ? (
    <Row align="flex-start" gap="xl">
      {picture}
      <Stack flex>
        {chips}
        {rest}
      </Stack>
    </Row>
  ) : (
    <>
      <Row align="flex-start" gap="md">
        {picture}
        {chips}
      </Row>
      {rest}
    </>
  )
}

const styles = StyleSheet.create({ corner: { position: 'absolute', right: space.sm, bottom: space.sm } })

export default DesignPanel
