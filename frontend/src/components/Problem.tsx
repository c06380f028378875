import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import type { ReactElement, ReactNode } from 'react'
import { colors } from '@/config/theme'
import { useSite } from '@/context/site'
import pages from '@/lang/pages'

/** Says what went wrong, aloud too. */
const Problem = ({ onRetry, children }: { onRetry?: () => void; children: ReactNode }): ReactElement => {
  const { t } = useSite()
  return (
    <Box
      role="alert"
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 1.5,
        px: 2,
        py: 1.5,
        borderRadius: 1,
        bgcolor: colors.errorTint,
      }}
    >
      <Box sx={{ flex: '1 1 200px' }}>{children}</Box>
      {onRetry && (
        <Button variant="outlined" onClick={onRetry}>
          {t(pages.retry)}
        </Button>
      )}
    </Box>
  )
}

export default Problem
