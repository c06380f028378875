import type { PublicVehicle } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import Box from '@mui/material/Box'
import Container from '@mui/material/Container'
import Typography from '@mui/material/Typography'
import type { ReactElement, ReactNode } from 'react'
import { card } from '@/config/theme'
import { useSite } from '@/context/site'
import pages from '@/lang/pages'
import BackLink from './BackLink'
import Layout from './Layout'
import Picture from './Picture'

/** The frame of a form, with the car that it is about. */
const FormPage = ({
  title,
  lead,
  car,
  children,
}: {
  title: string
  lead: string
  car?: PublicVehicle | null
  children: ReactNode
}): ReactElement => {
  const { t, money } = useSite()
  return (
    <Layout title={title} kind="form">
      <Container maxWidth="sm">
        <BackLink to={car ? `/vehicles/${car.id}` : '/'} label={t(car ? pages.backToCar : pages.allCars)} />
        <Typography variant="h1">{title}</Typography>
        <Typography color="textSecondary" sx={{ mt: 1, mb: 2.5 }}>
          {lead}
        </Typography>
        {car && (
          <Box
            sx={{
              ...card,
              display: 'grid',
              gridTemplateColumns: '104px 1fr',
              alignItems: 'center',
              gap: 1.5,
              mb: 2.5,
              p: 1,
              '& > :first-of-type': { borderRadius: 1, overflow: 'hidden' },
            }}
          >
            <Picture photo={car.photos[0]} size="thumb" eager />
            <div>
              <Typography variant="h3" component="p">
                {vehicleTitle(car)}
              </Typography>
              <Typography sx={{ color: 'primary.dark', fontWeight: 600 }}>{money(car.price_cents)}</Typography>
            </div>
          </Box>
        )}
        {children}
      </Container>
    </Layout>
  )
}

export default FormPage
