import { VEHICLE_STATUS_NAMES } from '@forecourt/rules'
import Box from '@mui/material/Box'
import type { ReactElement } from 'react'
import { colors } from '@/config/theme'
import { useSite } from '@/context/site'

/** The mark of a reserved car. */
const Reserved = (): ReactElement => (
  <Box
    component="span"
    sx={{
      display: 'inline-block',
      px: 1.5,
      py: 0.5,
      borderRadius: 99,
      fontSize: '0.8125rem',
      fontWeight: 600,
      bgcolor: colors.reserved,
      color: colors.onReserved,
    }}
  >
    {useSite().t(VEHICLE_STATUS_NAMES.reserved)}
  </Box>
)

export default Reserved
