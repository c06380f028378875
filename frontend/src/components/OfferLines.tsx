import type { OfferLine } from '@forecourt/rules'
import Box from '@mui/material/Box'
import type { ReactElement } from 'react'

const row = {
  display: 'flex',
  flexWrap: 'wrap',
  justifyContent: 'space-between',
  alignItems: 'baseline',
  columnGap: 2,
  py: 0.5,
}

/** Some of an offer's figures, one to a line. */
const OfferLines = ({ lines }: { lines: OfferLine[] }): ReactElement => (
  <Box component="dl" sx={{ m: 0 }}>
    {lines.map(({ label, value, isMain, isSum }, place) => (
      <Box key={place} sx={{ ...row, fontWeight: isMain || isSum ? 600 : 400 }}>
        <Box component="dt" sx={{ color: isMain || isSum ? 'text.primary' : 'text.secondary' }}>
          {label}
        </Box>
        <Box
          component="dd"
          sx={{ m: 0, ml: 'auto', whiteSpace: 'nowrap', ...(isMain && { color: 'primary.dark', fontSize: '1.25rem' }) }}
        >
          {value}
        </Box>
      </Box>
    ))}
  </Box>
)

export default OfferLines
