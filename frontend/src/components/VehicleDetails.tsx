import type { PublicVehicle } from '@forecourt/contract'
import { BODY_STYLE_NAMES, FUEL_NAMES, type Phrase, TRANSMISSION_NAMES } from '@forecourt/rules'
import Box from '@mui/material/Box'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { card, colors } from '@/config/theme'
import { useSite } from '@/context/site'
import pages from '@/lang/pages'

/** A car's data, and what the dealer wrote about it. */
const VehicleDetails = ({ car }: { car: PublicVehicle }): ReactElement => {
  const { t, distance } = useSite()
  const facts: [Phrase, string][] = [
    [pages.year, String(car.year)],
    [pages.mileage, distance(car.mileage)],
    [pages.transmission, t(TRANSMISSION_NAMES[car.transmission])],
    [pages.fuel, t(FUEL_NAMES[car.fuel])],
    [pages.bodyStyle, car.body_style ? t(BODY_STYLE_NAMES[car.body_style]) : ''],
    [pages.color, car.color],
  ]
  return (
    <div>
      <Typography variant="h2">{t(pages.details)}</Typography>
      <Box
        component="dl"
        sx={{
          ...card,
          display: 'grid',
          gridTemplateColumns: 'repeat(auto-fit, minmax(120px, 1fr))',
          gap: 2,
          p: 2.5,
          mt: 1.5,
          mb: 0,
          '& dt': { fontSize: '0.8125rem', color: colors.muted },
          '& dd': { m: 0, fontWeight: 600 },
        }}
      >
        {facts.map(
          ([name, value]) =>
            value && (
              <div key={name.en}>
                <dt>{t(name)}</dt>
                <dd suppressHydrationWarning>{value}</dd>
              </div>
            ),
        )}
      </Box>
      {car.description && (
        <>
          <Typography variant="h2" sx={{ mt: 4, mb: 1.5 }}>
            {t(pages.description)}
          </Typography>
          <Typography sx={{ maxWidth: '70ch', lineHeight: 1.65, whiteSpace: 'pre-line' }}>{car.description}</Typography>
        </>
      )}
    </div>
  )
}

export default VehicleDetails
