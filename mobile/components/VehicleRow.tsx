import type { VehicleSummary } from '@forecourt/contract'
import type { ReactElement, ReactNode } from 'react'
import { useFormat } from '@/hooks/useFormat'
import { ListRow, Picture, Row, Text } from './kit'
import VehicleStatusPill from './VehicleStatusPill'

interface Props {
  vehicle: VehicleSummary
  detail?: string
  right?: ReactNode
  onPress?: () => void
  /** In place of the status, which otherwise shows only when the car is not available. */
  badge?: ReactNode
  /** A last line, under the price. */
  footnote?: string
  pictureWidth?: number
}

/** A car in a list: a ListRow, so it goes in a flush Card or a Sheet. */
const VehicleRow = ({ vehicle, detail, right, onPress, badge, footnote, pictureWidth = 72 }: Props): ReactElement => (
  <ListRow
    title={vehicle.title}
    left={<Picture uri={vehicle.thumb_url} width={pictureWidth} />}
    right={right}
    onPress={onPress}
  >
    {Boolean(detail) && (
      <Text variant="caption" numberOfLines={1}>
        {detail}
      </Text>
    )}
    <Row wrap style={{ marginTop: 2, rowGap: 2 }}>
      <Text variant="heading">{useFormat().money(vehicle.price_cents)}</Text>
      {badge ?? (vehicle.status !== 'available' && <VehicleStatusPill status={vehicle.status} />)}
    </Row>
    {Boolean(footnote) && <Text variant="caption">{footnote}</Text>}
  </ListRow>
)

export default VehicleRow
