import type { PublicVehicle } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import { styled } from '@mui/material/styles'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import { colors, LIFT } from '@/config/theme'
import { useSite } from '@/context/site'
import { factsOf } from '@/utils/words'
import Picture from './Picture'
import Price from './Price'
import Reserved from './Reserved'

// One styled part for the whole card: the server draws two dozen of them for a page.
const Card = styled(Link)(({ theme }) => ({
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  height: '100%',
  overflow: 'hidden',
  color: 'inherit',
  textDecoration: 'none',
  backgroundColor: colors.card,
  border: `1px solid ${colors.line}`,
  borderRadius: 14,
  transition: 'box-shadow 150ms',
  '&:hover, &:active': { boxShadow: LIFT },
  '& .mark': { position: 'absolute', top: 12, left: 12 },
  '& h3': { ...theme.typography.h3, margin: '14px 16px 2px' },
  '& p': { ...theme.typography.body2, margin: '0 16px', color: colors.muted },
  '& strong': { ...theme.typography.h2, margin: 'auto 16px 16px', paddingTop: 10, color: theme.palette.primary.dark },
}))

/** A car in a grid. Its figures may be spaced differently by the server's Intl and the browser's, which is no fault. */
const VehicleCard = ({ car, eager }: { car: PublicVehicle; eager: boolean }): ReactElement => {
  const site = useSite()
  return (
    <Card to={`/vehicles/${car.id}`}>
      <Picture photo={car.photos[0]} size="card" eager={eager} />
      <h3>{vehicleTitle(car)}</h3>
      {car.version && <p>{car.version}</p>}
      <p suppressHydrationWarning>{factsOf(site, car)}</p>
      <strong>
        <Price car={car} />
      </strong>
      {car.status === 'reserved' && (
        <span className="mark">
          <Reserved />
        </span>
      )}
    </Card>
  )
}

export default VehicleCard
