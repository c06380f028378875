import type { PublicVehicle } from '@forecourt/contract'
import { styled } from '@mui/material/styles'
import type { ReactElement } from 'react'
import { colors } from '@/config/theme'
import { useSite } from '@/context/site'
import pages from '@/lang/pages'

const Before = styled('small')({
  display: 'inline-block',
  marginLeft: 10,
  fontSize: '0.875rem',
  fontWeight: 400,
  letterSpacing: 0,
  color: colors.muted,
})

/** A car's price and, after a real drop, what it was. */
const Price = ({ car }: { car: PublicVehicle }): ReactElement => {
  const { t, money } = useSite()
  return (
    <>
      <span suppressHydrationWarning>{money(car.price_cents)}</span>
      {car.previous_price_cents !== null && (
        <Before>
          {t(pages.was)} <s suppressHydrationWarning>{money(car.previous_price_cents)}</s>
        </Before>
      )}
    </>
  )
}

export default Price
