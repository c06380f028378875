import type { ReactElement } from 'react'
import { Section } from '@/components/kit'
import { useVehicleAds } from '@/hooks/useVehicleAds'
import { t } from '@/lang/i18n'
import AdRow from './AdRow'

/** For Vehicle detail: where the car is advertised, and how each ad stands. Nothing when it has none. */
const VehiclePublications = ({ vehicleId }: { vehicleId: string }): ReactElement | null => {
  const { ads } = useVehicleAds(vehicleId)
  return ads?.length ? (
    <Section title={t('ads.ads')}>
      {ads.map((ad) => (
        <AdRow key={ad.id} ad={ad} ofCar />
      ))}
    </Section>
  ) : null
}

export default VehiclePublications
