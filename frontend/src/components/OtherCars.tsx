import Container from '@mui/material/Container'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { useSite } from '@/context/site'
import { useStock } from '@/hooks/useStock'
import pages from '@/lang/pages'
import VehicleGrid from './VehicleGrid'

/** The newest cars in stock; nothing when there are none. */
const OtherCars = ({ count, exceptId }: { count: number; exceptId?: string }): ReactElement | null => {
  const { t } = useSite()
  const cars = useStock()
    .list?.items.filter(({ id }) => id !== exceptId)
    .slice(0, count)
  if (!cars?.length) {
    return null
  }
  return (
    <Container component="section" sx={{ mt: { xs: 4, md: 7 } }}>
      <Typography variant="h2" sx={{ mb: 2 }}>
        {t(pages.otherCars)}
      </Typography>
      <VehicleGrid cars={cars} />
    </Container>
  )
}

export default OtherCars
