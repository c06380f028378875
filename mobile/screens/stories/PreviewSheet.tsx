import type { ComponentProps, ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { Sheet, Stack } from '@/components/kit'
import { space } from '@/config/theme'
import ArtworkPreview, { STORY_SHAPE } from './ArtworkPreview'

/** The sheet's heading and margins. */
const SHEET_FRAME = 200

/** The artwork as large as the window allows. */
const PreviewSheet = ({ title, onClose, ...artwork }: Omit<ComponentProps<typeof ArtworkPreview>, 'width'> & { title: string, onClose: () => void }): ReactElement => {
  const { width, height } = useWindowDimensions()
  return (
    <Sheet visible title={title} onClose={onClose}>
      <Stack align="center"><ArtworkPreview {...artwork} width={Math.min(width - 2 * space.lg, (height - SHEET_FRAME) * STORY_SHAPE)} /></Stack>
    </Sheet>
  )
}

export default PreviewSheet
