import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import Icon, { type IconName } from './Icon'

interface Props {
  icon: IconName
  title: string
  /** 1 when it is all that the page says. */
  level?: 1 | 2 | 3
  note: string
  action: { to: string; label: string }
}

/** An empty list, a missing car or a finished form, with what to do next. */
const Announcement = ({ icon, title, level = 2, note, action }: Props): ReactElement => (
  <Box
    role="status"
    sx={{
      display: 'grid',
      justifyItems: 'center',
      gap: 1.5,
      maxWidth: 480,
      mx: 'auto',
      px: 2,
      py: { xs: 5, md: 8 },
      textAlign: 'center',
    }}
  >
    <Box sx={{ display: 'grid', p: 2.25, borderRadius: '50%', bgcolor: 'primary.light', color: 'primary.dark' }}>
      <Icon name={icon} size={34} />
    </Box>
    <Typography variant={level === 1 ? 'h1' : 'h2'} component={`h${level}`}>
      {title}
    </Typography>
    <Typography color="textSecondary" sx={{ textWrap: 'balance' }}>
      {note}
    </Typography>
    <Button component={Link} to={action.to} variant="contained" sx={{ mt: 1, px: 3 }}>
      {action.label}
    </Button>
  </Box>
)

export default Announcement
