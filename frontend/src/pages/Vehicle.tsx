import { vehicleTitle } from '@forecourt/rules'
import Box from '@mui/material/Box'
import Container from '@mui/material/Container'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { useParams } from 'react-router'
import Actions from '@/components/Actions'
import BackLink from '@/components/BackLink'
import Gallery from '@/components/Gallery'
import Layout from '@/components/Layout'
import OtherCars from '@/components/OtherCars'
import Price from '@/components/Price'
import Problem from '@/components/Problem'
import Reserved from '@/components/Reserved'
import Spinner from '@/components/Spinner'
import VehicleDetails from '@/components/VehicleDetails'
import { card } from '@/config/theme'
import { useSite } from '@/context/site'
import { useVehicle } from '@/hooks/useVehicle'
import pages from '@/lang/pages'
import { factsOf, headlineOf } from '@/utils/words'
import Missing from './Missing'

const columns = {
  display: 'grid',
  gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: 'minmax(0, 1fr) 360px' },
  columnGap: 4,
  rowGap: { xs: 2.5, md: 4 },
  alignItems: 'start',
}
const sideCard = { ...card, p: 3, position: 'sticky', top: 96, gridColumn: 2, gridRow: '1 / 3' }

/** One car for sale. */
const Vehicle = (): ReactElement => {
  const site = useSite()
  const { t } = site
  const { id } = useParams()
  const { car, error, load } = useVehicle(id)
  if (car === null) {
    return <Missing vehicleId={id} />
  }

  return (
    <Layout title={car ? headlineOf(site, car) : t(pages.loading)} vehicleId={id}>
      <Container>
        <BackLink to="/" label={t(pages.allCars)} />
        {error && (
          <Box sx={{ mb: 2 }}>
            <Problem onRetry={load}>{error}</Problem>
          </Box>
        )}
        {!car && !error && <Spinner />}
        {car && (
          <Box sx={columns}>
            <Gallery key={car.id} car={car} />
            <Box sx={({ breakpoints }) => ({ [breakpoints.up('md')]: sideCard })}>
              {car.status === 'reserved' && (
                <Box sx={{ mb: 1 }}>
                  <Reserved />
                </Box>
              )}
              <Typography variant="h1" sx={{ fontSize: { md: '1.75rem' } }}>
                {vehicleTitle(car)}
              </Typography>
              {car.version && <Typography sx={{ mt: 0.5 }}>{car.version}</Typography>}
              <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }} suppressHydrationWarning>
                {factsOf(site, car)}
              </Typography>
              <Typography variant="h1" component="p" sx={{ mt: 1.5, color: 'primary.dark' }}>
                <Price car={car} />
              </Typography>
              {car.status === 'reserved' && (
                <Typography variant="body2" color="textSecondary" sx={{ mt: 1 }}>
                  {t(pages.reservedNote)}
                </Typography>
              )}
              <Box sx={{ display: { xs: 'none', md: 'block' }, mt: 3 }}>
                <Actions layout="column" vehicleId={car.id} />
              </Box>
            </Box>
            <VehicleDetails car={car} />
          </Box>
        )}
      </Container>
      <OtherCars count={3} exceptId={id} />
    </Layout>
  )
}

export default Vehicle
