import type { Photo } from '@forecourt/contract'
import Box from '@mui/material/Box'
import type { ReactElement } from 'react'
import { colors } from '@/config/theme'
import { useSite } from '@/context/site'
import pages from '@/lang/pages'
import Icon from './Icon'

const frame = { width: '100%', aspectRatio: '4 / 3', bgcolor: colors.blank }

interface Props {
  photo: Photo | undefined
  alt?: string
  size: 'thumb' | 'card' | 'whole'
  /** In view as the page opens. */
  eager?: boolean
}

/** A car's photo at 4:3. `whole` crops nothing, and is as sharp as the screen can show. */
const Picture = ({ photo, alt = '', size, eager = false }: Props): ReactElement => {
  const { t } = useSite()
  if (!photo) {
    return (
      <Box
        sx={{
          ...frame,
          display: 'grid',
          placeContent: 'center',
          justifyItems: 'center',
          color: colors.muted,
          fontSize: '0.875rem',
        }}
      >
        <Icon name="car" size={44} />
        {size !== 'thumb' && t(pages.noPhoto)}
      </Box>
    )
  }
  return (
    <Box
      component="img"
      loading={eager ? 'eager' : 'lazy'}
      {...(size === 'whole' && {
        srcSet: `${photo.medium_url} 800w, ${photo.url} 1920w`,
        sizes: '(min-width: 900px) 760px, 100vw',
      })}
      src={size === 'thumb' ? photo.thumb_url : photo.medium_url}
      alt={alt}
      sx={{ ...frame, display: 'block', objectFit: size === 'whole' ? 'contain' : 'cover' }}
    />
  )
}

export default Picture
