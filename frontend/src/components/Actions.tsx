import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import { useSite } from '@/context/site'
import pages from '@/lang/pages'
import Icon from './Icon'

const LAYOUTS = {
  /** At the foot of a phone's screen. */
  bar: {
    display: 'grid',
    gridTemplateColumns: 'repeat(3, auto)',
    '& a': { flexDirection: 'column', gap: '3px', px: 0.5, minWidth: 84, fontSize: '0.75rem', minHeight: 55 },
  },
  row: { display: 'flex' },
  column: { display: 'grid', '& a': { minHeight: 52 } },
}

/** The three things that a visitor can do, about one car if `vehicleId` is given. */
const Actions = ({ layout, vehicleId }: { layout: keyof typeof LAYOUTS; vehicleId?: string }): ReactElement => {
  const { t } = useSite()
  const base = vehicleId ? `/vehicles/${vehicleId}` : ''
  const lesser = layout === 'row' ? 'text' : 'outlined'
  return (
    <Box sx={{ gap: 1, ...LAYOUTS[layout] }}>
      <Button component={Link} to={`${base}/contact`} variant="contained">
        <Icon name="chat" />
        {t(pages.contact)}
      </Button>
      <Button component={Link} to={`${base}/book`} variant={lesser}>
        <Icon name="calendar" />
        {t(vehicleId ? pages.bookDrive : pages.bookVisit)}
      </Button>
      <Button component={Link} to="/sell" variant={lesser}>
        <Icon name="tag" />
        {t(pages.sell)}
      </Button>
    </Box>
  )
}

export default Actions
