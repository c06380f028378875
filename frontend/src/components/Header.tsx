import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Container from '@mui/material/Container'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import { colors, THUMB, twoLines } from '@/config/theme'
import { useSite } from '@/context/site'
import { useInBrowser } from '@/hooks/useInBrowser'
import pages from '@/lang/pages'
import * as MemoryService from '@/services/MemoryService'
import { dialLink } from '@/utils/words'
import Actions from './Actions'
import Icon from './Icon'

const compact = {
  minWidth: THUMB,
  px: 1.25,
  flex: 'none',
  '& > span:first-of-type': { display: { xs: 'none', lg: 'inline' } },
}

/**
 * The dealer's name and logo, their phone, and the way back to a conversation.
 * `actions` adds the three buttons at desk width.
 */
const Header = ({ actions }: { actions: boolean }): ReactElement => {
  const site = useSite()
  const { store, t } = site
  const hasMessages = useInBrowser() && MemoryService.conversations(site).length > 0
  return (
    <Box
      component="header"
      sx={{
        bgcolor: colors.card,
        borderBottom: `1px solid ${colors.line}`,
        position: { md: 'sticky' },
        top: 0,
        zIndex: 2,
      }}
    >
      <Container sx={{ display: 'flex', alignItems: 'center', gap: 0.5, minHeight: { xs: 60, md: 72 } }}>
        <Box
          component={Link}
          to="/"
          sx={{
            display: 'flex',
            alignItems: 'center',
            gap: 1.25,
            minHeight: THUMB,
            minWidth: 0,
            mr: 'auto',
            color: 'inherit',
            textDecoration: 'none',
          }}
        >
          {store.logo_url && (
            <Box
              component="img"
              src={store.logo_url}
              alt=""
              sx={{ height: { xs: 38, md: 44 }, maxWidth: 120, objectFit: 'contain' }}
            />
          )}
          <Typography variant="h3" component="span" sx={{ ...twoLines, lineHeight: 1.2, fontSize: { md: '1.25rem' } }}>
            {store.name}
          </Typography>
        </Box>
        {hasMessages && (
          <Button
            component={Link}
            to="/conversation"
            aria-label={t(pages.myMessages)}
            sx={{ ...compact, bgcolor: 'primary.light' }}
          >
            <Icon name="chat" size={22} />
            <span>{t(pages.myMessages)}</span>
          </Button>
        )}
        {store.phone && (
          <Button href={dialLink(store)} aria-label={t(pages.call, { phone: store.phone })} sx={compact}>
            <Icon name="phone" size={22} />
            <span>{store.phone}</span>
          </Button>
        )}
        {actions && (
          <Box
            component="nav"
            aria-label={t(pages.actions)}
            sx={{ display: { xs: 'none', md: 'block' }, flex: 'none', ml: 1.5 }}
          >
            <Actions layout="row" />
          </Box>
        )}
      </Container>
    </Box>
  )
}

export default Header
