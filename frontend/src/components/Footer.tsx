import Box from '@mui/material/Box'
import Container from '@mui/material/Container'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { colors, THUMB } from '@/config/theme'
import { useSite } from '@/context/site'
import pages from '@/lang/pages'
import { dialLink } from '@/utils/words'
import Icon from './Icon'

const line = { display: 'flex', alignItems: 'center', gap: 1.5, minHeight: THUMB, color: 'inherit' }

/** Who the dealer is, and where. */
const Footer = (): ReactElement => {
  const { store, t } = useSite()
  const place = store.address.includes(store.city)
    ? store.address
    : [store.address, store.city].filter(Boolean).join(', ')
  return (
    <Box component="footer" sx={{ bgcolor: colors.footer, color: colors.onFooter, py: { xs: 4, md: 7 } }}>
      <Container sx={{ display: 'grid', gridTemplateColumns: { md: '2fr 1fr' }, gap: { xs: 3, md: 10 } }}>
        <div>
          <Typography variant="h2">{store.about ? t(pages.about, { name: store.name }) : store.name}</Typography>
          {store.about && (
            <Typography sx={{ mt: 1.5, maxWidth: '65ch', color: colors.onFooterMuted, whiteSpace: 'pre-line' }}>
              {store.about}
            </Typography>
          )}
        </div>
        <Box component="address" sx={{ fontStyle: 'normal' }}>
          <Typography variant="h3" component="p" sx={{ mb: 0.5 }}>
            {t(pages.findUs)}
          </Typography>
          <Box sx={line}>
            <Icon name="place" />
            {place}
          </Box>
          {store.phone && (
            <Box component="a" href={dialLink(store)} sx={line}>
              <Icon name="phone" />
              {store.phone}
            </Box>
          )}
        </Box>
      </Container>
    </Box>
  )
}

export default Footer
