import type { StoryPreview } from '@forecourt/contract'
import { type Framing, limitFraming, placePhoto, wholeZoom } from '@forecourt/rules'
import { type ReactElement, useRef, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Button, IconButton, type IconName, Row, Sheet, Stack, Text } from '@/components/kit'
import { space } from '@/config/theme'
import { t } from '@/lang/i18n'
import ArtworkPreview, { STORY_SHAPE, STORY_WIDTH } from './ArtworkPreview'
import MovingPhoto from './MovingPhoto'

/** The sheet's heading, buttons and margins. */
const AROUND_PICTURE = 270
const ZOOM_STEP = 1.15
/** How far an arrow moves the photo, in the picture's pixels. */
const MOVE_STEP = 48

const isSame = (one: Framing, other: Framing): boolean =>
  Math.hypot(one.zoom - other.zoom, one.x - other.x, one.y - other.y) < 0.0001

interface Props {
  preview: StoryPreview
  /** The design's own, which is null until a member frames the photo. */
  framing: Framing | null
  onChange: (framing: Framing | null) => void
  onClose: () => void
}

/** Pinch and drag the photo inside its design. The buttons do the same for a mouse, a keyboard or one finger. */
const FramingSheet = ({ preview, framing, onChange, onClose }: Props): ReactElement => {
  const window = useWindowDimensions()
  const width = Math.max(160, Math.min(window.width - 2 * space.lg, (window.height - AROUND_PICTURE) * STORY_SHAPE))
  const scale = width / STORY_WIDTH
  const { photo } = preview

  // A gesture asks for a new preview only when it ends. Until then its framing is kept here, also between two renders.
  const latestMove = useRef<Framing>(null)
  const [moving, setMoving] = useState<Framing | null>(null)
  const resting = limitFraming(photo, photo.frame, framing ?? photo.framing)
  const shown = moving ?? resting

  const moved = (from: Framing, right: number, down: number): Framing => {
    const placed = placePhoto(photo, photo.frame, from)
    return { ...from, x: from.x - right / placed.width, y: from.y - down / placed.height }
  }
  const zoomed = (from: Framing, factor: number): Framing => ({ ...from, zoom: from.zoom * factor })

  const follow = (change: (from: Framing) => Framing): void => {
    latestMove.current = limitFraming(photo, photo.frame, change(latestMove.current ?? resting))
    setMoving(latestMove.current)
  }
  const settle = (): void => {
    if (latestMove.current) {
      onChange(latestMove.current)
    }
    latestMove.current = null
    setMoving(null)
  }
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => follow((from) => moved(from, changeX / scale, changeY / scale)))
    // A pinch is also a drag, which is over when the last finger lifts.
    .onFinalize(settle)
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => follow((from) => zoomed(from, scaleChange)))

  const step = (icon: IconName, label: string, wanted: Framing): ReactElement => {
    const next = limitFraming(photo, photo.frame, wanted)
    return <IconButton icon={icon} label={label} disabled={isSame(next, resting)} onPress={() => onChange(next)} />
  }
  const fillsFrame = resting.zoom >= 1
  const otherZoom = fillsFrame ? wholeZoom(photo, photo.frame) : 1

  const footer = (
    <>
      <Row justify="space-between" gap="none">
        {step('magnify-minus-outline', t('design.zoomOut'), zoomed(resting, 1 / ZOOM_STEP))}
        {step('magnify-plus-outline', t('design.zoomIn'), zoomed(resting, ZOOM_STEP))}
        {step('arrow-left', t('design.moveLeft'), moved(resting, -MOVE_STEP, 0))}
        {step('arrow-right', t('design.moveRight'), moved(resting, MOVE_STEP, 0))}
        {step('arrow-up', t('design.moveUp'), moved(resting, 0, -MOVE_STEP))}
        {step('arrow-down', t('design.moveDown'), moved(resting, 0, MOVE_STEP))}
      </Row>
      <Row>
        <Button
          small
          flex
          variant="text"
          label={t('design.resetFraming')}
          disabled={!framing}
          onPress={() => onChange(null)}
        />
        <Button
          small
          flex
          variant="secondary"
          label={t(fillsFrame ? 'design.showWhole' : 'design.fillFrame')}
          onPress={() => onChange({ zoom: otherZoom, x: 0.5, y: 0.5 })}
        />
        <Button small flex label={t('design.done')} onPress={onClose} />
      </Row>
    </>
  )

  return (
    <Sheet visible title={t('design.framePhoto')} footer={footer} onClose={onClose}>
      <Stack align="center" gap="xs">
        <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
          <View collapsable={false} testID="framing">
            <ArtworkPreview svg={preview.svg} width={width}>
              <MovingPhoto preview={preview} framing={shown} scale={scale} visible={!isSame(shown, photo.framing)} />
            </ArtworkPreview>
          </View>
        </GestureDetector>
        <Text variant="caption">{t('design.framingHint')}</Text>
      </Stack>
    </Sheet>
  )
}

export default FramingSheet
