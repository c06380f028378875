import type { PublicVehicle } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import Box from '@mui/material/Box'
import ButtonBase from '@mui/material/ButtonBase'
import { type ReactElement, useRef, useState } from 'react'
import { colors, THUMB } from '@/config/theme'
import { useSite } from '@/context/site'
import pages from '@/lang/pages'
import Icon from './Icon'
import Picture from './Picture'

const overPhoto = { position: 'absolute', bgcolor: colors.overPhoto, color: colors.onPhoto, borderRadius: 99 }
const arrow = {
  ...overPhoto,
  top: `calc(50% - ${THUMB / 2}px)`,
  width: THUMB,
  height: THUMB,
  '@media (hover: none)': { display: 'none' },
}
const strip = { display: 'flex', overflowX: 'auto', '& > *': { flex: 'none' } }

/** A car's photos. The swipe is the browser's own scrolling, so it needs no script. */
const Gallery = ({ car }: { car: PublicVehicle }): ReactElement => {
  const { t } = useSite()
  const track = useRef<HTMLDivElement>(null)
  const [shown, setShown] = useState(0)
  const count = car.photos.length
  const show = (index: number): void =>
    track.current?.scrollTo({ left: ((index + count) % count) * track.current.clientWidth })

  return (
    <section aria-label={t(pages.photos)}>
      <Box sx={{ position: 'relative', mx: { xs: -2, sm: 0 } }}>
        <Box
          ref={track}
          tabIndex={0}
          onScroll={({ currentTarget }) => setShown(Math.round(currentTarget.scrollLeft / currentTarget.clientWidth))}
          sx={{
            ...strip,
            borderRadius: { sm: '14px' },
            scrollSnapType: 'x mandatory',
            scrollbarWidth: 'none',
            '& img': { scrollSnapAlign: 'center', scrollSnapStop: 'always' },
            '@media (prefers-reduced-motion: no-preference)': { scrollBehavior: 'smooth' },
          }}
        >
          {count === 0 && <Picture photo={undefined} size="whole" />}
          {car.photos.map((photo, index) => (
            <Picture
              key={photo.storage_key}
              photo={photo}
              size="whole"
              eager={index <= shown + 1}
              alt={t(pages.photoOf, { car: vehicleTitle(car), number: index + 1, count })}
            />
          ))}
        </Box>
        {count > 1 && (
          <>
            <ButtonBase aria-label={t(pages.previousPhoto)} onClick={() => show(shown - 1)} sx={{ ...arrow, left: 12 }}>
              <Icon name="back" />
            </ButtonBase>
            <ButtonBase aria-label={t(pages.nextPhoto)} onClick={() => show(shown + 1)} sx={{ ...arrow, right: 12 }}>
              <Icon name="next" />
            </ButtonBase>
            <Box
              aria-hidden
              sx={{ ...overPhoto, right: 12, bottom: 12, px: 1.25, py: 0.25, fontSize: '0.8125rem' }}
            >{`${shown + 1} / ${count}`}</Box>
          </>
        )}
      </Box>
      {count > 1 && (
        <Box sx={{ ...strip, gap: 1, mt: 1, scrollbarWidth: 'thin' }}>
          {car.photos.map((photo, index) => (
            <ButtonBase
              key={photo.storage_key}
              aria-label={t(pages.showPhoto, { number: index + 1 })}
              aria-current={index === shown}
              onClick={() => show(index)}
              sx={{
                width: { xs: 68, md: 104 },
                overflow: 'hidden',
                borderRadius: 1,
                border: '2px solid transparent',
                '&[aria-current=true]': { borderColor: 'primary.dark' },
              }}
            >
              <Picture photo={photo} size="thumb" />
            </ButtonBase>
          ))}
        </Box>
      )}
    </section>
  )
}

export default Gallery
