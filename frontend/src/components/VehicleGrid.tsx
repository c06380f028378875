import type { PublicVehicle } from '@forecourt/contract'
import Box from '@mui/material/Box'
import type { ReactElement } from 'react'
import VehicleCard from './VehicleCard'

/** Cars in as many columns as fit. The photos of the first `eager` load at once. */
const VehicleGrid = ({ cars, eager = 0 }: { cars: PublicVehicle[]; eager?: number }): ReactElement => (
  <Box
    component="ul"
    sx={{
      display: 'grid',
      gridTemplateColumns: 'repeat(auto-fill, minmax(min(300px, 100%), 1fr))',
      gap: { xs: 2, md: 3 },
      m: 0,
      p: 0,
      listStyle: 'none',
    }}
  >
    {cars.map((car, index) => (
      <li key={car.id}>
        <VehicleCard car={car} eager={index < eager} />
      </li>
    ))}
  </Box>
)

export default VehicleGrid
