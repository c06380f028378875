import { megabytes, PHOTO_LIMITS } from '@forecourt/rules'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import ButtonBase from '@mui/material/ButtonBase'
import CircularProgress from '@mui/material/CircularProgress'
import Typography from '@mui/material/Typography'
import { type ReactElement, useRef } from 'react'
import { colors, THUMB } from '@/config/theme'
import { useSite } from '@/context/site'
import { PHOTO_TYPES, type Photos } from '@/hooks/usePhotos'
import forms from '@/lang/forms'
import pages from '@/lang/pages'
import Icon from './Icon'
import Problem from './Problem'

const { count, bytes } = PHOTO_LIMITS.appraisal

const tile = {
  position: 'relative',
  display: 'grid',
  placeItems: 'center',
  aspectRatio: '1',
  overflow: 'hidden',
  borderRadius: 1,
  bgcolor: colors.blank,
}
const fill = { position: 'absolute', inset: 0, width: '100%', height: '100%' }

/** The photos of a car on offer, with the rules that they must meet. */
const PhotoPicker = ({ photos, refusals, add, retry, remove }: Photos): ReactElement => {
  const { t } = useSite()
  const input = useRef<HTMLInputElement>(null)
  return (
    <Box role="group" aria-label={t(pages.photos)} sx={{ display: 'grid', gap: 1.25 }}>
      <div>
        <Typography variant="subtitle2" component="p">{`${t(pages.photos)} (${photos.length}/${count})`}</Typography>
        <Typography variant="body2" color="textSecondary">
          {t(forms.photoRules, { count, size: megabytes(bytes) })}
        </Typography>
      </div>
      {photos.length > 0 && (
        <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(100px, 1fr))', gap: 1 }}>
          {photos.map(({ id, name, state, media }) => (
            <Box key={id} sx={tile}>
              {media && <Box component="img" src={media.thumb_url} alt={name} sx={{ ...fill, objectFit: 'cover' }} />}
              {state === 'waiting' && <CircularProgress size={28} aria-label={`${t(pages.loading)}: ${name}`} />}
              {state === 'failed' && (
                <ButtonBase
                  aria-label={t(forms.retryPhoto, { file: name })}
                  onClick={() => retry(id)}
                  sx={{
                    ...fill,
                    flexDirection: 'column',
                    gap: 0.5,
                    pt: 2,
                    font: 'inherit',
                    fontSize: '0.8125rem',
                    bgcolor: colors.errorTint,
                  }}
                >
                  <Icon name="retry" />
                  {t(pages.retry)}
                </ButtonBase>
              )}
              <ButtonBase
                aria-label={t(forms.removePhoto, { file: name })}
                onClick={() => remove(id)}
                sx={{ position: 'absolute', top: 0, right: 0, width: THUMB, height: THUMB }}
              >
                <Box
                  sx={{ display: 'grid', p: 0.5, borderRadius: 99, bgcolor: colors.overPhoto, color: colors.onPhoto }}
                >
                  <Icon name="close" size={16} />
                </Box>
              </ButtonBase>
            </Box>
          ))}
        </Box>
      )}
      {refusals.length > 0 && (
        <Problem>
          {refusals.map((refusal, index) => (
            <div key={index}>{refusal}</div>
          ))}
        </Problem>
      )}
      <Button
        variant="outlined"
        size="large"
        disabled={photos.length >= count}
        onClick={() => input.current?.click()}
        sx={{ borderStyle: 'dashed' }}
      >
        <Icon name="camera" />
        {t(forms.addPhotos)}
      </Button>
      <input
        ref={input}
        type="file"
        hidden
        multiple
        accept={PHOTO_TYPES.join(',')}
        onChange={({ target }) => {
          add([...(target.files ?? [])])
          // So that picking the same file again is a change.
          target.value = ''
        }}
      />
    </Box>
  )
}

export default PhotoPicker
