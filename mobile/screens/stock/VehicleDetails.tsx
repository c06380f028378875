import type { Vehicle } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Banner, Grid, Pill, Row, Stack, Text } from '@/components/kit'
import VehicleStatusPill from '@/components/VehicleStatusPill'
import { useFormat } from '@/hooks/useFormat'
import { useOutbox } from '@/hooks/useOutbox'
import { t } from '@/lang/i18n'
import VehiclePublications from '@/screens/publications/VehiclePublications'
import VehicleStories from '@/screens/stories/rows/VehicleStories'
import { vehicleOutbox } from '@/services/vehicleOutbox'
import Gallery from './Gallery'
import InterestedLeads from './InterestedLeads'
import LookingCustomers from './LookingCustomers'
import OldPrice from './OldPrice'
import VehicleActions from './VehicleActions'
import VehicleFacts from './VehicleFacts'

/** All about one car. */
const VehicleDetails = ({ vehicle, onEdit }: { vehicle: Vehicle; onEdit: () => void }): ReactElement => {
  const format = useFormat()
  const { id, photos, version } = vehicle
  const unsent = useOutbox(vehicleOutbox).some(({ payload }) => payload.edits?.id === id)

  return (
    <Grid minWidth={400} gap="lg">
      <Stack>
        {unsent && (
          <Banner
            tone="warning"
            message={t('stock.changesPending')}
            action={{ label: t('common.review'), onPress: onEdit }}
          />
        )}
        {photos.length > 0 ? (
          <Gallery photos={photos} />
        ) : (
          <Banner
            icon="camera-outline"
            message={t('stock.noPhotos')}
            action={{ label: t('stock.addPhoto'), onPress: onEdit }}
          />
        )}
        <Stack gap="xs">
          <Text variant="title">{vehicleTitle(vehicle)}</Text>
          {Boolean(version) && <Text color="muted">{version}</Text>}
          <Row wrap>
            <Text variant="figure">{format.money(vehicle.price_cents)}</Text>
            <OldPrice vehicle={vehicle} />
            <VehicleStatusPill status={vehicle.status} />
            {vehicle.partner_eligible && vehicle.status !== 'sold' && (
              <Pill tone="info" label={t('stock.partnerEligible')} />
            )}
          </Row>
        </Stack>
        <VehicleActions vehicle={vehicle} />
        <VehicleFacts vehicle={vehicle} />
      </Stack>
      <Stack>
        {vehicle.status !== 'sold' && <LookingCustomers vehicleId={id} />}
        <InterestedLeads vehicleId={id} />
        <VehicleStories vehicleId={id} />
        <VehiclePublications vehicleId={id} />
      </Stack>
    </Grid>
  )
}

export default VehicleDetails
