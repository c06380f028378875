import Button from '@mui/material/Button'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import Icon from './Icon'

/** The way up from a page. */
const BackLink = ({ to, label }: { to: string; label: string }): ReactElement => (
  <Button
    component={Link}
    to={to}
    sx={{ alignSelf: 'start', textAlign: 'start', ml: -1.5, pl: 1, gap: 0.5, my: { xs: 0.5, md: 1.5 } }}
  >
    <Icon name="back" size={18} />
    {label}
  </Button>
)

export default BackLink
