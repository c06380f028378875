import Box from '@mui/material/Box'
import type { ReactElement, ReactNode } from 'react'
import { colors } from '@/config/theme'
import { useSite } from '@/context/site'
import { useTitle } from '@/hooks/useTitle'
import pages from '@/lang/pages'
import Actions from './Actions'
import Footer from './Footer'
import Header from './Header'

interface Props {
  title: string
  /** A form has no buttons that lead away from it, and a chat has no footer either. */
  kind?: 'browse' | 'form' | 'chat'
  /** The car that the buttons are about. Its page has them beside the price at desk width. */
  vehicleId?: string
  children: ReactNode
}

/** The frame of every page. */
const Layout = ({ title, kind = 'browse', vehicleId, children }: Props): ReactElement => {
  const { t } = useSite()
  useTitle(title)
  return (
    <Box sx={{ display: 'flex', flexDirection: 'column', minHeight: '100dvh' }}>
      <Header actions={kind === 'browse' && !vehicleId} />
      <Box
        component="main"
        sx={{ flex: 1, display: 'flex', flexDirection: 'column', pb: kind === 'chat' ? 0 : { xs: 5, md: 9 } }}
      >
        {children}
      </Box>
      {kind !== 'chat' && <Footer />}
      {kind === 'browse' && (
        <Box
          component="nav"
          aria-label={t(pages.actions)}
          sx={{
            display: { md: 'none' },
            position: 'sticky',
            bottom: 0,
            zIndex: 2,
            p: 1,
            bgcolor: colors.card,
            borderTop: `1px solid ${colors.line}`,
          }}
        >
          <Actions layout="bar" vehicleId={vehicleId} />
        </Box>
      )}
    </Box>
  )
}

export default Layout
