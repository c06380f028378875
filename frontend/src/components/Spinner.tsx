import Box from '@mui/material/Box'
import CircularProgress from '@mui/material/CircularProgress'
import type { ReactElement } from 'react'
import { useSite } from '@/context/site'
import pages from '@/lang/pages'

/** Stands in for what is loading. */
const Spinner = (): ReactElement => {
  const { t } = useSite()
  return (
    <Box sx={{ display: 'grid', placeItems: 'center', py: 10, color: 'primary.dark' }}>
      <CircularProgress aria-label={t(pages.loading)} />
    </Box>
  )
}

export default Spinner
