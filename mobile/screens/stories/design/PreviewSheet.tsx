import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { Sheet, Stack } from '@/components/kit'
import { space } from '@/config/theme'
import ArtworkPreview, { STORY_SHAPE } from './ArtworkPreview'

/** The sheet's heading, footer and margins. */
const SHEET_FRAME = 220

interface Props extends Omit<ComponentProps<typeof ArtworkPreview>, 'width'> {
  title: string
  footer?: ReactNode
  onClose: () => void
}

/** The artwork as large as the window allows. */
const PreviewSheet = ({ title, footer, onClose, ...artwork }: Props): ReactElement => {
  const { width, height } = useWindowDimensions()
  return (
    <Sheet visible title={title} footer={footer} onClose={onClose}>
      <Stack align="center">
        <ArtworkPreview {...artwork} width={Math.min(width - 2 * space.lg, (height - SHEET_FRAME) * STORY_SHAPE)} />
      </Stack>
    </Sheet>
  )
}

export default PreviewSheet
