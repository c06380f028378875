import type { Vehicle } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, Card, Divider, Grid, Section, Stack, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { factsOf } from '@/utils/vehicleText'

/** A longer description starts folded, so that it does not push the car's leads and Stories out of reach. */
const SHORT_DESCRIPTION = 200

/** Room for "Semiautomático", which a narrower column would break. */
const LONGEST_WORD_WIDTH = 128

/** A car's data and description. */
const VehicleFacts = ({ vehicle }: { vehicle: Vehicle }): ReactElement => {
  const { plate, description, arrived_on } = vehicle
  const format = useFormat()
  const [unfolded, setUnfolded] = useState(false)
  const folded = !unfolded && description.length > SHORT_DESCRIPTION
  const facts = [
    ...factsOf(vehicle, format),
    { label: t('stock.plate'), value: plate },
    { label: t('stock.stockNumber'), value: vehicle.stock_number },
    { label: t('stock.arrivedOn'), value: arrived_on && format.date(arrived_on, 'date') },
  ].filter(({ value }) => value)
  return (
    <Section title={t('stock.details')}>
      <Card gap="md">
        <Grid minWidth={LONGEST_WORD_WIDTH}>
          {facts.map(({ label, value }) => (
            <Stack key={label} gap="none">
              <Text variant="caption">{label}</Text>
              <Text variant="strong">{value}</Text>
            </Stack>
          ))}
        </Grid>
        {Boolean(vehicle.vin) && (
          <Stack gap="none">
            <Text variant="caption">{t('stock.vin')}</Text>
            <Text variant="strong" selectable>
              {vehicle.vin}
            </Text>
          </Stack>
        )}
        {Boolean(description) && (
          <>
            <Divider />
            <Text selectable numberOfLines={folded ? 3 : undefined}>
              {description}
            </Text>
          </>
        )}
        {folded && <Button small variant="text" label={t('common.showMore')} onPress={() => setUnfolded(true)} />}
      </Card>
    </Section>
  )
}

export default VehicleFacts
